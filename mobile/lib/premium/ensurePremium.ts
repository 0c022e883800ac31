import { router } from 'expo-router';
import { withTimeout } from 'es-toolkit/promise';
import { useSession } from '@/stores/session';
import { refreshEntitlement } from './refreshEntitlement';
import { knownStoreAccount } from './storeAccount';

export type PaywallReason = 'video' | 'limit' | 'settings';

/** A slower answer still counts: the open paywall turns into "You already have Premium". */
const LONGEST_WAIT_MS = 1200;

let isAsking = false;
let onPaywallClosed: (() => void) | undefined;

export const announcePaywallClosed = () => onPaywallClosed?.();

/** Someone who has paid carries on without our server. It has its say when the post is sent. */
function mayCarryOn() {
  const { phase, profile } = useSession.getState();
  if (phase !== 'member') return false;
  return profile?.isPremium || knownStoreAccount().delivery === 'undelivered';
}

/** Opens the paywall if need be. A second call meanwhile gets false, so a double tap acts once. */
export async function ensurePremium(reason: PaywallReason): Promise<boolean> {
  if (mayCarryOn()) return true;
  if (isAsking) return false;
  isAsking = true;
  try {
    await Promise.allSettled([withTimeout(refreshEntitlement, LONGEST_WAIT_MS)]);
    if (useSession.getState().phase === 'member' && !mayCarryOn()) {
      await new Promise<void>((resolve) => {
        onPaywallClosed = resolve;
        router.push({ pathname: '/paywall', params: { reason } });
      });
    }
    return mayCarryOn();
  } finally {
    isAsking = false;
  }
}
