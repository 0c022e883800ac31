import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { byZoom, LAND, MAP_FONT } from './basemapStyle';

const FIRST_ZOOM = 11;
const STEPS = [0.05, 0.02, 0.01, 0.005, 0.002, 0.001, 0.0005, 0.0002, 0.0001];
const WIDEST_CELL = 260;
const FINE_LINES = 5;
const CELLS_AROUND = 6;

const around = (middle: number, reach: number) =>
  Array.from({ length: 2 * reach + 1 }, (_, index) => middle - reach + index);

function gridAround(column: number, row: number, step: number): Feature[] {
  const [west, east] = [(column - CELLS_AROUND) * step, (column + CELLS_AROUND) * step];
  const [south, north] = [(row - CELLS_AROUND) * step, (row + CELLS_AROUND) * step];

  const lines = (middle: number, ends: (degrees: number) => number[][]) =>
    around(middle * FINE_LINES, CELLS_AROUND * FINE_LINES).map((index): Feature => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: ends((index * step) / FINE_LINES) },
      properties: { isFine: index % FINE_LINES !== 0 },
    }));

  const label = (x: number, y: number, degrees: number, turn: number): Feature => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [x * step, y * step] },
    properties: { text: `${degrees.toFixed(Math.ceil(-Math.log10(step)))}°`, turn },
  });

  // Like the black squares of a chessboard, so that each line is named in any view.
  const labels = around(column, CELLS_AROUND).flatMap((x) =>
    around(row, CELLS_AROUND)
      .filter((y) => (x + y) % 2 === 0)
      .flatMap((y) => [label(x + 0.5, y, y * step, 0), label(x, y + 0.5, x * step, -90)]),
  );

  return [
    ...lines(column, (lng) => [
      [lng, south],
      [lng, north],
    ]),
    ...lines(row, (lat) => [
      [west, lat],
      [east, lat],
    ]),
    ...labels,
  ];
}

/** Gives the eye something to hold on to, and measure by, closer in than the basemap goes. */
export function addCoordinateGrid(map: MapLibre) {
  const layer = { source: 'grid', minzoom: FIRST_ZOOM };
  map.addSource('grid', { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
  map.addLayer(
    {
      ...layer,
      id: 'gridLines',
      type: 'line',
      filter: ['has', 'isFine'],
      paint: {
        'line-color': '#7C7358',
        'line-opacity': byZoom(12, ['case', ['get', 'isFine'], 0, 0.16], 14, [
          'case',
          ['get', 'isFine'],
          0.09,
          0.3,
        ]),
      },
    },
    'seaNames',
  );
  map.addLayer(
    {
      ...layer,
      id: 'gridLabels',
      type: 'symbol',
      filter: ['has', 'text'],
      layout: {
        'text-field': ['get', 'text'],
        'text-font': MAP_FONT,
        'text-size': 10,
        'text-rotate': ['get', 'turn'],
        'text-offset': [0, -0.8],
      },
      paint: {
        'text-color': byZoom(12, '#A39C85', 14, '#7C7358'),
        'text-halo-color': LAND,
        'text-halo-width': 1,
      },
    },
    'seaNames',
  );

  let drawn = '';
  function follow() {
    if (map.getZoom() < FIRST_ZOOM) return;
    const pointsPerDegree = (512 * 2 ** map.getZoom()) / 360;
    const step = STEPS.find((degrees) => degrees * pointsPerDegree <= WIDEST_CELL) ?? 0.0001;
    const { lng, lat } = map.getCenter();
    const cell = [3 * Math.round(lng / step / 3), 3 * Math.round(lat / step / 3), step] as const;
    if (drawn === cell.join()) return;
    drawn = cell.join();
    map
      .getSource<GeoJSONSource>('grid')
      ?.setData({ type: 'FeatureCollection', features: gridAround(...cell) });
  }
  map.on('move', follow);
  follow();
}
