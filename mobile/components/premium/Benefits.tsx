import { LIMITS } from '@nestwick/contract';
import { View } from 'react-native';
import { ClipIcon } from '@/assets/icon/post/ClipIcon';
import { EndlessIcon } from '@/assets/icon/premium/EndlessIcon';
import { Text } from '@/components/common/Text';
import { colors, radius, scaledStyles } from '@/theme';

const BENEFITS = [
  {
    Glyph: ClipIcon,
    title: 'Video with sound',
    text: `Up to ${LIMITS.videoSeconds} seconds on any post`,
  },
  {
    Glyph: EndlessIcon,
    title: 'Unlimited posts',
    text: `A free journal holds ${LIMITS.freePosts}`,
  },
];

export function Benefits() {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ Glyph, title, text }) => (
        <View key={title} role="listitem" style={styles.benefit}>
          <View style={styles.tile}>
            <Glyph size={22} color={colors.amberInk} />
          </View>
          <View style={styles.words}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary" color="muted">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  list: { gap: size(12) },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: size(12) },
  tile: { padding: size(10), borderRadius: radius.small, backgroundColor: colors.cream },
  words: { flex: 1 },
}));
