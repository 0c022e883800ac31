import type { MapFilter, Pin } from '@nestwick/contract';
import { notifyManager, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { JOURNAL_KEY, postKeys } from '@/lib/cache/postCache';
import { itemsOf, queryClient } from '@/lib/cache/queryClient';
import { knownMarkers, type Snapshot } from '@/lib/map/knownMarkers';
import { snapshotQuery } from '@/lib/map/mapQueries';
import { boundsOf } from '@/lib/map/mercator';
import { toQueuedPin } from '@/lib/map/queuedPins';
import type { Camera, Size } from '@/services/device/mapView';
import { useOutbox } from '@/stores/outbox';
import { useMe } from '@/stores/session';
import { useJournal } from './useJournal';

// A marker just past the edge still reaches into the view.
const MARGIN = 32;

let cached: Snapshot[] = [];

function cachedSnapshots() {
  const latest = queryClient
    .getQueriesData<Snapshot>({ queryKey: postKeys.markers() })
    .flatMap(([, snapshot]) => snapshot ?? [])
    .sort((one, other) => other.askedAt - one.askedAt);
  if (!shallow(latest, cached)) cached = latest;
  return cached;
}

const watchCache = (onChange: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

const confirmedAt = ({ id }: Pin) =>
  Math.max(
    ...[JOURNAL_KEY, postKeys.one(id)].map(
      (key) => queryClient.getQueryState(key)?.dataUpdatedAt ?? 0,
    ),
  );

/** The markers of a view: at once from what the device holds, and then as the server has them. */
export function useMapMarkers(camera: Camera, size: Size, filter: MapFilter) {
  const area = useMemo(() => {
    const padded = { width: size.width + 2 * MARGIN, height: size.height + 2 * MARGIN };
    return { bounds: boundsOf(camera, padded), zoom: camera.zoom, filter };
  }, [camera, size, filter]);

  const query = useQuery({
    ...snapshotQuery(area, size.width + 2 * MARGIN),
    enabled: useIsFocused(),
    staleTime: 0,
  });
  const current = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const others = useSyncExternalStore(watchCache, cachedSnapshots);
  const journal = useJournal().data;
  const outbox = useOutbox();
  const viewerId = useMe().id;

  const markers = useMemo(
    () =>
      knownMarkers(area, {
        viewerId,
        // The reply for this very view comes first even if the clock has been set back.
        snapshots: current ? [current, ...others.filter((other) => other !== current)] : others,
        journal: itemsOf(journal),
        confirmedAt,
        queue: Object.values(outbox).map(toQueuedPin),
      }),
    [area, viewerId, current, others, journal, outbox],
  );
  return { markers, query };
}
