import type { MultiPolygon, Polygon } from 'geojson';
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { STATE_NAMES } from '../src/places/states';

type Layer = 'states' | 'counties';
type Atlas = Topology<Record<Layer, GeometryCollection<{ name: string }>>>;

export const ringsOf = (shape: Polygon | MultiPolygon) =>
  shape.type === 'Polygon' ? shape.coordinates : shape.coordinates.flat();

/** The Census Bureau's outlines of states or counties, each with its state's postal code. */
export function readAtlas(layer: Layer) {
  const atlas: Atlas = createRequire(import.meta.url)(`us-atlas/${layer}-10m.json`);
  const codeByName = new Map(Object.entries(STATE_NAMES).map(([code, name]) => [name, code]));
  const codeByFips = new Map(
    feature(atlas, atlas.objects.states).features.map(({ id, properties }) => [
      id,
      codeByName.get(properties.name.replace('Commonwealth of the ', '')),
    ]),
  );

  return feature(atlas, atlas.objects[layer]).features.map(({ id, properties, geometry }) => {
    const fips = String(id);
    const state = codeByFips.get(fips.slice(0, 2));
    if (!state) throw new Error(`${properties.name} (${fips}) is in no state that we know.`);
    return { fips, name: properties.name, state, rings: ringsOf(geometry as MultiPolygon) };
  });
}
