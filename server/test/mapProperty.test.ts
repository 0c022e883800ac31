import { bboxSchema, coarsePoint } from '@nestwick/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allPages, ok, useTestServer } from './support';

const server = useTestServer();
const WATCHERS = 4;

const someone = fc.nat(WATCHERS - 1);
const kind = fc.constantFrom('nest', 'sighting');
const visibility = fc.constantFrom('public', 'public', 'bonds');
const region = fc.constantFrom(
  ...Array(3).fill({ lat: 30.27, lng: -97.77 }),
  { lat: 51.95, lng: 179.6 },
  { lat: 51.58, lng: -178.8 },
);
const offset = fc
  .tuple(fc.integer({ min: -20, max: 20 }), fc.constantFrom(1, 300, 9000))
  .map(([steps, stride]) => (steps * stride) / 1e6);
const point = fc.tuple(region, offset, offset).map(([{ lat, lng }, north, east]) => ({
  lat: Number((lat + north).toFixed(6)),
  lng: Number((lng + east).toFixed(6)),
}));

const stepOf = (weight: number, names: string[], fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constantFrom(...names), ...fields }),
});
const step = fc.oneof(
  stepOf(14, ['save'], { who: someone, point, kind, visibility, coarsePublic: fc.boolean() }),
  stepOf(6, ['edit'], {
    which: fc.nat(),
    changes: fc.oneof(
      point,
      fc.record({ kind }),
      fc.record({ visibility, coarsePublic: fc.boolean() }),
    ),
  }),
  stepOf(3, ['toggleHidden', 'deletePost'], { which: fc.nat() }),
  stepOf(7, ['toggleBond', 'toggleBond', 'toggleMute'], { who: someone, other: someone }),
  stepOf(2, ['toggleSuspension', 'toggleSuspension', 'deleteAccount'], { who: someone }),
);
const look = fc.record({
  centre: region,
  reach: fc.constantFrom(0.00002, 0.004, 0.02, 0.2, 3, 35),
  kind: fc.option(kind, { freq: 2 }),
  from: fc.constantFrom('everyone', 'everyone', 'bonds', 'mine'),
});

const toggle = (set: Set<string>, key: string) => !set.delete(key) && Boolean(set.add(key));
const pair = (a: string, b: string) => [a, b].sort().join();

/** Takes each step on the server, and keeps its own plain record of what should follow. */
async function startWorld() {
  await server.sql('DELETE FROM profile');
  const watchers = await Promise.all(Array.from({ length: WATCHERS }, () => server.watcher()));
  const [bonds, mutes, suspended, hidden] = [1, 2, 3, 4].map(() => new Set<string>());
  let posts = [];

  const steps = {
    async save({ actor, point, kind, visibility, coarsePublic }) {
      if (suspended.has(actor.id)) return;
      const fields = { ...point, kind, visibility, coarsePublic };
      posts.unshift({ ...fields, id: (await actor.savePost(fields)).id, owner: actor });
    },
    async edit({ post, changes }) {
      if (!post || suspended.has(post.owner.id)) return;
      await ok(post.owner.patch(`/posts/${post.id}`, changes));
      Object.assign(post, changes);
    },
    async deletePost({ post }) {
      if (!post || suspended.has(post.owner.id)) return;
      await ok(post.owner.delete(`/posts/${post.id}`));
      posts = posts.filter((other) => other !== post);
    },
    async toggleHidden({ post }) {
      if (!post) return;
      const status = toggle(hidden, post.id) ? 'hidden' : 'active';
      await server.sql('UPDATE post SET status = $2 WHERE id = $1', [post.id, status]);
    },
    async toggleBond({ actor, target }) {
      if (actor === target) return;
      if (toggle(bonds, pair(actor.id, target.id))) return server.bond(actor, target);
      await server.sql(
        `UPDATE bond SET state = 'removed' WHERE ARRAY[requester_id, addressee_id] <@ $1`,
        [[actor.id, target.id]],
      );
    },
    async toggleMute({ actor, target }) {
      if (actor === target) return;
      const statement = toggle(mutes, actor.id + target.id)
        ? 'INSERT INTO mute (user_id, muted_id) VALUES ($1, $2)'
        : 'DELETE FROM mute WHERE user_id = $1 AND muted_id = $2';
      await server.sql(statement, [actor.id, target.id]);
    },
    async toggleSuspension({ actor }) {
      const status = toggle(suspended, actor.id) ? 'suspended' : 'active';
      await server.sql('UPDATE profile SET status = $2 WHERE id = $1', [actor.id, status]);
    },
    async deleteAccount({ actor, who }) {
      await ok(actor.delete('/me'));
      posts = posts.filter(({ owner }) => owner !== actor);
      watchers[who] = await server.watcher();
    },
  };

  const maySee = (viewer, { id, owner, visibility }) =>
    owner === viewer ||
    (!hidden.has(id) &&
      !suspended.has(owner.id) &&
      !suspended.has(viewer.id) &&
      !mutes.has(viewer.id + owner.id) &&
      (visibility === 'public' || bonds.has(pair(viewer.id, owner.id))));

  return {
    watchers,
    take: (step) =>
      steps[step.name]({
        ...step,
        actor: watchers[step.who],
        target: watchers[step.other],
        post: posts[step.which % posts.length],
      }),
    postsFor: (viewer, { kind, from }) =>
      posts
        .filter((post) => maySee(viewer, post) && (!kind || post.kind === kind))
        .filter(({ owner }) => from !== 'mine' || owner === viewer)
        .filter(({ owner }) => from !== 'bonds' || bonds.has(pair(viewer.id, owner.id)))
        .map((post) => {
          const { lat, lng } =
            post.coarsePublic && post.owner !== viewer ? coarsePoint(post) : post;
          return { id: post.id, lat, lng };
        }),
  };
}

