import { endpoints } from '@nestwick/contract';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { ok, useTestServer } from './support';
import {
  ask,
  mute,
  report,
  reportByAll,
  rule,
  say,
  setStatus,
  watchers,
  withoutGazetteer,
} from './support/social';
import { listen } from './support/sockets';

const VIEWERS = [
  'owner',
  'bond',
  'former bond',
  'pending',
  'stranger',
  'muter',
  'suspended',
  'moderator',
];

// A column for each viewer above: E sees the exact spot, R the rounded one, and - nothing.
const POSTS = [
  ['E E E E E - - E', 'public and exact', { visibility: 'public', coarsePublic: false }],
  ['E R R R R - - R', 'public and coarse', { visibility: 'public' }],
  ['E E - - - - - -', 'bonds only', { visibility: 'bonds' }],
  ['E R - - - - - -', 'bonds only, once coarse', { visibility: 'bonds', coarsePublic: true }],
  ['E - - - - - - -', 'public and hidden', { visibility: 'public' }, 'hide'],
  ['E - - - - - - -', 'bonds only and hidden', { visibility: 'bonds' }, 'hide'],
  ['E - - - - - - -', 'public, by a suspended owner', { visibility: 'public' }, 'suspend'],
  ['E - - - - - - -', 'bonds only, by a suspended owner', { visibility: 'bonds' }, 'suspend'],
].map(([row, name, fields, ruling], index) => ({
  name,
  row: row.split(' '),
  fields,
  ruling,
  index,
}));

const push = { register: async () => {}, send: vi.fn(async () => {}) };
const server = useTestServer({ ...withoutGazetteer, push });

async function gatherViewers() {
  const [owner, bond, former, pending, stranger, muter, suspended] = await watchers(server, 7);
  for (const friend of [bond, muter, suspended]) await server.bond(owner, friend);
  const ended = await ok(ask(former, owner));
  await ok(owner.post(`/bonds/${ended.id}/accept`));
  await ok(ask(pending, owner));
  const moderator = await server.watcher({ moderator: true });

  async function fallOut() {
    await ok(owner.post(`/bonds/${ended.id}/remove`));
    await ok(mute(muter, owner));
    await setStatus(server, suspended, 'suspended');
  }
  return { all: [owner, bond, former, pending, stranger, muter, suspended, moderator], fallOut };
}

/** Every route whose reply can hold a post. */
const showingRoutes = (post) => {
  const bbox = `bbox=${post.lng - 0.02},${post.lat - 0.02},${post.lng + 0.02},${post.lat + 0.02}`;
  return {
    getPost: `/posts/${post.id}`,
    getMarkers: `/posts?${bbox}`,
    listPostsInView: `/posts/in-view?${bbox}`,
    listFeed: '/feed',
    listWatcherPosts: `/profiles/${post.ownerId}/posts`,
    listMyPosts: '/me/posts',
  };
};

test('the table covers every route that reads posts', () => {
  const readsPosts = ({ method, response }) =>
    method === 'get' && JSON.stringify(response?.toJSONSchema() ?? {}).includes('"species"');
  const routes = Object.keys(endpoints).filter((name) => readsPosts(endpoints[name]));
  expect(routes.sort()).toEqual(Object.keys(showingRoutes({})).sort());
});

