import type { Visibility } from '@nestwick/contract';
import { StyleSheet, View } from 'react-native';
import { BinIcon } from '@/assets/icon/common/BinIcon';
import { Text } from '@/components/common/Text';
import { VISIBILITY_CHANGES } from '@/components/post/wording';
import { SWIPE_DISTANCE, type SwipeDirection } from '@/hooks/useSwipe';
import { colors } from '@/theme';

interface Props {
  direction: SwipeDirection;
  visibility: Visibility;
}

const DELETION = { label: 'Delete', icon: BinIcon, color: 'danger' } as const;

/** What letting go will do, uncovered as the row slides. */
export function SwipeHint({ direction, visibility }: Props) {
  const {
    label,
    icon: Glyph,
    color,
  } = direction === 'left' ? DELETION : VISIBILITY_CHANGES[visibility];
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors[color],
          alignItems: direction === 'left' ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={styles.hint}>
        <Glyph color={colors.surface} />
        <Text variant="captionStrong" color="surface" centered>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flex: 1,
    width: SWIPE_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
  },
});
