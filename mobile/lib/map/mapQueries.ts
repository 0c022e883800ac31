import { bboxSchema, formatBbox, type Bounds, type MapFilter } from '@nestwick/contract';
import { queryOptions } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { getMarkers, listPostsInView } from '@/services/api/map';
import { postKeys } from '../cache/postCache';
import { pagedQuery } from '../cache/queryClient';
import type { MapArea, Snapshot } from './knownMarkers';

// A little over a second, so that requests also arrive a second apart.
const RELOAD_GAP_MS = 1050;

let nextTurnAt = 0;

/** A region that is left while it waits is aborted, and never asked for. */
async function takeTurn(signal: AbortSignal) {
  while (performance.now() < nextTurnAt) await delay(nextTurnAt - performance.now(), { signal });
  nextTurnAt = performance.now() + RELOAD_GAP_MS;
}

export const snapshotQuery = (area: MapArea, width: number) =>
  queryOptions({
    queryKey: postKeys.markers(formatBbox(area.bounds), area.filter),
    async queryFn({ signal }): Promise<Snapshot> {
      await takeTurn(signal);
      const askedAt = Date.now();
      const { pins, clusters } = await getMarkers(area.bounds, width, area.filter, signal);
      const withCells = clusters.map((cluster) => ({
        ...cluster,
        cell: bboxSchema.parse(cluster.bbox),
      }));
      return { ...area, askedAt, pins, clusters: withCells };
    },
  });

export const postsInQuery = (bounds: Bounds, filter: MapFilter) =>
  pagedQuery(postKeys.list('in-view', formatBbox(bounds), filter), (cursor, signal) =>
    listPostsInView(bounds, filter, cursor, signal),
  );
