import type { Point } from '@nestwick/contract';
import { distanceMeters, isInUs } from '@nestwick/contract/places';
import { clamp } from 'es-toolkit/math';
import { createStore } from 'zustand';
import {
  ZOOM_RANGE,
  type Camera,
  type CameraMove,
  type MapHandle,
  type Size,
} from '@/services/device/mapView';
import type { Fix } from '@/services/device/types';
import { cameraShowing, looksTheSame, metersPerPoint, pointsFromCenter } from './mercator';

export interface Position {
  denied: boolean;
  fix: Fix | null;
}

interface PilotState extends Position {
  /** Follows the finger. During a move of the app's own it is already the destination. */
  camera: Camera;
  /** Changes only between drags. */
  resting: Camera;
  /** The crosshair is up. */
  placing: boolean;
}

export type MapPilot = ReturnType<typeof createMapPilot>;

export const PLACING_ZOOM = 18;
const NEIGHBOURHOOD_ZOOM = 13;
const LOWER_48 = { west: -126, south: 24, east: -66, north: 50 };
const WIDEST_ACCURACY_POINTS = 110;
const WALKING_METERS = 1000;
// Further than this, an animation is only a blur.
const GLIDE_POINTS = 1500;
const GLIDE_ZOOMS = 6;

export const continentalCamera = (size: Size) => cameraShowing(LOWER_48, size);

/** No closer than shows the whole accuracy circle, so that a poor fix doesn't look exact. */
const zoomSuiting = (fix: Fix) =>
  Math.log2(
    (metersPerPoint({ center: fix, zoom: 0 }) * WIDEST_ACCURACY_POINTS) / (fix.accuracyMeters ?? 0),
  );

/** Decides where one map looks: at what the watcher chose, or else at where they stand. */
export function createMapPilot(start: Camera, mayAnimate: boolean) {
  const store = createStore<PilotState>(() => ({
    camera: start,
    resting: start,
    placing: false,
    denied: false,
    fix: null,
  }));
  let map: MapHandle | null = null;
  let lead: 'nobody' | 'firstFix' | 'position' | 'watcher' = 'nobody';
  let beforePlacing = start;
  let lastSeenAt: Point | null = null;
  const center = () => store.getState().camera.center;

  function show({ center: { lat, lng }, zoom }: Camera) {
    const from = store.getState().camera;
    const camera = { center: { lat, lng }, zoom: clamp(zoom, ZOOM_RANGE.min, ZOOM_RANGE.max) };
    const isNear =
      pointsFromCenter(camera.center, from) < GLIDE_POINTS &&
      Math.abs(camera.zoom - from.zoom) < GLIDE_ZOOMS;
    map?.moveTo(camera, mayAnimate && isNear);
    store.setState({ camera, resting: camera });
  }

  function followFix() {
    const { fix, placing, camera } = store.getState();
    if (!fix || !(lead === 'position' || (lead === 'firstFix' && isInUs(fix)))) return;
    const closest = Math.max(camera.zoom, placing ? PLACING_ZOOM : NEIGHBOURHOOD_ZOOM);
    show({ center: fix, zoom: Math.min(closest, zoomSuiting(fix)) });
    // Only the crosshair goes on following, as the fix improves.
    if (!placing) lead = 'nobody';
  }

  function steerTo(camera: Camera) {
    lead = 'watcher';
    show(camera);
  }

  function locate() {
    lead = 'position';
    followFix();
  }

  function finishPlacing() {
    // A nest pinned from a safe distance is no wish to start the next pin there.
    const isClose = lastSeenAt && distanceMeters(lastSeenAt, center()) < WALKING_METERS;
    if (lead !== 'watcher' || isClose) lead = 'nobody';
    store.setState({ placing: false });
  }

  return {
    store,
    steerTo,
    locate,
    finishPlacing,
    center,

    attach(handle: MapHandle | null) {
      map = handle;
    },

    openOnFirstFix() {
      lead = 'firstFix';
    },

    startPlacing(at?: Point) {
      beforePlacing = store.getState().camera;
      store.setState({ placing: true });
      if (at) steerTo({ center: at, zoom: beforePlacing.zoom });
      else if (lead !== 'watcher') locate();
    },

    cancelPlacing() {
      if (lead !== 'watcher') show(beforePlacing);
      finishPlacing();
    },

    takePosition(position: Position) {
      lastSeenAt = position.fix ?? lastSeenAt;
      store.setState(position);
      followFix();
    },

    takeMove({ camera, byWatcher, settled }: CameraMove) {
      if (byWatcher) lead = 'watcher';
      else if (!settled || looksTheSame(camera, store.getState().camera)) return;
      store.setState(settled ? { camera, resting: camera } : { camera });
    },
  };
}
