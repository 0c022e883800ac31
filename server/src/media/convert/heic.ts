import { LIMITS, SERVED_PHOTO_EDGE } from '@nestwick/contract';
import decode from 'heic-decode';
import sharp from 'sharp';
import { checkNotCutShort } from './boxes';
import { Unusable } from './task';
import { within } from './within';

const PROFILE_BYTES_PER_SEGMENT = 65_519;

/** sharp takes a source profile only from inside a file: here, a JPEG's APP2 segments. */
function withProfile(jpeg: Buffer, profile: Buffer) {
  const count = Math.ceil(profile.length / PROFILE_BYTES_PER_SEGMENT);
  const segments = Array.from({ length: count }, (_, index) => {
    const start = index * PROFILE_BYTES_PER_SEGMENT;
    const segment = Buffer.concat([
      Buffer.from('\xff\xe2\0\0ICC_PROFILE\0', 'latin1'),
      Buffer.of(index + 1, count),
      profile.subarray(start, start + PROFILE_BYTES_PER_SEGMENT),
    ]);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
}

async function decodeUpright(heic: Buffer) {
  checkNotCutShort(heic);
  const images = await decode.all({ buffer: heic });
  try {
    const [image] = images;
    if (!image) throw new Unusable('damagedFile');
    // This need not be the image that sharp measured.
    if (image.width * image.height > LIMITS.photoPixels) throw new Unusable('tooManyPixels');
    return await image.decode();
  } finally {
    images.dispose();
  }
}

/** In place. sharp resizes four channels three times as slowly, and drops one only by copying. */
function withoutAlpha(rgba: Uint8ClampedArray) {
  const view = new DataView(rgba.buffer, rgba.byteOffset, rgba.length);
  const pixels = rgba.length / 4;
  for (let pixel = 0; pixel < pixels; pixel++) view.setUint32(pixel * 3, view.getUint32(pixel * 4));
  return rgba.subarray(0, pixels * 3);
}

/** An all but lossless JPEG at the served size, still in the camera's colour space. */
export async function heicToJpeg(heic: Buffer, profile: Buffer | undefined) {
  const { data, width, height } = await decodeUpright(heic);
  const jpeg = await sharp(withoutAlpha(data), { raw: { width, height, channels: 3 } })
    .resize(within(SERVED_PHOTO_EDGE))
    .jpeg({ quality: 98, optimiseCoding: false })
    .toBuffer();
  return profile ? withProfile(jpeg, profile) : jpeg;
}
