import { DatabaseError, type Pool, type PoolClient, type QueryResultRow } from 'pg';

export type Database = Pool | PoolClient;

const DEADLOCK = '40P01';
const MOST_ATTEMPTS = 4;
const statementNames = new Map<string, string>();

/** Each distinct text is prepared once per connection, so never build `text` from values. */
export async function rows<Row extends QueryResultRow>(
  db: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return (await db.query<Row>({ name: statementNames.get(text), text, values })).rows;
}

export async function firstRow<Row extends QueryResultRow>(
  db: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  return (await rows<Row>(db, text, values))[0];
}

/** For a statement that always gives a row. */
export async function onlyRow<Row extends QueryResultRow>(
  db: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await firstRow<Row>(db, text, values);
  if (!row) throw new Error('The statement gave no row.');
  return row;
}

/** `work` runs again after a deadlock, so it must touch nothing but the database. */
export async function despiteDeadlocks<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      const deadlocked = error instanceof DatabaseError && error.code === DEADLOCK;
      if (!deadlocked || attempt === MOST_ATTEMPTS) throw error;
    }
  }
}

/** Tried again after a deadlock. */
export const transaction = <Result>(pool: Pool, work: (db: PoolClient) => Promise<Result>) =>
  despiteDeadlocks(async () => {
    const client = await pool.connect();
    let broken = false;
    try {
      await client.query('BEGIN');
      const result = await work(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  });
