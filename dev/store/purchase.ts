import { randomBytes, randomInt } from 'node:crypto';
import type { Platform } from '@nestwick/contract';
import { CATALOGUE, MONTHLY, timeAfter, YEARLY, type ProductId } from './catalogue';
import { canHappen, type EventType, type Phase } from './events';

/** One store account's subscription, through all its renewals, lapses and changes of plan. */
export interface Purchase {
  store: Platform;
  /** Newest first. Apple keeps one id for good, and Google issues a token for each sign-up. */
  ids: [string, ...string[]];
  /** How the newest token came about. */
  origin: 'app' | 'storePage' | 'planChange';
  transactionId: string;
  profileId: string;
  productId: ProductId;
  nextProductId: ProductId;
  phase: Phase;
  autoRenew: boolean;
  inOffer: boolean;
  offerUsed: boolean;
  acknowledged: boolean;
  signedUpAt: number;
  purchasedAt: number;
  expiresAt: number;
  /** Rises with every change, even within one millisecond. */
  changedAt: number;
}

const GRACE = { unit: 'day', count: 16 } as const;

const newTransactionId = () => `2000${randomInt(1e11, 1e12)}`;
const newToken = () => `test.${randomBytes(48).toString('base64url')}`;

export const graceEnd = (purchase: Purchase) => timeAfter(purchase.expiresAt, GRACE);

export const isRunning = (purchase: Purchase, now: number) =>
  purchase.phase === 'grace'
    ? graceEnd(purchase) > now
    : purchase.phase === 'active' && purchase.expiresAt > now;

/** A purchase that has been asked for and not yet paid. */
export function order(
  earlier: Purchase | undefined,
  wanted: Pick<Purchase, 'store' | 'profileId' | 'productId'>,
): Purchase {
  return {
    ids: [wanted.store === 'apple' ? newTransactionId() : newToken()],
    origin: 'app',
    transactionId: '',
    autoRenew: false,
    inOffer: false,
    offerUsed: false,
    acknowledged: false,
    signedUpAt: 0,
    purchasedAt: 0,
    expiresAt: 0,
    changedAt: 0,
    ...(earlier && { ...earlier, ...reissue(earlier, 'app') }),
    ...wanted,
    nextProductId: wanted.productId,
    phase: 'pending',
  };
}

function reissue(purchase: Purchase, origin: Purchase['origin']): Partial<Purchase> {
  if (purchase.store === 'apple') return {};
  return {
    ids: [newToken(), ...purchase.ids],
    origin,
    acknowledged: false,
    signedUpAt: purchase.changedAt,
  };
}

function bill(purchase: Purchase, productId: ProductId, from: number): Partial<Purchase> {
  const { offer, period } = CATALOGUE[productId];
  const offered = purchase.offerUsed ? null : offer;
  return {
    transactionId: newTransactionId(),
    productId,
    nextProductId: productId,
    phase: 'active',
    autoRenew: true,
    inOffer: offered !== null,
    offerUsed: true,
    purchasedAt: purchase.changedAt,
    expiresAt: timeAfter(from, offered?.period ?? period),
  };
}

type Change = (purchase: Purchase, now: number) => Partial<Purchase>;

/** Nobody can wait for a period to run out, so the period is cut short instead. */
const endPeriod =
  (phase: Phase, autoRenew: boolean): Change =>
  (purchase, now) => ({ phase, autoRenew, expiresAt: Math.min(purchase.expiresAt, now) });

const takeBack: Change = () => ({ phase: 'refunded', autoRenew: false });

const CHANGES: Record<EventType, Change> = {
  announce: () => ({}),
  approve: (purchase, now) => ({
    ...bill(purchase, purchase.productId, now),
    signedUpAt: purchase.changedAt,
  }),
  deny: () => ({ phase: 'denied' }),
  renew: (purchase, now) =>
    purchase.phase === 'active'
      ? bill(purchase, purchase.nextProductId, Math.max(purchase.expiresAt, now))
      : { ...reissue(purchase, 'storePage'), ...bill(purchase, purchase.productId, now) },
  cancel: () => ({ autoRenew: false }),
  resume: () => ({ autoRenew: true }),
  // The longer plan starts at once, and the shorter one at the next renewal.
  change_plan: (purchase, now) => ({
    ...reissue(purchase, 'planChange'),
    ...(purchase.productId === MONTHLY
      ? bill(purchase, YEARLY, now)
      : { autoRenew: true, nextProductId: purchase.nextProductId === YEARLY ? MONTHLY : YEARLY }),
  }),
  grace: endPeriod('grace', true),
  hold: endPeriod('hold', true),
  pause: (purchase, now) =>
    purchase.store === 'google' ? endPeriod('paused', true)(purchase, now) : {},
  recover: (purchase, now) => bill(purchase, purchase.nextProductId, now),
  expire: endPeriod('expired', false),
  refund: takeBack,
  revoke: takeBack,
};

export function afterEvent(purchase: Purchase, type: EventType, now: number): Purchase {
  const stamped = { ...purchase, changedAt: Math.max(now, purchase.changedAt + 1) };
  return canHappen(type, purchase.phase)
    ? { ...stamped, ...CHANGES[type](stamped, now) }
    : purchase;
}
