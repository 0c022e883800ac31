import { LIMITS } from '@nestwick/contract';
import type { ComponentProps } from 'react';
import type { Notice } from '@/components/common/Notice';
import type { PaywallReason } from '@/lib/premium/ensurePremium';
import type { Outcome } from '@/lib/premium/purchase';
import type { StoreAccount } from '@/lib/premium/storeAccount';

type NoticeWords = ComponentProps<typeof Notice>;

export const HEADLINES: Record<PaywallReason, string> = {
  video: 'Keep the song, with video',
  limit: `Go beyond your ${LIMITS.freePosts} free posts`,
  settings: 'More room for every season',
};

export const OBSTACLES = {
  unavailable: {
    title: 'Purchases are unavailable',
    text: 'This version of Nestwick can’t sell Premium. A subscription that your account already has still works here.',
  },
  suspended: {
    title: 'Purchases are unavailable',
    text: 'Premium can’t be bought while your account is suspended.',
  },
  offline: {
    tone: 'waiting',
    title: 'You’re offline',
    text: 'Plans appear as soon as you’re back online. Anything you were writing is kept.',
  },
  storeUnreachable: {
    tone: 'danger',
    title: 'Can’t reach the store',
    text: 'Check your connection and that you’re signed in to the store, then try again.',
  },
} satisfies Record<string, NoticeWords>;

/** Outcomes that leave the watcher where they were. A cancelled purchase needs no words. */
export const SETBACKS: Partial<Record<Outcome, NoticeWords>> = {
  storeUnreachable: OBSTACLES.storeUnreachable,
  declined: {
    tone: 'danger',
    title: 'The payment didn’t go through',
    text: 'You weren’t charged. Check your payment method in the store, then try again.',
  },
  rejected: {
    tone: 'danger',
    title: 'We couldn’t verify that purchase',
    text: 'If you were charged, write to support from Settings and we’ll put it right.',
  },
  ofAnother: {
    tone: 'danger',
    title: 'This subscription belongs to another account',
    text: 'Sign in to the Nestwick account that bought it, or use a different store account.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    text: 'The store account on this device has no active Nestwick subscription.',
  },
};

/** Outcomes in Settings, where a purchase is a change of plan that the screen itself shows. */
export const SUBSCRIBER_NEWS: Partial<Record<Outcome, NoticeWords>> = {
  ...SETBACKS,
  restored: { title: 'Purchases restored', text: 'Nestwick is up to date with the store.' },
  pending: { title: 'Waiting for approval', text: 'Your plan changes once the store approves it.' },
};

const WAITS = {
  pending: {
    title: 'Waiting for approval',
    text: 'The store is holding your purchase until it is approved. Premium then starts by itself, and you aren’t charged before.',
  },
  undelivered: {
    title: 'Your purchase is safe',
    text: 'The store has it, but we couldn’t confirm it just now. You can carry on, or close the app: Premium starts by itself at the next chance.',
  },
};

export function waitOf({ delivery, hasPendingPurchase }: StoreAccount) {
  if (delivery === 'undelivered') return WAITS.undelivered;
  return hasPendingPurchase ? WAITS.pending : null;
}
