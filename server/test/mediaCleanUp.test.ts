import { beforeEach, expect, test } from 'vitest';
import { lockOwnPhoto } from '../src/media/queries';
import { DAY, HOUR, ok, refusal, useTestServer } from './support';
import { makeClip, makePhoto, upload } from './support/media';
import { postWith, storedFiles } from './support/mediaChecks';

const server = useTestServer();
let watcher;
beforeEach(async () => void (watcher = await server.watcher({ premium: true })));

const uploadPhoto = async () => (await ok(upload(watcher, await makePhoto()))).key;

async function cleanUpAfter(ms) {
  server.clock.advance(ms);
  await server.runJob('media-clean-up');
}

const remainsOf = async (key) => ({
  rows: (await server.sql('SELECT FROM media WHERE key = $1', [key])).length,
  files: (await storedFiles(server)).filter((name) => name.startsWith(key)).length,
});
const WHOLE = { rows: 1, files: 2 };
const GONE = { rows: 0, files: 0 };

test('an upload that nothing used goes after a day, and its key asks for it again', async () => {
  const key = await uploadPhoto();
  await cleanUpAfter(12 * HOUR);
  expect(await remainsOf(key)).toEqual(WHOLE);

  await cleanUpAfter(12 * HOUR);
  expect(await remainsOf(key)).toEqual(GONE);
  expect(await refusal(watcher.tryPost({ photoKey: key }))).toBe('400 unknown_media');
});

test('a replaced photo goes, and whatever a post or profile uses stays', async () => {
  const post = await postWith(watcher, await makePhoto());
  const { videoKey } = await postWith(watcher, await makeClip(), { poster: await makePhoto() });
  const [replacement, portrait] = [await uploadPhoto(), await uploadPhoto()];
  await ok(watcher.patch(`/posts/${post.id}`, { photoKey: replacement }));
  await ok(watcher.patch('/me', { photoKey: portrait }));

  await cleanUpAfter(DAY);
  expect(await remainsOf(post.photoKey)).toEqual(GONE);
  expect(await remainsOf(replacement)).toEqual(WHOLE);
  expect(await remainsOf(portrait)).toEqual(WHOLE);
  expect(await remainsOf(videoKey)).toEqual({ rows: 1, files: 3 });
});

test('a deleted account’s files go at the next run', async () => {
  const { videoKey } = await postWith(watcher, await makeClip(), { poster: await makePhoto() });
  const unused = await uploadPhoto();
  await ok(watcher.delete('/me'));

  await cleanUpAfter(0);
  expect(await remainsOf(videoKey)).toEqual(GONE);
  expect(await remainsOf(unused)).toEqual(GONE);
});

test('an old upload survives when it is being attached just as clean-up runs', async () => {
  const key = await uploadPhoto();
  const attaching = await server.context.pool.connect();
  await attaching.query('BEGIN');
  await lockOwnPhoto(attaching, watcher.id, key);

  await cleanUpAfter(DAY);
  await attaching.query('UPDATE profile SET photo_key = $1 WHERE id = $2', [key, watcher.id]);
  await attaching.query('COMMIT');
  attaching.release();

  await cleanUpAfter(0);
  expect(await remainsOf(key)).toEqual(WHOLE);
});
