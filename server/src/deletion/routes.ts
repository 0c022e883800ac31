import { endpoints } from '@nestwick/contract';
import { transaction } from '../database/query';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { lockTarget } from '../reports/queries';
import { deleteProfile, restoreIfOnlyReporter, selectPostsReportedBy } from './queries';

export const deletionRoutes = ({ pool, notifier }: Context): Route[] => [
  route(endpoints.deleteMe, async ({ viewer }) => {
    await transaction(pool, async (db) => {
      for (const postId of await selectPostsReportedBy(db, viewer.id)) {
        await lockTarget(db, postId);
        await restoreIfOnlyReporter(db, postId, viewer.id);
      }
      await deleteProfile(db, viewer.id);
    });
    notifier.disconnectAccount(viewer.id);
  }),
];
