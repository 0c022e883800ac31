// The real worker, on a disk that fills up halfway through its second file.
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import work from '../../../dev/server/mediaWorker.js';

const { writeFile } = fs;
fs.writeFile = async (path, bytes, options) => {
  if (!path.endsWith('thumb.jpg')) return writeFile(path, bytes, options);
  await writeFile(path, bytes.subarray(0, 100));
  throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
};
syncBuiltinESMExports();

export default work;
