import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { allPages, ok, refusal, useTestServer } from './support';
import { makeClip, makePhoto, upload } from './support/media';
import {
  ask,
  miscounted,
  mute,
  report,
  reportByAll,
  rule,
  say,
  watchers,
  withoutGazetteer,
} from './support/social';

const server = useTestServer(withoutGazetteer);
const WORDS = 'Words of the leaver';

/** Every table is searched, so that one added later is covered too. */
async function tablesHolding(traces: string[]) {
  const tables = await server.sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const searches = tables.map(
    ({ tablename }) => `SELECT '${tablename}' AS name FROM ${tablename} t WHERE t::text ~* $1`,
  );
  return (await server.sql(searches.join(' UNION '), [traces.join('|')])).map(({ name }) => name);
}

async function filesOf(keys: string[]) {
  const files = await readdir(server.context.media.directory, { recursive: true });
  return files.filter((file) => keys.some((key) => file.includes(key)));
}

test('no row or file of a deleted account remains, and others’ counts are corrected', async () => {
  const leaver = await server.watcher({ displayName: WORDS, bio: WORDS, premium: true });
  const tablet = await server.signIn(leaver.subject);
  const [friend, other] = await watchers(server, 2);
  const photo = await makePhoto();
  const [avatarKey, photoKey, unusedKey, videoKey] = [
    await ok(upload(leaver, photo)),
    await ok(upload(leaver, photo)),
    await ok(upload(leaver, photo)),
    await ok(upload(leaver, await makeClip(), { poster: photo })),
  ].map(({ key }) => key);
  const keys = [avatarKey, photoKey, unusedKey, videoKey];

  const post = await leaver.savePost({ visibility: 'public', notes: WORDS, photoKey, videoKey });
  await ok(leaver.delete(`/posts/${(await leaver.savePost({ notes: WORDS })).id}`));
  const friendsPost = await friend.savePost({ visibility: 'public' });
  const comment = await ok(say(leaver, friendsPost, WORDS));
  const friendsComment = await ok(say(friend, friendsPost, 'Stays'));
  await server.bond(leaver, friend);
  await Promise.all(
    [
      leaver.patch('/me', { photoKey: avatarKey, pushOptIn: true, pushToken: leaver.id }),
      leaver.post(`/posts/${friendsPost.id}/like`),
      leaver.post(`/posts/${post.id}/like`),
      leaver.post('/support', { message: WORDS }),
      other.post(`/posts/${friendsPost.id}/like`),
      friend.post(`/posts/${post.id}/like`),
      say(leaver, post, WORDS),
      say(friend, post),
      say(friend, friendsPost, 'Goes with its parent', { parentId: comment.id }),
      say(leaver, friendsPost, WORDS, { parentId: friendsComment.id }),
      ask(other, leaver),
      mute(leaver, other),
      mute(other, leaver),
      report(leaver, 'post', friendsPost, { note: WORDS }),
      report(friend, 'post', post),
      report(friend, 'comment', comment),
      report(friend, 'profile', leaver),
    ].map(ok),
  );
  const traces = [leaver.id, leaver.subject, WORDS, post.id, comment.id, ...keys];
  expect((await tablesHolding(traces)).length).toBeGreaterThanOrEqual(11);
  expect((await filesOf(keys)).length).toBeGreaterThanOrEqual(9);

  await ok(leaver.delete('/me'));

  for (const device of [leaver, tablet]) {
    expect(await refusal(device.get('/me'))).toBe('401 signed_out');
  }
  const { photoUrl, thumbUrl, videoUrl } = post;
  for (const path of [
    `/posts/${post.id}`,
    `/profiles/${leaver.id}`,
    photoUrl,
    thumbUrl,
    videoUrl,
  ]) {
    expect(await refusal(friend.get(path))).toBe('404 not_found');
  }
  expect(await ok(friend.get('/posts?bbox=-125,24,-66,50'))).toMatchObject({
    pins: [{ id: friendsPost.id }],
    clusters: [],
  });
  expect(await allPages(friend, '/me/posts')).toMatchObject([{ likeCount: 1, commentCount: 1 }]);
  expect(await miscounted(server)).toEqual([]);

  await server.runJob('media-clean-up');
  expect(await tablesHolding(traces)).toEqual([]);
  expect(await filesOf(keys)).toEqual([]);

  const returning = await server.signIn(leaver.subject);
  expect(await refusal(returning.get('/me'))).toBe('404 profile_required');
});

test('a post hidden by reports returns once all its reporters have left, unless a moderator hid it', async () => {
  const [owner, ...reporters] = await watchers(server, 4);
  const unreviewed = await owner.savePost({ visibility: 'public' });
  const reviewed = await owner.savePost({ visibility: 'public' });
  await reportByAll(reporters, unreviewed);
  const [filed] = await reportByAll(reporters, reviewed);
  await ok(rule(await server.watcher({ moderator: true }), filed, 'hide'));
  const statuses = async () => (await allPages(owner, '/me/posts')).map(({ status }) => status);

  await ok(reporters[0].delete('/me'));
  expect(await statuses()).toEqual(['hidden', 'hidden']);
  await Promise.all(reporters.slice(1).map((reporter) => ok(reporter.delete('/me'))));
  expect(await statuses()).toEqual(['hidden', 'active']);
});
