import { DAY_MS } from '@nestwick/contract';
import { useQuery } from '@tanstack/react-query';
import { clamp } from 'es-toolkit/math';
import { ENTITLEMENT_QUERY } from '@/lib/premium/entitlement';
import { STORE_ACCOUNT_QUERY } from '@/lib/premium/storeAccount';
import { useMe } from '@/stores/session';

const SOON_MS = 10_000;

/**
 * Sends the store's receipt with no tap: at launch, on each return to the foreground, when Premium
 * is due to end, and again and again while a purchase is waiting.
 */
export function useEntitlementSync() {
  const { isPremium, premiumUntil } = useMe();
  const whenDue = (checkedAt: number) =>
    isPremium &&
    premiumUntil !== null &&
    clamp(Date.parse(premiumUntil) - checkedAt, SOON_MS, DAY_MS);

  useQuery({
    ...STORE_ACCOUNT_QUERY,
    refetchInterval: ({ state: { data, dataUpdatedAt } }) =>
      !isPremium && (data?.delivery === 'undelivered' || data?.hasPendingPurchase)
        ? SOON_MS
        : whenDue(dataUpdatedAt),
  });
  useQuery({
    ...ENTITLEMENT_QUERY,
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) => whenDue(state.dataUpdatedAt),
  });
}
