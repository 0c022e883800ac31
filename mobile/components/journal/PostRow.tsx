import type { Post } from '@nestwick/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { DotsIcon } from '@/assets/icon/common/DotsIcon';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { StatusBadges } from '@/components/post/StatusBadges';
import { useSwipe } from '@/hooks/useSwipe';
import { openPost } from '@/lib/navigation';
import { isCancellable } from '@/lib/outbox/plan';
import { cancelUpload, deleteOwnPost, toggleVisibility } from '@/lib/posts/ownerActions';
import type { Queued } from '@/stores/outbox';
import { colors, radius, scaledStyles } from '@/theme';
import { RowSummary } from './RowSummary';
import { SwipeHint } from './SwipeHint';

interface Props {
  post: Post;
  queued?: Queued;
  onMenu: (post: Post) => void;
}

export const PostRow = memo(function PostRow({ post, queued, onMenu }: Props) {
  const styles = useStyles();
  const leaving = queued?.action === 'delete';
  const { gesture, slide, direction } = useSwipe(!leaving, (way) =>
    way === 'left' ? deleteOwnPost(post) : toggleVisibility(post),
  );

  return (
    <View style={styles.track}>
      {direction && <SwipeHint direction={direction} visibility={post.visibility} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.card, slide]}>
          <RowSummary
            post={post}
            badges={<StatusBadges post={post} />}
            onPress={() => openPost(post.id)}
          />
          {!leaving && (
            <IconButton
              icon={DotsIcon}
              color="muted"
              label={`Actions for ${post.species}`}
              onPress={() => onMenu(post)}
              style={styles.menu}
            />
          )}
          {queued && isCancellable(queued) && (
            <Button
              small
              look="outline"
              label="Cancel upload"
              onPress={() => cancelUpload(queued)}
              style={styles.cancel}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  track: { overflow: 'hidden', borderRadius: radius.card },
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  menu: { position: 'absolute', top: 0, right: 4 },
  cancel: { margin: size(10), marginTop: 0 },
}));
