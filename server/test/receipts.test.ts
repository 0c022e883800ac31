import { X509Certificate } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, test } from 'vitest';
import { signAsApple } from '../../dev/store/appleFormat';
import { MONTHLY, YEARLY } from '../../dev/store/catalogue';
import { createAppleSigner } from '../../dev/store/keys';
import { findById } from '../../dev/store/ledger';
import { DAY, ok, refusal, startTestServer, useTestServer } from './support';
import { entitlementOf, sendReceipt, storeOf, STORES } from './support/store';

const server = useTestServer();
const { buy, subscriber, cause, causeSilently } = storeOf(server);

const NOTHING = { isPremium: false, premiumUntil: null, subscription: null };

afterEach(() => {
  server.clock.reset();
  server.store.outages.clear();
});

describe('an Apple receipt unlocks nothing when it', () => {
  const signed = (payload) => signAsApple(server.store.shop.keys.apple, payload);

  /** A flawed chain under a root that the server does trust. */
  const signedUnderTrustedRoot = (flaws) => async (payload) => {
    const signer = await createAppleSigner(flaws);
    const root = new X509Certificate(Buffer.from(signer.chain[2], 'base64'));
    server.context.stores.apple.roots.push(root);
    return signAsApple(signer, payload);
  };

  const signedWithOwnKey = (chainOf) => async (payload) => {
    const own = await createAppleSigner();
    const chain = chainOf(own.chain, server.store.shop.keys.apple.chain);
    return signAsApple({ ...own, chain }, payload);
  };

  async function withLongerLife(payload) {
    const [header, , signature] = (await signed(payload)).split('.');
    const longer = JSON.stringify({ ...payload, expiresDate: payload.expiresDate + 365 * DAY });
    return [header, Buffer.from(longer).toString('base64url'), signature].join('.');
  }

  test.each([
    ['is no JWS', () => 'not-a-receipt', 'Invalid'],
    ['is unsigned', (payload) => new UnsecuredJWT(payload).encode(), 'x5c'],
    ['was changed after signing', withLongerLife, 'signature'],
    ['has a root of its own', signedWithOwnKey((own) => own), 'no trusted root'],
    ['shows the real chain over another key', signedWithOwnKey((_, real) => real), 'signature'],
    [
      'puts its own leaf on the real chain',
      signedWithOwnKey((own, real) => [own[0], real[1], real[2]]),
      'no trusted root',
    ],
    ['has an unmarked leaf', signedUnderTrustedRoot({ leaf: { marker: null } }), 'not the App'],
    [
      'has an unmarked intermediate',
      signedUnderTrustedRoot({ intermediate: { marker: null } }),
      'not the App',
    ],
    [
      'has an intermediate that is no authority',
      signedUnderTrustedRoot({ intermediate: { isAuthority: false } }),
      'no trusted root',
    ],
    [
      'was signed after its certificate ran out',
      signedUnderTrustedRoot({ leaf: { notAfter: new Date('2020-01-01') } }),
      'not valid at the time',
    ],
    ['is for another app', (real) => signed({ ...real, bundleId: 'com.other' }), 'another app'],
    ['is from Xcode', (real) => signed({ ...real, environment: 'Xcode' }), 'environment'],
    [
      'is from an environment that is not listed',
      (real) => signed({ ...real, environment: 'Production' }),
      'environment',
    ],
  ])('%s', async (_flaw, forge, loggedReason) => {
    const watcher = await server.watcher();
    const receipt = await forge(decodeJwt((await buy(watcher, 'apple')).receipt));

    const answer = await refusal(sendReceipt(watcher, { store: 'apple', receipt }));

    expect(answer).toBe('400 receipt_rejected');
    expect(await entitlementOf(watcher)).toEqual(NOTHING);
    expect(server.logLines.join()).toContain(loggedReason);
    expect(server.logLines.join()).not.toContain(receipt);
  });

  test('is for another product, or for a plan that was upgraded away', async () => {
    const watcher = await server.watcher();
    const real = decodeJwt((await buy(watcher, 'apple')).receipt);
    const send = async (changes) =>
      sendReceipt(watcher, { store: 'apple', receipt: await signed({ ...real, ...changes }) });

    expect(await refusal(send({ productId: 'stickers' }))).toBe('400 receipt_rejected');
    expect((await ok(send({ isUpgraded: true }))).isPremium).toBe(false);
  });
});

