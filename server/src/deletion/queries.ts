import { type Database, rows } from '../database/query';

export async function selectPostsReportedBy(db: Database, profileId: string) {
  const reported = await rows<{ id: string }>(
    db,
    `SELECT post_id AS id FROM report
     WHERE reporter_id = $1 AND state = 'open' AND post_id IS NOT NULL ORDER BY post_id`,
    [profileId],
  );
  return reported.map(({ id }) => id);
}

/** Foreign keys take the account's rows with it, and leave its media ownerless for clean-up. */
export const deleteProfile = (db: Database, profileId: string) =>
  rows(db, 'DELETE FROM profile WHERE id = $1', [profileId]);

/** A post whose last open report goes would otherwise stay hidden, and in nobody's queue. */
export const restoreIfOnlyReporter = (db: Database, postId: string, reporterId: string) =>
  rows(
    db,
    `UPDATE post SET status = 'active'
     WHERE id = $1 AND status = 'hidden'
       AND (SELECT bool_and(reporter_id = $2) FROM report WHERE post_id = $1 AND state = 'open')`,
    [postId, reporterId],
  );
