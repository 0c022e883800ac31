import { type Database, firstRow } from '../database/query';

/**
 * For likes, comments and reports: finds a post that the viewer may see, and keeps it and the
 * viewer's account from being deleted until the transaction ends.
 */
export const holdVisiblePost = (db: Database, viewerId: string, postId: string) =>
  firstRow<{ ownerId: string }>(
    db,
    `SELECT post.owner_id AS "ownerId" FROM profile viewer, post
     WHERE viewer.id = $1 AND viewer.status = 'active'
       AND post.id = $2 AND EXISTS (SELECT FROM visible_post($1) WHERE id = $2)
     FOR KEY SHARE`,
    [viewerId, postId],
  );
