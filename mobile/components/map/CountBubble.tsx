import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { colors, radius } from '@/theme';

interface Props {
  count: number;
}

const GLOW = 5;

export function bubbleSize(count: number) {
  const width = 2 * GLOW + Math.min(54, 30 + 6 * String(count).length);
  return { width, height: width };
}

function shorten(count: number) {
  if (count < 1000) return String(count);
  const [size, unit] = count < 999_500 ? [count / 1000, 'k'] : [count / 1_000_000, 'M'];
  return Number(size.toFixed(size < 10 ? 1 : 0)) + unit;
}

export const CountBubble = memo(function CountBubble({ count }: Props) {
  return (
    <View style={[styles.glow, bubbleSize(count)]}>
      <View style={styles.bubble}>
        <Text variant="bodyStrong" allowFontScaling={false}>
          {shorten(count)}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { padding: GLOW, borderRadius: radius.round, backgroundColor: `${colors.amber}55` },
  bubble: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.amber,
  },
});