describe('a Google purchase', () => {
  const isAcknowledged = async ({ receipt }) =>
    (await findById(server.context.pool, receipt)).purchase.acknowledged;

  test.each(['made-up', '..', '../../../token', 'a?b#c', 'x'.repeat(20_000)])(
    'that Google never issued is refused (%#)',
    async (receipt) => {
      const watcher = await server.watcher();
      const answer = await refusal(sendReceipt(watcher, { store: 'google', receipt }));
      expect(answer).toBe('400 receipt_rejected');
    },
  );

  test('gives nothing until its pending payment goes through', async () => {
    const watcher = await server.watcher();
    const pending = await buy(watcher, 'google', { askForApproval: true });
    const early = sendReceipt(watcher, { store: 'google', receipt: pending.originalTransactionId });
    expect(await refusal(early)).toBe('400 receipt_rejected');

    await cause(pending, 'approve');
    expect((await entitlementOf(watcher)).isPremium).toBe(true);
  });

  test('is not called false while Google is down, and works afterwards', async () => {
    const watcher = await server.watcher();
    const purchase = await buy(watcher, 'google');
    server.store.outages.add('lookUp');
    expect(await refusal(sendReceipt(watcher, purchase))).toBe('503 store_unreachable');
    expect(server.logLines.join()).not.toContain(purchase.receipt);

    server.store.outages.clear();
    expect((await ok(sendReceipt(watcher, purchase))).isPremium).toBe(true);
    expect(await isAcknowledged(purchase)).toBe(true);
  });

  test('whose acknowledgement fails gives Premium, and is acknowledged later', async () => {
    server.store.outages.add('acknowledge');
    const { purchase: stuckAhead } = await subscriber('google');
    const { watcher, purchase } = await subscriber('google');
    expect((await entitlementOf(watcher)).isPremium).toBe(true);
    expect(await isAcknowledged(purchase)).toBe(false);

    server.store.outages.clear();
    server.store.outages.add(stuckAhead.receipt);
    await server.runJob('acknowledge-purchases');
    expect(await isAcknowledged(purchase)).toBe(true);
  });

  test('retires the token that it replaces, so a refund leaves nothing behind', async () => {
    const { watcher, purchase: monthly } = await subscriber('google', { productId: MONTHLY });
    const yearly = await buy(watcher, 'google');
    expect(yearly.receipt).not.toBe(monthly.receipt);

    await cause(yearly, 'refund');
    expect((await entitlementOf(watcher)).isPremium).toBe(false);
  });
});

