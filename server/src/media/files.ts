import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** A video's poster is its photo. */
export const VARIANT_FILES = {
  photo: 'photo.jpg',
  thumb: 'thumb.jpg',
  video: 'video.mp4',
} as const;

export type Variant = keyof typeof VARIANT_FILES;
export const VARIANTS = Object.keys(VARIANT_FILES) as Variant[];

/** Relative to the media directory, and spread over 256 folders. */
export const pathOf = (key: string, variant: Variant) =>
  `${key.slice(0, 2)}/${key}.${VARIANT_FILES[variant]}`;

async function syncFolder(path: string) {
  // Windows can't flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Resolves once the files, and their names, would outlast a power cut. */
export async function writeVariants(
  directory: string,
  key: string,
  contents: Partial<Record<Variant, Uint8Array>>,
) {
  const folder = dirname(join(directory, pathOf(key, 'photo')));
  if (await mkdir(folder, { recursive: true })) await syncFolder(directory);
  for (const variant of VARIANTS) {
    const bytes = contents[variant];
    if (bytes) await writeFile(join(directory, pathOf(key, variant)), bytes, { flush: true });
  }
  await syncFolder(folder);
}

export async function removeVariants(directory: string, key: string) {
  await Promise.all(
    VARIANTS.map((variant) => rm(join(directory, pathOf(key, variant)), { force: true })),
  );
}
