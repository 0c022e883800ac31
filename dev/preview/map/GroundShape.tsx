import { cornersOf, metersPerPoint, offsetOf } from '@/lib/map/mercator';
import type { Camera, MapShape } from '@/services/device/mapView';

interface Props {
  shape: MapShape;
  camera: Camera;
}

export function GroundShape({ shape, camera }: Props) {
  const paint = { stroke: shape.stroke, strokeWidth: 1.5, fill: shape.fill };
  if (shape.kind === 'square') {
    const corners = cornersOf(shape.bounds).map((corner) => offsetOf(corner, camera));
    return <polygon points={corners.map(({ x, y }) => `${x},${y}`).join(' ')} {...paint} />;
  }
  const { x, y } = offsetOf(shape.center, camera);
  const radius = shape.radiusMeters / metersPerPoint({ ...camera, center: shape.center });
  return <circle cx={x} cy={y} r={radius} {...paint} />;
}
