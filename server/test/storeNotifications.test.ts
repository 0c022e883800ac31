import fc from 'fast-check';
import { decodeJwt } from 'jose';
import { afterEach, describe, expect, test } from 'vitest';
import { signAsApple } from '../../dev/store/appleFormat';
import { APP_ID, MONTHLY, PRODUCT_IDS, YEARLY } from '../../dev/store/catalogue';
import { canHappen, EVENT_TYPES } from '../../dev/store/events';
import { signPushToken } from '../../dev/store/googleFormat';
import { createAppleSigner, createStoreKeys } from '../../dev/store/keys';
import { isRunning } from '../../dev/store/purchase';
import { DAY, ok, refusal, useTestServer } from './support';
import { entitlementOf, sendReceipt, storeOf, STORES } from './support/store';

const server = useTestServer();
const { buy, subscriber, cause, causeSilently, deliver } = storeOf(server);

afterEach(() => {
  server.clock.reset();
  server.store.outages.clear();
});

/** A subscriber, and the notification of their refund, not yet delivered. */
async function refundOnItsWay(store) {
  const { watcher, purchase } = await subscriber(store);
  const refunded = await causeSilently(purchase, 'refund');
  return { watcher, notification: await server.store.shop.notificationOf(refunded, 'refund') };
}

const signedByApple = (payload) => signAsApple(server.store.shop.keys.apple, payload);
const signedByStranger = async (payload) => signAsApple(await createAppleSigner(), payload);
const pushToken = (claims) => signPushToken(server.store.shop.keys.google, new Date(), claims);
const pushBody = (data) => ({ message: { data: btoa(JSON.stringify(data)) } });

describe('a notification is refused, and changes nothing,', () => {
  const withData = (real, changes) =>
    signedByApple({ ...real, data: { ...real.data, ...changes } });

  test.each([
    ['a stranger signed it', signedByStranger],
    ['it is for another app', (real) => withData(real, { bundleId: 'com.other' })],
    ['it is from Xcode', (real) => withData(real, { environment: 'Xcode' })],
    ...['signedTransactionInfo', 'signedRenewalInfo'].map((part) => [
      `a stranger signed its ${part}`,
      async (real) =>
        withData(real, { [part]: await signedByStranger(decodeJwt(real.data[part])) }),
    ]),
  ])('from Apple when %s', async (_flaw, forge) => {
    const { watcher, notification } = await refundOnItsWay('apple');
    const body = { signedPayload: await forge(decodeJwt(notification.body.signedPayload)) };

    expect(await refusal(deliver({ ...notification, body }))).toBe('401 notification_rejected');
    expect((await entitlementOf(watcher)).isPremium).toBe(true);
  });

  test.each([
    ['is missing', () => ''],
    ['is a stranger’s', async () => signPushToken((await createStoreKeys()).google, new Date())],
    ['has another issuer', () => pushToken({ iss: 'https://example.com' })],
    ['has another audience', () => pushToken({ aud: 'another-service' })],
    ['is another customer’s', () => pushToken({ email: 'other@example.com' })],
    ['has an unverified address', () => pushToken({ email_verified: false })],
    ['has expired', () => pushToken({ exp: 1 })],
  ])('from Google when its token %s', async (_flaw, makeToken) => {
    const { watcher, notification } = await refundOnItsWay('google');
    const headers = { authorization: `Bearer ${await makeToken()}` };

    expect(await refusal(deliver({ ...notification, headers }))).toBe('401 notification_rejected');
    expect((await entitlementOf(watcher)).isPremium).toBe(true);
  });

  test('from Google when it is for another app', async () => {
    const { notification } = await refundOnItsWay('google');
    const body = pushBody({ packageName: 'com.other' });
    expect(await refusal(deliver({ ...notification, body }))).toBe('401 notification_rejected');
  });
});

