import { pointSchema } from '@nestwick/contract';
import { z } from 'zod';
import type { PhotoOrigin } from '@/services/device/media';

const wallClockSchema = z
  .string()
  .transform((text) => text.replace(/^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d).*/, '$1-$2-$3T$4'))
  .pipe(z.iso.datetime({ local: true }));

const offsetSchema = z.string().regex(/^[+-][01]\d:[0-5]\d$/);

/** iOS gives unsigned degrees with a hemisphere. Android signs them and gives it too. */
function signed(degrees: unknown, hemisphere: unknown) {
  const isNegative = hemisphere === 'S' || hemisphere === 'W';
  return typeof degrees === 'number' && isNegative ? -Math.abs(degrees) : degrees;
}

export function photoOrigin(exif: Record<string, unknown>): PhotoOrigin {
  const point = pointSchema.safeParse({
    lat: signed(exif.GPSLatitude, exif.GPSLatitudeRef),
    lng: signed(exif.GPSLongitude, exif.GPSLongitudeRef),
  }).data;
  return {
    // Android's picker blanks a place to 0, 0.
    point: point && (point.lat !== 0 || point.lng !== 0) ? point : null,
    localTime: wallClockSchema.safeParse(exif.DateTimeOriginal).data ?? null,
    utcOffset: offsetSchema.safeParse(exif.OffsetTimeOriginal).data ?? null,
  };
}
