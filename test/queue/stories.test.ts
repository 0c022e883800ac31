import { afterEach, beforeEach, expect, test } from 'vitest';
import { allPages, DAY, ok, useTestServer } from '../../server/test/support';
import { makeClip } from '../../server/test/support/media';
import { FATES, startDevice } from './device';

const server = useTestServer();
let watcher;
let device;

beforeEach(async () => {
  watcher = await server.watcher();
  device = await startDevice(server, watcher);
});
afterEach(() => device.stop());

const journal = () => allPages(watcher, '/me/posts');
const sent = (name) => device.requests.filter((request) => request === name).length;
const only = (name, fate) =>
  (device.fateOf = (request) => (request === name ? fate : FATES.delivered));

function mendNetworkAndDrain() {
  device.fateOf = () => FATES.delivered;
  return device.drain();
}

function holdUploads() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  only('post /media', (send) => held.then(send));
  return release;
}

async function uploaded(changes?) {
  const id = await device.save(changes);
  await device.drain();
  return id;
}

test('a refused post becomes a draft with the reason, and holds up no other', async () => {
  const toronto = await device.save({ lat: 43.7, lng: -79.4, notes: 'On the balcony' });
  await uploaded();

  expect(device.drafts()[toronto]).toMatchObject({
    changes: { notes: 'On the balcony' },
    refusal: { message: 'Outside supported area' },
  });
  expect(await journal()).toHaveLength(1);
});

test('a post whose file is gone keeps its words as a draft', async () => {
  const id = await uploaded({
    notes: 'Two eggs',
    photo: { file: 'gone.jpg', preview: 'gone.jpg' },
  });

  expect(device.drafts()[id]).toMatchObject({
    changes: { notes: 'Two eggs' },
    refusal: { code: 'damaged_file' },
  });
});

test('an edit of a post deleted elsewhere is kept as a new draft', async () => {
  const id = await uploaded({ visibility: 'public', coarsePublic: true });
  await ok(watcher.delete(`/posts/${id}`));
  await device.edit(id, { notes: 'Fledged today' });
  await device.drain();

  const [draft] = Object.values(device.drafts());
  expect(draft).toMatchObject({
    onServer: 'no',
    changes: { species: 'American Robin', notes: 'Fledged today', visibility: 'bonds' },
  });
  expect(draft.base.id).not.toBe(id);
});

test('a 402 is accepted only after the receipt has been sent again', async () => {
  device.files.set('clip.mp4', await makeClip());
  const video = { file: 'clip.mp4', poster: null, seconds: 3, trimStart: 0 };
  const lapsed = await uploaded({ video });
  expect(device.drafts()[lapsed].refusal.code).toBe('premium_required');

  device.recheckPremium = async () => {
    await server.sql('UPDATE profile SET premium_until = $2 WHERE id = $1', [
      watcher.id,
      new Date(Date.now() + DAY),
    ]);
    return true;
  };
  const renewed = await uploaded({ video });
  expect(await journal()).toMatchObject([{ id: renewed, videoSeconds: 3 }]);
});

test('a reply lost after the server committed gives one post', async () => {
  only('post /posts', FATES.replyLost);
  const id = await device.save();
  await device.runUntil(() => sent('post /posts') >= 3);
  await mendNetworkAndDrain();

  expect(await journal()).toMatchObject([{ id, city: 'Austin' }]);
  expect(sent('post /media')).toBe(1);
});

test('cancelling a save that may have arrived deletes it', async () => {
  only('post /posts', FATES.replyLost);
  const id = await device.save();
  await device.runUntil(async () => (await journal()).length === 1);
  await device.remove(id);
  await device.drain();

  expect(await journal()).toEqual([]);
});

test('four posts saved while one uploads all arrive, in order', async () => {
  const release = holdUploads();
  const ids = [];
  for (let count = 0; count < 5; count++) ids.unshift(await device.save());
  release();

  await expect
    .poll(async () => (await journal()).map(({ id }) => id), { timeout: 30_000 })
    .toEqual(ids);
});

