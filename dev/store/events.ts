import type { Receipt } from '@nestwick/contract';
import type { ProductId } from './catalogue';

export type Phase =
  'pending' | 'denied' | 'active' | 'grace' | 'hold' | 'paused' | 'expired' | 'refunded';

const PAID: Phase[] = ['active', 'grace', 'hold', 'paused', 'expired'];

/** What can happen to a purchase, and in which phases. Elsewhere the event changes nothing. */
const PHASES_BEFORE = {
  announce: ['active'],
  approve: ['pending'],
  deny: ['pending'],
  renew: ['active', 'expired', 'refunded'],
  cancel: ['active'],
  resume: ['active'],
  change_plan: ['active'],
  grace: ['active'],
  hold: ['active', 'grace'],
  pause: ['active'],
  recover: ['grace', 'hold', 'paused'],
  expire: ['active', 'grace', 'hold', 'paused'],
  refund: PAID,
  revoke: PAID,
} satisfies Record<string, Phase[]>;

export type EventType = keyof typeof PHASES_BEFORE;
export const EVENT_TYPES = Object.keys(PHASES_BEFORE) as EventType[];

export const canHappen = (type: EventType, phase: Phase) =>
  PHASES_BEFORE[type].some((before) => before === phase);

export const isUnpaid = (phase: Phase) => phase === 'pending' || phase === 'denied';

/** What the store tells a device about its account's purchase. */
export interface PurchaseSummary {
  originalTransactionId: string;
  productId: ProductId;
  nextProductId: ProductId;
  phase: Phase;
  autoRenew: boolean;
  expiresAt: string;
  /** Only while it runs, as on a phone. */
  currentReceipt: Receipt | null;
}
