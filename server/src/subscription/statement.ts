import type { Platform, Subscription } from '@nestwick/contract';

/** What a store has verifiably said of one subscription, in terms common to both stores. */
export interface Statement {
  store: Platform;
  originalTransactionId: string;
  /** The account that was signed in at purchase. It may have been deleted since. */
  namedAccountId: string | undefined;
  period: Period;
  /** Apple's receipts carry none; only its notifications do. */
  renewal?: Renewal;
  replaces?: string;
  needsAcknowledgement?: boolean;
}

export interface Period {
  productId: string;
  state: Subscription['state'];
  purchasedAt: Date;
  expiresAt: Date;
  statedAt: Date;
}

export interface Renewal {
  autoRenew: boolean;
  nextProductId: string | undefined;
  paymentProblem: boolean;
  graceUntil: Date | undefined;
  pausedUntil?: Date;
  statedAt: Date;
}
