import { roundingSquare, type Point, type Visibility } from '@nestwick/contract';
import { Image } from 'expo-image';
import { useEffect, useMemo, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { PIN_IMAGE_SIZE, PIN_IMAGES } from '@/assets/pin';
import { useHasWaited } from '@/hooks/useIsSettled';
import { cameraShowing } from '@/lib/map/mercator';
import type { MapHandle, MapMarker, MapShape, Size } from '@/services/device/mapView';
import { services } from '@/services/services';
import { colors, motion, radius, scaledStyles } from '@/theme';
import { MeasuredBox } from './MeasuredBox';

interface Props {
  point: Point;
  visibility: Visibility;
  /** Shows the rounding square. */
  coarse: boolean;
  showExactPin: boolean;
  /** Leaves the frame empty, while it is out of sight. */
  waits?: boolean;
  style?: StyleProp<ViewStyle>;
}

const EXACT_ZOOM = 12;

/** A small still map of one post's place. */
export function SpotMap({ style, waits, ...spot }: Props) {
  // Making a map would hold up its screen's first frames.
  const hasArrived = useHasWaited(motion.photo);
  const styles = useStyles();
  const label = spot.coarse ? 'Map of the approximate area' : 'Map of the exact spot';
  return (
    <MeasuredBox role="img" aria-label={label} style={[styles.frame, style]}>
      {(size) => hasArrived && !waits && <MeasuredMap {...spot} size={size} />}
    </MeasuredBox>
  );
}

function MeasuredMap({
  point: { lat, lng },
  visibility,
  coarse,
  showExactPin,
  size,
}: Props & { size: Size }) {
  const { View: MapView } = services().map;
  const map = useRef<MapHandle>(null);

  const { camera, shapes } = useMemo(() => {
    if (!coarse) return { camera: { center: { lat, lng }, zoom: EXACT_ZOOM }, shapes: [] };
    const bounds = roundingSquare({ lat, lng });
    const color = colors[visibility];
    const square: MapShape = {
      id: 'square',
      kind: 'square',
      bounds,
      stroke: color,
      fill: `${color}2E`,
    };
    // With room above the square for a pin that stands on its edge.
    const room = {
      ...size,
      height: Math.max(size.height - 2 * PIN_IMAGE_SIZE.height, size.height / 3),
    };
    return { camera: cameraShowing(bounds, room), shapes: [square] };
  }, [lat, lng, coarse, visibility, size]);

  useEffect(() => map.current?.moveTo(camera, false), [camera]);

  const pin: MapMarker = {
    id: 'spot',
    point: { lat, lng },
    label: 'Exact spot',
    view: <Image accessibilityLabel="" source={PIN_IMAGES[visibility]} style={PIN_IMAGE_SIZE} />,
    size: PIN_IMAGE_SIZE,
    anchor: 'bottom',
    layer: 1,
    bundledImage: PIN_IMAGES[visibility],
  };
  return (
    <MapView
      ref={map}
      still
      size={size}
      initialCamera={camera}
      markers={showExactPin ? [pin] : []}
      shapes={shapes}
    />
  );
}

const useStyles = scaledStyles(({ size }) => ({
  frame: {
    height: size(168),
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.canvas,
  },
}));
