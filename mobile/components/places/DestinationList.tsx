import { StyleSheet, View } from 'react-native';
import { ClockIcon } from '@/assets/icon/common/ClockIcon';
import { PinIcon } from '@/assets/icon/post/PinIcon';
import { Row } from '@/components/common/Row';
import { keyOf, type Destination } from '@/lib/places/destination';
import { useRecentPlaces } from '@/stores/recentPlaces';
import { colors, space } from '@/theme';

interface Props {
  label: string;
  destinations: Destination[];
  onChoose: (destination: Destination) => void;
}

export function DestinationList({ label, destinations, onChoose }: Props) {
  const recentKeys = useRecentPlaces().places.map(keyOf);
  return (
    <View role="group" aria-label={label}>
      {destinations.map((destination) => {
        const Glyph = recentKeys.includes(keyOf(destination)) ? ClockIcon : PinIcon;
        return (
          <Row
            key={keyOf(destination)}
            title={destination.title}
            detail={destination.detail}
            leading={<Glyph color={colors.border} />}
            onPress={() => onChoose(destination)}
            style={styles.row}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.gutter,
    borderRadius: 0,
    borderBottomWidth: 1,
    borderColor: colors.canvas,
  },
});
