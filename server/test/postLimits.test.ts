import { describe, expect, test } from 'vitest';
import { DAY, ok, refusal, useTestServer } from './support';
import { postCount } from './support/watchers';

const server = useTestServer();
const NEEDS_PREMIUM = '402 premium_required';

const times = (count: number, act) => Promise.all(Array.from({ length: count }, () => act()));

describe('a free watcher', () => {
  test('can’t attach a clip, to a new post or an old one', async () => {
    const watcher = await server.watcher();
    const videoKey = await watcher.mediaKey('video');
    expect(await refusal(watcher.tryPost({ videoKey }))).toBe(NEEDS_PREMIUM);

    const { id } = await watcher.savePost();
    expect(await refusal(watcher.patch(`/posts/${id}`, { videoKey }))).toBe(NEEDS_PREMIUM);
  });

  test('keeps exactly 50 active posts', async () => {
    const watcher = await server.watcher();
    const [first, second, third] = await times(45, watcher.savePost);
    const statuses = (await times(15, watcher.tryPost)).map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(5).fill(201), ...Array(10).fill(402)]);
    expect(await postCount(watcher)).toBe(50);

    // A retry after a lost reply is no 51st post.
    expect(await ok(watcher.post('/posts', first))).toEqual(first);

    await ok(watcher.delete(`/posts/${second.id}`));
    await server.sql(`UPDATE post SET status = 'hidden' WHERE id = $1`, [third.id]);
    expect(await postCount(watcher)).toBe(48);
    await times(2, watcher.savePost);
    expect(await refusal(watcher.tryPost())).toBe(NEEDS_PREMIUM);
  });
});

test('a lapsed subscriber keeps and edits everything, and adds nothing past the free limits', async () => {
  const watcher = await server.watcher({ premium: true });
  const [videoKey, spareClip] = await times(2, () => watcher.mediaKey('video'));
  const filmed = await watcher.savePost({ videoKey, visibility: 'public' });
  await times(51, watcher.savePost);
  server.clock.advance(31 * DAY);

  const edit = (changes) => watcher.patch(`/posts/${filmed.id}`, changes);
  expect(await refusal(watcher.tryPost())).toBe(NEEDS_PREMIUM);
  expect(await refusal(edit({ videoKey: spareClip }))).toBe(NEEDS_PREMIUM);

  expect(await postCount(watcher)).toBe(52);
  expect((await watcher.post('/posts', filmed)).status).toBe(201);
  await ok(edit({ notes: 'Fledged', videoKey, photoKey: await watcher.mediaKey() }));
  expect(await ok((await server.watcher()).get(`/posts/${filmed.id}`))).toMatchObject({
    notes: 'Fledged',
    videoUrl: expect.stringContaining(videoKey),
  });
  expect(await ok(edit({ videoKey: null }))).toMatchObject({ videoUrl: null });
});
