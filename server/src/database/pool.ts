import { DatabaseError, Pool, type PoolConfig, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { withSafeErrors } from '../log';

// Connection failure, out of resources, and shutdown, termination or time-out.
const AWAY_CLASSES = /^(08|53|57)/;
const AWAY_SOCKET_CODES = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)$/;
// pg gives these failures no code.
const AWAY_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;

/** Reads numeric and bigint as numbers: nothing stored here has more than 15 digits. */
export function createPool(databaseUrl: string, log: Logger, config: PoolConfig = {}): Pool {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'nestwick',
    // Compiling a statement takes longer than running any of ours.
    options: '-c jit=off',
    max: 16,
    keepAlive: true,
    // A new connection has to plan every statement again.
    idleTimeoutMillis: 5 * 60_000,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 30_000,
    query_timeout: 35_000,
    idle_in_transaction_session_timeout: 60_000,
    types: parsers,
    ...config,
  });

  // An error event with no listener ends the process, and the pool stops listening to a client
  // while it is checked out. The client's next statement fails, and the pool then replaces it.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => withSafeErrors(log).warn({ err }, 'lost a database connection'));
  return pool;
}

export function isDatabaseAway(error: unknown): boolean {
  if (error instanceof DatabaseError) return AWAY_CLASSES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? AWAY_SOCKET_CODES.test(String(error.code))
    : AWAY_MESSAGES.test(error.message);
}
