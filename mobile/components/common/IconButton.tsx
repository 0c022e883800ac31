import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Icon } from '@/assets/icon/strokeIcon';
import { type ColorName, colors, radius, shadows, TOUCH_TARGET } from '@/theme';
import { Tappable } from './Tappable';

interface Props {
  icon: Icon;
  label: string;
  onPress: () => void;
  look?: 'bare' | 'ringed' | 'floating' | 'fab';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  look = 'bare',
  color = look === 'fab' ? 'surface' : 'ink',
  disabled,
  style,
}: Props) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.bare, styles[look], style]}
    >
      <Glyph size={look === 'fab' ? 28 : 22} color={colors[disabled ? 'border' : color]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bare: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ringed: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.hairline },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  fab: { width: 60, height: 60, backgroundColor: colors.blue, boxShadow: shadows.floating },
});
