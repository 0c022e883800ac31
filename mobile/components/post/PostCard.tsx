import type { Post } from '@nestwick/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { LikeIcon } from '@/assets/icon/post/LikeIcon';
import { SpeechIcon } from '@/assets/icon/post/SpeechIcon';
import { Avatar } from '@/components/common/Avatar';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { formatCount, formatDay, formatLocality } from '@/lib/format';
import { openPost } from '@/lib/navigation';
import { colors, radius, scaledStyles, space } from '@/theme';
import { StatusBadges } from './StatusBadges';
import { Thumbnail } from './Thumbnail';
import { KINDS } from './wording';

interface Props {
  post: Post;
  /** Runs before Post Detail opens. */
  onOpen?: () => void;
}

export const PostCard = memo(function PostCard({ post, onOpen }: Props) {
  const styles = useStyles();
  const heart = post.likedByMe ? colors.heart : undefined;

  function open() {
    onOpen?.();
    openPost(post.id);
  }

  return (
    <Tappable onPress={open} style={styles.card}>
      <View style={styles.words}>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {[KINDS[post.kind].label, formatLocality(post)].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {post.species}
        </Text>
        {!!post.notes && (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {post.notes}
          </Text>
        )}
        <View style={styles.badges}>
          <StatusBadges post={post} />
          <Text variant="caption" color="muted">
            {formatDay(post.observedAt, post.timeZone)}
          </Text>
        </View>
        <View style={styles.line}>
          <Avatar profile={post.owner} size={22} />
          <Text variant="secondary" numberOfLines={1} style={styles.words}>
            {post.owner.displayName}
          </Text>
        </View>
      </View>
      <View style={styles.side}>
        <Thumbnail post={post} />
        <View
          role="img"
          aria-label={`${formatCount(post.likeCount, 'like')}, ${formatCount(post.commentCount, 'comment')}`}
          style={styles.line}
        >
          <LikeIcon size={15} color={heart ?? colors.muted} fill={heart} />
          <Text variant="secondary" color="muted">
            {post.likeCount}
          </Text>
          <SpeechIcon size={15} color={colors.muted} />
          <Text variant="secondary" color="muted">
            {post.commentCount}
          </Text>
        </View>
      </View>
    </Tappable>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  card: {
    flexDirection: 'row',
    gap: size(12),
    padding: size(space.card),
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, gap: 2 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: size(6),
    marginVertical: size(5),
  },
  line: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: size(6),
    marginTop: 'auto',
  },
  side: { alignItems: 'flex-end', gap: size(8) },
}));
