import { pino } from 'pino';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPool } from '../src/database/pool';
import { postgresAdapter } from '../src/realtime/postgresAdapter';
import { scratchDatabase } from './support';
import { SOON } from './support/sockets';

test('a connection cut in the middle of LISTEN leaves one listener, and none after closing', async () => {
  const scratch = await scratchDatabase();
  onTestFinished(scratch.remove);
  const log = pino({ enabled: false });
  const pool = createPool(scratch.databaseUrl, log);
  let cutsLeft = 1;
  pool.on('connect', (client) => {
    const query = client.query.bind(client);
    client.query = (text, ...rest) =>
      text.startsWith('LISTEN') && cutsLeft-- > 0
        ? query('SELECT pg_terminate_backend(pg_backend_pid())')
        : query(text, ...rest);
  });
  const onListen = vi.fn();
  const betweenServers = postgresAdapter({ pool, log }, onListen);
  const io = new Server({ adapter: betweenServers.adapter });
  const borrowed = () => pool.totalCount - pool.idleCount;

  await expect.poll(() => onListen.mock.calls.length, SOON).toBe(3);
  await expect.poll(borrowed, { timeout: 5000 }).toBe(1);

  await io.sockets.adapter.close();
  await betweenServers.close();
  await expect.poll(borrowed, SOON).toBe(0);
  await pool.end();
});
