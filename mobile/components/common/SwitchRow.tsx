import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { type ColorName, colors, motion, radius, scaledStyles, TOUCH_TARGET } from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  on: boolean;
  onChange: (on: boolean) => void;
  color?: ColorName;
  disabled?: boolean;
}

/** The whole row is the switch, which a bare platform switch is too small to be. */
export function SwitchRow({ label, detail, on, onChange, color = 'blue', disabled }: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? 20 : 0, { duration: motion.toggle }) }],
  }));
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="bodyStrong">{label}</Text>
        {!!detail && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <View
        style={[styles.track, on && { backgroundColor: colors[color] }, disabled && styles.locked]}
      >
        <Animated.View style={[styles.thumb, slide]} />
      </View>
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: size(12) },
  words: { flex: 1 },
  track: { width: 51, padding: 3, borderRadius: radius.round, backgroundColor: colors.border },
  locked: { opacity: 0.5 },
  thumb: { width: 25, height: 25, borderRadius: radius.round, backgroundColor: colors.surface },
}));
