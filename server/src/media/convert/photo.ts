import { LIMITS, type MediaFormat, SERVED_PHOTO_EDGE } from '@nestwick/contract';
import sharp from 'sharp';
import { Unusable } from './task';
import { within } from './within';

/** Leaves a 16:9 picture's shorter side enough to fill an 89-point square at 3x. */
const THUMB_EDGE = 480;

// No file is converted twice, so a cache would only hold memory.
sharp.cache(false);
// Faster than Linux's default of one thread. Elsewhere it is one a core, which starves the map.
sharp.concurrency(2);

/** An upright sRGB JPEG and its thumbnail. sharp writes no metadata unless it is asked to. */
export async function convertPhoto(bytes: Buffer, format: MediaFormat) {
  const { width, height, icc } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > LIMITS.photoPixels) throw new Unusable('tooManyPixels');

  const jpeg = format === 'heic' ? await (await import('./heic')).heicToJpeg(bytes, icc) : bytes;
  // Some cameras write JPEGs that draw warnings and are whole.
  const served = sharp(jpeg, { autoOrient: true, failOn: 'error' })
    .resize(within(SERVED_PHOTO_EDGE))
    .jpeg({ quality: 84, optimiseCoding: false })
    .toBuffer();
  // A HEIC is by now small and upright, so its thumbnail needn't wait for the photo.
  const shrunk = sharp(format === 'heic' ? jpeg : await served)
    .resize(within(THUMB_EDGE))
    .jpeg({ quality: 78 })
    .toBuffer();
  const [photo, thumb] = await Promise.all([served, shrunk]);
  return { photo, thumb };
}
