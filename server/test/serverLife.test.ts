import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createScratch } from '../../dev/server/scratch';
import { migrate } from '../src/database/migrate';
import { createPool } from '../src/database/pool';
import { transaction } from '../src/database/query';
import { runJob } from '../src/jobs/runJobs';
import { refusal, startTestServer, useTestServer } from './support';

const server = useTestServer();

/** A way to the test's own database that can be cut and mended. */
async function startRelay() {
  const url = new URL(server.scratch.databaseUrl);
  const { hostname, port } = url;
  const sockets = [];
  const relay = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    mend: () => once(relay.listen(Number(url.port), '127.0.0.1'), 'listening'),
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

test('while the database is away the server answers 503, and then recovers by itself', async () => {
  const relay = await startRelay();
  const pool = createPool(relay.url, pino({ level: 'silent' }));
  const second = await startTestServer({ pool }, server.scratch);
  onTestFinished(async () => {
    await second.close();
    await pool.end();
    relay.cut();
  });
  const watcher = await second.watcher();

  const interrupted = transaction(pool, async (db) => {
    relay.cut();
    await new Promise((resolve) => db.once('end', resolve));
  });
  await expect(interrupted).rejects.toThrow();
  expect(await refusal(second.anonymous.get('/health'))).toBe('503 unavailable');
  expect(await refusal(watcher.get('/me'))).toBe('503 unavailable');

  await relay.mend();
  expect((await watcher.get('/me')).status).toBe(200);
});

test('two servers that start together run each migration once', async () => {
  const { databaseUrl, remove } = await createScratch();
  onTestFinished(remove);
  const ran = await Promise.all([migrate(databaseUrl), migrate(databaseUrl)]);
  const all = await server.sql('SELECT name FROM migration ORDER BY name');
  expect(ran.flat()).toEqual(all.map(({ name }) => name));
});

test('a job runs on one server at a time, and one that fails can run again', async () => {
  const job = (run) => runJob(server.context, { name: 'count eggs', everySeconds: 1, run });
  const rival = vi.fn();
  expect(await job(async () => expect(await job(rival)).toBe(false))).toBe(true);
  expect(rival).not.toHaveBeenCalled();

  await expect(job(() => Promise.reject(new Error('dropped one')))).rejects.toThrow('dropped one');
  await vi.waitFor(async () => expect(await job(rival)).toBe(true), 10_000);
});

test('a closing server finishes the save under way, and its sessions carry on elsewhere', async () => {
  const second = await startTestServer({}, server.scratch);
  const watcher = await second.watcher();
  let closed;
  vi.spyOn(second.context.geocoder, 'reverse').mockImplementationOnce(async () => {
    closed = second.close(30_000);
    return { city: 'Austin', state: 'TX' };
  });

  const post = await watcher.savePost();
  await closed;
  await expect(watcher.get('/me')).rejects.toThrow();
  expect((await server.as(watcher.token).get(`/posts/${post.id}`)).body).toEqual(post);
});
