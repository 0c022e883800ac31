import { LIMITS, type NewReport, type Report } from '@nestwick/contract';
import { type Database, firstRow, onlyRow, rows } from '../database/query';

type ReportRow = Omit<Report, 'createdAt'> & { createdAt: Date };

/**
 * Reports and rulings on one target take turns, so that each sees what the others did. That keeps
 * true what Dismiss relies on: a hidden post with open reports was hidden by those reports.
 */
export const lockTarget = (db: Database, targetId: string) =>
  rows(db, `SELECT pg_advisory_xact_lock(hashtext('report'), hashtext($1))`, [targetId]);

/** Reporting the same target again amends the reporter's open report. */
export const upsertReport = (db: Database, reporterId: string, report: NewReport, now: Date) =>
  onlyRow<ReportRow>(
    db,
    `INSERT INTO report (reporter_id, target_type, target_id, reason, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (target_type, target_id, reporter_id) WHERE state = 'open'
       DO UPDATE SET reason = excluded.reason, note = coalesce(nullif($5, ''), report.note)
     RETURNING id, reporter_id AS "reporterId", target_type AS "targetType",
       target_id AS "targetId", reason, note, state, created_at AS "createdAt"`,
    [reporterId, report.targetType, report.targetId, report.reason, report.note ?? '', now],
  );

export async function hideIfWidelyReported(db: Database, postId: string) {
  const hidden = await firstRow(
    db,
    `UPDATE post SET status = 'hidden'
     WHERE id = $1 AND status = 'active'
       AND (SELECT count(*) FROM report WHERE post_id = $1 AND state = 'open') >= $2
     RETURNING id`,
    [postId, LIMITS.reportersToHide],
  );
  return Boolean(hidden);
}
