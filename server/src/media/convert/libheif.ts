import { createRequire } from 'node:module';
import { LIMITS } from '@nestwick/contract';
import type { heif_image, heif_image_handle, MainModule } from 'libheif-js/libheif-wasm/libheif';
import sharp, { type Sharp } from 'sharp';
import { Unusable } from './task';

// The package ships types for this module, but not under the name that loads it.
const libheif: MainModule = createRequire(import.meta.url)('libheif-js/wasm-bundle');

interface Decoded {
  image: heif_image;
  channels: [{ width: number; height: number; stride: number; data: Uint8Array }];
}

/** libheif returns an error where it would return a value. */
function unlessError<Value extends object>(result: Value): Value {
  if ('code' in result) throw new Unusable('damagedFile');
  return result;
}

function decodePrimaryImage(heic: Buffer) {
  const context = libheif.heif_context_alloc();
  let handle: heif_image_handle | undefined;
  try {
    libheif.heif_context_read_from_memory(context, heic);
    handle = unlessError<heif_image_handle>(
      libheif.heif_js_context_get_primary_image_handle(context),
    );
    // A file can hold several images, and this need not be the one that sharp measured.
    const pixels =
      libheif.heif_image_handle_get_width(handle) * libheif.heif_image_handle_get_height(handle);
    if (pixels > LIMITS.photoPixels) throw new Unusable('tooManyPixels');
    return unlessError<Decoded>(
      libheif.heif_js_decode_image2(
        handle,
        libheif.heif_colorspace.heif_colorspace_RGB,
        libheif.heif_chroma.heif_chroma_interleaved_RGB,
      ),
    );
  } finally {
    if (handle) libheif.heif_image_handle_release(handle);
    libheif.heif_context_free(context);
  }
}

/**
 * Lends sharp the upright pixels where they lie, in the decoder's memory. The package's simpler
 * call adds an alpha channel, which is slow to resize, and copies the whole picture.
 */
export async function withHeicPixels<Result>(
  heic: Buffer,
  use: (picture: Sharp) => Promise<Result>,
) {
  const { image, channels } = decodePrimaryImage(heic);
  const [{ width, height, stride, data }] = channels;
  const rowBytes = width * 3;
  try {
    for (let row = 1; row < height && stride > rowBytes; row++) {
      data.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes);
    }
    return await use(
      sharp(data.subarray(0, height * rowBytes), { raw: { width, height, channels: 3 } }),
    );
  } finally {
    libheif.heif_image_release(image);
  }
}
