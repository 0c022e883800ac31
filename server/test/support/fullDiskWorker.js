import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import work from '../../../dev/server/mediaWorker.js';

const { writeFile } = fs;

function setWriteFile(replacement) {
  fs.writeFile = replacement;
  syncBuiltinESMExports();
}

/** The real worker, on a disk that fills up partway through the thumbnail. */
export default function workOnFullDisk(task) {
  setWriteFile(async (path, bytes, options) => {
    if (!path.endsWith('thumb.jpg')) return writeFile(path, bytes, options);
    await writeFile(path, bytes.subarray(0, 100));
    throw new Error('ENOSPC: no space left on device, write');
  });
  return work(task).finally(() => setWriteFile(writeFile));
}
