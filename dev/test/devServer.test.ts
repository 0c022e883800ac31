import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient, ok } from '../../server/test/support';
import { databaseName, dropDatabase } from '../server/database';
import { PROJECT_ROOT } from '../server/options';
import { createScratch } from '../server/scratch';

const runMain = (DATABASE_URL: string) =>
  spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, DATABASE_URL, PORT: '0', SEED: 'none', MEDIA_DIR: '' },
  });

test('without PostgreSQL it stops with one short message that says what to set', async () => {
  const notPostgres = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void notPostgres.close());
  await once(notPostgres, 'listening');

  const main = runMain(`postgres://someone:hunter2@127.0.0.1:${notPostgres.address().port}/birds`);
  const [message, [exitCode]] = await Promise.all([text(main.stderr), once(main, 'exit')]);
  expect(exitCode).toBe(1);
  expect(message).toMatch(/^Can't use PostgreSQL: .*\n.*DATABASE_URL.*\n$/);
  expect(message).not.toContain('hunter2');
});

test('it creates its database, signs in anyone, makes moderators, and stops on Ctrl-C', async () => {
  const { databaseUrl, remove } = await createScratch();
  await dropDatabase(databaseUrl);
  const main = runMain(databaseUrl);
  onTestFinished(async () => {
    main.kill('SIGKILL');
    await remove();
    await rm(join(PROJECT_ROOT, '.data', databaseName(databaseUrl)), { recursive: true });
  });

  const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(await once(main.stdout, 'data'));
  const anyone = apiClient(() => url);
  const identity = await ok(anyone.post('/dev/identity', { subject: 'new-1' }));
  const session = await ok(anyone.post('/auth/session', identity));
  const ada = apiClient(() => url, session.token);
  await ok(ada.post('/me', { displayName: 'Ada', ageConfirmed: true }));
  await ok(anyone.post('/dev/moderators', { profileId: session.accountId }));

  expect(await ok(ada.get('/me'))).toMatchObject({ role: 'moderator' });
  expect((await ok(anyone.get('/dev/accounts?prefix=new-'))).items).toEqual([
    { subject: 'new-1', displayName: 'Ada' },
  ]);

  main.kill('SIGINT');
  expect(await once(main, 'exit')).toEqual([0, null]);
});
