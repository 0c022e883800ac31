import { beforeEach, expect, test } from 'vitest';
import { DAY, HOUR, ok, useTestServer } from './support';
import { makePhoto, upload } from './support/media';
import { postWith } from './support/mediaChecks';

const server = useTestServer();
let watcher, post;

beforeEach(async () => {
  server.clock.set(new Date().setUTCHours(6, 0, 0, 0));
  watcher = await server.watcher();
  post = await postWith(watcher, await makePhoto());
});

const statusOf = async (link) => (await server.anonymous.get(link)).status;
const freshLink = async () => (await ok(watcher.get(`/posts/${post.id}`))).photoUrl;

test('a link that is changed in any part finds nothing', async () => {
  const other = await postWith(watcher, await makePhoto());
  const link = post.thumbUrl;
  expect(await statusOf(link)).toBe(200);
  for (const changed of [
    link.split('?')[0],
    link.slice(0, -1),
    link.replace('thumb', 'photo'),
    link.replace('thumb.jpg', '..%2Fthumb.jpg'),
    link.replace('expires=', 'expires=9'),
    link.replace(post.photoKey, other.photoKey),
  ]) {
    expect(await statusOf(changed), changed).toBe(404);
  }
});

test('a link stays the same all day, lasts through the next, and then expires', async () => {
  server.clock.advance(17 * HOUR);
  expect(await freshLink()).toBe(post.photoUrl);

  server.clock.advance(DAY);
  const { headers } = await server.anonymous.get(post.photoUrl);
  expect(headers['cache-control']).toMatch(/^private, max-age=35\d\d, immutable$/);

  server.clock.advance(HOUR);
  expect(await statusOf(post.photoUrl)).toBe(404);
  expect(await statusOf(post.thumbUrl)).toBe(404);
  const renewed = await ok(watcher.get(`/posts/${post.id}`));
  expect(await statusOf(renewed.photoUrl)).toBe(200);
  expect(await statusOf(renewed.thumbUrl)).toBe(200);
});

test.each([
  ['the post is deleted', () => watcher.delete(`/posts/${post.id}`)],
  ['the account is deleted', () => watcher.delete('/me')],
  [
    'the photo is replaced',
    async () => {
      const { key } = await ok(upload(watcher, await makePhoto()));
      return watcher.patch(`/posts/${post.id}`, { photoKey: key });
    },
  ],
])('a link dies at once when %s', async (_when, act) => {
  expect(await statusOf(post.photoUrl)).toBe(200);
  await ok(act());
  expect(await statusOf(post.photoUrl)).toBe(404);
});
