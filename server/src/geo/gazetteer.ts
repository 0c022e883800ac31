import type { Place } from '@nestwick/contract';
import { lazy, rangeStartingWith } from '@nestwick/contract/names';
import tables from './generated/gazetteer.json' with { type: 'json' };

export interface Town extends Place {
  /** Zero where it is unknown. */
  population: number;
}

const ZIP_SPAN_KM = 6;

/** Name, state, latitude, longitude, and a population or a span. */
function readRow(line: string) {
  const [name = '', state = '', lat, lng, size] = line.split('\t');
  return { name, state, lat: Number(lat), lng: Number(lng), size: Number(size) };
}

const townSpanKm = (population: number) => Math.round(4 + Math.sqrt(population) / 60);

export const towns = lazy(() =>
  tables.towns.split('\n').map((line): Town => {
    const { name, state, lat, lng, size } = readRow(line);
    return { name, state, lat, lng, kind: 'town', spanKm: townSpanKm(size), population: size };
  }),
);

const readAreas = (table: string, kind: Place['kind']) =>
  table.split('\n').map((line): Place => {
    const { size, ...area } = readRow(line);
    return { ...area, kind, spanKm: size };
  });

export const counties = () => readAreas(tables.counties, 'county');
export const states = () => readAreas(tables.states, 'state');

// Sorted, and left as text until one is asked for.
const zipLines = lazy(() => tables.zips.split('\n'));

export const zipsStartingWith = (digits: string): Place[] =>
  zipLines()
    .slice(...rangeStartingWith(zipLines(), digits))
    .map((line) => {
      const { name, state, lat, lng } = readRow(line.slice(6));
      const zip = line.slice(0, 5);
      return { name: `${name} ${zip}`, state, lat, lng, kind: 'zip', spanKm: ZIP_SPAN_KM };
    });
