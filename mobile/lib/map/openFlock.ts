import type { Bounds, MapFilter, Point } from '@nestwick/contract';
import { ZOOM_RANGE } from '@/services/device/mapView';
import { itemsOf, queryClient } from '../cache/queryClient';
import { boundsOfFlock, type Flock } from './flocks';
import type { MapPilot } from './mapPilot';
import { postsInQuery } from './mapQueries';
import { boundsAround, cameraShowing } from './mercator';

const ZOOM_STEP = 2;
const SPREAD_OUT = { width: 160, height: 240 };
const BARELY_APART = { width: 60, height: 60 };

const areStacked = (points: Point[]) =>
  cameraShowing(boundsAround(points), BARELY_APART).zoom > ZOOM_RANGE.max - 1;

/**
 * Zooms in on a flock at once, then asks where its posts lie, to save the watcher further taps.
 * Resolves with the bounds to list if no zoom would part them.
 */
export async function openFlock(
  flock: Flock,
  filter: MapFilter,
  pilot: MapPilot,
): Promise<Bounds | null> {
  const bounds = boundsOfFlock(flock);
  const { zoom } = pilot.store.getState().camera;
  const isAllPins = flock.clusters.length === 0;
  if (zoom >= ZOOM_RANGE.max - 1 || (isAllPins && areStacked(flock.pins))) return bounds;

  pilot.steerTo({ center: flock.point, zoom: zoom + ZOOM_STEP });
  const stepped = pilot.store.getState().camera;
  // Without an answer, the step above is all that the tap does.
  const members = isAllPins
    ? flock.pins
    : await queryClient.fetchInfiniteQuery(postsInQuery(bounds, filter)).then(itemsOf, () => []);
  const { camera, placing } = pilot.store.getState();
  if (members.length < 2 || camera !== stepped || placing) return null;
  if (areStacked(members)) return bounds;

  const spread = cameraShowing(boundsAround(members), SPREAD_OUT);
  if (members.length >= flock.count && spread.zoom > stepped.zoom) pilot.steerTo(spread);
  return null;
}
