import { idSchema } from '@nestwick/contract';
import { z } from 'zod';
import type { AppleSettings, StoreSettings } from '../settings';
import type { Period, Renewal, Statement } from '../statement';
import { openSignedData } from './signedData';

const instant = z.number().transform((milliseconds) => new Date(milliseconds));

const originSchema = z.looseObject({ bundleId: z.string(), environment: z.string() });

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: instant,
  expiresDate: instant,
  signedDate: instant,
  revocationDate: instant.optional(),
  isUpgraded: z.boolean().optional(),
  offerDiscountType: z.string().optional(),
  appAccountToken: idSchema.optional().catch(undefined),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string().optional(),
  isInBillingRetryPeriod: z.boolean().default(false),
  gracePeriodExpiresDate: instant.optional(),
  signedDate: instant,
});

const notificationSchema = z.object({
  data: originSchema
    .extend({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

function checkOrigin(origin: z.infer<typeof originSchema>, apple: AppleSettings) {
  if (origin.bundleId !== apple.bundleId) throw new Error('It is for another app.');
  if (!apple.environments.includes(origin.environment)) {
    throw new Error('It is from an environment that is not accepted.');
  }
}

function stateOf(transaction: z.infer<typeof transactionSchema>): Period['state'] {
  if (transaction.revocationDate) return 'revoked';
  if (transaction.isUpgraded) return 'expired';
  return transaction.offerDiscountType === 'FREE_TRIAL' ? 'trial' : 'active';
}

/** Throws unless Apple signed it for this app. Null when the product is not Premium. */
export async function readAppleTransaction(
  { apple, productIds }: StoreSettings,
  jws: string,
): Promise<Statement | null> {
  const payload = originSchema.parse(await openSignedData(jws, apple.roots));
  checkOrigin(payload, apple);
  if (!productIds.some((id) => id === payload.productId)) return null;

  const transaction = transactionSchema.parse(payload);
  return {
    store: 'apple',
    originalTransactionId: transaction.originalTransactionId,
    namedAccountId: transaction.appAccountToken,
    period: {
      productId: transaction.productId,
      state: stateOf(transaction),
      purchasedAt: transaction.purchaseDate,
      expiresAt: transaction.expiresDate,
      statedAt: transaction.signedDate,
    },
  };
}

async function readRenewal(apple: AppleSettings, jws: string): Promise<Renewal> {
  const renewal = renewalSchema.parse(await openSignedData(jws, apple.roots));
  return {
    autoRenew: renewal.autoRenewStatus === 1,
    nextProductId: renewal.autoRenewProductId,
    paymentProblem: renewal.isInBillingRetryPeriod,
    graceUntil: renewal.isInBillingRetryPeriod ? renewal.gracePeriodExpiresDate : undefined,
    statedAt: renewal.signedDate,
  };
}

/**
 * Every notification about a subscription carries its whole state, so the type is never read.
 * Null for those that concern none, such as a test.
 */
export async function readAppleNotification(
  stores: StoreSettings,
  signedPayload: string,
): Promise<Statement | null> {
  const { data } = notificationSchema.parse(
    await openSignedData(signedPayload, stores.apple.roots),
  );
  if (!data) return null;
  checkOrigin(data, stores.apple);
  if (!data.signedTransactionInfo) return null;

  const statement = await readAppleTransaction(stores, data.signedTransactionInfo);
  if (!statement || !data.signedRenewalInfo) return statement;
  return { ...statement, renewal: await readRenewal(stores.apple, data.signedRenewalInfo) };
}
