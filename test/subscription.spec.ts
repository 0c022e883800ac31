import { storeOf } from '../server/test/support/store';
import {
  answer,
  button,
  expect,
  expectAccessible,
  loseSignal,
  ok,
  regainSignal,
  test,
  text,
} from './support';
import { buyPremium, heading, leaveAndReturn, manageInStore } from './support/premium';

const PAYWALL = { path: '/paywall' };
const SUBSCRIPTION = { path: '/subscription' };

const isPremium = async (watcher) => (await ok(watcher.get('/me'))).isPremium;

test('every way of not buying leaves a finished paywall and a free account', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  const page = await openApp(watcher, { path: '/terms' });
  const products = new Promise((hold) => page.route('**/dev/store/products*', hold, { times: 1 }));
  await page.goto('/paywall');

  await test.step('loading, then the store unreachable', async () => {
    await expect(page.getByRole('progressbar', { name: 'Loading plans' })).toBeVisible();
    await (await products).abort();
    await expect(text(page, 'Can’t reach the store')).toBeVisible();
    await button(page, 'Try again').click();
  });

  await test.step('prices and terms come from the store', async () => {
    await expect(page.getByRole('radio', { checked: true })).toHaveText(
      /Yearly.*Save 37%.*7 days free.*\$29\.99/,
    );
    await expect(text(page, /^Free until .+, then \$29\.99 a year\.$/)).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('radio', { name: /Monthly/ }).click();
    await expect(text(page, /^\$1\.99 until .+, then \$3\.99 a month\.$/)).toBeVisible();
    for (const name of ['Terms of Use', 'Privacy Policy']) {
      await page.getByRole('link', { name }).click();
      await expect(heading(page, name)).toBeVisible();
      await button(page, 'Back').click();
    }
  });

  await test.step('cancelled, which is quiet', async () => {
    await button(page, 'Subscribe').click();
    await answer(page, 'Cancel');
    await expect(button(page, 'Subscribe')).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  await test.step('declined', async () => {
    await button(page, 'Subscribe').click();
    await answer(page, 'Decline payment');
    await expect(page.getByRole('alert')).toContainText('You weren’t charged');
  });

  await test.step('nothing to restore', async () => {
    await button(page, 'Restore purchases').click();
    await expect(text(page, 'Nothing to restore')).toBeVisible();
  });

  await test.step('offline', async () => {
    await loseSignal(page, server);
    await leaveAndReturn(page);
    await expect(text(page, 'You’re offline')).toBeVisible();
    await expect(button(page, 'Subscribe')).toBeHidden();
    await regainSignal(page, server);
    await expect(button(page, 'Subscribe')).toBeEnabled();
  });

  expect(await isPremium(watcher)).toBe(false);
});

test('trial, renewal, cancel, lapse, resubscribe, and what else befalls a subscription', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  const page = await openApp(watcher, SUBSCRIPTION);
  await button(page, 'See plans').click();
  await buyPremium(page);
  await expect(text(page, /^Trial ends on/)).toBeVisible();
  await expectAccessible(page);

  const manage = async (action, words, premium) => {
    await manageInStore(page, action);
    await expect(text(page, words)).toBeVisible();
    expect(await isPremium(watcher)).toBe(premium);
  };
  await manage('Renew now', /^Renews on/, true);
  await manage('Cancel subscription', /^Ends on/, true);
  await manage('Expire now', /^Expired on/, false);

  await button(page, 'Subscribe again').click();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await expect(text(page, '$3.99 a month, starting today.')).toBeVisible();
  await buyPremium(page, 'Subscribe');
  await expect(text(page, 'Monthly plan')).toBeVisible();

  for (const [change, words] of [
    [/Switch to yearly/, 'Yearly plan'],
    [/Switch to monthly/, /^New plan from/],
  ]) {
    await button(page, change).click();
    await answer(page, 'Confirm purchase');
    await expect(text(page, words)).toBeVisible();
  }

  await manage('Fail a payment', /^Premium stays on until/, true);
  await manage('Put on hold', 'Premium is on hold', false);
  await manage('Fix the payment', /^Renews on/, true);
  await manage('Refund', 'Premium ended with your refund', false);
});

