import { Piscina } from 'piscina';
// sharp asks that the main thread load it too, or its libraries unload when a worker ends.
import 'sharp';
import { refuse } from '../http/refusal';
import type { Outcome, Task } from './convert/task';
import type { MediaSettings } from './settings';

export const MOST_WAITING = 64;
/** The largest files take seconds. This keeps a malformed one from holding up the line. */
const DEADLINE_MS = 90_000;

const pool = new Piscina<Task, Outcome>({
  minThreads: 0,
  // The largest photos take over half a gigabyte each to decode.
  maxThreads: 1,
  // Only a thread that ends gives its WebAssembly memory back.
  idleTimeout: 15_000,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

// Tasks wait here and not in the pool, so that waiting doesn't count towards the deadline.
let line: Promise<unknown> = Promise.resolve();
let waiting = 0;

export function refuseIfBusy() {
  if (waiting >= MOST_WAITING) refuse('uploadsBusy', { retryAfterSeconds: 10 });
}

/** Runs `work` once everything that came before it has settled. */
export function inLine<Result>(work: () => Promise<Result>) {
  waiting++;
  const done = line.then(work).finally(() => waiting--);
  line = Promise.allSettled([done]);
  return done;
}

/** Resolves once the served files are on disk, with a clip's length. */
export async function convertInWorker(
  { directory, workerFile }: MediaSettings,
  task: Omit<Task, 'directory'>,
) {
  const signal = AbortSignal.timeout(DEADLINE_MS);
  const outcome = await pool
    .run({ ...task, directory }, { filename: workerFile.href, signal })
    .catch((error: unknown) => (signal.aborted ? refuse('damagedFile') : Promise.reject(error)));
  return 'refusal' in outcome ? refuse(outcome.refusal, outcome.particulars) : outcome.seconds;
}
