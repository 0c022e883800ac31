import { setTimeout as sleep } from 'node:timers/promises';
import { onlyRow, rows } from '../database/query';
import type { Context } from '../parts';
import type { Job } from './job';

/** False if another server is running it. A server that dies gives the job up with its socket. */
export async function runJob(context: Context, job: Job): Promise<boolean> {
  const client = await context.pool.connect();
  let mayHoldLock = true;
  try {
    const { won } = await onlyRow<{ won: boolean }>(
      client,
      `SELECT pg_try_advisory_lock(hashtext('job'), hashtext($1)) AS won`,
      [job.name],
    );
    if (won) {
      await job.run(context);
      await rows(client, 'SELECT pg_advisory_unlock_all()');
    }
    mayHoldLock = false;
    return won;
  } finally {
    client.release(mayHoldLock);
  }
}

/** Runs each job now and then at its interval. `stop` waits for the runs under way. */
export function startJobs(context: Context, jobs: Job[]) {
  const stopping = new AbortController();
  const { signal } = stopping;

  const loops = jobs.map(async (job) => {
    while (!signal.aborted) {
      await runJob(context, job).catch((err: unknown) =>
        context.log.error({ err, job: job.name }, 'a job failed'),
      );
      await sleep(job.everySeconds * 1000, undefined, { signal }).catch(() => {});
    }
  });

  return {
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
