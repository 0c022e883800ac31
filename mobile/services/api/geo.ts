import { endpoints, type Point } from '@nestwick/contract';
import { call } from './client';

export const searchPlaces = (q: string, near: Point, signal: AbortSignal) =>
  call(endpoints.searchPlaces, { query: { q, ...near } }, { signal });

export const getLocality = ({ lat, lng }: Point, signal: AbortSignal) =>
  call(endpoints.getLocality, { query: { lat, lng } }, { signal });

export const getTimeZone = ({ lat, lng }: Point, signal: AbortSignal) =>
  call(endpoints.getTimeZone, { query: { lat, lng } }, { signal });
