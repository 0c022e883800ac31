import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
// sharp asks that the main thread load it too, or its libraries unload when a worker ends.
import 'sharp';
import { refuse } from '../http/refusal';
import type { Outcome, Task } from './convert/task';
import type { MediaSettings } from './settings';

/** The largest HEIC takes a thread over half a gigabyte. A small machine keeps a core for the map. */
const MOST_THREADS = availableParallelism() > 2 ? 2 : 1;
export const MOST_WAITING = 64;
/** Only a thread that ends gives its WebAssembly memory back. */
const IDLE_MS = 15_000;

const pools = new Map<string, Piscina<Task, Outcome>>();

function poolFor({ workerFile: { href } }: MediaSettings) {
  const pool =
    pools.get(href) ??
    new Piscina({ filename: href, minThreads: 0, maxThreads: MOST_THREADS, idleTimeout: IDLE_MS });
  pools.set(href, pool);
  return pool;
}

export function refuseIfBusy(settings: MediaSettings) {
  if (poolFor(settings).queueSize >= MOST_WAITING) refuse('uploadsBusy', { retryAfterSeconds: 10 });
}

/** Resolves once the served files are on disk, with a clip's length. */
export async function convertInWorker(settings: MediaSettings, task: Omit<Task, 'directory'>) {
  const outcome = await poolFor(settings).run({ ...task, directory: settings.directory });
  return 'refusal' in outcome ? refuse(outcome.refusal, outcome.particulars) : outcome.seconds;
}
