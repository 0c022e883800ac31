import { Client, DatabaseError, escapeIdentifier } from 'pg';

const NO_SUCH_DATABASE = '3D000';
// The second is what the loser of a race gets.
const ALREADY_EXISTS = ['42P04', '23505'];

const codeOf = (error: unknown) => (error instanceof DatabaseError && error.code) || '';

export const databaseName = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same server. */
export function withDatabase(url: string, name: string): string {
  const other = new URL(url);
  other.pathname = `/${name}`;
  return other.href;
}

async function runOnce(url: string, statement: string) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const administer = (url: string, statement: string) =>
  runOnce(withDatabase(url, 'postgres'), statement);

export const createDatabase = (url: string, template = 'template0') =>
  administer(
    url,
    `CREATE DATABASE ${escapeIdentifier(databaseName(url))}
     TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
  );

export async function dropDatabase(url: string) {
  const drop = `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName(url))}`;
  // Only a superuser may force out an autovacuum worker, while a plain drop asks it to leave.
  await administer(url, `${drop} (FORCE)`).catch(() => administer(url, drop));
}

export async function ensureDatabase(url: string) {
  try {
    await runOnce(url, 'SELECT 1');
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url).catch((error: unknown) => {
      if (!ALREADY_EXISTS.includes(codeOf(error))) throw error;
    });
  }
}
