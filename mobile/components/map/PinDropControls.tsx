import type { Point } from '@nestwick/contract';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseIcon } from '@/assets/icon/common/CloseIcon';
import { IconButton } from '@/components/common/IconButton';
import { PlaceSearch } from '@/components/places/PlaceSearch';
import type { MapPilot } from '@/lib/map/mapPilot';
import { scaledStyles, space } from '@/theme';
import { Crosshair } from './Crosshair';
import { SpotCard } from './SpotCard';

interface Props {
  pilot: MapPilot;
  onUse: (point: Point) => unknown;
  onCancel: () => void;
  /** Tells how much of the map's lower edge the card hides. */
  onCover: (height: number) => void;
}

/** What lies over a map while a pin is being placed on it. */
export function PinDropControls({ pilot, onUse, onCancel, onCover }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Crosshair />
      <View
        style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.listInset) }]}
        onLayout={({ nativeEvent }) => onCover(nativeEvent.layout.height)}
      >
        <SpotCard pilot={pilot} onUse={onUse} />
      </View>
      <PlaceSearch
        near={pilot.center}
        onChoose={pilot.steerTo}
        leading={<IconButton icon={CloseIcon} label="Cancel" look="floating" onPress={onCancel} />}
      />
    </>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  dock: {
    position: 'absolute',
    left: size(space.listInset),
    right: size(space.listInset),
    bottom: 0,
  },
}));
