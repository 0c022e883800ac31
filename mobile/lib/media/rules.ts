import { formatOf, inMegabytes, LIMITS, REFUSALS } from '@nestwick/contract';

/** The longer side, in pixels, of a poster and of the picture shown until an upload is done. */
export const PREVIEW_EDGE = 1280;

export interface FileFacts {
  /** Its first bytes. */
  head: Uint8Array;
  size: number;
}

/** Its message is fit to show a watcher. */
export class MediaProblem extends Error {}

/** The extension of a photo that the server takes as it is, or null for one to convert first. */
export function uploadableExtension({ head, size }: FileFacts, pixels: number) {
  if (size > LIMITS.photoBytes || pixels > LIMITS.photoPixels) return null;
  const format = formatOf(head);
  return format === 'jpeg' || format === 'heic' ? format : null;
}

/** Refuses now what the server would refuse only after a long upload. */
export function checkClip({ head, size }: FileFacts) {
  if (size > LIMITS.videoBytes) {
    const megabytes = Math.max(inMegabytes(size), inMegabytes(LIMITS.videoBytes) + 1);
    throw new MediaProblem(`This clip is ${megabytes} MB. ${REFUSALS.videoTooLarge.message}`);
  }
  if (formatOf(head) !== 'movie') throw new MediaProblem('Choose an MP4 or MOV video.');
}

/** The system's own errors are written for programmers. */
export const pickingProblem = (error: unknown, noun: 'photo' | 'video') =>
  error instanceof MediaProblem
    ? error.message
    : `Couldn’t add that ${noun}. Check that this device has free space, or choose another.`;
