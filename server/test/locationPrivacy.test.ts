import { coarsePoint } from '@nestwick/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { ok, useTestServer, ZILKER_PARK } from './support';

// Every point has a town of its own, so a city line that came from the exact one would show.
const server = useTestServer({
  geocoder: {
    search: async () => [],
    reverse: async ({ lat, lng }) => ({ city: `Town at ${lat} ${lng}`, state: 'TX' }),
  },
});
const ROUNDED_ZILKER = { lat: 30.27, lng: -97.77, city: 'Town at 30.27 -97.77' };
const EXACT = { visibility: 'public', coarsePublic: false };
let owner, friend, stranger, moderator;

beforeAll(async () => {
  owner = await server.watcher({ premium: true });
  friend = await server.watcher();
  stranger = await server.watcher({ premium: true });
  moderator = await server.watcher({ moderator: true });
  await server.bond(owner, friend);
});

const edit = (post, changes) => ok(owner.patch(`/posts/${post.id}`, changes));
const seenBy = (viewer, post) => ok(viewer.get(`/posts/${post.id}`));

describe('a post that becomes public', () => {
  test('is coarse to everyone but its owner, unless the same action says otherwise', async () => {
    for (const post of [
      await owner.savePost({ visibility: 'public' }),
      await edit(await owner.savePost({ coarsePublic: false }), { visibility: 'public' }),
    ]) {
      expect(post).toMatchObject({ ...ZILKER_PARK, coarsePublic: true });
      for (const viewer of [friend, stranger, moderator]) {
        expect(await seenBy(viewer, post)).toMatchObject(ROUNDED_ZILKER);
      }
    }
    for (const post of [await owner.savePost(EXACT), await edit(await owner.savePost(), EXACT)]) {
      await edit(post, { visibility: 'public', notes: 'Still singing' });
      expect(await seenBy(stranger, post)).toMatchObject(ZILKER_PARK);
    }
  });

  test('stays coarse when it goes back to bonds only', async () => {
    const post = await owner.savePost({ visibility: 'public' });
    await edit(post, { visibility: 'bonds' });
    expect(await seenBy(friend, post)).toMatchObject(ROUNDED_ZILKER);
  });

  test('drops the exact point’s city line even if the geocoder then fails', async () => {
    const post = await owner.savePost();
    vi.spyOn(server.context.geocoder, 'reverse').mockRejectedValueOnce(new Error('down'));
    expect(await edit(post, { visibility: 'public' })).toMatchObject({ city: post.city });
    expect(await seenBy(stranger, post)).toMatchObject({ city: null, state: null });
  });
});

describe('a sensitive species is public only as coarse', () => {
  test('from the start, whatever is asked', async () => {
    const post = await owner.savePost({ ...EXACT, species: 'spotted owl' });
    await edit(post, { coarsePublic: false });
    expect(await seenBy(stranger, post)).toMatchObject(ROUNDED_ZILKER);
  });

  test('as soon as an edit names it', async () => {
    const post = await edit(await owner.savePost(EXACT), { species: 'Great Gray Owl' });
    expect(await seenBy(stranger, post)).toMatchObject(ROUNDED_ZILKER);
  });

  test('once its pin moves into a state that lists it, whatever the geocoder says', async () => {
    const post = await owner.savePost({ ...EXACT, species: 'Painted Bunting' });
    expect(post.coarsePublic).toBe(false);
    await edit(post, { lat: 28.538336, lng: -81.379234 });
    expect(await seenBy(stranger, post)).toMatchObject({ lat: 28.54, lng: -81.38 });
  });

  test('while bonds may still have its exact place', async () => {
    const post = await owner.savePost({ species: 'Spotted Owl' });
    expect(await seenBy(friend, post)).toMatchObject(ZILKER_PARK);
  });
});

