import { endpoints } from '@nestwick/contract';
import { transaction } from '../database/query';
import { refuse } from '../http/refusal';
import { route, type Route } from '../http/route';
import { findOwnProfile } from '../me/ownProfile';
import type { Context } from '../parts';
import { verifyIdentity } from './identity';
import { deleteSession, findOrCreateAccount, spendNonce } from './queries';
import { openSession } from './sessions';

export const authRoutes = (context: Context): Route[] => [
  route(endpoints.startSession, async ({ body }) => {
    const { authSubject, nonce } = await verifyIdentity(context, body);
    return transaction(context.pool, async (db) => {
      if (nonce && !(await spendNonce(db, nonce.hash, nonce.keepUntil))) refuse('identityRejected');
      const accountId = await findOrCreateAccount(db, authSubject, context.now());
      return {
        token: await openSession(db, accountId, context.now()),
        accountId,
        profile: (await findOwnProfile(context, db, accountId)) ?? null,
      };
    });
  }),

  route(endpoints.endSession, async ({ viewer }) => {
    await deleteSession(context.pool, viewer);
    context.notifier.disconnectSession(viewer.tokenHash);
  }),
];
