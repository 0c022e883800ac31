import type { Receipt } from '@nestwick/contract';
import { queryOptions } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit/promise';
import { services } from '@/services/services';
import { KEPT_OFFLINE, queryClient } from '../cache/queryClient';
import { deliverReceipt, type Delivery } from './entitlement';

/** What the device's store account holds, and what our server made of it. */
export interface StoreAccount {
  receipt: Receipt | null;
  delivery: Delivery | null;
  hasPendingPurchase: boolean;
}

export const EMPTY_STORE_ACCOUNT: StoreAccount = {
  receipt: null,
  delivery: null,
  hasPendingPurchase: false,
};

const STORE_PATIENCE_MS = 10_000;
const queryKey = ['store', 'account'];

export const knownStoreAccount = () =>
  queryClient.getQueryData<StoreAccount>(queryKey) ?? EMPTY_STORE_ACCOUNT;

/** The store keeps the receipt, so one that was paid for is never lost with the app. */
export const STORE_ACCOUNT_QUERY = queryOptions({
  queryKey,
  staleTime: 0,
  async queryFn(): Promise<StoreAccount> {
    const { billing } = services();
    if (!billing) return EMPTY_STORE_ACCOUNT;
    const known = knownStoreAccount();
    const status = await withTimeout(() => billing.status(), STORE_PATIENCE_MS).catch(() => known);
    const receipt = status.receipt ?? (known.delivery === 'undelivered' ? known.receipt : null);
    const delivery = receipt && (await deliverReceipt(receipt));
    // A receipt that the server has judged before is not in doubt because the signal went.
    const wasJudged = delivery === 'undelivered' && receipt?.receipt === known.receipt?.receipt;
    return {
      receipt,
      delivery: wasJudged ? known.delivery : delivery,
      hasPendingPurchase: status.hasPendingPurchase,
    };
  },
});

/** For what a purchase has just shown, which a look at the store begun before it can't know. */
export async function noteStoreAccount(news: Partial<StoreAccount>) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, { ...EMPTY_STORE_ACCOUNT, ...news });
}

export const PRODUCTS_QUERY = queryOptions({
  queryKey: ['store', 'products'],
  queryFn: () =>
    withTimeout(async () => (await services().billing?.getProducts()) ?? [], STORE_PATIENCE_MS),
  ...KEPT_OFFLINE,
});
