import { idSchema } from '@nestwick/contract';
import { z } from 'zod';
import type { StoreSettings } from '../settings';
import type { Statement } from '../statement';
import { fetchPurchase } from './playApi';

// A token becomes part of an address, so dots alone and great lengths never get that far.
const PURCHASE_TOKEN = /^[^.].{0,1999}$/;

const IN_GRACE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
const ON_HOLD = 'SUBSCRIPTION_STATE_ON_HOLD';
const RUNS_UNTIL_EXPIRY = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED', IN_GRACE];

const instant = z.coerce.date();

const accountSchema = z
  .object({ obfuscatedExternalAccountId: idSchema })
  .transform((ids) => ids.obfuscatedExternalAccountId)
  .optional()
  .catch(undefined);

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: instant.optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: instant.optional(),
  lineItems: z.array(lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountSchema,
  pausedStateContext: z.object({ autoResumeTime: instant.optional() }).optional(),
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountSchema,
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
});

/**
 * What Google says of a token now. Null unless it is a purchase of Premium that has been paid for
 * or granted. Throws when Google can't say.
 */
export async function lookUpGooglePurchase(
  { google, productIds }: StoreSettings,
  token: string,
  statedAt: Date,
): Promise<Statement | null> {
  if (!PURCHASE_TOKEN.test(token)) return null;
  const purchase = purchaseSchema.nullable().parse(await fetchPurchase(google, token));
  if (!purchase?.startTime) return null;

  // A deferred change of plan lists both plans, and the one that ends last is in force.
  const [item] = purchase.lineItems
    .filter(({ productId }) => productIds.includes(productId))
    .toSorted((a, b) => Number(b.expiryTime ?? 0) - Number(a.expiryTime ?? 0));
  if (!item?.expiryTime) return null;

  const { subscriptionState: state, outOfAppPurchaseContext: earlier } = purchase;
  const runningState = item.offerPhase?.freeTrial ? 'trial' : 'active';
  const isRunning = RUNS_UNTIL_EXPIRY.includes(state);
  return {
    store: 'google',
    originalTransactionId: token,
    namedAccountId:
      purchase.externalAccountIdentifiers ?? earlier?.expiredExternalAccountIdentifiers,
    replaces: purchase.linkedPurchaseToken ?? earlier?.expiredPurchaseToken,
    needsAcknowledgement:
      isRunning && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    period: {
      productId: item.productId,
      state: isRunning ? runningState : 'expired',
      purchasedAt: purchase.startTime,
      expiresAt: item.expiryTime,
      statedAt,
    },
    renewal: {
      autoRenew: item.autoRenewingPlan?.autoRenewEnabled || !!item.deferredItemReplacement,
      nextProductId: item.deferredItemReplacement?.productId,
      paymentProblem: state === IN_GRACE || state === ON_HOLD,
      graceUntil: state === IN_GRACE ? item.expiryTime : undefined,
      pausedUntil: purchase.pausedStateContext?.autoResumeTime,
      statedAt,
    },
  };
}
