import { type Database, firstRow, rows } from '../database/query';

export const insertLike = (db: Database, postId: string, userId: string, now: Date) =>
  rows(
    db,
    `INSERT INTO post_like (post_id, user_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [postId, userId, now],
  );

export const deleteLike = (db: Database, postId: string, userId: string) =>
  rows(db, 'DELETE FROM post_like WHERE post_id = $1 AND user_id = $2', [postId, userId]);

export async function countLikes(db: Database, postId: string) {
  const tally = await firstRow<{ likes: number }>(
    db,
    'SELECT like_count AS likes FROM post_tally WHERE post_id = $1',
    [postId],
  );
  return tally?.likes ?? 0;
}
