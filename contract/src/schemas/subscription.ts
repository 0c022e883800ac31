import { z } from 'zod';
import { idSchema, timeSchema, tokenSchema } from './common';
import { platformSchema } from './session';

export const receiptSchema = z.object({
  store: platformSchema,
  receipt: tokenSchema('The receipt', 32_768),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const subscriptionSchema = z
  .object({
    userId: idSchema,
    store: platformSchema,
    productId: z.string(),
    originalTransactionId: z.string(),
    expiresAt: timeSchema,
    state: z.enum(['trial', 'active', 'expired', 'revoked']),
  })
  .meta({ id: 'Subscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  subscription: subscriptionSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
