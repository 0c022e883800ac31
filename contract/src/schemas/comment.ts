import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, paragraphsSchema, timeSchema } from './common';
import { publicProfileSchema } from './profile';

export const newCommentSchema = z.object({
  id: idSchema.optional().describe('The same id sent again gives the same comment.'),
  body: paragraphsSchema('A comment', 1, LIMITS.comment),
  parentId: idSchema.nullish(),
});
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = z
  .object({
    id: idSchema,
    postId: idSchema,
    authorId: idSchema,
    author: publicProfileSchema,
    parentId: idSchema.nullable(),
    body: z.string(),
    status: z.enum(['active', 'hidden']),
    createdAt: timeSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const likesSchema = z.object({ likeCount: z.int(), likedByMe: z.boolean() });
export type Likes = z.infer<typeof likesSchema>;
