import { memo } from 'react';
import { View } from 'react-native';
import type { Icon } from '@/assets/icon/strokeIcon';
import { colors, radius, scaledStyles } from '@/theme';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon: Leading }: Props) {
  const styles = useStyles();
  const { tint, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {Leading && <Leading size={14} color={colors[ink]} />}
      <Text variant="captionStrong" color={ink} tabular>
        {label}
      </Text>
    </View>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(4),
    paddingHorizontal: size(8),
    paddingVertical: size(4),
    borderRadius: radius.round,
  },
}));
