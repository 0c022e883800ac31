import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { allPages, useTestServer } from '../../server/test/support';
import { FATES, startDevice } from './device';

const server = useTestServer();

const step = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'notes',
    'notes',
    'photo',
    'public',
    'bonds',
    'cancel',
    'restart',
  ),
  target: fc.nat(),
  requestsBeforeNext: fc.nat(3),
});
const fate = fc.oneof(
  fc.constant('delivered'),
  fc.constant('replyLost'),
  fc.constant('delivered'),
  fc.constantFrom(...Object.keys(FATES)),
);

async function play(steps, fates) {
  const watcher = await server.watcher();
  const device = await startDevice(server, watcher);
  device.fateOf = (request) => {
    const fate = fates[device.requests.length] ?? 'delivered';
    // A deletion has no content to find fault with.
    return FATES[fate === 'refused' && request === 'delete /posts' ? 'dropped' : fate];
  };
  const wanted = new Map();
  const photoWidths = new Map();

  for (const [turn, { action, target, requestsBeforeNext }] of steps.entries()) {
    const id = [...wanted.keys()][target % wanted.size];
    const photo = await device.photo(8 + turn);
    photoWidths.set(photo.file, 8 + turn);
    const notes = `Turn ${turn}`;
    const edit = {
      notes: { notes },
      photo: { photo },
      public: { visibility: 'public', coarsePublic: true },
      bonds: { visibility: 'bonds' },
    }[action];

    if (action === 'restart') await device.restart();
    else if (action === 'save' || !id)
      wanted.set(await device.save({ notes, photo }), { notes, photo, visibility: 'bonds' });
    else if (edit) await device.edit(id, edit).then(() => Object.assign(wanted.get(id), edit));
    else await device.remove(id).then(() => wanted.delete(id));

    const enough = device.requests.length + requestsBeforeNext;
    await device.runUntil(() => device.isIdle() || device.requests.length >= enough);
  }
  await device.drain();
  device.stop();

  const arrived = await allPages(watcher, '/me/posts');
  expect(arrived.filter(({ id }) => !wanted.has(id))).toEqual([]);
  for (const [id, { photo, ...fields }] of wanted) {
    const draft = device.drafts()[id];
    const post = arrived.find((candidate) => candidate.id === id);
    if (draft) expect(draft.refusal.code).toMatch(/^(invalid|post_changed)$/);
    expect({ ...draft?.base, ...post, ...draft?.changes }).toMatchObject(fields);

    const width = draft?.changes.photo
      ? photoWidths.get(draft.changes.photo.file)
      : (await sharp((await watcher.get(post.photoUrl)).body).metadata()).width;
    expect(width).toBe(photoWidths.get(photo.file));
  }
}

test(
  'whatever happens, a post arrives once with its last edit, is a draft with a reason, or was cancelled and is absent',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 8, maxLength: 16 }),
        fc.array(fate, { minLength: 30, maxLength: 40 }),
        play,
      ),
      { seed: 20270107, numRuns: 40, endOnFailure: true },
    ),
  180_000,
);
