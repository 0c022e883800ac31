import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, paragraphsSchema, timeSchema } from './common';
import { mediaUrlSchema } from './media';
import { publicProfileSchema } from './profile';

export const muteSchema = z
  .object({ mutedId: idSchema, createdAt: timeSchema, profile: publicProfileSchema })
  .meta({ id: 'Mute' });
export type Mute = z.infer<typeof muteSchema>;

export const reportReasonSchema = z.enum(
  ['harassment', 'disturbance', 'illegal', 'spam', 'other'],
  'Choose a reason.',
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'profile']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const newReportSchema = reportTargetSchema.extend({
  reason: reportReasonSchema,
  note: paragraphsSchema('The note', 0, LIMITS.reportNote).optional(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = newReportSchema
  .required()
  .extend({
    id: idSchema,
    reporterId: idSchema,
    state: z.enum(['open', 'dismissed', 'actioned']),
    createdAt: timeSchema,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

/** One reported target with its open reports. The preview holds no position. */
export const moderationCaseSchema = reportTargetSchema
  .extend({
    id: idSchema.describe('The oldest open report on the target.'),
    reportCount: z.int(),
    reasons: z.array(reportReasonSchema),
    notes: z.array(z.string()),
    createdAt: timeSchema,
    preview: z.object({
      author: publicProfileSchema,
      title: z.string().nullable(),
      text: z.string(),
      thumbUrl: mediaUrlSchema.nullable(),
      photoUrl: mediaUrlSchema.nullable(),
      videoUrl: mediaUrlSchema.nullable(),
      hidden: z.boolean(),
    }),
  })
  .meta({ id: 'ModerationCase' });
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export type ModerationAction = 'dismiss' | 'hide' | 'suspend';
