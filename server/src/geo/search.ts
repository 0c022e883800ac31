import type { Place, Point } from '@nestwick/contract';
import {
  bestMatches,
  createNameIndex,
  distanceMeters,
  lazy,
  placeWords,
  type Match,
} from '@nestwick/contract/places';
import { counties, states, towns, zipsStartingWith, type Town } from './gazetteer';
import { readingsOf, searchWords, shortFormsOf, type Reading } from './readings';

type Listed = Place | Town;

const MOST_RESULTS = 10;

// Scores are in powers of ten of population: one point makes up for a town a tenth the size.
const SIZE = { state: 6, park: 6.5, site: 4.5, county: 2.5, town: 2, zip: 2 };
const NEARNESS = 3;
const HALF_NEARNESS_METERS = 60_000;
const UNFINISHED_STATE = -4;

function namesOf({ name, kind, state }: Listed): string[][] {
  const words = placeWords(name);
  if (kind === 'state') return [words, ...shortFormsOf(state).map((form) => [form])];
  return words[0] === 'the' ? [words, words.slice(1)] : [words];
}

export const placeIndex = lazy(() =>
  createNameIndex<Listed>([...states(), ...towns(), ...counties()], namesOf),
);

const sizeOf = (place: Listed) =>
  Math.max(SIZE[place.kind], 'population' in place ? Math.log10(place.population) : 0);

const nearnessOf = (place: Listed, near?: Point) =>
  near ? NEARNESS / (1 + distanceMeters(near, place) / HALF_NEARNESS_METERS) : 0;

function matchesOf({ name, states, isStateUnfinished }: Reading): Match<Listed>[] {
  const matches = placeIndex()(name, states && ((place) => states.includes(place.state)));
  return isStateUnfinished
    ? matches.map(({ item, fit }) => ({ item, fit: fit + UNFINISHED_STATE }))
    : matches;
}

/** A ZIP code or its start, alone or ending an address, with or without its four extra digits. */
const zipIn = (words: string[]) =>
  /^(\d{3,4})$|(?:^| )(\d{5})(?: ?\d{1,4})?$/.exec(words.join(' '))?.slice(1).join('');

export function searchPlaces(text: string, near?: Point): Place[] {
  const words = searchWords(text);
  const zip = zipIn(words);
  const zips = zip ? zipsStartingWith(zip) : [];
  if (zips.length > 0) return zips.slice(0, MOST_RESULTS);

  const matches = readingsOf(words)
    .map(matchesOf)
    .reduce((all, more) => all.concat(more));
  return bestMatches(matches, (place) => sizeOf(place) + nearnessOf(place, near), MOST_RESULTS).map(
    ({ name, state, lat, lng, kind, spanKm }) => ({ name, state, lat, lng, kind, spanKm }),
  );
}
