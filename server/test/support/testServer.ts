import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { LOAD_RUN_LIMITS } from '../../../dev/server/options';
import { createScratch } from '../../../dev/server/scratch';
import { startDevServer } from '../../../dev/server/startDevServer';
import { allJobs } from '../../src/jobs/allJobs';
import { runJob } from '../../src/jobs/runJobs';
import type { Parts } from '../../src/parts';
import { apiClient } from './client';
import { movableClock } from './clock';
import { onboard, signIn } from './watchers';

/** A migrated database and an empty folder: `{databaseUrl, dataDirectory, remove}`. */
export const scratchDatabase = () => createScratch(inject('templateDatabase'));

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A listening server on a database of its own, or a second one on `shared`, another's `scratch`. */
export async function startTestServer(parts: Partial<Parts> = {}, shared?) {
  const scratch = shared ?? (await scratchDatabase());
  const clock = movableClock();
  const logLines: string[] = [];
  const log = pino({}, { write: (line) => logLines.push(line) });
  const started = await startDevServer({
    ...scratch,
    parts: { now: clock.now, log, rateLimits: LOAD_RUN_LIMITS, ...parts },
  });
  const { context } = started;
  const sql = async (text: string, values?) => (await context.pool.query(text, values)).rows;

  const server = {
    ...started,
    scratch,
    clock,
    logLines,
    sql,
    anonymous: apiClient(() => started.url),
    as: (token: string) => apiClient(() => started.url, token),
    signIn: (subject?: string) => signIn(server, subject),
    watcher: (traits = {}) => onboard(server, traits),

    /** Puts an accepted bond straight into the database. */
    bond: (one, other) =>
      sql(
        `INSERT INTO bond (requester_id, addressee_id, state, responded_at)
         VALUES ($1, $2, 'accepted', now())`,
        [one.id, other.id],
      ),

    async runJob(name: string) {
      const job = allJobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`No job is named ${name}.`);
      while (!(await runJob(context, job))) await sleep(20);
    },

    async close() {
      await started.close();
      if (!shared) await scratch.remove();
    },
  };
  return server;
}

/** One server for the enclosing file or group. A failed test prints the faults that it logged. */
export function useTestServer(parts: Partial<Parts> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(parts)));
  afterEach(({ task }) => {
    const faults = server.logLines.splice(0).filter((line) => line.includes('"err":'));
    if (task.result?.state === 'fail' && faults.length > 0)
      console.error(faults.slice(0, 3).join(''));
  });
  afterAll(() => server.close?.());
  return server;
}
