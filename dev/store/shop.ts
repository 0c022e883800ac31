import type { Platform, Receipt } from '@nestwick/contract';
import type { Product } from '../../mobile/services/billing';
import type { Parts } from '../../server/src/parts';
import { appleNotification, appleTransaction, signAsApple } from './appleFormat';
import { CATALOGUE, PRODUCT_IDS, type ProductId } from './catalogue';
import { isUnpaid, type EventType, type PurchaseSummary } from './events';
import { googleNotification, signPushToken } from './googleFormat';
import {
  changeById,
  findByAccount,
  findById,
  openLedger,
  saveEntry,
  storeAccountOf,
  withLedger,
} from './ledger';
import { afterEvent, isRunning, order, type Purchase } from './purchase';

interface Customer {
  store: Platform;
  profileId: string;
}

interface Wish extends Customer {
  productId: ProductId;
  askForApproval?: boolean;
}

/** The request that a store makes of the server. */
interface Notification {
  path: string;
  headers: Record<string, string>;
  body: object;
}

export type Shop = Awaited<ReturnType<typeof openShop>>;

/** What buying comes to for an account that has bought before. Null when it has this already. */
function eventFor(earlier: Purchase | undefined, productId: ProductId, now: number) {
  if (earlier?.phase !== 'active' || earlier.expiresAt <= now) return 'approve';
  if (earlier.nextProductId !== productId) return 'change_plan';
  return earlier.autoRenew ? null : 'resume';
}

/** The stand-in store's business, apart from HTTP. */
export async function openShop({ pool, now }: Pick<Parts, 'pool' | 'now'>) {
  const keys = await openLedger(pool);

  const purchaseOf = async (store: Platform, profileId: string) =>
    findByAccount(pool, store, await storeAccountOf(pool, profileId));

  const receiptOf = async (purchase: Purchase): Promise<Receipt> => ({
    store: purchase.store,
    receipt:
      purchase.store === 'apple'
        ? await signAsApple(keys.apple, appleTransaction(purchase))
        : purchase.ids[0],
  });

  return {
    keys,
    receiptOf,

    async products(store: Platform, profileId?: string): Promise<Product[]> {
      const earlier = profileId ? await purchaseOf(store, profileId) : undefined;
      return PRODUCT_IDS.map((productId) => ({
        productId,
        ...CATALOGUE[productId],
        eligibleForOffer: !earlier?.offerUsed,
      }));
    },

    async summary(
      whose: Customer | { originalTransactionId: string },
    ): Promise<PurchaseSummary | null> {
      const purchase =
        'profileId' in whose
          ? await purchaseOf(whose.store, whose.profileId)
          : (await findById(pool, whose.originalTransactionId))?.purchase;
      if (!purchase) return null;
      const { ids, productId, nextProductId, phase, autoRenew, expiresAt } = purchase;
      return {
        originalTransactionId: ids[0],
        productId,
        nextProductId,
        phase,
        autoRenew,
        expiresAt: new Date(expiresAt).toISOString(),
        currentReceipt: isRunning(purchase, now().getTime()) ? await receiptOf(purchase) : null,
      };
    },

    buy: ({ askForApproval, ...wanted }: Wish) =>
      withLedger(pool, async (db) => {
        const time = now().getTime();
        const account = await storeAccountOf(db, wanted.profileId);
        const earlier = await findByAccount(db, wanted.store, account);
        const event = eventFor(earlier, wanted.productId, time);
        const before = earlier && event !== 'approve' ? earlier : order(earlier, wanted);
        const waits = event === 'approve' && askForApproval;
        const purchase = event && !waits ? afterEvent(before, event, time) : before;
        await saveEntry(db, { account, purchase });
        return { purchase, event } as const;
      }),

    cause: (id: string, type: EventType) =>
      changeById(pool, id, (purchase) => afterEvent(purchase, type, now().getTime())),

    /** Null where the store would send none. */
    async notificationOf(purchase: Purchase, type: EventType): Promise<Notification | null> {
      const path = `/subscription/notifications/${purchase.store}`;
      if (purchase.store === 'google') {
        const authorization = `Bearer ${await signPushToken(keys.google, now())}`;
        return { path, headers: { authorization }, body: googleNotification(purchase, type) };
      }
      if (isUnpaid(purchase.phase)) return null;
      return { path, headers: {}, body: await appleNotification(keys.apple, purchase, type) };
    },
  };
}
