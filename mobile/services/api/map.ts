import { endpoints, formatBbox, type Bounds, type MapFilter } from '@nestwick/contract';
import { call } from './client';

export const getMarkers = (bounds: Bounds, width: number, filter: MapFilter, signal: AbortSignal) =>
  call(endpoints.getMarkers, { query: { bbox: formatBbox(bounds), width, ...filter } }, { signal });

export const listPostsInView = (
  bounds: Bounds,
  filter: MapFilter,
  cursor: string | undefined,
  signal: AbortSignal,
) =>
  call(
    endpoints.listPostsInView,
    { query: { bbox: formatBbox(bounds), ...filter, cursor } },
    { signal },
  );
