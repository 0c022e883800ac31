import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePosition } from '@/hooks/usePosition';
import { gatherFlocks, type Flock } from '@/lib/map/flocks';
import type { ShownMarkers } from '@/lib/map/knownMarkers';
import type { MapPilot } from '@/lib/map/mapPilot';
import type { Size } from '@/services/device/mapView';
import { services } from '@/services/services';
import { useRememberedView } from '@/stores/rememberedView';
import { accuracyCircle, flockMarker, pinMarker, positionMarker } from './markers';

interface Props {
  pilot: MapPilot;
  size: Size;
  markers: ShownMarkers;
  coveredBelow: number;
  onOpenPin?: (id: string) => void;
  onOpenFlock?: (flock: Flock) => void;
}

/** The map itself, with the posts and the watcher's position on it. */
export function PilotedMap({ pilot, size, markers, coveredBelow, onOpenPin, onOpenFlock }: Props) {
  const { View: MapView } = services().map;
  const { store, attach, takeMove, takePosition, startPlacing } = pilot;
  const resting = useStore(store, (state) => state.resting);
  const placing = useStore(store, (state) => state.placing);
  const fix = useStore(store, (state) => state.fix);
  const satellite = useRememberedView((view) => view.satellite);
  usePosition(takePosition);

  const posts = useMemo(() => {
    const { alone, flocks } = gatherFlocks(markers, resting);
    return [
      ...flocks.map((flock) => flockMarker(flock, onOpenFlock)),
      ...alone.map((pin) => pinMarker(pin, false, onOpenPin)),
      ...markers.waiting.map((pin) => pinMarker(pin, true, onOpenPin)),
    ];
  }, [markers, resting, onOpenPin, onOpenFlock]);
  const shapes = useMemo(() => (fix?.accuracyMeters ? [accuracyCircle(fix)] : []), [fix]);

  return (
    <MapView
      ref={attach}
      size={size}
      initialCamera={store.getInitialState().camera}
      markers={fix ? [...posts, positionMarker(fix)] : posts}
      shapes={shapes}
      satellite={satellite}
      zoomsOnCenter={placing}
      coveredBelow={coveredBelow}
      onMove={takeMove}
      onLongPress={startPlacing}
    />
  );
}
