import { memo } from 'react';
import { View } from 'react-native';
import { LayersIcon } from '@/assets/icon/map/LayersIcon';
import { LocateIcon } from '@/assets/icon/map/LocateIcon';
import { IconButton } from '@/components/common/IconButton';
import type { MapPilot } from '@/lib/map/mapPilot';
import { toast, toastError } from '@/lib/toast';
import { services } from '@/services/services';
import { ask } from '@/stores/dialogs';
import { useRememberedView } from '@/stores/rememberedView';
import { scaledStyles, space } from '@/theme';

interface Props {
  pilot: MapPilot;
  coveredBelow: number;
}

// Room for the map's own logo or scale.
const CREDITS_HEIGHT = 38;

export const MapButtons = memo(function MapButtons({ pilot, coveredBelow }: Props) {
  const styles = useStyles();
  const satellite = useRememberedView((view) => view.satellite);

  function locate() {
    const { denied, fix } = pilot.store.getState();
    if (denied) return offerSettings().catch(toastError);
    if (!fix) toast('Finding your position…');
    pilot.locate();
  }

  return (
    <View style={[styles.column, { bottom: coveredBelow + CREDITS_HEIGHT }]}>
      {services().map.hasSatellite && (
        <IconButton
          icon={LayersIcon}
          label={satellite ? 'Show the plain map' : 'Show satellite pictures'}
          look="floating"
          color={satellite ? 'blue' : 'ink'}
          onPress={() => useRememberedView.setState({ satellite: !satellite })}
        />
      )}
      <IconButton
        icon={LocateIcon}
        label="Go to my location"
        look="floating"
        color="blue"
        onPress={locate}
      />
    </View>
  );
});

async function offerSettings() {
  const agreed = await ask({
    icon: LocateIcon,
    title: 'Location is off',
    text: 'Allow location in Settings to start pins where you stand. You can always search, or move the map by hand.',
    yes: 'Open Settings',
    no: 'Not now',
  });
  if (agreed) await services().openSystemSettings();
}

const useStyles = scaledStyles(({ size }) => ({
  column: { position: 'absolute', left: size(space.gutter), gap: size(10) },
}));
