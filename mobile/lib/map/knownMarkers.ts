import type { Bounds, Cluster, MapFilter, Pin, Point } from '@nestwick/contract';
import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { contains, cornersOf } from './mercator';

export interface MapArea {
  bounds: Bounds;
  zoom: number;
  filter: MapFilter;
}

export interface CellCluster extends Cluster {
  cell: Bounds;
}

export interface KnownMarkers {
  pins: Pin[];
  clusters: CellCluster[];
}

export interface ShownMarkers extends KnownMarkers {
  /** Posts with changes still to upload. */
  waiting: Pin[];
}

/** What the server once said of an area. */
export interface Snapshot extends MapArea, KnownMarkers {
  askedAt: number;
}

/** A change in the upload queue. A new post has no `before`, and a deleted one no `after`. */
export interface QueuedPin {
  id: string;
  before: Pin | null;
  after: Pin | null;
}

export interface Knowledge {
  viewerId: string;
  /** The one to believe first comes first. */
  snapshots: Snapshot[];
  journal: Pin[];
  /** When the server last showed that a post of the journal exists. */
  confirmedAt: (post: Pin) => number;
  queue: QueuedPin[];
}

export const OWN_POSTS: MapFilter = { from: 'mine' };

const SHARP_WITHIN_ZOOMS = 0.5;
// A cluster from further out than this would stand far from any of its posts.
const TELLING_WITHIN_ZOOMS = 3;

/** A pin doesn't say whether its owner is a bond, so under Bonds only the certain ones pass. */
export function passes(pin: Pin, { kind, from }: MapFilter, viewerId: string) {
  if (kind && pin.kind !== kind) return false;
  if (from === 'bonds') return pin.ownerId !== viewerId && pin.visibility === 'bonds';
  return from === 'everyone' || pin.ownerId === viewerId;
}

const firstCovering = (snapshots: Snapshot[], marker: Point) =>
  snapshots.find(({ bounds }) => contains(bounds, marker));

const without = (clusters: CellCluster[], pins: Pin[]) =>
  clusters
    .map((cluster) => ({
      ...cluster,
      count: cluster.count - pins.filter((pin) => contains(cluster.cell, pin)).length,
    }))
    .filter(({ count }) => count > 0);

/**
 * Pieces an area together from all that the device holds, so that the map waits for no reply.
 * Each spot is drawn from the first snapshot of it that is sharp enough. Where there is none,
 * every pin known from anywhere shows, and clusters from further out count the rest.
 */
export function knownMarkers(area: MapArea, knowledge: Knowledge): ShownMarkers {
  const { viewerId, snapshots, journal, confirmedAt, queue } = knowledge;
  const isWanted = (pin: Pin) => passes(pin, area.filter, viewerId);
  const isInArea = (marker: Point) => contains(area.bounds, marker);

  const alike = snapshots.filter(
    ({ filter }) => filter.from === area.filter.from && filter.kind === area.filter.kind,
  );
  const sharp = alike.filter(({ zoom }) => zoom >= area.zoom - SHARP_WITHIN_ZOOMS);
  const blurred = alike
    .filter(
      (snapshot) => !sharp.includes(snapshot) && snapshot.zoom >= area.zoom - TELLING_WITHIN_ZOOMS,
    )
    .sort((one, other) => other.zoom - one.zoom);
  const ranked = [...sharp, ...blurred];
  const drawnFrom = <Marker extends Point>(
    sources: Snapshot[],
    markersOf: (snapshot: Snapshot) => Marker[],
  ) =>
    sources.flatMap((snapshot) =>
      markersOf(snapshot).filter(
        (marker) => isInArea(marker) && firstCovering(ranked, marker) === snapshot,
      ),
    );

  const reachesIn = (cluster: CellCluster) =>
    !isInArea(cluster) && cornersOf(cluster.cell).some(isInArea);
  const counted = [
    ...drawnFrom(sharp, ({ clusters }) => clusters),
    ...(sharp[0]?.clusters.filter(reachesIn) ?? []),
  ];
  const own = journal.filter((post) => isInArea(post) && isWanted(post));
  const seen = snapshots.flatMap((snapshot) =>
    snapshot.pins.filter((pin) => isInArea(pin) && (isWanted(pin) || alike.includes(snapshot))),
  );
  const known = uniqBy([...own, ...seen], ({ id }) => id);
  const loose = known.filter((pin) => !firstCovering(sharp, pin));
  const drawn = drawnFrom(sharp, (snapshot) => snapshot.pins);
  const savedSince = own.filter((post) => {
    const source = firstCovering(sharp, post);
    const isCounted = ({ cell }: CellCluster) => contains(cell, post);
    return (
      source &&
      !source.clusters.some(isCounted) &&
      !counted.some(isCounted) &&
      confirmedAt(post) >= source.askedAt
    );
  });

  const queuedIds = new Set(queue.map(({ id }) => id));
  const isAtRest = ({ id }: Pin) => !queuedIds.has(id);
  const pins = [...drawn, ...savedSince, ...loose];
  const leavingClusters = queue.flatMap(({ id, before }) =>
    before && isWanted(before) && !pins.some((pin) => pin.id === id) ? before : [],
  );
  const estimated = without(
    drawnFrom(blurred, ({ clusters }) => clusters),
    loose,
  );

  const clusters: CellCluster[] = [];
  for (const cluster of without([...counted, ...estimated], leavingClusters)) {
    const lastOne =
      cluster.count === 1 &&
      known.find((pin) => isAtRest(pin) && !pins.includes(pin) && contains(cluster.cell, pin));
    if (lastOne) pins.push(lastOne);
    else clusters.push(cluster);
  }

  return {
    pins: uniqBy(pins.filter(isAtRest), ({ id }) => id),
    clusters,
    waiting: queue.flatMap(({ after }) =>
      after && isInArea(after) && isWanted(after) ? after : [],
    ),
  };
}

/** A cluster that lies across the edge has posts on both sides of it, so the count is then rough. */
export function countIn(bounds: Bounds, { pins, waiting, clusters }: ShownMarkers) {
  const isInside = (point: Point) => contains(bounds, point);
  const liesAcross = (cluster: CellCluster) =>
    new Set([cluster, ...cornersOf(cluster.cell)].map(isInside)).size > 1;
  return {
    count:
      [...pins, ...waiting].filter(isInside).length +
      sumBy(clusters.filter(isInside), ({ count }) => count),
    isRough: clusters.some(liesAcross),
  };
}

/** The snapshot after a change of the watcher's own, or undefined if no count changes. */
export function recounted(snapshot: Snapshot, { before, after }: QueuedPin): Snapshot | undefined {
  const share = (post: Pin | null, cell: Bounds) =>
    Number(!!post && contains(cell, post) && passes(post, snapshot.filter, post.ownerId));
  const gain = ({ cell }: CellCluster) => share(after, cell) - share(before, cell);
  if (!snapshot.clusters.some(gain)) return undefined;
  const clusters = snapshot.clusters.map((cluster) => ({
    ...cluster,
    count: cluster.count + gain(cluster),
  }));
  return { ...snapshot, clusters };
}
