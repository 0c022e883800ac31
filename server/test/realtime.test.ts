import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY, ok, startTestServer, useTestServer } from './support';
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
import { listen, openSocket, SOON } from './support/sockets';

const push = { register: vi.fn(async () => {}), send: vi.fn(async () => {}) };
const server = useTestServer({ ...withoutGazetteer, push });

let ann, ben, post;
beforeEach(async () => {
  vi.clearAllMocks();
  ann = await server.watcher({ displayName: 'Ann' });
  ben = await server.watcher({ displayName: 'Ben' });
  post = await ann.savePost({ visibility: 'public' });
});

const optIn = (watcher) =>
  ok(watcher.patch('/me', { pushOptIn: true, pushToken: `phone-${watcher.id}` }));
const pushes = () => push.send.mock.calls.map(([userId, type, { text }]) => [userId, type, text]);
const expectDropped = ({ socket }) => expect.poll(() => socket.connected, SOON).toBe(false);

describe('a socket', () => {
  test('is refused without a live session, to the suspended, and over long polling', async () => {
    await setStatus(server, ben, 'suspended');
    for (const auth of [{}, { token: 'made-up' }, { token: { id: ann.id } }]) {
      await expect(openSocket(server.url, auth)).rejects.toThrow('signed_out');
    }
    await expect(listen(server, ben)).rejects.toThrow('suspended');
    const polling = openSocket(server.url, { token: ann.token }, { transports: ['polling'] });
    await expect(polling).rejects.toThrow('poll error');
  });

  test('can’t choose its room', async () => {
    const eve = await listen(server, await server.watcher());
    eve.socket.emit('join', `account:${ann.id}`);
    await ok(say(ben, post));
    expect(await eve.heard()).toEqual([]);
  });

  test('goes with its session, and the watcher’s other device stays until deletion', async () => {
    const tablet = await server.signIn(ann.subject);
    const [onPhone, onTablet] = [await listen(server, ann), await listen(server, tablet)];

    await ok(ann.delete('/auth/session'));
    await expectDropped(onPhone);
    await ok(say(ben, post));
    expect(await onTablet.heard()).toMatchObject([{ name: 'comment:new' }]);

    await ok(tablet.delete('/me'));
    await expectDropped(onTablet);
  });

  test('goes with a suspension', async () => {
    const anns = await listen(server, ann);
    const moderator = await server.watcher({ moderator: true });
    await ok(rule(moderator, await ok(report(ben, 'post', post)), 'suspend'));
    await expectDropped(anns);
  });
});

describe('events', () => {
  test('of a bond reach the other watcher alone', async () => {
    const [anns, bens] = [await listen(server, ann), await listen(server, ben)];
    const { id: bondId } = await ok(ask(ann, ben));
    await ok(ben.post(`/bonds/${bondId}/accept`));
    await ok(ann.post(`/bonds/${bondId}/remove`));

    expect(await anns.heard()).toEqual([{ name: 'bond:accepted', bondId, profileId: ben.id }]);
    expect(await bens.heard()).toEqual([
      { name: 'bond:request', bondId, profileId: ann.id },
      { name: 'bond:ended', bondId, profileId: ann.id },
    ]);
  });

  test('of a post reach its owner once each, and name no reporter', async () => {
    const anns = await listen(server, ann);
    const comment = await ok(say(ben, post));
    await ok(say(ben, post, comment.body, { id: comment.id }));
    const [filed] = await reportByAll(await watchers(server, 3), post);
    await ok(rule(await server.watcher({ moderator: true }), filed, 'hide'));

    expect(await anns.heard()).toEqual([
      { name: 'comment:new', postId: post.id, commentId: comment.id },
      { name: 'post:hidden', postId: post.id },
    ]);
  });

  test('and pushes never tell of one’s own actions, or of a muted watcher’s', async () => {
    await optIn(ann);
    const anns = await listen(server, ann);
    await ok(mute(ann, ben));
    await Promise.all([ok(say(ann, post)), ok(say(ben, post)), ok(ask(ben, ann))]);

    expect([await anns.heard(), pushes()]).toEqual([[], []]);
  });
});

describe('a push', () => {
  test('is not sent before opting in, after opting out or after signing out', async () => {
    await ok(say(ben, post));
    await optIn(ann);
    await ok(ann.patch('/me', { pushOptIn: false }));
    await ok(say(ben, post));
    await optIn(ann);
    await ok(ann.delete('/auth/session'));
    await ok(say(ben, post));

    expect(pushes()).toEqual([]);
  });

  test('is sent for a request, an acceptance, and a comment or reply on one’s post', async () => {
    await Promise.all([optIn(ann), optIn(ben)]);
    const bond = await ok(ask(ann, ben));
    await ok(ben.post(`/bonds/${bond.id}/accept`));
    const { id: parentId } = await ok(say(ben, post));
    await ok(say(ann, post, 'A reply to Ben, on a post that isn’t his.', { parentId }));
    await ok(say(ben, post, 'A reply on Ann’s post.', { parentId }));
    await ok(ben.post(`/bonds/${bond.id}/remove`));
    await reportByAll(await watchers(server, 3), post);

    expect(pushes()).toEqual([
      [ben.id, 'bond:request', 'Ann would like to bond with you.'],
      [ann.id, 'bond:accepted', 'Ben accepted your bond request.'],
      [ann.id, 'comment:new', 'Ben commented on your post.'],
      [ann.id, 'comment:new', 'Ben commented on your post.'],
    ]);
  });

  test('that fails or hangs holds no comment back', async () => {
    await optIn(ann);
    push.send.mockRejectedValueOnce(new Error('Down')).mockReturnValueOnce(new Promise(() => {}));
    expect([(await say(ben, post)).status, (await say(ben, post)).status]).toEqual([201, 201]);
  });
});

describe('with a second server', () => {
  let second;
  beforeEach(async () => {
    second = await startTestServer(withoutGazetteer, server.scratch);
    onTestFinished(() => second.close());
  });

  async function expectEventsToCross({ events }) {
    events.length = 0;
    const commentAndLook = () => say(ben, post).then(() => events[0]?.name);
    await expect.poll(commentAndLook, { ...SOON, interval: 100 }).toBe('comment:new');
  }

  test('events and sign-outs cross over', async () => {
    const anns = await listen(second, ann);
    await expectEventsToCross(anns);
    await ok(ann.delete('/auth/session'));
    await expectDropped(anns);
  });

  test('cut database connections are replaced, and sessions that ended unheard are dropped', async () => {
    const [anns, cals] = [await listen(second, ann), await listen(second, await server.signIn())];
    await expectEventsToCross(anns);
    await server.sql('UPDATE session SET expires_at = $1 WHERE profile_id <> ALL ($2)', [
      new Date(Date.now() - DAY),
      [ann.id, ben.id],
    ]);

    await server.sql(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );

    await expectDropped(cals);
    await expectEventsToCross(anns);
    const { pool } = second.context;
    await expect.poll(() => pool.totalCount - pool.idleCount, SOON).toBe(1);
  });

  test('the stand-in push service delivers to the device that holds the token', async () => {
    await optIn(ann);
    const phone = await openSocket(second.url, { token: `phone-${ann.id}` }, { path: '/dev/push' });
    await ok(ask(second.as(ben.token), ann));

    await expect
      .poll(() => phone.events, SOON)
      .toMatchObject([{ name: 'bond:request', text: 'Ben would like to bond with you.' }]);
  });
});
