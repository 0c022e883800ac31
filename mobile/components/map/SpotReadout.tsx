import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/common/Text';
import { formatPoint } from '@/lib/format';
import type { MapPilot, Position } from '@/lib/map/mapPilot';
import { describeWay, formatLength, spotOf } from '@/lib/map/spot';
import type { Camera } from '@/services/device/mapView';

interface Props {
  pilot: MapPilot;
  /** Blank where it is unknown. */
  place: string;
}

function positionLine({ denied, fix, camera }: Position & { camera: Camera }) {
  if (denied) return 'Location is off. Drag the map to the spot.';
  if (!fix) return 'No GPS fix yet. Drag the map, or wait.';
  const way = describeWay(fix, spotOf(camera));
  return fix.accuracyMeters ? `${way} · GPS ±${formatLength(fix.accuracyMeters)}` : way;
}

/** The only part that renders again while the map is dragged. */
export function SpotReadout({ pilot, place }: Props) {
  const coordinates = useStore(pilot.store, ({ camera }) => formatPoint(spotOf(camera)));
  const position = useStore(pilot.store, positionLine);
  return (
    <View>
      <Text variant="heading" centered tabular>
        {coordinates}
      </Text>
      <Text variant="bodyStrong" centered numberOfLines={1}>
        {place || KEEPS_ITS_HEIGHT}
      </Text>
      <Text variant="secondary" color="muted" centered tabular>
        {position}
      </Text>
    </View>
  );
}

const KEEPS_ITS_HEIGHT = '\u00A0';
