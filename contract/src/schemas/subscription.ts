import { z } from 'zod';
import { idSchema, timeSchema, tokenSchema } from './common';
import { platformSchema } from './session';

export const receiptSchema = z.object({
  store: platformSchema,
  receipt: tokenSchema('The receipt', 32_768).describe(
    'Apple’s signed transaction, or Google’s purchase token.',
  ),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const subscriptionSchema = z
  .object({
    userId: idSchema,
    store: platformSchema,
    productId: z.string(),
    originalTransactionId: z.string().describe('On Google Play, the purchase token.'),
    expiresAt: timeSchema,
    state: z.enum(['trial', 'active', 'expired', 'revoked']),
    autoRenew: z.boolean().describe('Whether the store means to bill again.'),
    nextProductId: z.string().nullable().describe('A different plan that starts at renewal.'),
    paymentProblem: z.boolean().describe('A renewal failed, and the store is still trying.'),
    graceUntil: timeSchema.nullable().describe('How long Premium outlasts a payment problem.'),
    pausedUntil: timeSchema.nullable(),
  })
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  premiumUntil: timeSchema.nullable(),
  subscription: subscriptionSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
