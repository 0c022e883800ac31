import { z } from 'zod';
import { idSchema, tokenSchema } from './common';
import { profileSchema } from './profile';

export const platformSchema = z.enum(['apple', 'google']);
export type Platform = z.infer<typeof platformSchema>;

export const identitySchema = z.object({
  provider: platformSchema,
  identityToken: tokenSchema('The identity token', 8192),
  nonce: tokenSchema('The nonce', 256).optional(),
});
export type Identity = z.infer<typeof identitySchema>;

export const sessionSchema = z.object({
  token: z.string(),
  accountId: idSchema.describe('The id that the profile has, or will have after onboarding.'),
  profile: profileSchema.nullable(),
});
