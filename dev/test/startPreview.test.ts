import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../launch/ports';
import { warmUp } from '../launch/warmUp';
import { PROJECT_ROOT } from '../server/options';

async function listen(port, answer?) {
  const server = createServer(answer).listen(port, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return server.address().port;
}

test('without PostgreSQL, it ends with one short message that says what to set', async () => {
  const DATABASE_URL = `postgres://nestwick@127.0.0.1:${await getPort()}/nestwick`;
  const { code, stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/startPreview.ts'],
    { cwd: PROJECT_ROOT, env: { ...process.env, DATABASE_URL } },
  ).catch((failure) => failure);

  expect([code, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/^Can't use PostgreSQL.*\n.*DATABASE_URL.*\n$/);
});

test('a port that is not a number is named, and a busy one is passed over', async () => {
  await expect(freePort('APP_PORT', NaN)).rejects.toThrow('APP_PORT must be a number');
  const busy = await listen(0);
  expect(await freePort('APP_PORT', busy)).toBeGreaterThan(busy);
});

test.each([
  [500, false],
  [200, true],
])('once the bundler listens and answers %i for the script, ready is %s', async (status, ready) => {
  const port = await getPort();
  const warmed = warmUp(`http://127.0.0.1:${port}`);
  await sleep(50);
  await listen(port, ({ url }, response) =>
    url === '/'
      ? response.end('<script src="/index.bundle?platform=web" defer></script>')
      : response.writeHead(status).end(),
  );

  expect(await warmed).toBe(ready);
});