describe.each(POSTS)('a post that is $name', ({ row, fields, ruling, index }) => {
  const exact = { lat: Number(`${35 + index}.123456`), lng: -100.654321 };
  const rounded = { lat: Number(`${35 + index}.12`), lng: -100.65 };
  let viewers, post, comment;

  beforeAll(async () => {
    const { all, fallOut } = await gatherViewers();
    const [owner, bond] = (viewers = all);
    post = await owner.savePost({ ...exact, ...fields });
    comment = await ok(say(bond, post));
    await fallOut();
    if (ruling) await ok(rule(all.at(-1), await ok(report(bond, 'post', post)), ruling));
  });

  describe.each(VIEWERS)('for the %s', (role) => {
    const column = VIEWERS.indexOf(role);
    const spot = { E: exact, R: rounded }[row[column]];
    const isOwner = role === 'owner';
    const isSuspended = role === 'suspended' || (isOwner && ruling === 'suspend');

    test(spot ? `shows at ${spot.lat}, ${spot.lng}` : 'shows nowhere', async () => {
      const routes = showingRoutes(post);
      const [forOwner, forBond] = ['owner', 'bond'].map((only) =>
        role === only ? spot : undefined,
      );
      const due = [
        [routes.getPost, spot],
        [routes.listFeed, forBond],
        [routes.listWatcherPosts, forOwner ?? forBond],
        [routes.listMyPosts, forOwner],
        ...[routes.getMarkers, routes.listPostsInView].flatMap((path) => [
          [path, spot],
          [`${path}&from=bonds`, forBond],
          [`${path}&from=mine`, forOwner],
        ]),
      ];

      for (const [path, point] of due) {
        const { status, body } = await viewers[column].get(path);
        const shown = body.items ?? body.pins?.concat(body.clusters) ?? (body.id ? [body] : []);
        expect(status, path).toBeOneOf([200, isSuspended ? 403 : 200, 404]);
        expect(shown, path).toMatchObject(point ? [{ id: post.id, ...point }] : []);
        if (point !== exact) expect(JSON.stringify(body), path).not.toMatch(/\.1234|\.6543/);
      }
    });

    test(spot && !isSuspended ? 'takes likes, comments and reports' : 'takes nothing', async () => {
      const viewer = viewers[column];
      const path = `/posts/${post.id}`;
      const unless = (allowed) => (isSuspended ? 403 : spot ? allowed : 404);
      const attempts = {
        like: [viewer.post(`${path}/like`), 200],
        unlike: [viewer.delete(`${path}/like`), 200],
        readComments: [viewer.get(`${path}/comments`), 200],
        comment: [say(viewer, post), 201],
        reply: [say(viewer, post, 'Yes', { parentId: comment.id }), 201],
        reportComment: [report(viewer, 'comment', comment), role === 'bond' ? 400 : 201],
        edit: [viewer.patch(path, { notes: 'Edited' }), isOwner ? 200 : 403],
        ...(!isOwner && { delete: [viewer.delete(path), 403] }),
        ...(column > 1 && { deleteComment: [viewer.delete(`/comments/${comment.id}`), 403] }),
      };
      for (const [name, [call, allowed]] of Object.entries(attempts)) {
        expect((await call).status, name).toBe(unless(allowed));
      }

      if (!isOwner) expect((await viewer.tryPost({ id: post.id })).body).not.toHaveProperty('lat');
      const reported = await report(viewer, 'post', post);
      expect(reported.status).toBe(unless(isOwner ? 400 : 201));
      if (reported.status === 201) await ok(rule(viewers.at(-1), reported.body, 'dismiss'));
    });
  });
});

test.each(POSTS.filter(({ ruling }) => !ruling))(
  'events and pushes on a post that is $name reach its owner alone, with ids alone',
  async ({ fields }) => {
    const { all, fallOut } = await gatherViewers();
    const [owner, bond, former] = all;
    const friends = await watchers(server, 3);
    for (const friend of friends) await server.bond(owner, friend);
    const post = await owner.savePost(fields);
    const { id: parentId } = await ok(say(former, post));
    await Promise.all(all.map((it) => ok(it.patch('/me', { pushOptIn: true, pushToken: it.id }))));
    const [owners, ...others] = await Promise.all(all.map((viewer) => listen(server, viewer)));
    await fallOut();
    push.send.mockClear();

    const ids = { postId: post.id, commentId: (await ok(say(bond, post, 'Yes', { parentId }))).id };
    await reportByAll(friends, post);

    expect(await owners.heard()).toEqual([
      { name: 'comment:new', ...ids },
      { name: 'post:hidden', postId: post.id },
    ]);
    await setStatus(server, all[VIEWERS.indexOf('suspended')], 'active');
    for (const { heard } of others) expect(JSON.stringify(await heard())).not.toContain(post.id);
    expect(push.send.mock.calls).toEqual([
      [
        owner.id,
        'comment:new',
        { token: owner.id, text: 'A Watcher commented on your post.', ids },
      ],
    ]);
  },
);
