import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, lineSchema, paragraphsSchema, timeSchema, tokenSchema } from './common';
import { mediaKeySchema, mediaUrlSchema } from './media';

export const publicProfileSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    bio: z.string(),
    photoUrl: mediaUrlSchema.nullable(),
  })
  .meta({ id: 'PublicProfile' });
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const profileSchema = publicProfileSchema
  .extend({
    photoKey: mediaKeySchema.nullable(),
    ageConfirmedAt: timeSchema,
    role: z.enum(['user', 'moderator']),
    status: z.enum(['active', 'suspended']),
    isPremium: z.boolean(),
    premiumUntil: timeSchema.nullable(),
    pushOptIn: z.boolean(),
    postCount: z.int().describe('Active posts, which the free limit counts.'),
    createdAt: timeSchema,
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const profileFieldsSchema = z.object({
  displayName: lineSchema('Display name', LIMITS.displayNameMin, LIMITS.displayName),
  bio: paragraphsSchema('Bio', 0, LIMITS.bio).optional(),
  photoKey: mediaKeySchema.nullish(),
});

export const newProfileSchema = profileFieldsSchema.extend({
  ageConfirmed: z.literal(true, 'Nestwick is for people who are 18 or older and in the US.'),
});
export type NewProfile = z.infer<typeof newProfileSchema>;

export const profileChangesSchema = profileFieldsSchema
  .extend({ pushOptIn: z.boolean(), pushToken: tokenSchema('The push token', 2048).nullable() })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
