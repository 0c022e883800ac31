import { MediaProblem } from '@/lib/media/rules';

/** Offline, the decoder can't be fetched. The photo still uploads, so this holds its place. */
function heicPlaceholder() {
  const canvas = new OffscreenCanvas(480, 480);
  const pen = canvas.getContext('2d');
  if (pen) {
    Object.assign(pen, { font: '72px sans-serif', textAlign: 'center' });
    pen.fillText('HEIC photo', 240, 264);
  }
  return canvas;
}

/** Chromium can't draw HEIC. The decoder is 2 MB, so it loads on first use. */
async function decodeHeic(file: Blob) {
  const decoder = await import('heic-decode').catch(() => null);
  if (!decoder) return heicPlaceholder();
  const { data, width } = await decoder.default({
    buffer: new Uint8Array(await file.arrayBuffer()),
  });
  return new ImageData(new Uint8ClampedArray(data), width);
}

export async function decodePicture(file: Blob, isHeic: boolean) {
  try {
    return await createImageBitmap(isHeic ? await decodeHeic(file) : file);
  } catch {
    throw new MediaProblem('That file isn’t a photo that can be opened. Choose another.');
  }
}

export function toJpeg(picture: ImageBitmap, edge: number) {
  const scale = Math.min(1, edge / Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (pen) {
    Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' });
    pen.fillRect(0, 0, width, height);
    pen.drawImage(picture, 0, 0, width, height);
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
