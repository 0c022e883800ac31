import { endpoints } from '@nestwick/contract';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { timeZoneAt } from './timeZone';

export const geoRoutes = ({ geocoder }: Context): Route[] => [
  route(endpoints.searchPlaces, async ({ query: { q, lat, lng } }) => {
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    return { items: await geocoder.search(q, near), nextCursor: null };
  }),

  route(endpoints.getLocality, ({ query }) => geocoder.reverse(query)),

  route(endpoints.getTimeZone, async ({ query }) => ({ timeZone: timeZoneAt(query) })),
];
