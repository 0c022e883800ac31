// A worker thread starts without the TypeScript loader that the server runs under.
import { register } from 'tsx/esm/api';

register();

export default (await import('../../server/src/media/worker.ts')).default;
