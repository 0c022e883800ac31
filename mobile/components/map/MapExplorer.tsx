import type { MapFilter, Point } from '@nestwick/contract';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { AfterFirstFrame } from '@/components/common/AfterFirstFrame';
import { useBackButton } from '@/hooks/useBackButton';
import { useMapMarkers } from '@/hooks/useMapMarkers';
import type { Flock } from '@/lib/map/flocks';
import { countIn, OWN_POSTS } from '@/lib/map/knownMarkers';
import { continentalCamera, createMapPilot } from '@/lib/map/mapPilot';
import { boundsOf } from '@/lib/map/mercator';
import { openFlock } from '@/lib/map/openFlock';
import { recountAfterUploads } from '@/lib/map/queuedPins';
import { openPost } from '@/lib/navigation';
import { startNewPost } from '@/lib/posts/editing';
import type { Size } from '@/services/device/mapView';
import { useRememberedView } from '@/stores/rememberedView';
import { BrowseControls } from './BrowseControls';
import { MapButtons } from './MapButtons';
import { PilotedMap } from './PilotedMap';
import { PinDropControls } from './PinDropControls';
import { PostsSheet, type Listing } from './PostsSheet';
import { SHEET_PEEK } from './SheetHeader';

interface Props {
  size: Size;
}

function openPilot(size: Size, mayAnimate: boolean) {
  const { camera } = useRememberedView.getState();
  const pilot = createMapPilot(camera ?? continentalCamera(size), mayAnimate);
  if (!camera) pilot.openOnFirstFix();
  return pilot;
}

/** One map with two sets of controls: for browsing, and for placing a pin. */
export function MapExplorer({ size }: Props) {
  const mayAnimate = !useReducedMotion();
  const [pilot] = useState(() => openPilot(size, mayAnimate));
  const resting = useStore(pilot.store, (state) => state.resting);
  const placing = useStore(pilot.store, (state) => state.placing);
  const [filter, setFilter] = useState<MapFilter>({ from: 'everyone' });
  const [stack, setStack] = useState<Listing | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const { markers, query } = useMapMarkers(resting, size, placing ? OWN_POSTS : filter);
  useBackButton(placing, pilot.cancelPlacing);
  useEffect(() => recountAfterUploads(), []);

  useEffect(() => {
    if (resting !== pilot.store.getInitialState().resting)
      useRememberedView.setState({ camera: resting });
  }, [pilot, resting]);

  const enterFlock = useCallback(
    async (flock: Flock) => {
      const bounds = await openFlock(flock, filter, pilot);
      if (bounds) setStack({ bounds, count: flock.count, isRough: false });
    },
    [filter, pilot],
  );

  const changeFilter = useCallback((next: MapFilter) => {
    setFilter(next);
    setStack(null);
  }, []);

  async function writePostAt(point: Point) {
    await startNewPost(point);
    pilot.finishPlacing();
  }

  const inView = useMemo(() => {
    const bounds = boundsOf(resting, size);
    return { bounds, ...countIn(bounds, markers) };
  }, [resting, size, markers]);

  const coveredBelow = placing ? cardHeight : SHEET_PEEK;
  return (
    <>
      <PilotedMap
        pilot={pilot}
        size={size}
        markers={markers}
        coveredBelow={coveredBelow}
        onOpenPin={placing ? undefined : openPost}
        onOpenFlock={placing ? undefined : enterFlock}
      />
      <MapButtons pilot={pilot} coveredBelow={coveredBelow} />
      {placing ? (
        <PinDropControls
          pilot={pilot}
          onUse={writePostAt}
          onCancel={pilot.cancelPlacing}
          onCover={setCardHeight}
        />
      ) : (
        <BrowseControls pilot={pilot} query={query} filter={filter} onFilter={changeFilter}>
          <AfterFirstFrame>
            <PostsSheet
              camera={resting}
              inView={inView}
              stack={stack}
              filter={filter}
              isKnown={!!query.data}
              onClosed={() => setStack(null)}
            />
          </AfterFirstFrame>
        </BrowseControls>
      )}
    </>
  );
}
