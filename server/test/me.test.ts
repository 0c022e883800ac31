import { profileSchema } from '@nestwick/contract';
import { describe, expect, test } from 'vitest';
import { ok, refusal, useTestServer } from './support';

const server = useTestServer();
const ADA = { displayName: 'Ada', ageConfirmed: true };

describe('onboarding', () => {
  test.each([
    [{ ageConfirmed: false }, 'ageConfirmed'],
    [{ ageConfirmed: undefined }, 'ageConfirmed'],
    [{ displayName: ' A ' }, 'displayName'],
    [{ bio: 'x'.repeat(281) }, 'bio'],
  ])('is refused with %j', async (fields, field) => {
    const { status, body } = await (await server.signIn()).post('/me', { ...ADA, ...fields });
    expect([status, body.error.field]).toEqual([400, field]);
  });

  test('comes before everything else, and happens once', async () => {
    const account = await server.signIn();
    expect(await refusal(account.get('/me'))).toBe('404 profile_required');
    expect(await refusal(account.get('/posts?bbox=0,0,1,1'))).toBe('403 profile_required');

    const photoKey = await account.mediaKey();
    const profile = await ok(account.post('/me', { ...ADA, photoKey, role: 'moderator' }));
    expect(profileSchema.strict().parse(profile)).toMatchObject({
      ...{ id: account.id, displayName: 'Ada', role: 'user', isPremium: false, postCount: 0 },
      photoUrl: expect.stringContaining(photoKey),
    });
    expect(await refusal(account.post('/me', ADA))).toBe('409 profile_exists');
  });
});

describe('editing a profile', () => {
  test('is refused with someone else’s photo', async () => {
    const [watcher, other] = [await server.watcher(), await server.watcher()];
    const photoKey = await other.mediaKey();
    expect(await refusal(watcher.patch('/me', { photoKey }))).toBe('400 unknown_media');
  });

  test('changes the given fields, and none that isn’t the watcher’s to set', async () => {
    const watcher = await server.watcher({ bio: 'Owls, mostly' });
    const before = await ok(watcher.patch('/me', { photoKey: await watcher.mediaKey() }));
    const displayName = '🦉'.repeat(40);
    const changes = { displayName, role: 'moderator', isPremium: true };
    expect(await ok(watcher.patch('/me', changes))).toEqual({ ...before, displayName });

    const cleared = await ok(watcher.patch('/me', { bio: '', photoKey: null }));
    expect(cleared).toMatchObject({ displayName, bio: '', photoUrl: null });
  });
});

describe('a push token', () => {
  const optIn = (watcher, pushToken) => ok(watcher.patch('/me', { pushOptIn: true, pushToken }));
  const tokenOf = async ({ id }) =>
    (await server.sql('SELECT push_token FROM profile WHERE id = $1', [id]))[0].push_token;

  test('goes when its own device signs out, and not when another does', async () => {
    const phone = await server.watcher();
    await optIn(phone, 'phone-token');
    await ok((await server.signIn(phone.subject)).delete('/auth/session'));
    expect(await tokenOf(phone)).toBe('phone-token');

    await ok(phone.delete('/auth/session'));
    expect(await tokenOf(phone)).toBeNull();
  });

  test('belongs to the last account that registered it, until that opts out', async () => {
    const [seller, buyer] = [await server.watcher(), await server.watcher()];
    await optIn(seller, 'sold-phone');
    await optIn(buyer, 'sold-phone');
    expect([await tokenOf(seller), await tokenOf(buyer)]).toEqual([null, 'sold-phone']);

    await ok(buyer.patch('/me', { pushOptIn: false }));
    expect(await tokenOf(buyer)).toBeNull();
  });
});
