import type { Post } from '@nestwick/contract';
import { memo } from 'react';
import { DotsIcon } from '@/assets/icon/common/DotsIcon';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { StatusBadges } from '@/components/post/StatusBadges';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import type { SwipeDirection } from '@/hooks/useSwipe';
import { openPost } from '@/lib/navigation';
import { isCancellable } from '@/lib/outbox/plan';
import { cancelUpload, deleteOwnPost, toggleVisibility } from '@/lib/posts/ownerActions';
import type { Queued } from '@/stores/outbox';
import { scaledStyles } from '@/theme';
import { RowSummary } from './RowSummary';
import { SwipeCard, SwipeCardContent } from './SwipeCard';

interface Props {
  post: Post;
  queued?: Queued;
  onMenu: (post: Post) => void;
}

export const PostRow = memo(function PostRow({ post, queued, onMenu }: Props) {
  const styles = useStyles();
  const isLive = queued?.action !== 'delete';
  const swipe = useSteadyCallback((way: SwipeDirection) =>
    (way === 'left' ? deleteOwnPost : toggleVisibility)(post),
  );

  const content = (
    <>
      <RowSummary
        post={post}
        badges={<StatusBadges post={post} />}
        onPress={() => openPost(post.id)}
      />
      {isLive && (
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
    </>
  );
  return (
    <SwipeCardContent value={{ content, visibility: post.visibility }}>
      <SwipeCard enabled={isLive} onSwipe={swipe} />
    </SwipeCardContent>
  );
});

const useStyles = scaledStyles(({ size }) => ({
  menu: { position: 'absolute', top: 0, right: 4 },
  cancel: { margin: size(10), marginTop: 0 },
}));
