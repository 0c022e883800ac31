import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { allPages, ok, refusal, useTestServer } from './support';
import { miscounted, mute, say, setStatus, watchers, withoutGazetteer } from './support/social';

const server = useTestServer(withoutGazetteer);

let owner, ann, ben, post;
beforeEach(async () => {
  [owner, ann, ben] = await watchers(server, 3);
  post = await owner.savePost({ visibility: 'public' });
});

const reply = (author, parent, body = 'Agreed.') =>
  say(author, post, body, { parentId: parent.id });
const remove = (watcher, comment) => watcher.delete(`/comments/${comment.id}`);

/** The bodies that a watcher reads, checked against the count that the post shows them. */
async function thread(watcher, limit = 20) {
  const comments = await allPages(watcher, `/posts/${post.id}/comments?limit=${limit}`);
  expect((await ok(watcher.get(`/posts/${post.id}`))).commentCount).toBe(comments.length);
  return comments.map(({ body }) => body);
}

describe('a comment is refused', () => {
  test('when blank or over 1000 characters', async () => {
    expect(await refusal(say(ann, post, ' \n '))).toBe('400 invalid');
    expect(await refusal(say(ann, post, '🐦'.repeat(1001)))).toBe('400 invalid');
    expect((await say(ann, post, '🐦'.repeat(1000))).status).toBe(201);
  });

  test('as a reply to a reply, or to a comment on another post, by the database too', async () => {
    const answer = await ok(reply(ben, await ok(say(ann, post))));
    const elsewhere = await ok(say(ann, await owner.savePost({ visibility: 'public' })));

    expect(await refusal(reply(ann, answer))).toBe('400 reply_too_deep');
    expect(await refusal(reply(ann, elsewhere))).toBe('404 not_found');
    for (const parent of [answer, elsewhere]) {
      const insert = server.sql(
        `INSERT INTO comment (post_id, author_id, parent_id, body) VALUES ($1, $2, $3, 'x')`,
        [post.id, ann.id, parent.id],
      );
      await expect(insert).rejects.toThrow('one_reply_level_on_one_post');
    }
  });

  test('under the id of someone else’s', async () => {
    const { id } = await ok(say(ann, post));
    expect(await refusal(say(ben, post, 'Mine now.', { id }))).toBe('409 id_taken');
  });
});

test('only its author or the post’s owner deletes a comment, and its replies go too', async () => {
  const [first, second] = [await ok(say(ann, post, 'One')), await ok(say(ann, post, 'Two'))];
  await ok(reply(ben, first));

  expect(await refusal(remove(ben, first))).toBe('403 not_yours');
  await ok(remove(ann, first));
  expect(await thread(ben)).toEqual(['Two']);
  await ok(remove(owner, second));
  expect(await thread(ben)).toEqual([]);
  expect(await refusal(remove(ann, first))).toBe('404 not_found');
});

test('a comment sent again after a lost reply is stored once', async () => {
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => ok(say(ann, post, 'Once', { id }))));
  expect(await thread(owner)).toEqual(['Once']);
});

test('replies follow their comment, at every page size', async () => {
  const [first, second] = [await ok(say(ann, post, '1')), await ok(say(ben, post, '2'))];
  await ok(reply(owner, second, '2a'));
  await ok(reply(ben, first, '1a'));
  await ok(reply(ann, first, '1b'));

  for (const limit of [1, 2, 5]) {
    expect(await thread(ann, limit)).toEqual(['1', '1a', '1b', '2', '2a']);
  }
});

test('a mute or a suspension takes a watcher’s comments away, but not the replies', async () => {
  await ok(reply(owner, await ok(say(ben, post, 'By Ben')), 'To Ben'));

  await ok(mute(ann, ben));
  expect(await thread(ann)).toEqual(['To Ben']);
  expect(await thread(owner)).toEqual(['By Ben', 'To Ben']);

  await setStatus(server, ben, 'suspended');
  expect([await thread(owner), await thread(ann)]).toEqual([['To Ben'], ['To Ben']]);
  await setStatus(server, ben, 'active');
  expect(await thread(owner)).toEqual(['By Ben', 'To Ben']);
});

test('a like counts once, however often it is sent or taken back', async () => {
  const path = `/posts/${post.id}/like`;
  expect(await ok(ann.delete(path))).toEqual({ likeCount: 0, likedByMe: false });
  await Promise.all([ann, ann, ann, ben].map((watcher) => ok(watcher.post(path))));
  expect(await ok(ann.get(`/posts/${post.id}`))).toMatchObject({ likeCount: 2, likedByMe: true });

  await ok(ann.delete(path));
  expect(await ok(ann.delete(path))).toEqual({ likeCount: 1, likedByMe: false });
});

test('counts stay right while a crowd likes, comments, deletes and leaves at once', async () => {
  const crowd = await watchers(server, 12);
  const doomed = await ok(say(owner, post));

  const replies = await Promise.all(
    crowd.flatMap((watcher, index) => [
      watcher.post(`/posts/${post.id}/like`),
      say(watcher, post),
      reply(watcher, doomed),
      ...(index % 2 ? [watcher.delete(`/posts/${post.id}/like`)] : []),
      ...(index % 4 ? [] : [watcher.delete('/me')]),
      ...(index === 6 ? [remove(owner, doomed)] : []),
    ]),
  );

  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await thread(owner)).toHaveLength(9);
  expect(await miscounted(server)).toEqual([]);
});
