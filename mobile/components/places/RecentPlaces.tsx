import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Placeholder } from '@/components/common/Placeholder';
import { Text } from '@/components/common/Text';
import type { Destination } from '@/lib/places/destination';
import { forgetPlaces, useRecentPlaces } from '@/stores/recentPlaces';
import { space } from '@/theme';
import { DestinationList } from './DestinationList';

interface Props {
  onChoose: (destination: Destination) => void;
}

export function RecentPlaces({ onChoose }: Props) {
  const { places } = useRecentPlaces();
  if (places.length === 0) {
    return (
      <Placeholder
        title="Where to?"
        text="Type a town, ZIP code, park or refuge, or paste coordinates or a map link."
      />
    );
  }
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="secondaryStrong" color="muted">
          Recent
        </Text>
        <Button
          label="Clear"
          spokenLabel="Clear recent places"
          look="quiet"
          small
          onPress={forgetPlaces}
        />
      </View>
      <DestinationList label="Recent places" destinations={places} onChoose={onChoose} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.gutter,
    paddingRight: space.card,
  },
});
