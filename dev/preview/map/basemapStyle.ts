import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { fonts } from '@/theme';
import { DEEPEST_TILE, TILE_FOLDER } from '../../basemap/tiles';

// Zooms here are MapLibre's, which are one less than the app's.

export const LAND = '#EFF2E1';
const MAP_FONT = [fonts.regular];

const byZoom = (...stops: (number | string | ExpressionSpecification)[]) =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;

// Shores are good to a few hundred metres, so the basemap fades out where that would mislead.
// That also leaves little to draw at the zooms where a pin is placed.
export const LAST_ZOOM = 15;
const WATER = byZoom(12, '#B9DAF3', LAST_ZOOM, LAND);

const TINTS = ['#E8F0DA', '#F5F1DC', '#F6EBDD', '#E1EDDE', '#F1F3D8'];
const STATE_TINT: ExpressionSpecification = [
  'to-color',
  ['at', ['get', 'tint'], ['literal', TINTS]],
];

const from = (layer: string) => ({ id: layer, source: 'basemap', 'source-layer': layer });

const fill = (layer: string, color: string | ExpressionSpecification): FillLayerSpecification => ({
  ...from(layer),
  type: 'fill',
  maxzoom: LAST_ZOOM,
  paint: { 'fill-color': color },
});

const line = (
  layer: string,
  [minzoom, maxzoom]: [number, number],
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification => ({
  ...from(layer),
  type: 'line',
  minzoom,
  maxzoom,
  layout: { 'line-join': 'round' },
  paint,
});

// Points to the metre at zoom 0, at Austin's latitude.
const POINTS_PER_METER = 512 / 34_600_000;

const trueWidthAt = (zoom: number, edge: number): ExpressionSpecification => [
  '+',
  edge,
  ['*', ['get', 'meters'], POINTS_PER_METER * 2 ** zoom],
];

const sketched = (sort: string, color: string, edge: number): LineLayerSpecification => ({
  id: sort + color,
  source: 'austin',
  type: 'line',
  minzoom: 6,
  maxzoom: LAST_ZOOM,
  filter: ['==', ['get', 'sort'], sort],
  layout: { 'line-join': 'round', 'line-cap': 'round' },
  paint: {
    'line-color': byZoom(13.5, color, LAST_ZOOM, LAND),
    'line-width': [
      'interpolate',
      ['exponential', 2],
      ['zoom'],
      6,
      trueWidthAt(6, edge),
      LAST_ZOOM,
      trueWidthAt(LAST_ZOOM, edge),
    ],
  },
});

const isDue: ExpressionSpecification = ['<=', ['get', 'from'], ['zoom']];

const names = (
  layer: string,
  color: string,
  layout: SymbolLayerSpecification['layout'],
  maxzoom = LAST_ZOOM,
): SymbolLayerSpecification => ({
  ...from(layer),
  type: 'symbol',
  maxzoom,
  filter: isDue,
  layout: { 'text-field': ['get', 'name'], 'text-font': MAP_FONT, 'text-max-width': 7, ...layout },
  paint: { 'text-color': color, 'text-halo-color': '#FFFFFF99', 'text-halo-width': 1.2 },
});

const capitals = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.14 } as const;
const people: ExpressionSpecification = ['get', 'people'];

export const basemapStyle = (): StyleSpecification => ({
  version: 8,
  sources: {
    basemap: {
      type: 'vector',
      tiles: [`${location.origin}/${TILE_FOLDER}/{z}-{x}-{y}.pbf`],
      maxzoom: DEEPEST_TILE,
    },
    austin: { type: 'geojson', data: `${location.origin}/${TILE_FOLDER}/austin.json` },
  },
  layers: [
    { id: 'sea', type: 'background', maxzoom: LAST_ZOOM, paint: { 'background-color': WATER } },
    fill('abroad', '#EEEDE8'),
    fill('shores', LAND),
    fill('greatLakes', WATER),
    fill('states', byZoom(9, STATE_TINT, 12, LAND)),
    line('countyLines', [5, 13], {
      'line-color': '#7C7358',
      'line-opacity': byZoom(5, 0.06, 7, 0.2),
      'line-width': byZoom(6, 0.7, 11, 1.4),
    }),
    line('rivers', [2.5, 12], {
      'line-color': '#A9D1F0',
      'line-width': byZoom(3, 0.6, 7, 1.6, 11, 4),
      'line-opacity': byZoom(10.5, 1, 12, 0),
    }),
    fill('lakes', WATER),
    sketched('park', '#D5E8C4', 0),
    sketched('water', '#B0D5F2', 0.8),
    sketched('highway', '#DDD6C0', 2.4),
    sketched('highway', '#FFFFFF', 0.8),
    line('stateLines', [0, 14], { 'line-color': '#C3BBA6', 'line-width': byZoom(2, 0.6, 8, 1.6) }),
    line('borders', [0, 12], { 'line-color': '#A69D88', 'line-width': byZoom(1, 0.7, 8, 2) }),
    names('seaNames', '#46749E', { 'text-size': 12, 'text-letter-spacing': 0.08 }, 11),
    names('stateNames', '#8A816B', { ...capitals, 'text-size': byZoom(3, 9, 6, 13) }, 7),
    names('towns', '#4D493F', {
      'text-size': ['step', people, 11, 20_000, 12, 150_000, 13, 800_000, 14],
      // A dot over the name marks the town until the view is inside it.
      'text-field': ['step', ['zoom'], ['concat', '•\n', ['get', 'name']], 10, ['get', 'name']],
      'text-anchor': 'top',
      'text-offset': [0, -0.5],
      'text-line-height': 1,
      'text-max-width': 9,
      'text-padding': 8,
      'symbol-sort-key': ['-', people],
    }),
    names('sites', '#55703F', { 'text-size': 11, 'text-max-width': 9, 'text-padding': 6 }),
    names('countryNames', '#6F6754', { ...capitals, 'text-size': 12, 'text-max-width': 12 }, 3),
  ],
});
