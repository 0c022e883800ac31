import type { Post } from '@nestwick/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { Sheet } from '@/components/common/Sheet';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { useComments } from '@/hooks/useComments';
import { openWatcher } from '@/lib/navigation';
import type { ThreadRow } from '@/lib/social/comments';
import { editCommentDraft } from '@/stores/commentDrafts';
import { CommentCard } from './CommentCard';
import { CommentComposer } from './CommentComposer';

interface Props {
  post: Post;
  onClose: () => void;
}

export function CommentsSheet({ post, onClose }: Props) {
  const { query, rows } = useComments(post.id);
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const input = useRef<TextInput>(null);
  const [reportedId, setReportedId] = useState<string>();
  const [sentId, setSentId] = useState<string>();

  const sentIndex = rows.findIndex(({ comment }) => comment.id === sentId);
  useEffect(() => {
    if (sentIndex < 0) return;
    void list.current
      ?.scrollToIndex({ index: sentIndex, viewPosition: 0.5 })
      .then(() => setSentId(undefined));
  }, [sentIndex]);

  const draw = ({ comment, place }: ThreadRow) => (
    <CommentCard
      comment={comment}
      place={place}
      postOwnerId={post.ownerId}
      onReport={() => setReportedId(comment.id)}
      onOpenAuthor={() => {
        onClose();
        openWatcher(comment.authorId);
      }}
      onReply={() => {
        editCommentDraft(post.id, {
          replyTo: { parentId: comment.parentId ?? comment.id, name: comment.author.displayName },
        });
        input.current?.focus();
      }}
    />
  );

  return (
    <Sheet tall title="Comments" onClose={onClose}>
      <PagedList
        ref={list}
        query={query}
        subject="the comments"
        data={rows}
        keyExtractor={({ comment }) => comment.id}
        renderItem={({ item }) => draw(item)}
        empty={
          <Placeholder title="No comments yet" text="Ask a question, or add what you noticed." />
        }
      />
      <CommentComposer postId={post.id} inputRef={input} onSent={({ id }) => setSentId(id)} />
      {!!reportedId && (
        <ReportSheet
          targetType="comment"
          targetId={reportedId}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </Sheet>
  );
}
