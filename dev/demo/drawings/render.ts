// Rewrites ../pictures. They are committed because the preview's picker bundles some of them, and
// drawing them all would hold up the first start. Run: npx tsx dev/demo/drawings/render.ts

import sharp from 'sharp';
import { plateFile, portraitFile } from '../pictureFiles';
import { seededRandom } from '../../random';
import { PLATES, type DemoSpecies } from './plates';
import { portrait, SITTERS, type Handle } from './portraits';
import { picture } from './svg';

const PLATE_PIXELS = 1080;
const PORTRAIT_PIXELS = 320;

/** Beside Barton Creek, a short walk from the stand-in position. */
const PLACE_AND_TIME = {
  IFD2: { DateTimeOriginal: '2025:04:19 10:42:00', OffsetTimeOriginal: '-05:00' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '30/1 15/1 4932/100',
    GPSLongitudeRef: 'W',
    GPSLongitude: '97/1 46/1 3180/100',
  },
};

const jpeg = (layers: string[], pixels: number) =>
  sharp(Buffer.from(picture(...layers)))
    .resize(pixels)
    .jpeg({ quality: 78, mozjpeg: true, chromaSubsampling: '4:4:4' });

for (const [index, species] of (Object.keys(PLATES) as DemoSpecies[]).entries()) {
  for (const kind of ['sighting', 'nest'] as const) {
    const plate = jpeg(PLATES[species][kind](seededRandom(index + 1)), PLATE_PIXELS);
    // The picker's sample of a photo that knows where and when it was taken.
    if (species === 'Northern Cardinal' && kind === 'nest') plate.withExif(PLACE_AND_TIME);
    await plate.toFile(plateFile(species, kind));
  }
}

for (const handle of Object.keys(SITTERS) as Handle[]) {
  await jpeg(portrait(SITTERS[handle]), PORTRAIT_PIXELS).toFile(portraitFile(handle));
}
