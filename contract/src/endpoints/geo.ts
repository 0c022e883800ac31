import { z } from 'zod';
import { LIMITS } from '../limits';
import { latitudeSchema, lineSchema, longitudeSchema, numberText, pageOf } from '../schemas/common';
import { localitySchema, placeSchema } from '../schemas/place';
import { defineEndpoints } from './endpoint';

const pointQuery = z.object({ lat: numberText(latitudeSchema), lng: numberText(longitudeSchema) });

export const geoEndpoints = defineEndpoints({
  searchPlaces: {
    method: 'get',
    path: '/geo/search',
    summary: 'Places by name or ZIP code, ranked near a point if one is given',
    access: 'member',
    query: pointQuery.partial().extend({ q: lineSchema('Search text', 1, LIMITS.searchText) }),
    response: pageOf(placeSchema),
  },
  getLocality: {
    method: 'get',
    path: '/geo/reverse',
    summary: 'The town and state of a point',
    access: 'member',
    query: pointQuery,
    response: localitySchema,
  },
  getTimeZone: {
    method: 'get',
    path: '/geo/time-zone',
    summary: 'The time zone of a point',
    access: 'member',
    query: pointQuery,
    response: z.object({ timeZone: z.string() }),
  },
});
