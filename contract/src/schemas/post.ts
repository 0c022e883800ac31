import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, lineSchema, paragraphsSchema, pointSchema, timeSchema } from './common';
import { mediaKeySchema, mediaUrlSchema } from './media';
import { publicProfileSchema } from './profile';

export const postKindSchema = z.enum(['nest', 'sighting'], 'Choose nest or sighting.');
export type PostKind = z.infer<typeof postKindSchema>;

export const visibilitySchema = z.enum(['public', 'bonds'], 'Choose public or bonds.');
export type Visibility = z.infer<typeof visibilitySchema>;

export const postFieldsSchema = pointSchema.extend({
  kind: postKindSchema,
  species: lineSchema('Species', 1, LIMITS.species),
  notes: paragraphsSchema('Notes', 0, LIMITS.notes),
  visibility: visibilitySchema,
  coarsePublic: z.boolean(),
  observedAt: timeSchema.refine(
    (time) => !(Date.parse(time) < Date.UTC(1900, 0)),
    'The date can’t be before 1900.',
  ),
});
export type PostFields = z.infer<typeof postFieldsSchema>;

const writableSchema = postFieldsSchema.extend({
  photoKey: mediaKeySchema.nullish(),
  videoKey: mediaKeySchema.nullish(),
});

export const newPostSchema = writableSchema
  .extend({ id: idSchema })
  .partial({ id: true, notes: true, coarsePublic: true, observedAt: true });
export type NewPost = z.infer<typeof newPostSchema>;

export const postChangesSchema = writableSchema
  .extend({
    ifRevision: z
      .int32()
      .describe(
        'Refuses with post_changed if the post has another revision and this would change it.',
      ),
    ifStill: z
      .object({ visibility: z.literal('bonds'), coarsePublic: z.literal(true) })
      .partial()
      .describe(
        'What the edit was written for. Refuses with post_changed if the post would show more widely.',
      ),
  })
  .partial();
export type PostChanges = z.infer<typeof postChangesSchema>;

export const postSchema = postFieldsSchema
  .extend({
    id: idSchema,
    ownerId: idSchema,
    owner: publicProfileSchema,
    city: z.string().nullable(),
    state: z.string().nullable(),
    timeZone: z.string(),
    photoKey: mediaKeySchema.nullable(),
    videoKey: mediaKeySchema.nullable(),
    thumbKey: mediaKeySchema.nullable(),
    videoSeconds: z.int().nullable(),
    photoUrl: mediaUrlSchema.nullable(),
    videoUrl: mediaUrlSchema.nullable(),
    posterUrl: mediaUrlSchema.nullable(),
    thumbUrl: mediaUrlSchema.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    likedByMe: z.boolean(),
    status: z.enum(['active', 'hidden']),
    revision: z
      .int()
      .describe(
        'Starts at 1. Grows by 1 with each edit that changes something, and with each that asks for bonds or coarse without ifRevision.',
      ),
    createdAt: timeSchema,
    updatedAt: timeSchema,
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;
