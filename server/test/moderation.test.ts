import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { endpoints } from '@nestwick/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { parseCommand, runCommand } from '../src/moderation/operatorCommands';
import { allPages, ok, refusal, useTestServer } from './support';
import { report, reportByAll, rule, say, watchers, withoutGazetteer } from './support/social';

const server = useTestServer(withoutGazetteer);

let moderator, owner, reporters, ann, post;
beforeEach(async () => {
  await server.sql('DELETE FROM report');
  moderator = await server.watcher({ moderator: true });
  [owner, ...reporters] = await watchers(server, 4);
  [ann] = reporters;
  post = await owner.savePost({ visibility: 'public', notes: 'Eggs for sale' });
});

const queue = () => allPages(moderator, '/moderation/reports?limit=2');
const statusOf = async (saved) => (await ok(owner.get(`/posts/${saved.id}`))).status;

describe('refused', () => {
  test('a report on oneself, on what the reporter can’t see, or with no reason', async () => {
    const secret = await owner.savePost();
    const secretComment = await ok(say(owner, secret));

    expect(await refusal(report(owner, 'post', post))).toBe('400 self_report');
    expect(await refusal(report(ann, 'profile', ann))).toBe('400 self_report');
    expect(await refusal(report(ann, 'post', secret))).toBe('404 not_found');
    expect(await refusal(report(ann, 'comment', secretComment))).toBe('404 not_found');
    expect(await refusal(report(ann, 'profile', post))).toBe('404 not_found');
    expect(await refusal(report(ann, 'post', post, { reason: 'dull' }))).toBe('400 invalid');
  });

  test('the queue and its rulings, to anyone but a moderator', async () => {
    const filed = await ok(report(ann, 'post', post));
    expect(await refusal(ann.get('/moderation/reports'))).toBe('403 moderators_only');
    for (const action of ['dismiss', 'hide', 'suspend']) {
      expect(await refusal(rule(ann, filed, action))).toBe('403 moderators_only');
    }
  });

  test('a second ruling, a ruling on nothing, and clearing or suspending oneself', async () => {
    const filed = await ok(report(ann, 'post', post));
    const both = await Promise.all(['dismiss', 'hide'].map((it) => rule(moderator, filed, it)));
    expect(both.map(({ status }) => status).sort()).toEqual([204, 409]);

    expect(await refusal(rule(moderator, { id: randomUUID() }, 'hide'))).toBe('404 not_found');
    const onModerator = await ok(report(ann, 'profile', moderator));
    for (const action of ['dismiss', 'hide', 'suspend']) {
      expect(await refusal(rule(moderator, onModerator, action))).toBe('403 not_yours');
    }
  });
});

describe('a post hides itself', () => {
  test('at the third reporter, not the third report', async () => {
    await reportByAll([ann, ann, ann, reporters[1]], post);
    expect(await statusOf(post)).toBe('active');

    await ok(report(reporters[2], 'post', post));
    expect(await statusOf(post)).toBe('hidden');
    expect(await queue()).toMatchObject([{ reportCount: 3, preview: { hidden: true } }]);
  });

  test('also when the three report at once, until Dismiss restores it', async () => {
    for (let round = 0; round < 5; round++) {
      const [filed] = await reportByAll(reporters, post);
      expect(await statusOf(post)).toBe('hidden');

      await ok(rule(moderator, filed, 'dismiss'));
      expect([await statusOf(post), await queue()]).toEqual(['active', []]);
    }
    await ok(report(ann, 'post', post));
    expect(await statusOf(post)).toBe('active');
  });
});

test('the queue has one case a target, oldest first, with a preview and no position', async () => {
  const comment = await ok(say(owner, post, 'Rude words'));
  await ok(report(ann, 'post', post, { reason: 'illegal', note: 'Selling eggs' }));
  await ok(report(ann, 'comment', comment));
  await ok(report(ann, 'profile', owner));
  await ok(report(reporters[1], 'post', post));

  const cases = await queue();
  expect(cases).toMatchObject([
    {
      targetId: post.id,
      reportCount: 2,
      reasons: ['illegal', 'spam'],
      notes: ['Selling eggs'],
      preview: { title: 'American Robin', text: 'Eggs for sale', thumbUrl: expect.any(String) },
    },
    { targetType: 'comment', reportCount: 1, preview: { text: 'Rude words' } },
    { targetType: 'profile', preview: { author: { id: owner.id } } },
  ]);
  expect(JSON.stringify(cases)).not.toMatch(/"lat"|-97\.7/);
});

test('Hide content leaves a post or a comment to its author alone', async () => {
  const comment = await ok(say(ann, post));
  const commentsFor = (watcher) => allPages(watcher, `/posts/${post.id}/comments`);
  await ok(rule(moderator, await ok(report(owner, 'comment', comment)), 'hide'));
  expect(await commentsFor(owner)).toEqual([]);
  expect(await commentsFor(ann)).toMatchObject([{ status: 'hidden' }]);

  await ok(rule(moderator, await ok(report(ann, 'post', post)), 'hide'));
  expect(await refusal(ann.get(`/posts/${post.id}`))).toBe('404 not_found');
  const edited = await ok(owner.patch(`/posts/${post.id}`, { notes: '', status: 'active' }));
  expect(edited).toMatchObject({ status: 'hidden', commentCount: 0 });
});

test('a suspended account can read its journal, write to support and leave, and no more', async () => {
  await ok(rule(moderator, await ok(report(ann, 'post', post)), 'suspend'));
  expect(await refusal(ann.get(`/posts/${post.id}`))).toBe('404 not_found');

  const closed = Object.values(endpoints).filter(({ access }) => access === 'active');
  for (const { method, path } of closed) {
    const call = owner.send(method.toUpperCase(), path.replace(/:\w+/, post.id));
    expect(await refusal(call), path).toBe('403 suspended');
  }
  expect(await ok(owner.get('/me'))).toMatchObject({ status: 'suspended' });
  expect(await allPages(owner, '/me/posts')).toMatchObject([{ id: post.id }]);
  await ok(owner.post('/support', { message: 'Please look again.' }));
  await ok(owner.delete('/me'));
});

describe('the operator’s command', () => {
  const operate = async (...words) => runCommand(server.context.pool, parseCommand(words));

  test('explains a mistake', async () => {
    await expect(operate('promote', ann.id)).rejects.toThrow('Usage');
    await expect(operate('grant-moderator')).rejects.toThrow('Usage');
    await expect(operate('grant-moderator', 'A Watcher')).rejects.toThrow('No watcher has the id');
  });

  test('finds an id, removes the role and lifts a suspension', async () => {
    const { id } = await server.watcher({ displayName: 'Zoë Finch' });
    expect(await operate('find', 'zoe', 'f')).toBe(`${id}  user       active     "Zoë Finch"`);

    await ok(rule(moderator, await ok(report(ann, 'profile', owner)), 'hide'));
    expect(await operate('list')).toContain(`${owner.id}  user       suspended`);
    await operate('lift-suspension', owner.id);
    expect((await ann.get(`/posts/${post.id}`)).status).toBe(200);

    await operate('remove-moderator', moderator.id);
    expect(await refusal(moderator.get('/moderation/reports'))).toBe('403 moderators_only');
  });

  test('grants the role with DATABASE_URL as its only setting', async () => {
    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/operator.ts', 'grant-moderator', ann.id],
      { env: { DATABASE_URL: server.scratch.databaseUrl } },
    );
    expect((await ann.get('/moderation/reports')).status).toBe(200);
  });
});
