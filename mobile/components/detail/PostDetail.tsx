import type { Post } from '@nestwick/contract';
import { LikeCommentBar } from '@/components/comments/LikeCommentBar';
import { AfterFirstFrame } from '@/components/common/AfterFirstFrame';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { DraftActions } from '@/components/post/DraftActions';
import { PostSafetyActions } from '@/components/safety/PostSafetyActions';
import { mediaUri } from '@/lib/mediaUri';
import type { Draft } from '@/stores/drafts';
import type { Queued } from '@/stores/outbox';
import { useMe } from '@/stores/session';
import { scaledStyles, space } from '@/theme';
import { DetailBar } from './DetailBar';
import { DetailPhoto } from './DetailPhoto';
import { FactsCard } from './FactsCard';
import { OwnerCard } from './OwnerCard';
import { StoryCard } from './StoryCard';

interface Props {
  post: Post;
  queued?: Queued;
  refused?: Draft;
}

export function PostDetail({ post, queued, refused }: Props) {
  const styles = useStyles();
  const me = useMe();
  const isMine = post.ownerId === me.id;
  const isOnServer = post.revision > 0;
  const mayAct = me.status === 'active' && (queued ? queued.action === 'save' : isOnServer);

  const video = post.videoUrl && (
    <VideoPlayer
      uri={mediaUri(post.videoUrl)}
      posterUri={post.posterUrl && mediaUri(post.posterUrl)}
      trimStart={queued?.changes.video?.trimStart}
    />
  );

  return (
    <Screen header={<DetailBar author={post.owner} />} contentStyle={styles.content}>
      {refused?.refusal && (
        <Notice tone="danger" title="Not uploaded" text={refused.refusal.message}>
          <DraftActions draft={refused} />
        </Notice>
      )}
      {post.photoUrl ? (
        <DetailPhoto photoUrl={post.photoUrl} thumbUrl={post.thumbUrl} species={post.species} />
      ) : (
        video
      )}
      <StoryCard post={post} overlapsPhoto={!!post.photoUrl} />
      {post.photoUrl && video}
      <AfterFirstFrame>
        {mayAct && isOnServer && <LikeCommentBar post={post} />}
        <FactsCard post={post} isMine={isMine} />
        {mayAct &&
          (isMine ? <OwnerCard post={post} queued={queued} /> : <PostSafetyActions post={post} />)}
      </AfterFirstFrame>
    </Screen>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  content: { gap: size(space.listGap), paddingHorizontal: size(space.listInset) },
}));
