import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { endpoints, LIMITS } from '@nestwick/contract';
import { describe, expect, test } from 'vitest';
import { RATE_LIMITS } from '../src/http/rateLimits';
import { ok, useTestServer } from './support';
import { makePhoto, upload } from './support/media';
import { withoutGazetteer } from './support/social';

const server = useTestServer({ ...withoutGazetteer, rateLimits: RATE_LIMITS, proxyHops: 1 });

/** Sends `start` of a body, and gives the reply without waiting to send more. */
async function replyTo(path: string, headers, start) {
  const authorization = `Bearer ${(await server.watcher()).token}`;
  const sending = request(server.url + path, {
    method: 'POST',
    headers: { authorization, 'content-length': Buffer.byteLength(start), ...headers },
  });
  sending.write(start);
  const [reply] = await once(sending, 'response');
  const body = await json(reply).catch(() => undefined);
  sending.destroy();
  return `${reply.statusCode} ${body?.error.code}`;
}

describe('a body', () => {
  test.each([
    ['/auth/session', 'application/json'],
    ['/media', 'multipart/form-data; boundary=x'],
  ])('that is too large for %s is refused before it has arrived', async (path, type) => {
    const headers = { 'content-type': type, 'content-length': 500_000_000 };
    expect(await replyTo(path, headers, '--x')).toBe('413 too_large');
  });

  test('that is small only until it is unpacked is refused', async () => {
    const packed = gzipSync(JSON.stringify({ message: ' '.repeat(20_000_000) }));
    expect(await replyTo('/support', { 'content-encoding': 'gzip' }, packed)).toBe('413 too_large');
  });

  test('has room for the longest text in its longest spelling', async () => {
    const body = `{"message": "${'\\ud83e\\udeba'.repeat(LIMITS.supportMessage)}"}`;
    expect(await replyTo('/support', {}, body)).toMatch(/^204/);
  });
});

describe('a rate limit', () => {
  async function useUp(name: string, client, headers?) {
    const call = () => client.post(endpoints[name].path, {}, headers);
    for (let count = 0; count < RATE_LIMITS[name].calls; count++) {
      expect((await call()).status).toBe(400);
    }
    return call();
  }

  test.each(['uploadMedia', 'createComment', 'requestBond', 'createReport', 'writeToSupport'])(
    'stops %s at its stated count, and says for how long',
    async (name) => {
      const { status, headers, body } = await useUp(name, await server.watcher());
      expect([status, body.error.code]).toEqual([429, 'too_fast']);
      expect(Math.ceil(headers['retry-after'] / 60)).toBe(RATE_LIMITS[name].minutes);
    },
  );

  test('counts sign-ins by the address that the proxy saw, whatever the client claims', async () => {
    const from = (addresses) => ({ 'x-forwarded-for': addresses });
    const statusFrom = async (addresses) =>
      (await server.anonymous.post('/auth/session', {}, from(addresses))).status;

    await useUp('startSession', server.anonymous, from('192.0.2.1'));
    expect(await statusFrom('192.0.2.2, 192.0.2.1')).toBe(429);
    expect(await statusFrom('192.0.2.2')).toBe(400);
  });

  test('lets a day’s 200 queued posts through at once', { timeout: 180_000 }, async () => {
    const watcher = await server.watcher({ premium: true });
    const photo = await makePhoto(16, 16);
    for (let count = 0; count < 200; count++) {
      const { key } = await ok(upload(watcher, photo));
      await watcher.savePost({ photoKey: key });
    }
    expect(await ok(watcher.get('/me'))).toMatchObject({ postCount: 200 });
  });
});
