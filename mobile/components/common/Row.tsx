import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { ChevronIcon } from '@/assets/icon/common/ChevronIcon';
import type { Icon } from '@/assets/icon/strokeIcon';
import { type ColorName, colors, radius, scaledStyles, space } from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: Icon;
  /** In the icon's place. */
  leading?: ReactNode;
  /** In the chevron's place; null leaves it out. */
  trailing?: ReactNode;
  color?: ColorName;
  role?: 'button' | 'link';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Row({
  title,
  detail,
  icon: Glyph,
  leading,
  trailing = <ChevronIcon size={18} color={colors.muted} />,
  color = 'ink',
  role = 'button',
  onPress,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Tappable role={role} onPress={() => onPress()} style={[styles.row, style]}>
      {Glyph ? <Glyph color={colors[color]} /> : leading}
      <View style={styles.words}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  row: {
    minHeight: size(60),
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(12),
    paddingHorizontal: size(space.card),
    paddingVertical: size(13),
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
