import type { Point } from '@nestwick/contract';
import { isInUs } from '@nestwick/contract/places';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useLocality } from '@/hooks/useLocality';
import { formatLocality } from '@/lib/format';
import { PLACING_ZOOM, type MapPilot } from '@/lib/map/mapPilot';
import { isRough, spotOf } from '@/lib/map/spot';
import { scaledStyles, shadows } from '@/theme';
import { MapNotice } from './MapNotice';
import { SpotReadout } from './SpotReadout';

interface Props {
  pilot: MapPilot;
  /** Further taps are ignored until a promise that it gives has settled. */
  onUse: (point: Point) => unknown;
}

// In steps, so that the watcher can aim again on the way in.
const ZOOM_STEP = 4;

export function SpotCard({ pilot, onUse }: Props) {
  const styles = useStyles();
  const resting = useStore(pilot.store, (state) => state.resting);
  const isSupported = useStore(pilot.store, ({ camera }) => isInUs(spotOf(camera)));
  const locality = useLocality(spotOf(resting));

  const zoomIn = () =>
    pilot.steerTo({
      center: resting.center,
      zoom: Math.min(resting.zoom + ZOOM_STEP, PLACING_ZOOM),
    });

  const isBusy = useRef(false);
  async function confirm() {
    if (isBusy.current) return;
    isBusy.current = true;
    await onUse(spotOf(pilot.store.getState().camera));
    isBusy.current = false;
  }

  return (
    <Card role="group" aria-label="Chosen spot" style={styles.card}>
      {!isSupported && <MapNotice tone="danger" text="Outside supported area" />}
      {isSupported && isRough(resting) && (
        <MapNotice
          tone="info"
          text="This spot is rough"
          action={{ label: 'Zoom in', onPress: zoomIn }}
        />
      )}
      <SpotReadout pilot={pilot} place={isSupported ? formatLocality(locality) : ''} />
      <Button label="Use this spot" disabled={!isSupported} onPress={confirm} />
    </Card>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  card: { gap: size(10), padding: size(12), boxShadow: shadows.floating },
}));
