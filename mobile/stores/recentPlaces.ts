import { uniqBy } from 'es-toolkit/array';
import { keyOf, type Destination } from '@/lib/places/destination';
import { accountStore } from '@/lib/storage/accountStore';

const MOST_KEPT = 10;

/** The latest first. */
export const useRecentPlaces = accountStore('recentPlaces', { places: [] as Destination[] });

export const rememberPlace = (place: Destination) =>
  useRecentPlaces.setState(({ places }) => ({
    places: uniqBy([place, ...places], keyOf).slice(0, MOST_KEPT),
  }));

export const forgetPlaces = () => useRecentPlaces.setState({ places: [] });
