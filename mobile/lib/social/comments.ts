import { type Comment, newCommentSchema } from '@nestwick/contract';
import { groupBy, uniqBy } from 'es-toolkit/array';
import { hasCode } from '@/services/api/apiError';
import { createComment, deleteComment } from '@/services/api/comments';
import { clearCommentDraft, commentDraft, editCommentDraft } from '@/stores/commentDrafts';
import { ask } from '@/stores/dialogs';
import { postKeys } from '../cache/postCache';
import { queryClient } from '../cache/queryClient';
import { newId } from '../newId';
import { dropFromPages, editPages, refresh, socialKeys } from './cache';

export interface ThreadRow {
  comment: Comment;
  /** A stray reply answers a comment that is hidden, or whose author is muted or suspended. */
  place: 'first' | 'reply' | 'stray';
}

/** A comment just sent is cached last and may come again in a later page, so this regroups. */
export function threadRows(comments: Comment[]): ThreadRow[] {
  const threads = groupBy(
    uniqBy(comments, ({ id }) => id),
    ({ id, parentId }) => parentId ?? id,
  );
  return Object.values(threads).flatMap((thread) => {
    const ofReplies = thread[0]?.parentId ? 'stray' : 'reply';
    return thread.map((comment) => ({ comment, place: comment.parentId ? ofReplies : 'first' }));
  });
}

/** The draft stays until the server has the comment. */
export async function sendCommentDraft(postId: string) {
  const { body, replyTo, sentAs = newId() } = commentDraft(postId);
  const checked = newCommentSchema.safeParse({ id: sentAs, body, parentId: replyTo?.parentId });
  if (!checked.success) throw new Error(checked.error.issues[0]?.message);

  editCommentDraft(postId, { sentAs });
  const comment = await createComment(postId, checked.data);
  if (commentDraft(postId).sentAs === sentAs) clearCommentDraft(postId);

  const queryKey = socialKeys.comments(postId);
  editPages<Comment>(queryKey, (items, isLastPage) => (isLastPage ? [...items, comment] : items));
  // A reply under way may predate the comment.
  if (queryClient.isFetching({ queryKey })) void refresh(queryKey);
  void refresh(postKeys.one(postId));
  return comment;
}

/** Asks first. */
export async function removeComment({ id, postId, parentId }: Comment) {
  const agreed = await ask({
    title: parentId ? 'Delete this reply?' : 'Delete this comment?',
    text: parentId ? 'This can’t be undone.' : 'Any replies go with it. This can’t be undone.',
    yes: 'Delete',
    destructive: true,
  });
  if (!agreed) return;

  await deleteComment(id).catch((error: unknown) => {
    if (!hasCode(error, 'not_found')) throw error;
  });
  dropFromPages<Comment>(
    socialKeys.comments(postId),
    (other) => other.id === id || other.parentId === id,
  );
  void refresh(postKeys.one(postId));
}
