import type { Feature, FeatureCollection, Point, Position } from 'geojson';
import { towns } from '../../server/src/geo/gazetteer';
import { parksAndSites } from '../../server/src/geo/sites';
import { polygonsOf, states } from './terrain';

/** `from` is the MapLibre zoom at which a name appears. */
type Name = Feature<Point, { name: string; from: number; people?: number }>;

const SEAS: [string, number, number, number][] = [
  ['Pacific Ocean', -128, 24, 0],
  ['Atlantic Ocean', -66, 30, 0],
  ['Caribbean Sea', -75, 15, 2],
  ['Hudson Bay', -85.5, 59.5, 2],
  ['Gulf of Alaska', -145, 57, 2],
  ['Bering Sea', -177, 58, 2],
  ['Lake Superior', -87.4, 47.7, 4],
  ['Lake Michigan', -87.1, 43.3, 4],
  ['Lake Huron', -82.4, 44.8, 4],
  ['Lake Erie', -81.2, 42.2, 5],
  ['Lake Ontario', -77.8, 43.65, 5],
  ['Gulf of Maine', -68.8, 43, 5],
  ['Chesapeake Bay', -76.1, 37.6, 6],
  ['Delaware Bay', -75.17, 39.07, 7],
  ['Great Salt Lake', -112.6, 41.15, 6],
  ['Monterey Bay', -121.92, 36.8, 7],
  ['Cape Cod Bay', -70.3, 41.87, 7],
];

const nameAt = (coordinates: Position, properties: Name['properties']): Name => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});

const collect = (features: Name[]): FeatureCollection => ({ type: 'FeatureCollection', features });

// A city of millions shows with the whole country, and a village with its county.
const townNames = () =>
  towns().map(({ name, lat, lng, population: people }) => {
    const from = Math.min(10, Math.max(3, Math.round(14.6 - 1.9 * Math.log10(people))));
    return nameAt([lng, lat], { name, from, people });
  });

const siteNames = () =>
  parksAndSites().map(({ name, lat, lng, spanKm }) =>
    nameAt([lng, lat], { name, from: spanKm > 50 ? 5 : 7 }),
  );

function centroidOf(ring: Position[]) {
  let [area, x, y] = [0, 0, 0];
  ring.forEach(([x1 = 0, y1 = 0], index) => {
    const [x0 = 0, y0 = 0] = ring.at(index - 1) ?? [];
    const cross = x0 * y1 - x1 * y0;
    area += cross;
    x += (x0 + x1) * cross;
    y += (y0 + y1) * cross;
  });
  return { area: Math.abs(area) / 2, middle: [x / (3 * area), y / (3 * area)] };
}

function stateNames(): Name[] {
  return states.map((state) => {
    const { area, middle } = polygonsOf(state)
      .map(([shore = []]) => centroidOf(shore))
      .reduce((largest, part) => (part.area > largest.area ? part : largest));
    const from = area > 8 ? 3 : area > 0.8 ? 4 : 6;
    return nameAt(middle, { name: state.properties.name ?? '', from });
  });
}

export const nameLayers = () => ({
  towns: collect(townNames()),
  sites: collect(siteNames()),
  stateNames: collect(stateNames()),
  seaNames: collect(SEAS.map(([name, lng, lat, from]) => nameAt([lng, lat], { name, from }))),
  countryNames: collect([
    nameAt([-98.5, 39.5], { name: 'United States', from: 0 }),
    nameAt([-106, 57], { name: 'Canada', from: 0 }),
    nameAt([-102.5, 23.8], { name: 'Mexico', from: 0 }),
  ]),
});
