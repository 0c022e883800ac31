import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

async function scratchFolder(directory: string) {
  const folder = join(directory, 'incoming');
  await mkdir(folder, { recursive: true });
  return folder;
}

/**
 * A file with no name, which the system frees when it is closed or the server dies. An original,
 * with the position in its metadata, can therefore never be left behind or end up in a backup.
 */
export async function openScratchFile(directory: string): Promise<FileHandle> {
  const path = join(await scratchFolder(directory), randomUUID());
  const file = await open(path, 'wx+', 0o600);
  await rm(path, { force: true });
  return file;
}

/** A server killed between those two steps leaves an empty file. No upload needs its name. */
export async function clearScratchFolder(directory: string) {
  const folder = await scratchFolder(directory);
  for (const name of await readdir(folder)) await rm(join(folder, name), { force: true });
}
