import { generateKeyPairSync } from 'node:crypto';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { DAY, MINUTE, ok, refusal, useTestServer } from './support';

const server = useTestServer();
const present = (identity) => server.anonymous.post('/auth/session', identity);
const identify = (claims = {}) => server.issuer.identify('someone', 'apple', claims);

describe('signing in is refused', () => {
  const REJECTED = '401 identity_rejected';

  test.each([
    ['from another issuer', { iss: 'https://elsewhere.invalid' }],
    ['for another app', { aud: 'another-app' }],
    ['that has expired', { exp: Math.floor((Date.now() - 6 * MINUTE) / 1000) }],
    ['that never expires', { exp: undefined }],
    ['about nobody', { sub: '' }],
    ['made for another nonce', { nonce: 'another' }],
    ['made for no nonce, when one is given', { nonce: undefined }],
  ])('with a token %s', async (_, claims) => {
    expect(await refusal(present(await identify(claims)))).toBe(REJECTED);
  });

  test('with a token that the issuer did not sign', async () => {
    const identity = await identify();
    const claims = decodeJwt(identity.identityToken);
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    for (const identityToken of [
      await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
      new UnsecuredJWT(claims).encode(),
      'not-a-token',
    ]) {
      expect(await refusal(present({ ...identity, identityToken }))).toBe(REJECTED);
    }
  });

  test('with one platform’s token given as the other’s', async () => {
    expect(await refusal(present({ ...(await identify()), provider: 'google' }))).toBe(REJECTED);
  });

  test('with a token that has been used, however its nonce is given', async () => {
    const identity = await identify();
    const replies = await Promise.all([present(identity), present(identity)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);

    await server.runJob('delete-expired-sessions');
    for (const nonce of [identity.nonce, decodeJwt(identity.identityToken).nonce, undefined]) {
      expect(await refusal(present({ ...identity, nonce }))).toBe(REJECTED);
    }
  });

  test('for now, without blaming the token, while the issuer’s keys can’t be fetched', async () => {
    const identity = await identify();
    vi.spyOn(server.context.issuers[0], 'keys').mockRejectedValueOnce(new TypeError('no route'));
    expect(await refusal(present(identity))).toBe('503 unavailable');
    expect((await present(identity)).status).toBe(200);
  });
});

describe('a session', () => {
  test('starts without a profile, and a second device finds the one made since', async () => {
    const signIn = async () =>
      ok(present(await ok(server.anonymous.post('/dev/identity', { subject: 'ada' }))));
    const first = await signIn();
    expect(first.profile).toBeNull();
    await ok(server.as(first.token).post('/me', { displayName: 'Ada', ageConfirmed: true }));

    const second = await signIn();
    expect(second.profile).toMatchObject({ id: first.accountId, displayName: 'Ada' });
    expect(second.token).not.toBe(first.token);
  });

  test('needs no nonce where the platform gives none, and is that platform’s account', async () => {
    const { identityToken } = await server.issuer.identify('bo', 'google', { nonce: undefined });
    const onGoogle = await ok(present({ provider: 'google', identityToken }));
    expect(onGoogle.accountId).not.toBe((await server.signIn('bo')).id);
  });

  test('is stored as a hash', async () => {
    const { id, token } = await server.signIn();
    const stored = await server.sql(
      'SELECT token_hash = sha256($2) AS hashed FROM session WHERE profile_id = $1',
      [id, Buffer.from(token)],
    );
    expect(stored).toEqual([{ hashed: true }]);
  });

  test('ends at sign-out, on that device alone', async () => {
    const phone = await server.watcher();
    const tablet = await server.signIn(phone.subject);
    expect((await phone.delete('/auth/session')).status).toBe(204);
    expect(await refusal(phone.get('/me'))).toBe('401 signed_out');
    expect((await tablet.get('/me')).status).toBe(200);
  });

  test('lives while it is used, and otherwise expires and is cleaned up', async () => {
    const [regular, absent] = [await server.watcher(), await server.watcher()];
    for (let season = 0; season < 3; season++) {
      server.clock.advance(200 * DAY);
      expect((await regular.get('/me')).status).toBe(200);
    }
    expect(await refusal(absent.get('/me'))).toBe('401 signed_out');

    await server.runJob('delete-expired-sessions');
    expect(await server.sql('SELECT profile_id FROM session')).toEqual([
      { profile_id: regular.id },
    ]);
    expect(await server.sql('SELECT FROM spent_nonce')).toEqual([]);
  });
});
