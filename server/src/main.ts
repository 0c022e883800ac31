import { pino } from 'pino';
import { createServer } from './app';
import { migrate } from './database/migrate';
import { withSafeErrors } from './log';
import { productionParts } from './productionParts';
import { readSettings } from './settings';

function settingsOrExit() {
  try {
    return readSettings(process.env);
  } catch (error) {
    process.stderr.write(`${(error as Error).message}\n`);
    process.exit(1);
  }
}

const settings = settingsOrExit();
const log = withSafeErrors(pino({ level: settings.LOG_LEVEL }));

function crash(err: unknown, reason: string): never {
  log.fatal({ err }, reason);
  process.exit(1);
}

// Node's own report would print all of an error, and a database's errors quote rows.
process.on('uncaughtException', (error) => crash(error, 'crashed'));

const migrations = await migrate(
  settings.DATABASE_URL,
  new URL('migrations', import.meta.url),
).catch((error: NodeJS.ErrnoException) =>
  crash(error, `can’t use the database that DATABASE_URL names: ${error.message || error.code}`),
);
if (migrations.length > 0) log.info({ migrations }, 'migrated');

const stopSignal = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
const parts = productionParts(settings, log);
// The first search builds the gazetteer's index, which would hold up every request for a moment.
await parts.geocoder.search('Austin');
const server = await createServer(parts);
const port = await server.listen(settings.PORT, settings.API_HOST);
log.info({ host: settings.API_HOST, port }, 'listening');

log.info({ signal: await stopSignal }, 'draining');
await server.close();
await parts.pool.end();
log.info('stopped');
process.exit();