test('hiding a post goes ahead of its own new photo', async () => {
  const id = await uploaded({ visibility: 'public', coarsePublic: true });
  const [before] = await journal();
  const release = holdUploads();
  await device.edit(id, { visibility: 'bonds', photo: await device.photo() });

  await expect
    .poll(journal, { timeout: 30_000 })
    .toMatchObject([{ visibility: 'bonds', photoKey: before.photoKey }]);
  release();
  await device.drain();
  expect((await journal())[0].photoKey).not.toBe(before.photoKey);
});

test('a retried publish doesn’t undo a hide from another device', async () => {
  const id = await uploaded();
  device.fateOf = () => (sent('patch /posts') === 1 ? FATES.replyLost : FATES.dropped);
  await device.edit(id, { visibility: 'public', coarsePublic: true });
  await device.runUntil(() => sent('patch /posts') >= 2);
  await ok(watcher.patch(`/posts/${id}`, { visibility: 'bonds' }));
  await mendNetworkAndDrain();

  expect(await journal()).toMatchObject([{ visibility: 'bonds' }]);
  expect(device.drafts()[id].refusal.code).toBe('post_changed');
});

test('cancelling a publish that may have arrived hides the post again, and says so meanwhile', async () => {
  const id = await uploaded();
  device.fateOf = () => (sent('patch /posts') === 1 ? FATES.replyLost : FATES.dropped);
  await device.edit(id, { visibility: 'public', coarsePublic: true });
  await device.runUntil(() => sent('patch /posts') >= 2);
  expect(device.exposureOf(id)).toBeNull();
  expect(device.mayCancel(id)).toBe(true);
  await device.cancelChanges(id);
  expect(device.exposureOf(id)).toBe('May still be public');
  await mendNetworkAndDrain();

  expect(await journal()).toMatchObject([{ visibility: 'bonds' }]);
});

test('notes written for bonds don’t land on a post that another device has published', async () => {
  const id = await uploaded();
  await ok(watcher.patch(`/posts/${id}`, { visibility: 'public' }));
  await device.edit(id, { notes: 'Third oak past the gate' });
  await device.drain();

  expect(await journal()).toMatchObject([{ notes: '' }]);
  expect(device.drafts()[id].refusal.message).toMatch('shown more widely');
});

test('rounding is restored after an exact publish whose reply was lost', async () => {
  const id = await uploaded();
  device.fateOf = () => (sent('patch /posts') === 1 ? FATES.replyLost : FATES.dropped);
  await device.edit(id, { visibility: 'public', coarsePublic: false });
  await device.runUntil(() => sent('patch /posts') >= 2);
  await device.edit(id, { visibility: 'public', coarsePublic: true });
  expect(device.exposureOf(id)).toBe('May still be exact');
  await mendNetworkAndDrain();

  expect(await journal()).toMatchObject([{ visibility: 'public', coarsePublic: true }]);
});

test('cancelling an edit keeps the part of it that hides the post', async () => {
  const id = await uploaded({ visibility: 'public', coarsePublic: true });
  device.fateOf = () => FATES.dropped;
  await device.edit(id, { visibility: 'bonds', notes: 'Never mind' });
  await device.cancelChanges(id);
  await mendNetworkAndDrain();

  expect(await journal()).toMatchObject([{ visibility: 'bonds', notes: '' }]);
});

test('a photo that the server cleaned away while its post waited is sent again', async () => {
  only('post /posts', FATES.dropped);
  await device.save();
  await device.runUntil(() => sent('post /posts') > 0);
  await server.sql('DELETE FROM media WHERE owner_id = $1', [watcher.id]);
  await device.restart();
  await mendNetworkAndDrain();

  const [post] = await journal();
  expect((await watcher.get(post.photoUrl)).status).toBe(200);
  expect(sent('post /media')).toBe(2);
});
