import type { Endpoint, ReplyOf, SentTo } from '@nestwick/contract';
import { findOrCreateAccount } from '../../server/src/auth/queries';
import type { Context } from '../../server/src/parts';
import { allRoutes } from '../../server/src/routes';
import type { Account } from './content/watchers';

/** The stand-in issuer signs as Apple unless it is asked otherwise. */
export const authSubjectOf = ({ subject }: Account) => `apple:${subject}`;

export type Stage = Awaited<ReturnType<typeof setStage>>;

/**
 * Opens the accounts, and lets them act in the past through the server's own route handlers, so
 * that the demo holds nothing that a watcher could not have made.
 */
export async function setStage(context: Context, accounts: Account[], joinedAt: number) {
  const ids = new Map<Account, string>();
  for (const account of accounts) {
    ids.set(
      account,
      await findOrCreateAccount(context.pool, authSubjectOf(account), new Date(joinedAt)),
    );
  }
  const notifier = { ...context.notifier, notify: async () => {} };

  function idOf(account: Account) {
    const id = ids.get(account);
    if (!id) throw new Error(`${account.displayName} has no account.`);
    return id;
  }

  async function act<E extends Endpoint>(
    account: Account,
    time: number,
    endpoint: E,
    sent: SentTo<E>,
  ) {
    const routes = allRoutes({ ...context, notifier, now: () => new Date(time) });
    const route = routes.find((candidate) => candidate.endpoint === endpoint);
    if (!route) throw new Error(`No route answers ${endpoint.path}.`);
    const body = 'body' in sent ? endpoint.body?.parse(sent.body) : undefined;
    const call = { ...sent, body, viewer: { id: idOf(account) } };
    return (await route.answer(call as never)) as ReplyOf<E>;
  }

  return { idOf, act };
}
