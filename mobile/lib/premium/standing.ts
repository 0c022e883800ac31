import { LIMITS, type Platform, type Subscription } from '@nestwick/contract';
import type { Tone } from '@/components/common/tones';
import { formatDay } from '../format';

/** A subscription's state in plain words. */
export interface Standing {
  badge: string;
  tone: Tone;
  headline: string;
  detail: string;
}

export const STORE_NAMES: Record<Platform, string> = {
  apple: 'the App Store',
  google: 'Google Play',
};

const NOTHING_IS_LOST = `Every post and video stays in your journal. New videos, and new posts beyond ${LIMITS.freePosts}, need Premium.`;

function troubleOf({ state, store, graceUntil }: Subscription): Standing {
  const advice = `Your last payment didn’t go through. Update your payment method in ${STORE_NAMES[store]}`;
  const inGrace = state !== 'expired' && graceUntil;
  return {
    badge: 'Payment problem',
    tone: 'danger',
    headline: inGrace ? `Premium stays on until ${formatDay(graceUntil)}` : 'Premium is on hold',
    detail: `${advice} to ${inGrace ? 'keep Premium' : 'get Premium back'}.`,
  };
}

export function standingOf(subscription: Subscription): Standing {
  const { state, autoRenew, paymentProblem, pausedUntil } = subscription;
  const day = formatDay(subscription.expiresAt);
  const store = STORE_NAMES[subscription.store];
  const ended = { tone: 'neutral', detail: NOTHING_IS_LOST } as const;

  if (state === 'revoked') {
    return { ...ended, badge: 'Refunded', headline: 'Premium ended with your refund' };
  }
  if (paymentProblem) return troubleOf(subscription);
  if (state === 'expired') {
    return pausedUntil
      ? { ...ended, badge: 'Paused', headline: `Resumes on ${formatDay(pausedUntil)}` }
      : { ...ended, badge: 'Expired', headline: `Expired on ${day}` };
  }
  if (!autoRenew) {
    return {
      badge: 'Canceled',
      tone: 'waiting',
      headline: `Ends on ${day}`,
      detail: 'You keep Premium until then, and won’t be charged again.',
    };
  }
  return state === 'trial'
    ? {
        badge: 'Free trial',
        tone: 'info',
        headline: `Trial ends on ${day}`,
        detail: `Billing starts then, unless you cancel in ${store} at least a day before.`,
      }
    : {
        badge: 'Active',
        tone: 'info',
        headline: `Renews on ${day}`,
        detail: `Billed through ${store} until you cancel there.`,
      };
}
