import { sendReceipt, storeOf } from '../server/test/support/store';
import { answer, button, expect, loseSignal, ok, regainSignal, test, text } from './support';
import { addSampleClip, chooseSampleClip } from './support/media';
import { expectUploaded, fillNest, notesField, saveAndUpload } from './support/posting';
import { buyPremium, heading, leaveAndReturn } from './support/premium';
import { postCount } from '../server/test/support/watchers';

const VIDEO_HEADLINE = 'Keep the song, with video';
const LIMIT_HEADLINE = 'Go beyond your 50 free posts';

const newestPost = async (watcher) => (await ok(watcher.get('/me/posts'))).items[0];

async function watcherWithPosts(server, length) {
  const watcher = await server.watcher();
  await Promise.all(Array.from({ length }, () => watcher.savePost({ species: 'Blue Jay' })));
  return watcher;
}

async function startNest(openApp, watcher) {
  const page = await openApp(watcher, { path: '/nests' });
  await button(page, 'Add a post').first().click();
  await fillNest(page);
  return page;
}

test('acceptance 6: a free watcher adding a video meets the paywall, and after a purchase it attaches', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  const page = await startNest(openApp, watcher);
  await notesField(page).fill('Singing from the gutter');

  await button(page, 'Add video').click();
  await expect(heading(page, VIDEO_HEADLINE)).toBeVisible();
  await button(page, 'Close').click();
  await expect(notesField(page)).toHaveValue('Singing from the gutter');

  await button(page, 'Add video').click();
  await buyPremium(page);
  await chooseSampleClip(page);
  await saveAndUpload(page);

  expect(await newestPost(watcher)).toMatchObject({
    notes: 'Singing from the gutter',
    videoSeconds: 8,
  });
});

test('a 51st post meets the paywall before the form, and is saved though the receipt is late', async ({
  server,
  openApp,
}) => {
  const watcher = await watcherWithPosts(server, 50);
  const page = await openApp(watcher, { path: '/nests' });
  await expect(text(page, '50 of 50')).toBeVisible();
  await button(page, 'Add a post').click();
  await expect(heading(page, LIMIT_HEADLINE)).toBeVisible();

  await page.route('**/subscription/receipts', (route) => route.abort());
  await button(page, 'Start free trial').click();
  await answer(page, 'Confirm purchase');
  await button(page, 'Continue').click();
  await fillNest(page);
  await Promise.all([
    page.waitForResponse((reply) => reply.status() === 402),
    button(page, 'Save').click(),
  ]);

  await page.unroute('**/subscription/receipts');
  await expectUploaded(page);
  expect(await postCount(watcher)).toBe(51);
});

for (const where of ['here', 'on that device']) {
  test(`a post that another device made the 51st opens the paywall, and goes after a purchase ${where}`, async ({
    server,
    openApp,
  }) => {
    const watcher = await watcherWithPosts(server, 49);
    const page = await startNest(openApp, watcher);
    await loseSignal(page, server);
    await button(page, 'Save').click();
    await expect(text(page, 'Waiting to upload')).toBeVisible();
    await watcher.savePost();
    await regainSignal(page, server);

    await expect(heading(page, LIMIT_HEADLINE)).toBeVisible();
    if (where === 'here') await buyPremium(page);
    else {
      await button(page, 'Close').click();
      await ok(sendReceipt(watcher, await storeOf(server).buy(watcher, 'google')));
      await leaveAndReturn(page);
    }

    await expect.poll(() => postCount(watcher)).toBe(51);
    await expectUploaded(page);
  });
}

test('a queued video caught by a lapse can be sent with its photo alone', async ({
  server,
  openApp,
}) => {
  const { subscriber, cause } = storeOf(server);
  const { watcher, purchase } = await subscriber('apple');
  const page = await startNest(openApp, watcher);
  await addSampleClip(page);
  await loseSignal(page, server);
  await button(page, 'Save').click();
  await expect(text(page, 'Waiting to upload')).toBeVisible();
  await cause(purchase, 'expire');
  await regainSignal(page, server);

  await expect(heading(page, VIDEO_HEADLINE)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, /^Send with photo only/).click();

  await expect
    .poll(() => newestPost(watcher))
    .toMatchObject({ photoUrl: expect.any(String), videoUrl: null });
});
