import type { StyleProp, ViewStyle } from 'react-native';
import type { Icon } from '@/assets/icon/strokeIcon';
import { colors, radius, scaledStyles, TOUCH_TARGET } from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: Icon;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, chosen, onPress, role = 'radio', icon: Leading, style }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen, style]}
    >
      {Leading && <Leading size={20} />}
      <Text variant="secondaryStrong" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: size(6),
    paddingHorizontal: size(14),
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.sky, borderColor: colors.blue },
  label: { flexShrink: 1 },
}));
