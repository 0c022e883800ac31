import { SERVED_PHOTO_EDGE } from '@nestwick/contract';
import { checkNotCutShort } from './boxes';
import { withHeicPixels } from './libheif';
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

/** An all but lossless JPEG at the served size, still in the camera's colour space. */
export async function heicToJpeg(heic: Buffer, profile: Buffer | undefined) {
  checkNotCutShort(heic);
  const jpeg = await withHeicPixels(heic, (picture) =>
    picture
      .resize(within(SERVED_PHOTO_EDGE))
      .jpeg({ quality: 98, optimiseCoding: false })
      .toBuffer(),
  );
  return profile ? withProfile(jpeg, profile) : jpeg;
}
