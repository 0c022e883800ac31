import { open } from 'node:fs/promises';
import type { Upload } from '@nestwick/contract';
import { refuse } from '../http/refusal';
import type { Parts } from '../parts';
import type { Originals } from './convert/task';
import { removeVariants } from './files';
import { inspect } from './inspect';
import { deleteMedia, finishMedia, insertMedia } from './queries';
import { convertInWorker, inLine } from './workers';

type Storage = Pick<Parts, 'pool' | 'media' | 'now'>;

/** The row comes before its files and goes after them, so clean-up can find every file. */
async function store(storage: Storage, ownerId: string, originals: Originals): Promise<Upload> {
  const kind = originals.file.format === 'movie' ? 'video' : 'photo';
  const hasPicture = kind === 'photo' || originals.poster !== undefined;
  const key =
    (await insertMedia(storage.pool, { ownerId, kind, hasPicture, createdAt: storage.now() })) ??
    refuse('signedOut');
  try {
    const seconds = await convertInWorker(storage.media, { key, ...originals });
    if (!(await finishMedia(storage.pool, key, seconds))) refuse('signedOut');
    return { key, kind };
  } catch (error) {
    await discardMedia(storage, key);
    throw error;
  }
}

export const storeUpload: typeof store = (...upload) => inLine(() => store(...upload));

export async function discardMedia({ pool, media }: Storage, key: string) {
  await removeVariants(media.directory, key);
  await deleteMedia(pool, key);
}

/** Stores a JPEG or HEIC from this machine as if its owner had uploaded it, and gives its key. */
export async function storePhoto(storage: Storage, ownerId: string, path: string): Promise<string> {
  const handle = await open(path);
  try {
    const file = await inspect(handle, 'file');
    return (await storeUpload(storage, ownerId, { file, trimStart: 0 })).key;
  } finally {
    await handle.close();
  }
}
