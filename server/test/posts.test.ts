import { randomUUID } from 'node:crypto';
import { postSchema } from '@nestwick/contract';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { allPages, HOUR, MINUTE, ok, refusal, useTestServer, ZILKER_PARK } from './support';

const server = useTestServer();
let ada, stranger;

beforeAll(async () => {
  ada = await server.watcher({ displayName: 'Ada', premium: true });
  stranger = await server.watcher();
});
afterEach(() => vi.restoreAllMocks());

const edit = (post, changes) => ada.patch(`/posts/${post.id}`, changes);
const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

/** Holds the next look-up, and so the request that made it, until `release` is called. */
function holdGeocoder() {
  return new Promise<() => void>((reached) =>
    vi
      .spyOn(server.context.geocoder, 'reverse')
      .mockImplementationOnce(
        () => new Promise((answer) => reached(() => answer({ city: 'Austin', state: 'TX' }))),
      ),
  );
}

describe('saving a post', () => {
  test.each([
    [{ species: '   ' }, 'invalid', 'species'],
    [{ species: '🐦'.repeat(81) }, 'invalid', 'species'],
    [{ notes: 'x'.repeat(2001) }, 'invalid', 'notes'],
    [{ lat: '30.2' }, 'invalid', 'lat'],
    [{ photoKey: null }, 'media_required', 'photoKey'],
    [{ photoKey: randomUUID() }, 'unknown_media', 'photoKey'],
    [{ lat: 43.65, lng: -79.38 }, 'outside_area', 'lat'],
    [{ lat: 0, lng: 0 }, 'outside_area', 'lat'],
    [{ observedAt: fromNow(HOUR) }, 'future_date', 'observedAt'],
  ])('is refused with %j', async (fields, code, field) => {
    const { status, body } = await ada.tryPost(fields);
    expect({ status, ...body.error }).toMatchObject({ status: 400, code, field });
  });

  test('is refused with someone else’s upload, or a clip as the photo', async () => {
    for (const photoKey of [await stranger.mediaKey(), await ada.mediaKey('video')]) {
      expect(await refusal(ada.tryPost({ photoKey }))).toBe('400 unknown_media');
    }
  });

  test('is refused under an id that is someone else’s', async () => {
    const { id } = await stranger.savePost();
    expect(await refusal(ada.tryPost({ id }))).toBe('409 id_taken');
  });

  test('gives it a city line, a time zone and links, and ignores what isn’t the owner’s to set', async () => {
    const post = await ada.savePost({
      species: '  Carolina\u00a0 Wren ',
      observedAt: '2026-05-01T16:25:00-05:00',
      ...{ status: 'hidden', ownerId: stranger.id, likeCount: 9, city: 'Paris' },
    });
    expect(postSchema.strict().parse(post)).toMatchObject({
      ...ZILKER_PARK,
      species: 'Carolina Wren',
      observedAt: '2026-05-01T21:25:00.000Z',
      ...{ city: 'Austin', state: 'TX', timeZone: 'America/Chicago' },
      ...{ status: 'active', ownerId: ada.id, likeCount: 0, revision: 1 },
      owner: { displayName: 'Ada' },
      thumbUrl: expect.stringContaining(post.photoKey),
    });
    expect(await ok(ada.get(`/posts/${post.id}`))).toEqual(post);
  });

  test('forgives a phone whose clock runs a little fast', async () => {
    expect((await ada.tryPost({ observedAt: fromNow(5 * MINUTE) })).status).toBe(201);
  });

  test.each([
    ['fails', () => Promise.reject(new Error(`No town at ${ZILKER_PARK.lat}`))],
    ['never answers', () => new Promise(() => {})],
  ])('leaves the city line blank when the geocoder %s', async (_, reverse) => {
    vi.spyOn(server.context.geocoder, 'reverse').mockImplementation(reverse);
    const post = await ada.savePost({ visibility: 'public' });
    expect(post).toMatchObject({ ...ZILKER_PARK, city: null, state: null });
    expect(server.logLines.join()).not.toContain('30.26');
  });

  test('many times at once under one id makes one post', async () => {
    const watcher = await server.watcher();
    const body = await watcher.newPost({ id: randomUUID() });
    const copies = await Promise.all([1, 2, 3, 4].map(() => ok(watcher.post('/posts', body))));
    const late = await ok(watcher.post('/posts', { ...body, notes: 'Changed on the way' }));
    expect([...copies, late]).toEqual(Array(5).fill(copies[0]));
    expect(await allPages(watcher, '/me/posts')).toHaveLength(1);
  });
});

