import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pino } from 'pino';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { PROJECT_ROOT } from '../../../dev/server/options';
import { ENVIRONMENT } from '../../../dev/store/appleFormat';
import { APP_ID, PRODUCT_IDS } from '../../../dev/store/catalogue';
import { openShop } from '../../../dev/store/shop';
import { compileServer } from '../../scripts/compile';
import { findOrCreateAccount } from '../../src/auth/queries';
import { openSession } from '../../src/auth/sessions';
import { createPool } from '../../src/database/pool';
import { apiClient, ok } from './client';
import { SOON } from './sockets';
import { scratchDatabase } from './testServer';

// The release check names a build that stands beside production dependencies alone.
const { COMPILED_SERVER } = process.env;
const dist = COMPILED_SERVER ?? join(PROJECT_ROOT, '.data', `dist-${randomUUID()}`);
if (!COMPILED_SERVER) {
  beforeAll(() => compileServer(dist));
  afterAll(() => rm(dist, { recursive: true }));
}

/** Runs a compiled entry point with no settings but `env`, until the test ends at the latest. */
export function run(entry: 'main' | 'operator', env, ...words: string[]) {
  const child = spawn(process.execPath, [join(dist, `${entry}.js`), ...words], { env });
  const [stdout, stderr] = [child.stdout, child.stderr].map((stream) => {
    const lines: string[] = [];
    createInterface(stream).on('line', (line) => lines.push(line));
    return lines;
  });
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, stdout, stderr }));

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return ended;
  }
  onTestFinished(() => stop('SIGKILL'));

  const log = () => stdout.map((line) => JSON.parse(line));
  const logged = (message: string) =>
    vi.waitUntil(() => {
      if (child.exitCode) throw new Error([...stdout, ...stderr].join('\n'));
      return log().find(({ msg }) => msg === message);
    }, SOON);

  return { ended, stop, log, logged };
}

/** Every required setting, trusting the stand-in store's keys. Nothing calls the `.invalid` hosts. */
async function writeSettings({ databaseUrl, dataDirectory }, storeKeys) {
  const settings = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: join(dataDirectory, 'media'),
    MEDIA_SIGNING_KEY: randomUUID(),
    GOOGLE_CLIENT_ID: 'nestwick-web-client',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'app@example.org',
    SUPPORT_ADDRESS: 'help@example.org',
    STORE_PRODUCT_IDS: PRODUCT_IDS.join(),
    APPLE_BUNDLE_ID: APP_ID,
    APPLE_ROOT_CERTIFICATES: join(dataDirectory, 'root.cer'),
    GOOGLE_PACKAGE_NAME: APP_ID,
    GOOGLE_SERVICE_ACCOUNT_FILE: join(dataDirectory, 'account.json'),
    GOOGLE_PUSH_AUDIENCE: 'nestwick',
    GOOGLE_PUSH_EMAIL: 'push@example.org',
  };
  const account = {
    client_email: 'play@example.org',
    private_key: storeKeys.google,
    token_uri: 'https://google.invalid/token',
  };
  await mkdir(settings.MEDIA_DIR);
  await writeFile(settings.APPLE_ROOT_CERTIFICATES, storeKeys.apple.chain[2], 'base64');
  await writeFile(settings.GOOGLE_SERVICE_ACCOUNT_FILE, JSON.stringify(account));
  return settings;
}

/** A database, a media folder and settings, for one test's production servers. */
export async function deploy(createScratch = scratchDatabase) {
  const scratch = await createScratch();
  const pool = createPool(scratch.databaseUrl, pino({ enabled: false }), {
    application_name: 'nestwick test',
  });
  onTestFinished(() => pool.end().then(scratch.remove));
  const shop = await openShop({ pool, now: () => new Date() });
  const settings = await writeSettings(scratch, shop.keys);
  let latestUrl: string;

  return {
    settings,
    shop,
    sql: async (text: string, values?) => (await pool.query(text, values)).rows,

    async start(more = {}) {
      const server = run('main', {
        ...settings,
        APPLE_ENVIRONMENTS: ENVIRONMENT,
        PORT: '0',
        ...more,
      });
      const url = `http://127.0.0.1:${(await server.logged('listening')).port}`;
      latestUrl = url;
      return { ...server, url, as: ({ token }) => apiClient(() => url, token) };
    },

    /** Calls the server that started last. Only Apple or Google could sign them in over HTTP. */
    async watcher(displayName = 'A Watcher') {
      const id = await findOrCreateAccount(pool, `apple:${randomUUID()}`, new Date());
      const token = await openSession(pool, id, new Date());
      const client = apiClient(() => latestUrl, token);
      await ok(client.post('/me', { displayName, ageConfirmed: true }));
      return { ...client, id, token };
    },
  };
}
