import { z } from 'zod';
import { idSchema, timeSchema } from './common';
import { publicProfileSchema } from './profile';

export const bondSchema = z
  .object({
    id: idSchema,
    requesterId: idSchema,
    addresseeId: idSchema,
    state: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'removed']),
    createdAt: timeSchema,
    respondedAt: timeSchema.nullable(),
    profile: publicProfileSchema,
  })
  .meta({ id: 'Bond' });
export type Bond = z.infer<typeof bondSchema>;

export const bondListsSchema = z.object({
  incoming: z.array(bondSchema),
  outgoing: z.array(bondSchema),
  bonded: z.array(bondSchema),
});
export type BondLists = z.infer<typeof bondListsSchema>;

export type BondAction = 'accept' | 'decline' | 'cancel' | 'remove';

/** A public profile, with how the viewer stands to that person. */
export const watcherSchema = publicProfileSchema
  .extend({
    bondStatus: z.enum(['none', 'pending', 'bonded']),
    bondId: idSchema.nullable(),
    awaitsMyAnswer: z.boolean(),
    mutedByMe: z.boolean(),
  })
  .meta({ id: 'Watcher' });
export type Watcher = z.infer<typeof watcherSchema>;
