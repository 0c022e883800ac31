import type { Geocoder } from './geocoder';
import { localityAt } from './locality';
import { searchPlaces } from './search';

/** Answers from the bundled gazetteer. */
export const createGeocoder = (): Geocoder => ({
  search: async (text, near) => searchPlaces(text, near),
  reverse: async (point) => localityAt(point),
});