describe('editing a post', () => {
  test('is refused to others, who learn nothing of one that they can’t see', async () => {
    const [open, closed] = [await ada.savePost({ visibility: 'public' }), await ada.savePost()];
    for (const method of ['PATCH', 'DELETE']) {
      expect(await refusal(stranger.send(method, `/posts/${open.id}`, {}))).toBe('403 not_yours');
      expect(await refusal(stranger.send(method, `/posts/${closed.id}`, {}))).toBe('404 not_found');
    }
    expect(await ok(ada.post('/posts', closed))).toEqual(closed);
  });

  test('can’t take away its last media, move it abroad or date it ahead', async () => {
    const post = await ada.savePost();
    expect(await refusal(edit(post, { photoKey: null }))).toBe('400 media_required');
    expect(await refusal(edit(post, { lat: 20 }))).toBe('400 outside_area');
    expect(await refusal(edit(post, { observedAt: fromNow(HOUR) }))).toBe('400 future_date');
    expect(await ok(ada.get(`/posts/${post.id}`))).toEqual(post);
  });

  test('won’t publish one that has changed since the watcher chose to', async () => {
    const post = await ada.savePost();
    await ok(edit(post, { notes: 'In the third oak from the gate' }));
    const publish = (ifRevision) => edit(post, { visibility: 'public', ifRevision });
    expect(await refusal(publish(1))).toBe('409 post_changed');

    const published = await ok(publish(2));
    expect(await ok(publish(2))).toEqual(published);
  });

  test('won’t publish one that the watcher took back while the request was on its way', async () => {
    const post = await ada.savePost();
    const held = holdGeocoder();
    const publish = edit(post, { visibility: 'public', ifRevision: 1 });
    const release = await held;
    expect(await ok(edit(post, { visibility: 'bonds' }))).toEqual({ ...post, revision: 2 });
    release();
    expect(await refusal(publish)).toBe('409 post_changed');
  });

  test('won’t put notes that were written for bonds on one that has gone public since', async () => {
    const post = await ada.savePost();
    const addNotes = (notes) => edit(post, { notes, ifStill: { visibility: 'bonds' } });
    await ok(addNotes('Two eggs'));
    await ok(edit(post, { visibility: 'public' }));
    expect(await refusal(addNotes('In the third oak from the gate'))).toBe('409 post_changed');
  });

  test('changes the given fields and no others', async () => {
    const post = await ada.savePost({ notes: 'Two eggs' });
    expect(await ok(edit(post, { notes: 'Two eggs', ...ZILKER_PARK }))).toEqual(post);

    server.clock.advance(1);
    const edited = await ok(edit(post, { notes: '' }));
    expect(edited).toEqual({ ...post, notes: '', revision: 2, updatedAt: edited.updatedAt });
    expect(edited.updatedAt > post.updatedAt).toBe(true);
  });

  test('keeps an edit that lands while another is under way', async () => {
    const post = await ada.savePost();
    const held = holdGeocoder();
    const move = edit(post, { lat: 30.301234 });
    const release = await held;
    await ok(edit(post, { visibility: 'public' }));
    release();
    expect(await ok(move)).toMatchObject({ lat: 30.301234, visibility: 'public', revision: 3 });
    expect(await ok(stranger.get(`/posts/${post.id}`))).toMatchObject({ lat: 30.3 });
  });

  test('moves its city line and time zone with its pin', async () => {
    const moved = await ok(edit(await ada.savePost(), { lat: 21.3069, lng: -157.8583 }));
    expect(moved).toMatchObject({ city: 'Honolulu', state: 'HI', timeZone: 'Pacific/Honolulu' });
  });

  test('takes its thumbnail from the photo, or else from the clip’s poster', async () => {
    const post = await ada.savePost();
    const [videoKey, photoKey] = [await ada.mediaKey('video'), await ada.mediaKey()];
    expect(await ok(edit(post, { videoKey, photoKey: null }))).toMatchObject({
      ...{ photoUrl: null, thumbKey: videoKey, videoSeconds: 12 },
      posterUrl: expect.stringContaining(videoKey),
    });
    expect(await ok(edit(post, { photoKey }))).toMatchObject({ thumbKey: photoKey, videoKey });
    expect(await ok(edit(post, { videoKey: null }))).toMatchObject({
      ...{ videoUrl: null, posterUrl: null, videoSeconds: null },
    });
  });
});

describe('deleting a post', () => {
  test('closes its id for good, to everyone', async () => {
    const { id } = await ada.savePost({ visibility: 'public' });
    expect((await ada.delete(`/posts/${id}`)).status).toBe(204);
    expect(await refusal(ada.get(`/posts/${id}`))).toBe('404 not_found');
    expect(await refusal(ada.delete(`/posts/${id}`))).toBe('404 not_found');
    expect(await refusal(ada.tryPost({ id }))).toBe('409 post_deleted');
    expect(await refusal(stranger.tryPost({ id }))).toBe('409 post_deleted');
  });

  test('wins when it overtakes the save', async () => {
    const id = randomUUID();
    const held = holdGeocoder();
    const save = ada.tryPost({ id });
    const release = await held;
    expect(await refusal(ada.delete(`/posts/${id}`))).toBe('404 not_found');
    release();
    expect(await refusal(save)).toBe('409 post_deleted');
  });

  test('leaves nothing, however it races the save', async () => {
    const watcher = await server.watcher();
    for (let round = 0; round < 15; round++) {
      const body = await watcher.newPost({ id: randomUUID() });
      await Promise.all([watcher.post('/posts', body), watcher.delete(`/posts/${body.id}`)]);
    }
    expect(await allPages(watcher, '/me/posts')).toEqual([]);
  });

  test('can’t block a post that someone else has yet to send', async () => {
    const id = randomUUID();
    await stranger.delete(`/posts/${id}`);
    expect((await ada.tryPost({ id })).status).toBe(201);
  });
});
