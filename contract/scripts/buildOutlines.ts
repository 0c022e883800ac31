import type { MultiPolygon, Position } from 'geojson';
import { STATE_NAMES } from '../src/places/states';
import { readAtlas, ringsOf } from './atlas';
import { generate } from './generate';

// Every country and territory that lies near US waters.
const NEIGHBORS = 'AI BQ BS CA CU DO HT JM KI MX RU TK TO VG WS'.split(' ');

// Three decimals are finer than the source's own grid.
const flatten = (ring: Position[]) => ring.flat().map((degrees) => Number(degrees.toFixed(3)));

await generate(import.meta.url, '../src/places/generated/outlines.json', async () => {
  const { borders } = await import('@rapideditor/country-coder');
  const regions = borders.features
    .filter(({ geometry }) => geometry)
    .map(({ properties: { nameEn, iso1A2, country, groups }, geometry }) => ({
      name: nameEn,
      codes: [iso1A2, country, ...groups],
      rings: ringsOf(geometry as MultiPolygon).map(flatten),
    }));

  return {
    states: readAtlas('states').map(({ state, rings }) => ({ state, rings: rings.map(flatten) })),
    waters: regions
      .filter(({ codes }) => codes.includes('US'))
      .map(({ name, rings }) => ({
        isMainland: name === 'Contiguous United States',
        state: Object.keys(STATE_NAMES).find((code) => STATE_NAMES[code] === name) ?? null,
        rings,
      })),
    neighbors: regions
      .filter(({ codes }) => NEIGHBORS.some((code) => codes.includes(code)))
      .map(({ rings }) => ({ rings })),
  };
});
