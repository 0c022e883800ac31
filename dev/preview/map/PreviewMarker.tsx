import { memo } from 'react';
import { offsetOf } from '@/lib/map/mercator';
import type { Camera, MapMarker } from '@/services/device/mapView';

interface Props {
  marker: MapMarker;
  camera: Camera;
}

export const PreviewMarker = memo(function PreviewMarker({ marker, camera }: Props) {
  const { point, label, view, size, anchor, layer, onPress } = marker;
  const { x, y } = offsetOf(point, camera);
  const shared = {
    className: 'marker',
    'aria-label': label,
    style: {
      ...size,
      left: Math.round(x - size.width / 2),
      top: Math.round(y - size.height / (anchor === 'bottom' ? 1 : 2)),
      zIndex: layer,
    },
  };
  return onPress ? (
    <button type="button" onClick={onPress} {...shared}>
      {view}
    </button>
  ) : (
    <div role="img" {...shared}>
      {view}
    </div>
  );
});
