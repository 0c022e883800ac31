import { pino } from 'pino';
import { createPool, isDatabaseAway } from './database/pool';
import { parseCommand, runCommand } from './moderation/operatorCommands';

async function operate(words: string[], databaseUrl?: string) {
  const command = parseCommand(words);
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the address of Nestwick’s database.');
  const pool = createPool(databaseUrl, pino({ enabled: false }));
  return runCommand(pool, command).finally(() => pool.end());
}

try {
  process.stdout.write(`${await operate(process.argv.slice(2), process.env.DATABASE_URL)}\n`);
} catch (error) {
  const reason = isDatabaseAway(error)
    ? 'The database that DATABASE_URL names is not answering.'
    : (error as Error).message;
  process.stderr.write(`${reason}\n`);
  process.exitCode = 1;
}
