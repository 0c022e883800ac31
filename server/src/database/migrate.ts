import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const SOURCE_MIGRATIONS = new URL('../../migrations', import.meta.url);

/** Servers that start together take turns. Resolves with the names of the migrations it ran. */
export async function migrate(databaseUrl: string, folder = SOURCE_MIGRATIONS): Promise<string[]> {
  const ran = await runner({
    databaseUrl,
    dir: fileURLToPath(folder),
    direction: 'up',
    migrationsTable: 'migration',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return ran.map(({ name }) => name);
}
