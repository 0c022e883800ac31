import type { FileName } from '@/services/device/media';
import { services } from '@/services/services';
import { allRecordText } from './shelf';

/** Removes those of `names` that no queued post or draft holds, in any account on this device. */
export async function removeUnusedFiles(names: FileName[]) {
  const records = await allRecordText();
  await Promise.allSettled(
    names.filter((name) => !records.includes(name)).map((name) => services().files.remove(name)),
  );
}
