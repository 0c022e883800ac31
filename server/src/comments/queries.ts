import type { Comment } from '@nestwick/contract';
import { type Database, firstRow, rows } from '../database/query';
import type { PublicProfileRow } from '../me/publicProfile';

export type ThreadKey = [threadSeq: number, seq: number];

export type CommentRow = Omit<Comment, 'author' | 'createdAt'> & {
  author: PublicProfileRow;
  createdAt: Date;
  sortKey: ThreadKey;
};

const VISIBLE_COMMENTS = `
  SELECT c.id, c.post_id AS "postId", c.author_id AS "authorId", c.parent_id AS "parentId",
    c.body, c.status, c.created_at AS "createdAt",
    json_build_array(c.thread_seq, c.seq) AS "sortKey",
    (SELECT public_profile(p) FROM profile p WHERE p.id = c.author_id) AS author
  FROM visible_comment($1) c`;

export const selectComments = (
  db: Database,
  viewerId: string,
  postId: string,
  after: ThreadKey,
  count: number,
) =>
  rows<CommentRow>(
    db,
    `${VISIBLE_COMMENTS}
     WHERE c.post_id = $2 AND (c.thread_seq, c.seq) > ($3, $4)
     ORDER BY c.thread_seq, c.seq LIMIT $5`,
    [viewerId, postId, ...after, count],
  );

export const selectComment = (db: Database, viewerId: string, id: string) =>
  firstRow<CommentRow>(db, `${VISIBLE_COMMENTS} WHERE c.id = $2`, [viewerId, id]);

/** Keeps others from changing the comment until the transaction ends. False if it is gone. */
export const holdComment = async (db: Database, id: string) =>
  Boolean(await firstRow(db, 'SELECT FROM comment WHERE id = $1 FOR NO KEY UPDATE', [id]));

/** False if the id is already in use. */
export async function insertComment(
  db: Database,
  comment: Omit<CommentRow, 'author' | 'status' | 'sortKey'>,
) {
  const { id, postId, authorId, parentId, body, createdAt } = comment;
  const inserted = await rows(
    db,
    `INSERT INTO comment (id, post_id, author_id, parent_id, body, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id`,
    [id, postId, authorId, parentId, body, createdAt],
  );
  return inserted.length > 0;
}

export const deleteComment = (db: Database, id: string) =>
  rows(db, 'DELETE FROM comment WHERE id = $1', [id]);
