import type { Post } from '@nestwick/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { Thumbnail } from '@/components/post/Thumbnail';
import { KINDS } from '@/components/post/wording';
import { formatDay, formatLocality, formatPoint } from '@/lib/format';
import { scaledStyles } from '@/theme';

interface Props {
  post: Post;
  badges: ReactNode;
  onPress: () => void;
}

export function RowSummary({ post, badges, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.summary}>
      <Thumbnail post={post} />
      <View style={styles.words}>
        <Text
          variant="title"
          numberOfLines={2}
          color={post.species ? 'ink' : 'muted'}
          style={styles.species}
        >
          {post.species || 'No species yet'}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {KINDS[post.kind].label} · {formatDay(post.observedAt, post.timeZone)}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {formatLocality(post) || formatPoint(post)}
        </Text>
        <View style={styles.badges}>{badges}</View>
      </View>
    </Tappable>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  summary: { flexDirection: 'row', gap: size(12), padding: size(10) },
  words: { flex: 1 },
  // Clear of the menu button in the corner.
  species: { marginRight: 32 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: size(4), marginTop: size(5) },
}));
