import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { withDatabase } from '../../dev/server/database';
import { createScratch } from '../../dev/server/scratch';
import { YEARLY } from '../../dev/store/catalogue';
import { ok, refusal, ZILKER_PARK } from './support';
import { deploy, run } from './support/deployment';
import { startMailServer } from './support/mailServer';
import { makeClip, makePhoto, upload } from './support/media';
import { sizeOf } from './support/mediaChecks';
import { ask } from './support/social';
import { openSocket, SOON } from './support/sockets';
import { sendReceipt } from './support/store';

const NEST = { kind: 'nest', species: 'American Robin', visibility: 'bonds', ...ZILKER_PARK };
const IPHONE_PHOTO = new URL('../../../shared/media/iphone7-gps.heic', import.meta.url);

describe('the compiled server won’t start', () => {
  test('without its settings, and names every one', async () => {
    const { settings } = await deploy();
    const { exitCode, stderr } = await run('main', {}).ended;

    expect(exitCode).toBe(1);
    expect(stderr.slice(1)).toEqual(Object.keys(settings).map((name) => `  ${name}: not set`));
  });

  test('without its database, and logs why', async () => {
    const { settings } = await deploy();
    const DATABASE_URL = withDatabase(settings.DATABASE_URL, 'nestwick_scratch_missing');
    const server = run('main', { ...settings, DATABASE_URL });

    expect(await server.ended).toMatchObject({ exitCode: 1, stderr: [] });
    expect(server.log()).toMatchObject([
      { msg: expect.stringMatching(/DATABASE_URL.*nestwick_scratch_missing/) },
    ]);
  });

  test('on a port that is taken, and logs that too', async () => {
    const site = await deploy();
    const { port: PORT } = new URL((await site.start()).url);
    const server = run('main', { ...site.settings, PORT });

    expect(await server.ended).toMatchObject({ exitCode: 1, stderr: [] });
    expect(server.log()).toMatchObject([{ msg: 'crashed', err: { code: 'EADDRINUSE' } }]);
  });
});

test('it records a purchase, keeps a photo and a clip, and has no test logins', async () => {
  const site = await deploy();
  const server = await site.start();
  const ada = await site.watcher();
  expect(await refusal(ada.post('/dev/identity', { subject: 'ada' }))).toBe('404 not_found');
  expect(await refusal(ada.get('/dev/store/products'))).toBe('404 not_found');

  const { purchase } = await site.shop.buy({
    store: 'apple',
    profileId: ada.id,
    productId: YEARLY,
  });
  await ok(sendReceipt(ada, await site.shop.receiptOf(purchase)));
  const photo = await ok(upload(ada, await makePhoto(640, 480)));
  const clip = await ok(upload(ada, await makeClip({ seconds: 3 })));
  const post = await ok(ada.post('/posts', { ...NEST, photoKey: photo.key, videoKey: clip.key }));

  expect(post).toMatchObject({ city: 'Austin', timeZone: 'America/Chicago', videoSeconds: 3 });
  expect(await sizeOf(await ok(ada.get(post.photoUrl)))).toEqual([640, 480]);
  expect((await ada.get(post.videoUrl)).headers['content-type']).toBe('video/mp4');

  await run('operator', site.settings, 'grant-moderator', ada.id).ended;
  expect(await ok(ada.get('/me'))).toMatchObject({ role: 'moderator' });
  expect(server.log()).toContainEqual(expect.objectContaining({ route: '/posts', status: 201 }));
});

test.skipIf(!existsSync(IPHONE_PHOTO))(
  'it converts a HEIC (skipped without ../shared/media)',
  async () => {
    const site = await deploy();
    await site.start();
    const uploaded = await ok(upload(await site.watcher(), readFileSync(IPHONE_PHOTO)));
    expect(uploaded.kind).toBe('photo');
  },
);

test('on SIGTERM it takes no new request, finishes the one under way, and ends well', async () => {
  const site = await deploy();
  const server = await site.start();
  const ada = await site.watcher();
  const { socket } = await openSocket(server.url, { token: ada.token });
  const slow = request(`${server.url}/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${ada.token}`, expect: '100-continue' },
  });
  await once(slow, 'continue');

  const disconnected = once(socket, 'disconnect');
  const ended = server.stop('SIGTERM');
  // After this reason, and not after "io server disconnect", a client reconnects by itself.
  expect((await disconnected)[0]).toBe('transport close');
  await expect(ada.get('/health')).rejects.toThrow();

  const [reply] = await once(slow.end('{"bio": "Still here"}'), 'response');
  expect(await json(reply)).toMatchObject({ bio: 'Still here' });
  expect(await ended).toMatchObject({ exitCode: 0, stderr: [] });
  expect(server.log().at(-1).msg).toBe('stopped');
});

test('two servers that start together on an empty database act as one', async () => {
  const site = await deploy(createScratch);
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const servers = await Promise.all([1, 2].map(() => site.start({ SMTP_URL: mail.url })));
  const [east, west] = servers;
  const logs = () => servers.flatMap((server) => server.log());
  expect(logs().filter(({ msg }) => msg === 'migrated')).toHaveLength(1);

  const [ada, ben] = [await site.watcher('Ada'), await site.watcher('Ben')];
  const questions = ['How?', 'When?', 'Where?', 'Why?'];
  for (const message of questions) await ok(east.as(ben).post('/support', { message }));

  const { key } = await ok(upload(east.as(ada), await makePhoto(640, 480)));
  const post = await ok(west.as(ada).post('/posts', { ...NEST, photoKey: key }));
  expect(await sizeOf(await ok(east.as(ada).get(post.photoUrl)))).toEqual([640, 480]);

  const { socket, events } = await openSocket(east.url, { token: ada.token });
  const bond = await ok(ask(west.as(ben), ada));
  await expect.poll(() => events, SOON).toMatchObject([{ name: 'bond:request', bondId: bond.id }]);

  await ok(west.as(ada).delete('/auth/session'));
  await expect.poll(() => socket.connected, SOON).toBe(false);
  expect(await refusal(east.as(ada).get('/me'))).toBe('401 signed_out');

  await expect.poll(() => mail.inbox.length, SOON).toBeGreaterThanOrEqual(questions.length);
  await Promise.all(servers.map((server) => server.stop('SIGTERM')));
  expect(mail.inbox.map(({ text }) => text.trim().split('\n').at(-1)).sort()).toEqual(questions);
  expect(logs().filter(({ err }) => err)).toEqual([]);
});
