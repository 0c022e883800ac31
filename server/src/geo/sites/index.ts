import type { Place } from '@nestwick/contract';
import { BIRDING_SITES } from './birdingSites';
import { NATIONAL_PARKS } from './nationalParks';

// A row is name|state|latitude|longitude|span in km.
const readPlaces = (table: string, kind: Place['kind']) =>
  table
    .trim()
    .split('\n')
    .map((row): Place => {
      const [shortName = '', state = '', lat, lng, span] = row.split('|');
      const name = shortName
        .replace(/\bNP\b/, 'National Park')
        .replace(/\bNWR\b/, 'National Wildlife Refuge');
      return { name, state, lat: Number(lat), lng: Number(lng), kind, spanKm: Number(span) };
    });

/** Model-labelled, and close enough to recentre a map on but not to pin. */
export const parksAndSites = (): Place[] => [
  ...readPlaces(NATIONAL_PARKS, 'park'),
  ...readPlaces(BIRDING_SITES, 'site'),
];
