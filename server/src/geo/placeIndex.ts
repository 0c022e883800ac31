import type { Place } from '@nestwick/contract';
import { createNameIndex, lazy } from '@nestwick/contract/names';
import { placeWords } from '@nestwick/contract/places';
import { counties, states, towns, type Town } from './gazetteer';
import { otherFormsOf } from './readings';
import { parksAndSites } from './sites';

export interface Listed extends Place {
  /** How well known it is, in powers of ten of a town's population. */
  size: number;
}

const LEAST_SIZE = { state: 6, park: 5.5, site: 4.5, town: 2.5, county: 2.4, zip: 0 };
const WELL_KNOWN_SIZE = 4;

const NICKNAMES = new Map([
  ['Los Angeles', ['LA']],
  ['New York', ['New York City', 'NYC']],
  ['Oklahoma City', ['OKC']],
  ['Philadelphia', ['Philly']],
  ['Salt Lake City', ['SLC']],
  ['San Francisco', ['SF']],
]);

function otherNamesOf({ name, kind, state }: Listed): string[] {
  if (kind === 'state') return otherFormsOf(state);
  if (kind === 'park') return [name.replace(' National Park', '')];
  return NICKNAMES.get(name) ?? (name.startsWith('The ') ? [name.replace('The ', '')] : []);
}

function toListed(place: Place & Partial<Town>): Listed {
  const { name, state, lat, lng, kind, spanKm, population = 0 } = place;
  const size = Math.max(LEAST_SIZE[kind], Math.log10(population));
  return { name, state, lat, lng, kind, spanKm, size };
}

const indexes = lazy(() => {
  // A park's post office is listed as a town of the same name.
  const realTowns = towns().filter(({ name }) => !name.endsWith(' National Park'));
  const places = [...states(), ...parksAndSites(), ...realTowns, ...counties()].map(toListed);
  const wellKnown = places.filter(({ size }) => size >= WELL_KNOWN_SIZE);
  const namesOf = (place: Listed) => [place.name, ...otherNamesOf(place)].map(placeWords);
  return { all: createNameIndex(places, namesOf), wellKnown: createNameIndex(wellKnown, namesOf) };
});

/** A letter or two fit thousands of names, and suggest only the well-known ones. */
export function placesNamed(words: string[], accepts?: (place: Listed) => boolean) {
  const { all, wellKnown } = indexes();
  return (words.join('').length > 2 ? all : wellKnown)(words, accepts);
}
