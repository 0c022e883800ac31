import type { Map as MapLibre } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { CAMERA_MOVE_MS, type MapViewProps } from '@/services/device/mapView';
import { LAND } from './basemapStyle';
import { createMap, toMapLibreCamera } from './createMap';
import { BY_APP, setZoomAnchor, watchLongPresses, watchMoves } from './gestures';
import { MapOverlay } from './MapOverlay';

const ignore = () => {};

export function PreviewMapView({
  ref,
  size,
  initialCamera,
  markers,
  shapes,
  still = false,
  zoomsOnCenter = false,
  coveredBelow = 0,
  onMove = ignore,
  onLongPress = ignore,
}: MapViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const created = useRef<MapLibre>(null);
  const [firstCamera] = useState(initialCamera);
  const [map, setMap] = useState<MapLibre | null>(null);
  const reportMove = useEffectEvent(onMove);
  const reportLongPress = useEffectEvent(onLongPress);

  useLayoutEffect(() => {
    if (!container.current) return;
    const fresh = createMap(container.current, firstCamera, still);
    created.current = fresh;
    watchMoves(fresh, (move) => reportMove(move));
    watchLongPresses(fresh, (point) => reportLongPress(point));
    setMap(fresh);
    return () => {
      setMap(null);
      fresh.remove();
    };
  }, [firstCamera, still]);

  useImperativeHandle(ref, () => ({
    moveTo(camera, animated) {
      const duration = animated ? CAMERA_MOVE_MS : 0;
      created.current?.easeTo({ ...toMapLibreCamera(camera), duration }, BY_APP);
    },
  }));

  useEffect(() => {
    if (map && !still) setZoomAnchor(map, zoomsOnCenter);
  }, [map, still, zoomsOnCenter]);

  const style = {
    background: LAND,
    '--covered-below': `${coveredBelow}px`,
    pointerEvents: still ? 'none' : 'auto',
  };
  return (
    <div ref={container} className="preview-map" style={style as CSSProperties}>
      {map && <MapOverlay map={map} size={size} shapes={shapes} markers={markers} />}
    </div>
  );
}