test('the city line is that of the very point that others get, also at a square’s edge', async () => {
  for (const tail of ['5', '49995', '499949', '4999', '5001']) {
    const point = { lat: Number(`30.26${tail}`), lng: Number(`-97.77${tail}`) };
    const post = await owner.savePost({ ...point, visibility: 'public' });
    const { lat, lng, city } = await seenBy(stranger, post);
    expect({ lat, lng, city }).toEqual({ ...coarsePoint(post), city: `Town at ${lat} ${lng}` });
  }
});

test('two coarse posts anywhere in one rounding square look the same to others', async () => {
  const square = fc.constantFrom(
    { lat: 30.27, lng: -97.77 },
    { lat: 36.02, lng: -114.74 }, // Hoover Dam: two states and two time zones
    { lat: 37, lng: -109.05 }, // Four Corners
    { lat: 52.9, lng: 173.2 }, // Attu
  );
  const offset = fc.integer({ min: -4999, max: 4999 }).map((millionths) => millionths / 1e6);
  const spot = fc.record({ lat: offset, lng: offset });
  const visibility = fc.constantFrom('public', 'bonds');
  const history = fc.constantFrom('saved so', 'moved there', 'made coarse');
  const id = '00000000-0000-4000-8000-000000000001';
  const photoKey = await owner.mediaKey();

  async function save(point, visibility, how) {
    const coarse = { visibility, coarsePublic: true };
    const first = { 'saved so': { ...point, ...coarse }, 'moved there': coarse }[how] ?? point;
    const observedAt = '2026-05-01T12:00:00Z';
    await edit(await owner.savePost({ id, photoKey, observedAt, ...first }), {
      ...point,
      ...coarse,
    });
  }

  async function everythingOthersSee(boxes: string[]) {
    const paths = [
      ...[`/posts/${id}`, `/posts/${id}/comments`, '/feed?limit=1', '/moderation/reports'],
      ...[`/profiles/${owner.id}`, `/profiles/${owner.id}/posts?limit=1`],
      ...boxes.flatMap((bbox) => [`/posts?bbox=${bbox}`, `/posts/in-view?bbox=${bbox}&limit=2`]),
    ];
    await ok(friend.post('/reports', { targetType: 'post', targetId: id, reason: 'other' }));
    const replies = await Promise.all([
      ...paths.map((path) => moderator.get(path)),
      ...paths.map((path) => friend.get(path.includes('bbox') ? `${path}&from=bonds` : path)),
    ]);
    const liked = await friend.post(`/posts/${id}/like`);
    // These tell when a post or a report was made, and can't depend on where.
    const timely = ['createdAt', 'updatedAt', 'nextCursor'];
    return [...replies, liked].map(({ status, body }) =>
      JSON.stringify([status, body], function (key, value) {
        return timely.includes(key) || (key === 'id' && this.reportCount) ? Boolean(value) : value;
      }),
    );
  }

  await fc.assert(
    fc.asyncProperty(square, spot, spot, visibility, history, async (centre, a, b, who, how) => {
      const points = [a, b].map(({ lat, lng }) => ({
        lat: centre.lat + lat,
        lng: centre.lng + lng,
      }));
      const around = ({ lat, lng }, reach) => [lng - reach, lat - reach, lng + reach, lat + reach];
      const boxes = [
        ...[0, 0.002].map((reach) => around(points[0], reach)),
        ...[0.0001, 0.01, 3].map((reach) => around(centre, reach)),
      ].map(String);
      // With a neighbour, the post also counts toward a cluster's centre.
      await stranger.savePost({ ...EXACT, lat: centre.lat + 0.001, lng: centre.lng });

      const views = [];
      for (const point of points) {
        await server.sql('DELETE FROM post WHERE id = $1', [id]);
        await save(point, who, how);
        views.push(await everythingOthersSee(boxes));
      }
      expect(views[0].filter((reply) => reply.includes(id)).length).toBeGreaterThan(6);
      expect(views[0]).toEqual(views[1]);
    }),
    { seed: 11, numRuns: 16 },
  );
});
