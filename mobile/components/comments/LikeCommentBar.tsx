import type { Post } from '@nestwick/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { LikeIcon } from '@/assets/icon/post/LikeIcon';
import { SpeechIcon } from '@/assets/icon/post/SpeechIcon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { formatCount } from '@/lib/format';
import { toggleLike } from '@/lib/social/likes';
import { colors, radius, scaledStyles } from '@/theme';
import { CommentsSheet } from './CommentsSheet';

interface Props {
  post: Post;
}

export function LikeCommentBar({ post }: Props) {
  const styles = useStyles();
  const [reading, setReading] = useState(false);
  const heart = post.likedByMe ? colors.heart : undefined;
  const likes = formatCount(post.likeCount, 'like');
  return (
    <View style={styles.bar}>
      <Tappable
        aria-label={`${post.likedByMe ? 'Unlike' : 'Like'}, ${likes}`}
        onPress={() => toggleLike(post)}
        style={styles.half}
      >
        <LikeIcon color={heart} fill={heart} />
        <Text variant="secondaryStrong" tabular style={styles.count}>
          {likes}
        </Text>
      </Tappable>
      <View style={styles.divider} />
      <Tappable onPress={() => setReading(true)} style={styles.half}>
        <SpeechIcon />
        <Text variant="secondaryStrong" tabular style={styles.count}>
          {formatCount(post.commentCount, 'comment')}
        </Text>
      </Tappable>
      {reading && <CommentsSheet post={post} onClose={() => setReading(false)} />}
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  bar: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.surface },
  half: {
    flex: 1,
    minHeight: size(54),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: size(8),
    paddingHorizontal: size(8),
  },
  count: { flexShrink: 1 },
  divider: { width: 1, marginVertical: size(12), backgroundColor: colors.hairline },
}));
