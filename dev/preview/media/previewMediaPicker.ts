import { FORMAT_HEAD_BYTES, formatOf, SERVED_PHOTO_EDGE } from '@nestwick/contract';
import { photoOrigin } from '@/lib/media/photoOrigin';
import { checkClip, PREVIEW_EDGE, uploadableExtension } from '@/lib/media/rules';
import type { MediaPicker } from '@/services/device/media';
import { parse as parseExif } from 'exifr';
import { askForFile } from './askForFile';
import { decodePicture, toJpeg } from './pictures';
import { keepBlob, previewFiles } from './previewFiles';
import { frameOf, secondsOf } from './videoFrames';

const factsOf = async (file: Blob) => ({
  head: new Uint8Array(await file.slice(0, FORMAT_HEAD_BYTES).arrayBuffer()),
  size: file.size,
});

async function originOf(file: Blob) {
  // The reader rejects formats that it doesn't know, such as WebP.
  const tags = await parseExif(await file.arrayBuffer(), { reviveValues: false }).catch(() => null);
  return photoOrigin({ ...tags, GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude });
}

const keepAsJpeg = async (picture: ImageBitmap, edge: number) =>
  keepBlob(await toJpeg(picture, edge), 'jpeg');

export const previewMediaPicker: MediaPicker = {
  async pickPhoto(source) {
    const chosen = await askForFile('photo', source);
    if (typeof chosen === 'string') return { outcome: chosen };

    const facts = await factsOf(chosen);
    const picture = await decodePicture(chosen, formatOf(facts.head) === 'heic');
    try {
      const extension = uploadableExtension(facts, picture.width * picture.height);
      const file = await (extension
        ? keepBlob(chosen, extension)
        : keepAsJpeg(picture, SERVED_PHOTO_EDGE));
      const preview = await keepAsJpeg(picture, PREVIEW_EDGE);
      return { outcome: 'picked', photo: { file, preview }, origin: await originOf(chosen) };
    } finally {
      picture.close();
    }
  },

  async pickVideo(source) {
    const chosen = await askForFile('video', source);
    if (typeof chosen === 'string') return { outcome: chosen };

    checkClip(await factsOf(chosen));
    const file = await keepBlob(chosen, 'mp4');
    return { outcome: 'picked', file, seconds: await secondsOf(previewFiles.uriOf(file)) };
  },

  async posterOf(video, atSeconds) {
    const frame = await frameOf(previewFiles.uriOf(video), atSeconds);
    return frame && keepAsJpeg(frame, PREVIEW_EDGE);
  },
};
