import type { Parts } from '../../server/src/parts';
import { takeReceipt } from '../../server/src/subscription/intake';
import { YEARLY } from './catalogue';
import { openShop } from './shop';

/** Gives a watcher a paid year of Premium, by way of a receipt that the server verifies. */
export async function subscribeAtStandInStore(parts: Parts, profileId: string) {
  const shop = await openShop(parts);
  const { purchase: trial } = await shop.buy({ store: 'apple', profileId, productId: YEARLY });
  const paid = await shop.cause(trial.ids[0], 'renew');
  await takeReceipt(parts, profileId, await shop.receiptOf(paid ?? trial));
}
