import { z } from 'zod';
import { numberText } from './common';

export const mediaKeySchema = z.guid('That is not a valid media key.').toLowerCase();

/** Signed, and relative to the API's address. */
export const mediaUrlSchema = z.string();

export const uploadFieldsSchema = z.object({
  trimStart: numberText(
    z
      .number('The clip’s start must be a number of seconds.')
      .min(0, 'The clip can’t start before 0 seconds.'),
  ).default(0),
});

export const uploadSchema = z
  .object({ key: mediaKeySchema, kind: z.enum(['photo', 'video']) })
  .meta({ id: 'Upload' });
export type Upload = z.infer<typeof uploadSchema>;
