import { z } from 'zod';
import { LIMITS } from '../limits';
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

/** The longer side, in pixels, of a photo as it is served. */
export const SERVED_PHOTO_EDGE = 2560;

/** A camera told to stop at 30 seconds runs a few frames over. */
export const needsTrimming = (seconds: number) => seconds > LIMITS.videoSeconds + 0.5;

export type MediaFormat = 'jpeg' | 'heic' | 'movie';
export const FORMAT_HEAD_BYTES = 32;

/** What a file's first bytes say that it is, or null for a format that the server doesn't take. */
export function formatOf(head: Uint8Array): MediaFormat | null {
  const text = String.fromCharCode(...head.subarray(0, FORMAT_HEAD_BYTES));
  if (text.startsWith('\xff\xd8\xff')) return 'jpeg';
  const firstBox = text.slice(4);
  if (/^ftyp(mif1.*)?hei[cx]/s.test(firstBox)) return 'heic';
  // AVIF, image sequences and Canon's raw files share the container with movies.
  if (/^ftyp(avi[fs]|m[is]f1|hev[cx]|crx )/.test(firstBox)) return null;
  return firstBox.startsWith('ftyp') ? 'movie' : null;
}
