import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase, withDatabase } from './database';
import { optionsFromEnvironment } from './options';
import { explainDatabaseFailure } from './setupProblem';

export interface Scratch {
  databaseUrl: string;
  dataDirectory: string;
  remove(): Promise<void>;
}

/** A database on DATABASE_URL's server and a folder, both for one test or benchmark run. */
export async function createScratch(template?: string): Promise<Scratch> {
  const name = `nestwick_scratch_${randomBytes(6).toString('hex')}`;
  const databaseUrl = withDatabase(optionsFromEnvironment().databaseUrl, name);
  await createDatabase(databaseUrl, template).catch(explainDatabaseFailure);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'nestwick-'));

  return {
    databaseUrl,
    dataDirectory,
    async remove() {
      await rm(dataDirectory, { recursive: true, force: true });
      await dropDatabase(databaseUrl);
    },
  };
}