function inside(posts, bbox: string) {
  const { west, south, east, north } = bboxSchema.parse(bbox);
  const spans = (lng) => (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);
  return posts.filter(({ lat, lng }) => lat >= south && lat <= north && spans(lng));
}

function bboxOf({ centre: { lat, lng }, reach }) {
  const wrapped = (degrees) => ((degrees + 540) % 360) - 180;
  const edges = [wrapped(lng - reach), lat - reach, wrapped(lng + reach), lat + reach];
  return edges.map((edge) => edge.toFixed(6)).join();
}

test('after any run of changes, every viewer’s map is the plain visibility rule’s answer', async () => {
  const seen = { pins: 0, clusters: 0 };

  async function checkMap(viewer, expected, view) {
    const bbox = bboxOf(view);
    const query = `bbox=${bbox}&from=${view.from}${view.kind ? `&kind=${view.kind}` : ''}`;
    const { pins, clusters } = await ok(viewer.get(`/posts?${query}`));
    const placed = ({ id, lat, lng }) => ({ id, lat, lng });

    const clustered = clusters.map((cluster) => inside(expected, cluster.bbox));
    expect(clusters.map(({ count }) => count)).toEqual(clustered.map(({ length }) => length));
    const shown = [...pins.map(placed), ...clustered.flat()];
    expect(new Set(shown.map(({ id }) => id)).size).toBe(shown.length);
    expect(expected).toEqual(expect.arrayContaining(shown));
    expect(shown).toEqual(expect.arrayContaining(inside(expected, bbox)));

    const listed = await allPages(viewer, `/posts/in-view?${query}&limit=5`);
    expect(listed.map(placed)).toEqual(inside(expected, bbox));
    seen.pins += pins.length;
    seen.clusters += clusters.length;
  }

  const rounds = fc.array(
    fc.tuple(
      fc.array(step, { minLength: 15, maxLength: 25 }),
      fc.array(look, { minLength: 3, maxLength: 3 }),
    ),
    { minLength: 3, maxLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(fc.noBias(rounds), async (script) => {
      const world = await startWorld();
      expect(await server.sql('TABLE map_cell')).toEqual([]);
      for (const [steps, views] of script) {
        for (const next of steps) await world.take(next);
        await Promise.all(
          world.watchers.flatMap((viewer) =>
            views.map((view) => checkMap(viewer, world.postsFor(viewer, view), view)),
          ),
        );
      }
    }),
    { seed: 6, numRuns: 12, endOnFailure: true },
  );
  expect(Math.min(seen.pins, seen.clusters)).toBeGreaterThan(30);
});
