import { endpoints, type ReportTarget } from '@nestwick/contract';
import { holdVisibleComment } from '../comments/holdVisibleComment';
import { type Database, transaction } from '../database/query';
import { refuse } from '../http/refusal';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { holdVisiblePost } from '../posts/holdVisiblePost';
import { holdWatchers } from '../profiles/queries';
import { hideIfWidelyReported, lockTarget, upsertReport } from './queries';

/** Refuses unless the reporter may see the target. */
async function findAuthorId(db: Database, reporterId: string, target: ReportTarget) {
  const { targetType, targetId } = target;
  switch (targetType) {
    case 'post':
      return (await holdVisiblePost(db, reporterId, targetId))?.ownerId ?? refuse('noSuchPost');
    case 'comment':
      return (await holdVisibleComment(db, reporterId, targetId)).authorId;
    case 'profile':
      return (await holdWatchers(db, reporterId, targetId)).id;
  }
}

export const reportRoutes = ({ pool, notifier, now }: Context): Route[] => [
  route(endpoints.createReport, async ({ viewer, body }) => {
    const { report, authorId, hidPost } = await transaction(pool, async (db) => {
      await lockTarget(db, body.targetId);
      const authorId = await findAuthorId(db, viewer.id, body);
      if (authorId === viewer.id) refuse('selfReport');
      const report = await upsertReport(db, viewer.id, body, now());
      const hidPost = body.targetType === 'post' && (await hideIfWidelyReported(db, body.targetId));
      return { report, authorId, hidPost };
    });
    if (hidPost) await notifier.notify(authorId, null, 'post:hidden', { postId: body.targetId });
    return { ...report, createdAt: report.createdAt.toISOString() };
  }),
];
