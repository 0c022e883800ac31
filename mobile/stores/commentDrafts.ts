import { omit } from 'es-toolkit/object';
import { accountStore } from '@/lib/storage/accountStore';

export interface CommentDraft {
  body: string;
  replyTo?: { parentId: string; name: string };
  /** Kept from one attempt to the next, so that a lost reply makes no second comment. */
  sentAs?: string;
}

const BLANK: CommentDraft = { body: '' };

/** By post id. */
const useCommentDrafts = accountStore<Record<string, CommentDraft>>('comment-drafts', {});

export const useCommentDraft = (postId: string) =>
  useCommentDrafts((drafts) => drafts[postId] ?? BLANK);

export const commentDraft = (postId: string) => useCommentDrafts.getState()[postId] ?? BLANK;

export const editCommentDraft = (postId: string, changes: Partial<CommentDraft>) =>
  useCommentDrafts.setState({
    [postId]: { ...commentDraft(postId), sentAs: undefined, ...changes },
  });

export const clearCommentDraft = (postId: string) =>
  useCommentDrafts.setState((drafts) => omit(drafts, [postId]), true);
