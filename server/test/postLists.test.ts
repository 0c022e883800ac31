import { describe, expect, test } from 'vitest';
import { allPages, ok, refusal, useTestServer } from './support';

const server = useTestServer();
const idsOf = (posts) => posts.map(({ id }) => id);
const watchers = (count: number) =>
  Promise.all(Array.from({ length: count }, () => server.watcher()));

test('a cursor that we never gave is refused', async () => {
  const watcher = await server.watcher();
  for (const text of ['nonsense', '-1', '1.5', '1e99', '"7"', 'null']) {
    const cursor = Buffer.from(text).toString('base64url');
    expect(await refusal(watcher.get(`/me/posts?cursor=${cursor}`))).toBe('400 invalid');
  }
});

describe('the feed', () => {
  test('leaves out strangers, the muted, hidden posts and the watcher’s own', async () => {
    const [reader, friend, muted, stranger] = await watchers(4);
    await server.bond(reader, friend);
    await server.bond(muted, reader);
    await ok(reader.post('/mutes', { mutedId: muted.id }));
    const [shown, hidden] = [await friend.savePost(), await friend.savePost()];
    await server.sql(`UPDATE post SET status = 'hidden' WHERE id = $1`, [hidden.id]);
    for (const other of [reader, muted, stranger]) await other.savePost({ visibility: 'public' });

    expect(idsOf(await allPages(reader, '/feed?limit=1'))).toEqual([shown.id]);
  });

  test('comes 20 a page, newest first, with no gap or repeat as posts come and go', async () => {
    const [reader, busy, ...quiet] = await watchers(25);
    for (const friend of [busy, ...quiet]) await server.bond(reader, friend);
    const posts = [];
    for (const author of quiet)
      posts.unshift(...[await author.savePost(), await busy.savePost()].reverse());

    const first = await ok(reader.get('/feed'));
    expect(idsOf(first.items)).toEqual(idsOf(posts.slice(0, 20)));

    await busy.savePost();
    await server.sql('DELETE FROM post WHERE id = $1', [first.items.at(-1).id]);
    const second = await ok(reader.get(`/feed?cursor=${first.nextCursor}`));
    const third = await ok(reader.get(`/feed?cursor=${second.nextCursor}`));
    expect(idsOf([...second.items, ...third.items])).toEqual(idsOf(posts.slice(20)));
    expect(third.nextCursor).toBeNull();
  });
});

test('a journal is whole for its owner, shared with a bond, and closed to a stranger', async () => {
  const [owner, friend, stranger] = await watchers(3);
  await server.bond(owner, friend);
  const open = await owner.savePost({ visibility: 'public' });
  const forBonds = await owner.savePost();
  const hidden = await owner.savePost({ visibility: 'public' });
  await server.sql(`UPDATE post SET status = 'hidden' WHERE id = $1`, [hidden.id]);

  const journal = `/profiles/${owner.id}/posts?limit=1`;
  expect(idsOf(await allPages(owner, '/me/posts'))).toEqual(idsOf([hidden, forBonds, open]));
  expect(idsOf(await allPages(owner, journal))).toEqual(idsOf([hidden, forBonds, open]));
  expect(idsOf(await allPages(friend, journal))).toEqual(idsOf([forBonds, open]));
  expect(await allPages(stranger, journal)).toEqual([]);
});
