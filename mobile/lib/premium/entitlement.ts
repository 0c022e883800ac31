import type { Entitlement, Receipt } from '@nestwick/contract';
import { queryOptions } from '@tanstack/react-query';
import { hasCode } from '@/services/api/apiError';
import { getEntitlement, sendReceipt } from '@/services/api/subscription';
import { useSession } from '@/stores/session';
import { KEPT_OFFLINE, queryClient } from '../cache/queryClient';
import { acceptProfile, refreshProfile } from '../session/profile';

/** What came of sending a receipt. Only `undelivered` is worth another try. */
export type Delivery = 'premium' | 'lapsed' | 'ofAnother' | 'rejected' | 'undelivered';

function updateProfile(accountId: string | null, { isPremium, premiumUntil }: Entitlement) {
  const { profile } = useSession.getState();
  if (profile?.id !== accountId) return;
  if (profile.isPremium === isPremium && profile.premiumUntil === premiumUntil) return;
  acceptProfile({ ...profile, isPremium, premiumUntil });
  // Outranks a profile that was already on its way.
  void Promise.allSettled([refreshProfile()]);
}

export const ENTITLEMENT_QUERY = queryOptions({
  queryKey: ['subscription'],
  async queryFn({ signal }) {
    const { accountId } = useSession.getState();
    const entitlement = await getEntitlement(signal);
    updateProfile(accountId, entitlement);
    return entitlement;
  },
  ...KEPT_OFFLINE,
});

function deliveryAfter(error: unknown): Delivery {
  if (hasCode(error, 'receipt_of_another')) return 'ofAnother';
  const final = ['receipt_rejected', 'invalid', 'suspended'] as const;
  return final.some((code) => hasCode(error, code)) ? 'rejected' : 'undelivered';
}

export function deliverReceipt(receipt: Receipt): Promise<Delivery> {
  const { accountId } = useSession.getState();
  return sendReceipt(receipt).then(async (entitlement) => {
    if (accountId === useSession.getState().accountId) {
      await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY.queryKey });
      queryClient.setQueryData(ENTITLEMENT_QUERY.queryKey, entitlement);
      updateProfile(accountId, entitlement);
    }
    return entitlement.isPremium ? 'premium' : 'lapsed';
  }, deliveryAfter);
}
