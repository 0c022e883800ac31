import type { Locality, Place, Point } from '@nestwick/contract';
import { localityAt } from './locality';
import { searchPlaces } from './search';

export interface Geocoder {
  search(text: string, near?: Point): Promise<Place[]>;
  reverse(point: Point): Promise<Locality>;
}

/** Answers from the bundled gazetteer. */
export const createGeocoder = (): Geocoder => ({
  search: async (text, near) => searchPlaces(text, near),
  reverse: async (point) => localityAt(point),
});
