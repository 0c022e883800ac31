import type { Point } from '@nestwick/contract';
import type { LngLat, Map as MapLibre } from 'maplibre-gl';
import type { Camera, CameraMove } from '@/services/device/mapView';

const HOLD_MS = 500;

/** Passed with the app's own moves, and handed back by MapLibre on the events that they cause. */
export const BY_APP = { byApp: true };

function toPoint(position: LngLat): Point {
  const { lat, lng } = position.wrap();
  return { lat, lng };
}

export const cameraOf = (map: MapLibre): Camera => ({
  center: toPoint(map.getCenter()),
  zoom: map.getZoom() + 1,
});

export function watchMoves(map: MapLibre, onMove: (move: CameraMove) => void) {
  // A resize moves the map too, and the glide after a wheel or a flick names no cause.
  let byWatcher = false;
  const report = (settled: boolean) => (event: { originalEvent?: unknown; byApp?: boolean }) => {
    byWatcher = !event.byApp && (byWatcher || Boolean(event.originalEvent));
    onMove({ camera: cameraOf(map), byWatcher, settled });
    if (settled) byWatcher = false;
  };
  map.on('wheel', () => (byWatcher = true));
  map.on('move', report(false));
  map.on('moveend', report(true));
}

export function watchLongPresses(map: MapLibre, onLongPress: (point: Point) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = () => clearTimeout(timer);
  const canvas = map.getCanvas();

  canvas.addEventListener('pointerdown', ({ isPrimary, button, offsetX, offsetY }) => {
    cancel();
    if (!isPrimary || button !== 0) return;
    timer = setTimeout(() => onLongPress(toPoint(map.unproject([offsetX, offsetY]))), HOLD_MS);
  });
  for (const end of ['pointerup', 'pointercancel', 'pointerleave']) {
    canvas.addEventListener(end, cancel);
  }
  canvas.addEventListener('contextmenu', (event) => event.preventDefault());
  map.on('movestart', cancel);
  map.on('remove', cancel);
}

export function setZoomAnchor(map: MapLibre, onCenter: boolean) {
  for (const gesture of [map.scrollZoom, map.touchZoomRotate]) {
    gesture.disable();
    gesture.enable(onCenter ? { around: 'center' } : undefined);
  }
}
