import type { Point } from '@nestwick/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useMapMarkers } from '@/hooks/useMapMarkers';
import { OWN_POSTS } from '@/lib/map/knownMarkers';
import { continentalCamera, createMapPilot, PLACING_ZOOM } from '@/lib/map/mapPilot';
import type { Size } from '@/services/device/mapView';
import { MapButtons } from './MapButtons';
import { MeasuredBox } from './MeasuredBox';
import { PilotedMap } from './PilotedMap';
import { PinDropControls } from './PinDropControls';

interface Props {
  /** Without one, the crosshair starts on the watcher's position. */
  initialPoint?: Point;
  onUse: (point: Point) => unknown;
  onCancel: () => void;
}

/** The map's pin-drop mode as a whole screen. */
export function SpotPicker(props: Props) {
  return (
    <MeasuredBox style={styles.screen}>
      {(size) => <MeasuredPicker {...props} size={size} />}
    </MeasuredBox>
  );
}

function MeasuredPicker({ initialPoint, onUse, onCancel, size }: Props & { size: Size }) {
  const mayAnimate = !useReducedMotion();
  const [pilot] = useState(() => {
    const start = initialPoint
      ? { center: initialPoint, zoom: PLACING_ZOOM }
      : continentalCamera(size);
    const created = createMapPilot(start, mayAnimate);
    created.startPlacing(initialPoint);
    return created;
  });
  const [covered, setCovered] = useState(0);
  const resting = useStore(pilot.store, (state) => state.resting);
  const { markers } = useMapMarkers(resting, size, OWN_POSTS);

  return (
    <>
      <PilotedMap pilot={pilot} size={size} markers={markers} coveredBelow={covered} />
      <MapButtons pilot={pilot} coveredBelow={covered} />
      <PinDropControls pilot={pilot} onUse={onUse} onCancel={onCancel} onCover={setCovered} />
    </>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
