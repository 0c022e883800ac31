import { expect, test } from 'vitest';
import { ok, refusal, useTestServer } from './support';
import { sendReceipt, storeOf } from './support/store';

const server = useTestServer();
const { buy, subscriber, cause } = storeOf(server);

const saveAtOnce = (watcher, count) =>
  Promise.all(Array.from({ length: count }, () => watcher.tryPost()));

test('fifteen saves at once at 45 posts leave exactly 50, and a purchase lifts the limit', async () => {
  const watcher = await server.watcher();
  await saveAtOnce(watcher, 45);

  const statuses = (await saveAtOnce(watcher, 15)).map(({ status }) => status);

  expect(statuses.sort()).toEqual([...Array(5).fill(201), ...Array(10).fill(402)]);
  expect(await server.sql('SELECT FROM post WHERE owner_id = $1', [watcher.id])).toHaveLength(50);

  await ok(sendReceipt(watcher, await buy(watcher, 'apple')));
  expect((await watcher.tryPost()).status).toBe(201);
});

test('after a lapse everything stays and can be edited, and nothing premium can be added', async () => {
  const { watcher, purchase } = await subscriber('google');
  const clip = await watcher.savePost({
    videoKey: await watcher.mediaKey('video'),
    visibility: 'public',
  });
  const videoKey = await watcher.mediaKey('video');
  await cause(purchase, 'expire');

  expect(await refusal(watcher.tryPost({ videoKey }))).toBe('402 premium_required');
  expect(await refusal(watcher.patch(`/posts/${clip.id}`, { videoKey }))).toBe(
    '402 premium_required',
  );
  await ok(watcher.patch(`/posts/${clip.id}`, { notes: 'Fledged', videoKey: clip.videoKey }));
  const stranger = await server.watcher();
  expect(await ok(stranger.get(`/posts/${clip.id}`))).toMatchObject({
    notes: 'Fledged',
    videoUrl: expect.any(String),
  });
});
