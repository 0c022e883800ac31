import type { Place, Point } from '@nestwick/contract';
import { bestMatches, type Match } from '@nestwick/contract/names';
import { distanceMeters } from '@nestwick/contract/places';
import { zipsStartingWith } from './gazetteer';
import { placesNamed, type Listed } from './placeIndex';
import { readingsOf, searchWords, type Reading } from './readings';

const MOST_RESULTS = 10;

// Scores are in powers of ten of population: one point makes up for a town a tenth the size.
const NEARNESS = 3;
const HALF_NEARNESS_METERS = 60_000;
const NAMED_STATE = 1;
const GUESSED_STATE = -4;

const nearnessOf = (place: Listed, near?: Point) =>
  near ? NEARNESS / (1 + distanceMeters(near, place) / HALF_NEARNESS_METERS) : 0;

function matchesOf({ name, states, isStateGuessed }: Reading): Match<Listed>[] {
  if (!states) return placesNamed(name);
  const matches = placesNamed(
    name,
    ({ kind, state }) => kind !== 'state' && states.includes(state),
  );
  const stateFit = isStateGuessed ? GUESSED_STATE : NAMED_STATE;
  return matches.map((match) => ({ ...match, fit: match.fit + stateFit }));
}

/** A ZIP code or its start, alone or ending an address, with or without its four extra digits. */
const zipIn = (words: string[]) =>
  /^(\d{3,4})$|(?:^| )(\d{5})(?: ?\d{1,4})?$/.exec(words.join(' '))?.slice(1).join('');

function searchByName(text: string, near?: Point): Place[] {
  const matches = ([] as Match<Listed>[]).concat(...readingsOf(text).map(matchesOf));
  return bestMatches(matches, (place) => place.size + nearnessOf(place, near), MOST_RESULTS).map(
    ({ name, state, lat, lng, kind, spanKm }) => ({ name, state, lat, lng, kind, spanKm }),
  );
}

export function searchPlaces(text: string, near?: Point): Place[] {
  const zip = zipIn(searchWords(text));
  const zips = zip ? zipsStartingWith(zip) : [];
  if (zips.length > 0) return zips.slice(0, MOST_RESULTS);

  // The gazetteer has no streets, so "12 Elm St, Austin, TX" finds its town.
  const parts = text.split(',');
  for (const tail of new Set([text, ...[-3, -2, -1].map((from) => parts.slice(from).join())])) {
    const places = searchByName(tail, near);
    if (places.length > 0) return places;
  }
  return [];
}
