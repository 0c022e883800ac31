import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { Icon } from '@/assets/icon/strokeIcon';
import { type ColorName, colors, radius, scaledStyles, TOUCH_TARGET } from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  look?: 'primary' | 'outline' | 'danger' | 'quiet' | 'ink';
  small?: boolean;
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone doesn't say what the button acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  small,
  icon: Leading,
  busy,
  disabled,
  spokenLabel,
  style,
}: Props) {
  const styles = useStyles();
  const { fill, edge, ink } = LOOKS[disabled && look !== 'quiet' ? 'disabled' : look];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Leading && <Leading size={small ? 18 : 22} color={colors[ink]} />
      )}
      <Text
        variant={small ? 'bodyStrong' : 'button'}
        color={disabled ? 'muted' : ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const LOOKS = {
  primary: { fill: 'sky', edge: 'sky', ink: 'ink' },
  outline: { fill: 'surface', edge: 'blue', ink: 'blue' },
  danger: { fill: 'surface', edge: 'danger', ink: 'danger' },
  quiet: { fill: 'clear', edge: 'clear', ink: 'blue' },
  ink: { fill: 'ink', edge: 'ink', ink: 'surface' },
  disabled: { fill: 'hairline', edge: 'hairline', ink: 'muted' },
} satisfies Record<string, Record<string, ColorName>>;

const useStyles = scaledStyles(({ size }) => ({
  button: {
    minHeight: size(53),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: size(8),
    paddingHorizontal: size(16),
    paddingVertical: size(6),
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  small: {
    minHeight: TOUCH_TARGET,
    gap: size(6),
    paddingHorizontal: size(12),
    borderRadius: radius.small,
  },
  label: { flexShrink: 1 },
}));
