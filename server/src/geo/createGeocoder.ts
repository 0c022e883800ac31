import type { Geocoder } from './geocoder';

export const createGeocoder = (): Geocoder => ({
  search: async () => [],
  reverse: async () => ({ city: null, state: null }),
});
