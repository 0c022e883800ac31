import { beforeAll, describe, expect, test } from 'vitest';
import { allPages, DAY, ok, refusal, useTestServer } from '../../server/test/support';
import {
  AT_LIMIT_ACCOUNT,
  DEMO_POSITION,
  FREE_ACCOUNT,
  MODERATOR_ACCOUNT,
  PREMIUM_ACCOUNT,
  TEST_ACCOUNTS,
} from '../demo/accounts';
import { seedDemo } from '../demo/seedDemo';
import { subscribeAtStandInStore } from '../store/subscribe';

const count = async (server, table) => (await server.sql(`SELECT FROM ${table}`)).length;

describe('when seeding cannot go ahead', () => {
  const server = useTestServer();

  test('a run that fails halfway leaves no watcher behind', async () => {
    const media = { ...server.context.media, directory: import.meta.filename };
    await expect(seedDemo({ ...server.context, media })).rejects.toThrow(/ENOTDIR/);
    expect(await count(server, 'profile')).toBe(0);
  });

  test('a test account that was used before any seeding is left alone', async () => {
    const { id } = await server.signIn(FREE_ACCOUNT.subject);
    await seedDemo(server.context);
    expect(await server.sql('SELECT id FROM profile')).toEqual([{ id }]);
    expect(server.logLines.join()).toContain('No demo data was added');
  });
});

describe('the demo, seeded by two servers at once after a run that was killed', () => {
  const server = useTestServer();
  const signIn = ({ subject }) => server.signIn(subject);

  beforeAll(async () => {
    const leftOver = await signIn(PREMIUM_ACCOUNT);
    await subscribeAtStandInStore(server.context, leftOver.id);
    await server.context.pool.query(
      'CREATE SCHEMA demo; CREATE TABLE demo.seeding AS SELECT false AS finished',
    );
    await Promise.all([seedDemo(server.context), seedDemo(server.context)]);
  }, 120_000);

  test('has each watcher once, under the names that the chooser shows', async () => {
    expect(await count(server, 'profile')).toBe(13);
    expect(await count(server, 'post')).toBeGreaterThan(300);
    for (const account of TEST_ACCOUNTS) {
      const me = await ok((await signIn(account)).get('/me'));
      expect(me.displayName).toBe(account.displayName);
    }
  });

  test('the first map of someone with no bonds has a dozen pictures, nests among them', async () => {
    const { lat, lng } = DEMO_POSITION;
    const bbox = [lng - 0.033, lat - 0.04, lng + 0.033, lat + 0.04];
    const { pins } = await ok(
      (await signIn({ subject: 'demo-spammer' })).get(`/posts?bbox=${bbox}&width=390`),
    );
    expect(pins.length).toBeGreaterThanOrEqual(12);
    expect(pins.map(({ kind }) => kind)).toContain('nest');
  });

  test('the watcher at the limit has 50 posts and cannot save another', async () => {
    const walt = await signIn(AT_LIMIT_ACCOUNT);
    expect(await allPages(walt, '/me/posts')).toHaveLength(50);
    expect(await refusal(walt.tryPost())).toBe('402 premium_required');
  });

  test('the free watcher has bonds of every kind, and a feed with conversations', async () => {
    const maya = await signIn(FREE_ACCOUNT);
    const { incoming, outgoing, bonded } = await ok(maya.get('/bonds'));
    expect([incoming.length, outgoing.length, bonded.length]).toEqual([2, 1, 4]);

    const { items: feed } = await ok(maya.get('/feed'));
    const threads = await Promise.all(
      feed.map(({ id }) => allPages(maya, `/posts/${id}/comments`)),
    );
    expect(feed.filter(({ likeCount }) => likeCount > 0).length).toBeGreaterThan(10);
    expect(threads.flat().filter(({ parentId }) => parentId).length).toBeGreaterThan(5);
  });

  test('the subscriber has a purchase that the store knows, and a clip that is served', async () => {
    const ines = await signIn(PREMIUM_ACCOUNT);
    const { isPremium, subscription } = await ok(ines.get('/subscription'));
    expect([isPremium, subscription.state]).toEqual([true, 'active']);

    const { videoUrl } = (await allPages(ines, '/me/posts')).find((post) => post.videoUrl);
    expect((await ines.get(videoUrl)).headers['content-type']).toBe('video/mp4');

    const { originalTransactionId } = subscription;
    await ok(ines.post('/dev/store/events', { originalTransactionId, type: 'refund' }));
    expect((await ok(ines.get('/me'))).isPremium).toBe(false);
  });

  test('the moderator has a post, a comment and a profile to judge', async () => {
    const cases = await allPages(await signIn(MODERATOR_ACCOUNT), '/moderation/reports');
    expect(cases.map(({ targetType }) => targetType).sort()).toEqual([
      'comment',
      'post',
      'profile',
    ]);
  });

  test("a deleted account stays deleted, and takes nobody else's pictures", async () => {
    const maya = await signIn(FREE_ACCOUNT);
    const [newest] = await allPages(maya, '/me/posts');
    await ok(maya.delete(`/posts/${newest.id}`));
    await ok((await signIn(AT_LIMIT_ACCOUNT)).delete('/me'));
    const uploads = await count(server, 'media');
    server.clock.advance(DAY);
    await server.runJob('media-clean-up');
    await seedDemo(server.context);

    expect(await count(server, 'profile')).toBe(12);
    expect(await count(server, 'media')).toBeLessThan(uploads - 50);
    const posts = [...(await allPages(maya, '/me/posts')), ...(await allPages(maya, '/feed'))];
    const urls = posts.flatMap(({ photoUrl, thumbUrl }) => [photoUrl, thumbUrl]);
    const replies = await Promise.all(urls.map((url) => maya.send('HEAD', url)));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  });
});
