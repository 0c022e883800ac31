import type { ModerationCase, Report, ReportTarget } from '@nestwick/contract';
import { type Database, firstRow, rows } from '../database/query';
import type { PublicProfileRow } from '../me/publicProfile';

export type CaseRow = Omit<ModerationCase, 'createdAt' | 'preview'> &
  Pick<ModerationCase['preview'], 'title' | 'text' | 'hidden'> & {
    seq: number;
    createdAt: Date;
    author: PublicProfileRow;
    pictureKey: string | null;
    videoKey: string | null;
  };

const WITH_TARGET = `
  LEFT JOIN post ON post.id = r.post_id
  LEFT JOIN comment ON comment.id = r.comment_id
  JOIN profile author ON author.id = coalesce(post.owner_id, comment.author_id, r.profile_id)`;

/** The one read of posts that passes the visibility rule by. It takes no position. */
export const selectCases = (db: Database, afterSeq: number, count: number) =>
  rows<CaseRow>(
    db,
    `SELECT r.id, r.seq, r.target_type AS "targetType", r.target_id AS "targetId",
       r.created_at AS "createdAt", reports.*, public_profile(author) AS author,
       post.species AS title, coalesce(post.notes, comment.body, author.bio) AS text,
       CASE r.target_type WHEN 'profile' THEN author.photo_key
         ELSE coalesce(post.photo_key, post.thumb_key) END AS "pictureKey",
       post.video_key AS "videoKey",
       coalesce(post.status, comment.status, 'active') = 'hidden'
         OR author.status = 'suspended' AS hidden
     FROM (
       SELECT * FROM report oldest
       WHERE state = 'open' AND seq > $1 AND NOT EXISTS (
         SELECT FROM report
         WHERE state = 'open' AND seq < oldest.seq
           AND (target_type, target_id) = (oldest.target_type, oldest.target_id))
       ORDER BY seq LIMIT $2
     ) r
     ${WITH_TARGET},
     LATERAL (
       SELECT count(*) AS "reportCount", array_agg(DISTINCT reason) AS reasons,
         array_remove(array_agg(note ORDER BY seq), '') AS notes
       FROM report
       WHERE state = 'open' AND (target_type, target_id) = (r.target_type, r.target_id)
     ) reports
     ORDER BY r.seq`,
    [afterSeq, count],
  );

export const findTarget = (db: Database, reportId: string) =>
  firstRow<ReportTarget & { authorId: string }>(
    db,
    `SELECT r.target_type AS "targetType", r.target_id AS "targetId", author.id AS "authorId"
     FROM report r ${WITH_TARGET} WHERE r.id = $1`,
    [reportId],
  );

/** Closes every open report on this one's target. False if this one is not open. */
export async function closeReports(db: Database, reportId: string, state: Report['state']) {
  const closed = await rows(
    db,
    `UPDATE report SET state = $2
     WHERE state = 'open' AND (target_type, target_id) =
       (SELECT target_type, target_id FROM report WHERE id = $1 AND state = 'open')
     RETURNING id`,
    [reportId, state],
  );
  return closed.length > 0;
}

interface Statuses {
  post: 'active' | 'hidden';
  comment: 'active' | 'hidden';
  profile: 'active' | 'suspended';
}

/** False if it already had that status. */
export async function setStatus<Table extends keyof Statuses>(
  db: Database,
  table: Table,
  id: string,
  status: Statuses[Table],
) {
  const changed = await rows(
    db,
    `UPDATE ${table} SET status = $2 WHERE id = $1 AND status <> $2 RETURNING id`,
    [id, status],
  );
  return changed.length > 0;
}
