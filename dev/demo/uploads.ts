import { cp, open } from 'node:fs/promises';
import { join } from 'node:path';
import { pathOf } from '../../server/src/media/files';
import { inspect } from '../../server/src/media/inspect';
import { insertMedia } from '../../server/src/media/queries';
import { storePhoto, storeUpload } from '../../server/src/media/store';
import type { Context } from '../../server/src/parts';

async function copyPhoto({ pool, media, now }: Context, originalKey: string, ownerId: string) {
  const key = await insertMedia(pool, {
    ownerId,
    kind: 'photo',
    hasPicture: true,
    createdAt: now(),
  });
  if (!key) throw new Error('A demo account was deleted while it was being seeded.');
  for (const variant of ['photo', 'thumb'] as const) {
    const fileOf = (mediaKey: string) => join(media.directory, pathOf(mediaKey, variant));
    await cp(fileOf(originalKey), fileOf(key));
  }
  return key;
}

/**
 * Each use of a picture gets a key and files of its own, so that deleting one post or account
 * leaves the others whole. Only the first use pays for the conversion.
 */
export function photoUploader(context: Context) {
  const firstKeys = new Map<string, Promise<string>>();
  return async (ownerId: string, file: string) => {
    const firstKey = firstKeys.get(file);
    if (firstKey) return copyPhoto(context, await firstKey, ownerId);
    const key = storePhoto(context, ownerId, file);
    firstKeys.set(file, key);
    return key;
  };
}

export async function uploadClip(context: Context, ownerId: string, clip: string, poster: string) {
  const [clipFile, posterFile] = [await open(clip), await open(poster)];
  try {
    const upload = await storeUpload(context, ownerId, {
      file: await inspect(clipFile, 'file'),
      poster: await inspect(posterFile, 'poster'),
      trimStart: 0,
    });
    return upload.key;
  } finally {
    await Promise.all([clipFile.close(), posterFile.close()]);
  }
}
