import { YEARLY } from '../../../dev/store/catalogue';
import { ok } from './client';

export const STORES = ['apple', 'google'] as const;

export const sendReceipt = (watcher, { store, receipt }) =>
  watcher.post('/subscription/receipts', { store, receipt });

export const entitlementOf = (watcher) => ok(watcher.get('/subscription'));

/** Dealings with the stand-in store of a test server. */
export function storeOf(server) {
  const buy = (watcher, store, wish = {}) =>
    ok(
      server.anonymous.post('/dev/store/purchases', {
        profileId: watcher.id,
        productId: YEARLY,
        store,
        ...wish,
      }),
    );

  return {
    buy,

    /** A new watcher whose purchase the server has recorded. */
    async subscriber(store, wish = {}) {
      const watcher = await server.watcher();
      const purchase = await buy(watcher, store, wish);
      await ok(sendReceipt(watcher, purchase));
      return { watcher, purchase };
    },

    cause: ({ originalTransactionId }, type) =>
      ok(server.anonymous.post('/dev/store/events', { originalTransactionId, type })),

    /** The store changes the purchase, and its notification is lost. */
    causeSilently: ({ originalTransactionId }, type) =>
      server.store.shop.cause(originalTransactionId, type),

    deliver: ({ path, body, headers }) => server.anonymous.post(path, body, headers),
  };
}
