import type { ModerationAction } from '@nestwick/contract';
import { transaction } from '../database/query';
import { refuse } from '../http/refusal';
import type { Context } from '../parts';
import { lockTarget } from '../reports/queries';
import { closeReports, findTarget, setStatus } from './queries';

export async function ruleOnReport(
  { pool, notifier }: Context,
  moderatorId: string,
  reportId: string,
  asked: ModerationAction,
) {
  const target = (await findTarget(pool, reportId)) ?? refuse('noSuchReport');
  const { targetType, targetId, authorId } = target;
  // An account is hidden by suspending it.
  const action = asked === 'hide' && targetType === 'profile' ? 'suspend' : asked;
  const isOwn = authorId === moderatorId;
  if (isOwn && action !== 'hide') {
    refuse('notYourMove', { message: 'Another moderator has to rule on reports about you.' });
  }

  const changed = await transaction(pool, async (db) => {
    await lockTarget(db, targetId);
    const outcome = action === 'dismiss' ? 'dismissed' : 'actioned';
    if (!(await closeReports(db, reportId, outcome))) refuse('reportClosed');

    if (action === 'suspend') return setStatus(db, 'profile', authorId, 'suspended');
    if (action === 'hide') return setStatus(db, targetType, targetId, 'hidden');
    return targetType === 'post' && setStatus(db, 'post', targetId, 'active');
  });

  if (action === 'suspend') notifier.disconnectAccount(authorId);
  if (action === 'hide' && targetType === 'post' && changed && !isOwn) {
    await notifier.notify(authorId, null, 'post:hidden', { postId: targetId });
  }
}
