import type { Database } from '../database/query';
import { refuse } from '../http/refusal';
import { holdVisiblePost } from '../posts/holdVisiblePost';
import { holdComment, selectComment } from './queries';

/** Finds a comment that the viewer may see, and keeps it until the transaction ends. */
export async function holdVisibleComment(db: Database, viewerId: string, id: string) {
  const comment = await selectComment(db, viewerId, id);
  const post = comment && (await holdVisiblePost(db, viewerId, comment.postId));
  if (!post || !(await holdComment(db, id))) refuse('noSuchComment');
  return { ...comment, postOwnerId: post.ownerId };
}