test('a double tap asks once, and approval starts Premium', async ({ server, openApp }) => {
  const watcher = await server.watcher();
  const page = await openApp(watcher, PAYWALL);
  const start = await button(page, 'Start free trial').elementHandle();
  const asked = [];
  page.on(
    'request',
    (request) => request.url().includes('/dev/store/products') && asked.push(request),
  );

  await start.evaluate((control) => [control.click(), control.click()]);
  await expect(text(page, 'This is a test purchase. Nobody is charged.')).toBeVisible();
  await expect(text(page, 'Purchasing…')).toBeVisible();
  expect(asked).toHaveLength(1);
  await answer(page, 'Ask for approval');
  await expect(heading(page, 'Waiting for approval')).toBeVisible();
  expect(await isPremium(watcher)).toBe(false);

  await button(page, 'Answer in test store').click();
  await answer(page, 'Approve');
  await expect(button(page, 'Refund')).toBeVisible();
  await answer(page, 'Close');
  await expect(heading(page, 'Welcome to Premium')).toBeVisible();
});

test('other devices restore a purchase, are told of it, or pick changes up on their return', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  const [restoring, buying] = [await openApp(watcher, PAYWALL), await openApp(watcher, PAYWALL)];
  for (const page of [restoring, buying]) {
    await expect(button(page, 'Start free trial')).toBeVisible();
    // The look at the store that goes with a launch must be over, or it would find the purchase.
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('/me/posts')),
    );
    await page.waitForLoadState('networkidle');
  }
  const { buy, cause } = storeOf(server);
  const purchase = await buy(watcher, 'apple');

  await button(restoring, 'Restore purchases').click();
  await expect(heading(restoring, 'Premium is restored')).toBeVisible();
  await expectAccessible(restoring);

  await button(buying, 'Start free trial').click();
  await expect(heading(buying, 'You already have Premium')).toBeVisible();

  await cause(purchase, 'refund');
  await leaveAndReturn(buying);
  await expect(button(buying, 'Subscribe')).toBeVisible();
});

test('a purchase belongs to one account until that account is deleted', async ({
  server,
  openApp,
}) => {
  const [buyer, other] = [await server.watcher(), await server.watcher()];
  const page = await openApp(buyer, PAYWALL);
  await buyPremium(page);
  await page.evaluate(
    (current) => {
      const session = JSON.parse(localStorage.session);
      localStorage.session = JSON.stringify({ ...session, current });
    },
    { token: other.token, accountId: other.id },
  );
  await page.goto('/paywall');

  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('belongs to another account');
  expect(await isPremium(other)).toBe(false);

  await ok(buyer.delete('/me'));
  await button(page, 'Restore purchases').click();
  await expect(heading(page, 'Premium is restored')).toBeVisible();
});

for (const closesApp of [false, true]) {
  test(`a server down just after payment gets the receipt with no tap, ${closesApp ? 'at the next launch' : 'once it is back'}`, async ({
    server,
    openApp,
  }) => {
    const watcher = await server.watcher();
    const page = await openApp(watcher, PAYWALL);
    await page.route('**/dev/store/purchases', async (route) => {
      const response = await route.fetch();
      await server.stop();
      await route.fulfill({ response });
    });

    await button(page, 'Start free trial').click();
    await answer(page, 'Confirm purchase');
    await expect(heading(page, 'Your purchase is safe')).toBeVisible();

    if (closesApp) await page.goto('about:blank');
    await server.start();
    if (closesApp) {
      expect(await isPremium(watcher)).toBe(false);
      await page.goto('/nests');
    } else await expect(heading(page, 'Welcome to Premium')).toBeVisible();
    await expect.poll(() => isPremium(watcher)).toBe(true);
  });
}
