import { errorBodySchema } from '@nestwick/contract';
import { describe, expect, test, vi } from 'vitest';
import { ok, refusal, useTestServer } from './support';

const server = useTestServer({ rateLimits: { deletePost: { calls: 2, minutes: 10 } } });

describe('a request that can’t be read is refused in the usual form', () => {
  test.each([
    ['broken JSON', 'PATCH', '/me', '{"bio":', 400],
    ['a form in place of JSON', 'PATCH', '/me', 'bio=hello', 400],
    ['a list in place of an object', 'PATCH', '/me', '[]', 400],
    ['too large a body', 'PATCH', '/me', JSON.stringify({ bio: 'x'.repeat(200_000) }), 413],
    ['a broken escape in the path', 'GET', '/posts/%E0%A4%A', undefined, 400],
    ['an unknown path', 'GET', '/nests', undefined, 404],
  ])('%s', async (_, method, path, body, status) => {
    const headers = { authorization: `Bearer ${(await server.watcher()).token}` };
    const reply = await fetch(server.url + path, { method, headers, body });
    expect(reply.status).toBe(status);
    expect(errorBodySchema.safeParse(await reply.json()).success).toBe(true);
  });
});

test('a watcher over a rate limit is told when to retry, and nobody else is held up', async () => {
  const [hasty, other] = [await server.watcher(), await server.watcher()];
  const path = `/posts/${hasty.id}`;
  await hasty.delete(path);
  await hasty.delete(path);

  const { status, headers } = await hasty.delete(path);
  expect(status).toBe(429);
  expect(Number(headers['retry-after'])).toBeGreaterThan(500);
  expect(await refusal(other.delete(path))).toBe('404 not_found');
});

test('logs hold no coordinates, tokens or text, even of a row that the database refused', async () => {
  const watcher = await server.watcher();
  await ok(watcher.get('/posts?bbox=-97.7729,30.2669,-97.7728,30.267'));
  await server.sql(`ALTER TABLE post ADD CONSTRAINT no_hollows CHECK (notes NOT LIKE '%hollow%')`);
  expect(await refusal(watcher.tryPost({ notes: 'In the old hollow' }))).toBe('500 server_fault');

  await vi.waitFor(() => expect(server.logLines.join()).toContain('"route":"/posts","status":500'));
  const log = server.logLines.join();
  expect(log).toContain('no_hollows');
  for (const secret of ['30.26', '97.77', '30266962', watcher.token, 'old hollow']) {
    expect(log).not.toContain(secret);
  }
});
