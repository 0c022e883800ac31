import { currentProfile } from '@/stores/session';
import { queryClient } from '../cache/queryClient';
import { ENTITLEMENT_QUERY } from './entitlement';
import { STORE_ACCOUNT_QUERY } from './storeAccount';

/**
 * Sends the store's current receipt again, updates the profile, and tells whether the watcher has
 * Premium. Rejects while that can't be known, which is no reason to refuse them anything.
 */
export async function refreshEntitlement(): Promise<boolean> {
  const { delivery } = await queryClient.fetchQuery(STORE_ACCOUNT_QUERY);
  await queryClient.fetchQuery({ ...ENTITLEMENT_QUERY, staleTime: 0 });
  const { isPremium } = currentProfile();
  if (!isPremium && (delivery === 'undelivered' || delivery === 'premium')) {
    throw new Error('The store’s receipt has not reached Nestwick yet.');
  }
  return isPremium;
}