test('each store’s test notification is accepted', async () => {
  const signedPayload = await signedByApple({
    notificationType: 'TEST',
    signedDate: Date.now(),
    data: { bundleId: APP_ID, environment: 'Sandbox' },
  });
  const replies = await Promise.all([
    server.anonymous.post('/subscription/notifications/apple', { signedPayload }),
    server.anonymous.post(
      '/subscription/notifications/google',
      pushBody({ packageName: APP_ID, testNotification: { version: '1.0' } }),
      { authorization: `Bearer ${await pushToken({})}` },
    ),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([204, 204]);
});

test('a push that Google can’t confirm fails, so that it is sent again', async () => {
  const { watcher, notification } = await refundOnItsWay('google');
  server.store.outages.add('lookUp');
  expect(await refusal(deliver(notification))).toBe('503 store_unreachable');

  server.store.outages.clear();
  await ok(deliver(notification));
  expect((await entitlementOf(watcher)).subscription.state).toBe('revoked');
});

test('Apple’s refund of an earlier period leaves the current one', async () => {
  const { watcher, purchase } = await subscriber('apple');
  const earlier = await causeSilently(purchase, 'renew');
  await cause(purchase, 'renew');

  const refunded = { ...earlier, phase: 'refunded', changedAt: Date.now() + DAY };
  await ok(deliver(await server.store.shop.notificationOf(refunded, 'refund')));

  expect(await entitlementOf(watcher)).toMatchObject({
    isPremium: true,
    subscription: { state: 'active' },
  });
});

test('a subscription paused on Google Play gives nothing until it resumes', async () => {
  const { watcher, purchase } = await subscriber('google');
  await cause(purchase, 'pause');
  expect(await entitlementOf(watcher)).toMatchObject({
    isPremium: false,
    subscription: { state: 'expired', autoRenew: true, pausedUntil: expect.any(String) },
  });

  await cause(purchase, 'recover');
  expect(await entitlementOf(watcher)).toMatchObject({
    isPremium: true,
    subscription: { pausedUntil: null },
  });
});

describe.each(STORES)('a subscription at %s', (store) => {
  test('goes through its whole life', async () => {
    const watcher = await server.watcher();
    const purchase = await buy(watcher, store);
    const inGrace = { paymentProblem: true, graceUntil: expect.any(String) };

    for (const [event, isPremium, subscription] of [
      ['announce', true, { state: 'trial', productId: YEARLY, autoRenew: true }],
      ['renew', true, { state: 'active' }],
      ['cancel', true, { state: 'active', autoRenew: false }],
      ['resume', true, { state: 'active', autoRenew: true }],
      ['change_plan', true, { productId: YEARLY, nextProductId: MONTHLY, autoRenew: true }],
      ['renew', true, { productId: MONTHLY, nextProductId: null }],
      ['change_plan', true, { productId: YEARLY, nextProductId: null }],
      ['grace', true, { state: 'active', ...inGrace }],
      ['hold', false, { state: 'expired', paymentProblem: true, autoRenew: true }],
      ['recover', true, { state: 'active', paymentProblem: false, graceUntil: null }],
      ['expire', false, { state: 'expired', autoRenew: false }],
      ['renew', true, { state: 'active' }],
      ['refund', false, { state: 'revoked', autoRenew: false }],
      ['renew', true, { state: 'active' }],
      ['revoke', false, { state: 'revoked' }],
    ]) {
      await cause(purchase, event);
      expect(await entitlementOf(watcher), event).toMatchObject({ isPremium, subscription });
      expect((await ok(watcher.get('/me'))).isPremium, event).toBe(isPremium);
    }
  });

  test('in grace ends by the clock, and so does its payment problem', async () => {
    const { watcher, purchase } = await subscriber(store);
    await cause(purchase, 'grace');
    server.clock.advance(17 * DAY);

    expect(await entitlementOf(watcher)).toMatchObject({
      isPremium: false,
      subscription: { state: 'expired', paymentProblem: true },
    });

    server.clock.advance(60 * DAY);
    const { subscription } = await entitlementOf(await server.signIn(watcher.subject));
    expect(subscription).toMatchObject({ paymentProblem: false, autoRenew: false });
  });

  test('ends the same in any order and duplication of its notifications and receipts', async () => {
    const { shop } = server.store;
    const history = fc.array(fc.nat(), { minLength: 2, maxLength: 7 });
    const disorder = fc.infiniteStream(fc.noBias(fc.nat(1000)));

    async function liveThrough(watcher, productId, choices) {
      let { purchase } = await shop.buy({ store, profileId: watcher.id, productId });
      const steps = [{ purchase, type: 'announce' }];
      for (const choice of choices) {
        const possible = EVENT_TYPES.filter((type) => canHappen(type, purchase.phase));
        const type = possible[choice % possible.length];
        purchase = await shop.cause(purchase.ids[0], type);
        steps.push({ purchase, type });
      }
      return steps;
    }

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...PRODUCT_IDS),
        history,
        disorder,
        async (productId, choices, numbers) => {
          const watcher = await server.watcher();
          const steps = await liveThrough(watcher, productId, choices);
          const draw = () => numbers.next().value;
          const messages = steps
            .flatMap(({ purchase, type }) => [
              async () => deliver(await shop.notificationOf(purchase, type)),
              async () => sendReceipt(watcher, await shop.receiptOf(purchase)),
            ])
            .flatMap((send) => (draw() % 3 ? [send] : [send, send]))
            .map((send) => ({ send, place: draw() }))
            .sort((a, b) => a.place - b.place);

          while (messages.length) {
            const atOnce = messages.splice(0, 1 + (draw() % 3));
            await Promise.all(atOnce.map(({ send }) => ok(send())));
          }

          const { purchase: last } = steps.at(-1);
          const { isPremium, subscription } = await entitlementOf(watcher);
          expect(isPremium).toBe(isRunning(last, Date.now()));
          expect(subscription.state === 'revoked').toBe(last.phase === 'refunded');
          expect(subscription).toMatchObject({
            originalTransactionId: last.ids[0],
            productId: last.productId,
            autoRenew: last.autoRenew,
            paymentProblem: last.phase === 'grace' || last.phase === 'hold',
            ...(last.phase === 'active' && { expiresAt: new Date(last.expiresAt).toISOString() }),
          });
        },
      ),
      { seed: 4, numRuns: 25 },
    );
  });
});
