import type { Receipt } from '@nestwick/contract';
import type { Billing } from '@/services/billing';
import { currentProfile } from '@/stores/session';
import { queryClient } from '../cache/queryClient';
import { deliverReceipt, type Delivery } from './entitlement';
import { noteStoreAccount, PRODUCTS_QUERY } from './storeAccount';

export type Outcome =
  | Exclude<Delivery, 'premium' | 'lapsed'>
  | 'purchased'
  | 'alreadySubscribed'
  | 'restored'
  | 'nothingToRestore'
  | 'cancelled'
  | 'declined'
  | 'pending'
  | 'storeUnreachable';

async function deliver(receipt: Receipt) {
  const delivery = await deliverReceipt(receipt);
  if (delivery === 'premium' || delivery === 'undelivered') {
    await noteStoreAccount({ receipt, delivery });
  }
  return delivery;
}

export async function buy(billing: Billing, productId: string): Promise<Outcome> {
  const result = await billing.purchase(productId, currentProfile().id).catch(() => null);
  if (!result) return 'storeUnreachable';
  if (result.outcome === 'pending') await noteStoreAccount({ hasPendingPurchase: true });
  if (!('receipt' in result)) return result.outcome;

  const delivery = await deliver(result.receipt);
  // The introductory offer is now used up.
  void queryClient.refetchQueries({ queryKey: PRODUCTS_QUERY.queryKey });
  if (delivery !== 'premium') return delivery === 'lapsed' ? 'rejected' : delivery;
  return result.outcome === 'purchased' ? 'purchased' : 'alreadySubscribed';
}

export async function restore(billing: Billing): Promise<Outcome> {
  const receipts = await billing.restore().catch(() => null);
  if (!receipts) return 'storeUnreachable';

  let outcome: Outcome = 'nothingToRestore';
  for (const receipt of receipts) {
    const delivery = await deliver(receipt);
    if (delivery === 'premium') return 'restored';
    if (delivery !== 'lapsed') outcome = delivery;
  }
  return outcome;
}
