import type { Pin } from '@nestwick/contract';
import { PIN_IMAGES } from '@/assets/pin';
import { KINDS, VISIBILITIES } from '@/components/post/wording';
import { formatCount } from '@/lib/format';
import type { Flock } from '@/lib/map/flocks';
import type { MapMarker, MapShape } from '@/services/device/mapView';
import type { Fix } from '@/services/device/types';
import { colors } from '@/theme';
import { bubbleSize, CountBubble } from './CountBubble';
import { PHOTO_PIN_SIZE, PhotoPin } from './PhotoPin';
import { POSITION_DOT_SIZE, PositionDot } from './PositionDot';

const LAYERS = { position: 1, flock: 2, pin: 3, waiting: 4 };

export function pinMarker(pin: Pin, isWaiting: boolean, onPress?: (id: string) => void): MapMarker {
  const { id, species, kind, visibility, thumbUrl } = pin;
  const facts = [species, KINDS[kind].label, VISIBILITIES[visibility].label];
  return {
    id,
    point: pin,
    label: (isWaiting ? [...facts, 'Waiting to upload'] : facts).join(', '),
    view: (
      <PhotoPin kind={kind} visibility={visibility} thumbUrl={thumbUrl} isWaiting={isWaiting} />
    ),
    size: PHOTO_PIN_SIZE,
    anchor: 'bottom',
    layer: isWaiting ? LAYERS.waiting : LAYERS.pin,
    bundledImage: PIN_IMAGES[isWaiting ? 'waiting' : visibility],
    onPress: onPress && (() => onPress(id)),
  };
}

export function flockMarker(flock: Flock, onPress?: (flock: Flock) => void): MapMarker {
  const { point, count } = flock;
  return {
    id: `${count} at ${point.lat.toFixed(6)},${point.lng.toFixed(6)}`,
    point,
    label: `Cluster of ${formatCount(count, 'post')}`,
    view: <CountBubble count={count} />,
    size: bubbleSize(count),
    anchor: 'center',
    layer: LAYERS.flock,
    onPress: onPress && (() => onPress(flock)),
  };
}

export const positionMarker = (fix: Fix): MapMarker => ({
  id: 'position',
  point: fix,
  label: 'Your position',
  view: <PositionDot />,
  size: POSITION_DOT_SIZE,
  anchor: 'center',
  layer: LAYERS.position,
});

export const accuracyCircle = (fix: Fix): MapShape => ({
  id: 'accuracy',
  kind: 'circle',
  center: fix,
  radiusMeters: fix.accuracyMeters ?? 0,
  stroke: colors.sky,
  fill: `${colors.sky}40`,
});
