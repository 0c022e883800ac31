import {
  answer,
  button,
  expect,
  loseSignal,
  ok,
  openTab,
  regainSignal,
  test,
  text,
} from './support';
import {
  dropPin,
  fillNest,
  journalRow,
  myPosts,
  notesField,
  saveAndUpload,
  swipe,
} from './support/posting';

async function queueNest(page, species?) {
  await button(page, 'Add a post').click();
  await fillNest(page, species);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
}

test('acceptance 10: a nest saved offline waits, outlives a restart, and uploads with its photo', async ({
  server,
  openApp,
}) => {
  const [watcher, neighbour] = [await server.watcher(), await server.watcher()];
  await watcher.savePost({ species: 'Carolina Wren', lat: 31, lng: -98 });
  await neighbour.savePost({
    species: 'Killdeer',
    visibility: 'public',
    coarsePublic: false,
    lat: 30.2677,
    lng: -97.7736,
  });
  const page = await openApp(watcher);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Killdeer');

  await loseSignal(page, server);
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Killdeer, Nest, Public')).toBeVisible();
  await dropPin(page);
  await fillNest(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Waiting to upload')).toBeVisible();
  await expect(text(page, 'Austin, TX')).toBeHidden();
  await button(page, 'Edit').click();
  await notesField(page).fill('Added while it waited');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();

  await page.goto('/');
  await expect(button(page, 'American Robin, Nest, Bonds only, Waiting to upload')).toBeVisible();
  await openTab(page, 'My Nests');
  await expect(journalRow(page, 'Carolina Wren')).toBeVisible();
  await expect(journalRow(page, 'American Robin')).toContainText('Waiting to upload');

  await regainSignal(page, server);
  await expect(journalRow(page, 'American Robin')).toContainText('Austin, TX');
  await expect(text(page, 'Offline')).toBeHidden();
  const posts = await myPosts(watcher);
  expect(posts).toMatchObject([{ notes: 'Added while it waited' }, { species: 'Carolina Wren' }]);
  expect((await server.anonymous.get(posts[0].photoUrl)).status).toBe(200);
});

test('offline, hiding reads "Still public", and publishing asks again if the post has changed', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  await watcher.savePost({ species: 'Killdeer', visibility: 'public' });
  const robin = await watcher.savePost();
  const page = await openApp(watcher, { path: '/nests' });
  await expect(journalRow(page, 'Killdeer')).toBeVisible();
  await loseSignal(page, server);

  await swipe(page, journalRow(page, 'Killdeer'), 'right');
  await expect(journalRow(page, 'Killdeer')).toContainText('Still public');
  await swipe(page, journalRow(page, 'American Robin'), 'right');
  await answer(page, 'Make public');
  await ok(watcher.patch(`/posts/${robin.id}`, { notes: 'Not for strangers' }));
  await regainSignal(page, server);

  await expect(journalRow(page, 'Killdeer')).toContainText('Bonds only');
  await button(page, 'Fix').click();
  await expect(text(page, /^This post has changed/)).toBeVisible();
  await expect(notesField(page)).toHaveValue('Not for strangers');
  expect(await myPosts(watcher)).toMatchObject([{ visibility: 'bonds' }, { visibility: 'bonds' }]);

  await button(page, 'Save').click();
  await answer(page, 'Make public');
  await expect
    .poll(() => myPosts(watcher))
    .toMatchObject([{ visibility: 'public' }, { visibility: 'bonds' }]);
});

test('a refused post becomes a draft with the reason, and goes once it is mended', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  const page = await openApp(watcher, { path: '/nests' });
  const refusal = { error: { code: 'invalid', message: 'Notes can’t say that.' } };
  await page.route(
    `${server.url}/posts`,
    (route) => route.fulfill({ status: 400, json: refusal }),
    { times: 1 },
  );
  await button(page, 'Add a post').click();
  await fillNest(page);
  await button(page, 'Save').click();

  await expect(text(page, 'Notes can’t say that.')).toBeVisible();
  await button(page, 'Fix').click();
  await notesField(page).fill('Mended');
  await saveAndUpload(page);
  expect(await myPosts(watcher)).toMatchObject([{ notes: 'Mended' }]);
});

test('a queued post waits for its own account, and a cancelled one never arrives', async ({
  server,
  openApp,
}) => {
  async function join(displayName) {
    const watcher = await server.signIn(`new-${displayName}`);
    await ok(watcher.post('/me', { displayName, ageConfirmed: true }));
    return watcher;
  }
  async function switchTo(displayName, question) {
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await expect(text(page, question)).toBeVisible();
    await answer(page, 'Sign out');
    await expect(button(page, 'Sign in with Apple')).toBeVisible();
    await regainSignal(page, server);
    await button(page, 'Sign in with Apple').click();
    await page.getByRole('button', { name: displayName }).click();
    await openTab(page, 'My Nests');
  }
  const [ada] = [await join('Ada'), await join('Basil')];
  const page = await openApp(ada, { path: '/nests' });
  await expect(text(page, 'No posts yet')).toBeVisible();
  await loseSignal(page, server);
  await queueNest(page, 'Killdeer');
  await button(page, 'Cancel upload').click();
  await answer(page, 'Cancel upload');
  await queueNest(page);

  await switchTo('Basil', 'Sign out with 1 post not yet sent?');
  await expect(text(page, 'No posts yet')).toBeVisible();
  await expect.poll(async () => (await ada.get('/me')).status).toBe(401);
  expect(await server.sql('SELECT FROM media')).toEqual([]);

  await switchTo('Ada', 'Sign out?');
  await expect(journalRow(page, 'American Robin')).toContainText('Austin, TX');
  expect(await server.sql('SELECT owner_id, species FROM post')).toEqual([
    { owner_id: ada.id, species: 'American Robin' },
  ]);
});
