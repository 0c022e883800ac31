import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AboutIcon } from '@/assets/icon/common/AboutIcon';
import { CautionIcon } from '@/assets/icon/common/CautionIcon';
import { colors, radius, scaledStyles } from '@/theme';
import { Text } from './Text';
import { TONES } from './tones';

interface Props {
  text: string;
  title?: string;
  tone?: 'info' | 'waiting' | 'danger';
  /** Buttons that answer the notice. */
  children?: ReactNode;
}

export function Notice({ text, title, tone = 'info', children }: Props) {
  const styles = useStyles();
  const { tint, ink } = TONES[tone];
  const Glyph = tone === 'info' ? AboutIcon : CautionIcon;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Glyph size={18} color={colors[ink]} />
      <View style={styles.content}>
        <View>
          {title !== undefined && (
            <Text variant="secondaryStrong" color={ink}>
              {title}
            </Text>
          )}
          <Text variant="secondary">{text}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  notice: { flexDirection: 'row', gap: size(8), padding: size(12), borderRadius: radius.small },
  content: { flex: 1, gap: size(8) },
}));