describe.each(STORES)('a receipt from %s', (store) => {
  test('is refused from another account, before and after its buyer sends it', async () => {
    const [buyer, other] = [await server.watcher(), await server.watcher()];
    const purchase = await buy(buyer, store);

    expect(await refusal(sendReceipt(other, purchase))).toBe('409 receipt_of_another');
    await ok(sendReceipt(buyer, purchase));
    expect(await refusal(sendReceipt(other, purchase))).toBe('409 receipt_of_another');

    expect(await entitlementOf(other)).toEqual(NOTHING);
    expect((await entitlementOf(buyer)).isPremium).toBe(true);
  });

  test('that has expired unlocks nothing', async () => {
    const watcher = await server.watcher();
    const purchase = await buy(watcher, store);
    server.clock.advance(8 * DAY);

    expect(await ok(sendReceipt(watcher, purchase))).toMatchObject({
      isPremium: false,
      subscription: { state: 'expired' },
    });
  });

  test.each(['refund', 'expire'])('from before “%s” brings nothing back', async (event) => {
    const { watcher, purchase } = await subscriber(store);
    await cause(purchase, event);
    const before = await entitlementOf(watcher);

    expect(before.isPremium).toBe(false);
    expect(await ok(sendReceipt(watcher, purchase))).toEqual(before);
  });

  test('starts a trial, on the profile too', async () => {
    const watcher = await server.watcher();
    const purchase = await buy(watcher, store);
    expect(await entitlementOf(watcher)).toEqual(NOTHING);

    const { isPremium, premiumUntil, subscription } = await ok(sendReceipt(watcher, purchase));

    expect(isPremium).toBe(true);
    expect(subscription).toMatchObject({
      userId: watcher.id,
      store,
      productId: YEARLY,
      originalTransactionId: purchase.originalTransactionId,
      state: 'trial',
      autoRenew: true,
      expiresAt: premiumUntil,
    });
    expect(await ok(watcher.get('/me'))).toMatchObject({ isPremium, premiumUntil });
  });

  test('carries a renewal whose notification never came', async () => {
    const { watcher, purchase } = await subscriber(store);
    server.clock.advance(8 * DAY);
    const renewed = await causeSilently(purchase, 'renew');
    expect((await ok(watcher.get('/me'))).isPremium).toBe(false);

    expect(
      await ok(sendReceipt(watcher, await server.store.shop.receiptOf(renewed))),
    ).toMatchObject({ isPremium: true, subscription: { state: 'active' } });
  });

  test('clears a payment problem whose recovery was never announced', async () => {
    const { watcher, purchase } = await subscriber(store);
    await cause(purchase, 'hold');
    const recovered = await server.store.shop.receiptOf(await causeSilently(purchase, 'recover'));

    expect(await ok(sendReceipt(watcher, recovered))).toMatchObject({
      isPremium: true,
      subscription: { paymentProblem: false },
    });
  });

  test('of a deleted account is restored to exactly one new one, which gets its renewals', async () => {
    const { watcher, purchase } = await subscriber(store);
    await ok(watcher.delete('/me'));
    const rivals = await Promise.all(Array.from({ length: 5 }, () => server.watcher()));

    const replies = await Promise.all(rivals.map((rival) => sendReceipt(rival, purchase)));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
    const heir = rivals[replies.findIndex(({ status }) => status === 200)];
    await cause(purchase, 'change_plan');
    await cause(purchase, 'renew');
    expect(await entitlementOf(heir)).toMatchObject({
      isPremium: true,
      subscription: { state: 'active', productId: MONTHLY },
    });
  });

  test('that was refunded stays refunded for a new account', async () => {
    const { watcher, purchase } = await subscriber(store);
    await ok(watcher.delete('/me'));
    await cause(purchase, 'refund');

    expect((await ok(sendReceipt(await server.watcher(), purchase))).isPremium).toBe(false);
  });
});

test('a lapsed Apple subscription that another account pays for again goes to the payer', async () => {
  const { watcher: first, purchase } = await subscriber('apple');
  await cause(purchase, 'expire');
  const payer = await server.watcher();
  const { receipt: renewed } = await buy(first, 'apple');
  const receipt = await signAsApple(server.store.shop.keys.apple, {
    ...decodeJwt(renewed),
    appAccountToken: payer.id.toUpperCase(),
  });

  expect((await ok(sendReceipt(payer, { store: 'apple', receipt }))).isPremium).toBe(true);
  expect(await refusal(sendReceipt(first, purchase))).toBe('409 receipt_of_another');
  expect(await entitlementOf(first)).toEqual(NOTHING);
});

test('a refund at one store leaves the subscription at the other', async () => {
  const watcher = await server.watcher();
  const [apple, google] = [await buy(watcher, 'apple'), await buy(watcher, 'google')];
  await Promise.all([ok(sendReceipt(watcher, apple)), ok(sendReceipt(watcher, google))]);

  await cause(google, 'refund');

  expect(await entitlementOf(watcher)).toMatchObject({
    isPremium: true,
    subscription: { store: 'apple' },
  });
});

test('the stand-in store’s purchases and keys outlive a restart', async () => {
  const watcher = await server.watcher();
  const purchases = [await buy(watcher, 'apple'), await buy(watcher, 'google')];
  const restarted = await startTestServer({}, server.scratch);
  try {
    for (const purchase of purchases) {
      expect((await sendReceipt(restarted.as(watcher.token), purchase)).status).toBe(200);
    }
  } finally {
    await restarted.close();
  }
});
