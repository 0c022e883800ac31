import type { Receipt } from '@nestwick/contract';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export type Offer =
  | { kind: 'trial'; period: Period }
  /** `price` is charged for each `period`, `payments` times. */
  | { kind: 'introductory'; price: number; period: Period; payments: number };

export interface Product {
  productId: string;
  /** What each period costs, in whole units of the currency: 3.99. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
  period: Period;
  offer: Offer | null;
  /** A store gives each of its accounts one introductory offer. */
  eligibleForOffer: boolean;
}

export type PurchaseResult =
  | { outcome: 'purchased' | 'alreadyOwned'; receipt: Receipt }
  /** `pending` waits for someone's approval or for a slow form of payment. */
  | { outcome: 'cancelled' | 'declined' | 'pending' };

export interface BillingStatus {
  /** The running subscription of the device's store account. */
  receipt: Receipt | null;
  hasPendingPurchase: boolean;
}

/** The device's app store. Each call rejects when the store can't be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /**
   * Shows the store's purchase sheet; for a subscriber, it changes the plan. The store writes
   * `accountId` into the receipt, as Apple's `appAccountToken` or Google's obfuscated account id.
   */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Asks the store afresh for running subscriptions, which may prompt for its password. */
  restore(): Promise<Receipt[]>;
  /** Never prompts. */
  status(): Promise<BillingStatus>;
}
