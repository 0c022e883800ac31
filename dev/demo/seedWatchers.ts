import { DAY_MS, endpoints } from '@nestwick/contract';
import { storePhoto } from '../../server/src/media/store';
import { parseCommand, runCommand } from '../../server/src/moderation/operatorCommands';
import type { Context } from '../../server/src/parts';
import { subscribeAtStandInStore } from '../store/subscribe';
import {
  type Account,
  BONDS,
  ines,
  PENDING_BONDS,
  ruth,
  SPAMMER,
  WATCHERS,
} from './content/watchers';
import { portraitFile } from './pictureFiles';
import { HOUR_MS } from './planPosts';
import { settleAll } from './settleAll';
import type { Stage } from './stage';

/** Profiles, the moderator's role, the subscription, and bonds. */
export async function seedWatchers(context: Context, { act, idOf }: Stage, joinedAt: number) {
  const onboard = (account: Account, photoKey?: string) =>
    act(account, joinedAt, endpoints.createProfile, {
      body: { displayName: account.displayName, bio: account.bio, photoKey, ageConfirmed: true },
    });
  const ask = (requester: Account, addressee: Account, time: number) =>
    act(requester, time, endpoints.requestBond, { body: { addresseeId: idOf(addressee) } });

  await onboard(SPAMMER);
  await settleAll(
    WATCHERS.map(async (watcher) =>
      onboard(watcher, await storePhoto(context, idOf(watcher), portraitFile(watcher.portrait))),
    ),
  );
  await runCommand(context.pool, parseCommand(['grant-moderator', idOf(ruth)]));
  await subscribeAtStandInStore(context, idOf(ines));

  for (const [requester, addressee] of BONDS) {
    const { id } = await ask(requester, addressee, joinedAt);
    await act(addressee, joinedAt + DAY_MS, endpoints.acceptBond, { params: { id } });
  }
  for (const [index, [requester, addressee]] of PENDING_BONDS.entries()) {
    await ask(requester, addressee, context.now().getTime() - (index + 1) * 7 * HOUR_MS);
  }
}
