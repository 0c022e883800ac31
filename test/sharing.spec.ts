import { answer, button, expect, expectAccessible, ok, openTab, test, text } from './support';
import {
  chooseSpecies,
  expectUploaded,
  fillNest,
  journalRow,
  notesField,
  saveAndUpload,
  swipe,
} from './support/posting';

const precision = (page) => page.getByRole('switch', { name: 'Approximate location' });

test('acceptance 11: a public nest is approximate by default, and a stranger gets 2 decimals', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.watcher(), { path: '/nests' });
  await button(page, 'Add a post').click();
  await fillNest(page);
  await expect(page.getByRole('radio', { name: /^Bonds only/ })).toBeChecked();
  await notesField(page).fill('In the pecan at 30.26696, -97.77286');
  await page.getByRole('radio', { name: /^Public/ }).click();
  await precision(page).click();
  await expect(text(page, /trampled, robbed or abandoned/)).toBeVisible();
  await answer(page, 'Keep it approximate');
  await expect(precision(page)).toBeChecked();
  await button(page, 'Remove from notes').click();
  await saveAndUpload(page);
  await page.close();

  const stranger = await openApp(await server.watcher(), { at: { lat: 30.275, lng: -97.765 } });
  await button(stranger, 'American Robin, Nest, Public').click();
  await expect(text(stranger, '30.27, -97.77')).toBeVisible();
  await expect(text(stranger, 'Approximate location')).toBeVisible();
  const held = () =>
    stranger.evaluate(() => JSON.stringify(localStorage) + document.body.innerText);
  await expect.poll(held).toMatch(/notes\\":\\"In the pecan/);
  expect(await held()).not.toMatch(/30\.26696|97\.77285/);
});

test('a public, exact robin becomes approximate as soon as it is a Great Gray Owl', async ({
  server,
  openApp,
}) => {
  const [owner, stranger] = [await server.watcher(), await server.watcher()];
  const { id } = await owner.savePost({ visibility: 'public', coarsePublic: false });
  const page = await openApp(owner, { path: `/post/${id}` });
  await button(page, 'Edit').click();
  await expect(precision(page)).not.toBeChecked();
  await chooseSpecies(page, 'Great Gray Owl');

  await expect(precision(page)).toBeChecked();
  await expect(precision(page)).toBeDisabled();
  await expect(text(page, 'Sensitive species')).toBeVisible();
  await expectAccessible(page);
  await saveAndUpload(page);
  expect(await ok(stranger.get(`/posts/${id}`))).toMatchObject({ lat: 30.27, lng: -97.77 });

  await page.getByRole('switch', { name: 'Show to everyone' }).click();
  await expect(text(page, 'Only your bonds can see this nest')).toBeVisible();
  await expectUploaded(page);
  expect((await stranger.get(`/posts/${id}`)).status).toBe(404);
});

test('acceptance 7: swiping right publishes and swiping left deletes, each after asking', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  const { id } = await watcher.savePost();
  const onServer = async () => (await watcher.get(`/posts/${id}`)).body;
  const page = await openApp(watcher);
  const pin = page.getByRole('button', { name: /^American Robin, Nest/ });
  await expect(pin).toBeVisible();
  await openTab(page, 'My Nests');
  const row = journalRow(page, 'American Robin');

  await swipe(page, row, 'right');
  await expect(text(page, /its notes and comments go public too/)).toBeVisible();
  await answer(page, 'Make public');
  await expect.poll(onServer).toMatchObject({ visibility: 'public', coarsePublic: true });

  await swipe(page, row, 'right');
  await expect.poll(onServer).toMatchObject({ visibility: 'bonds', coarsePublic: true });
  await button(page, 'Actions for American Robin').click();
  await button(page, 'Make public').click();
  await expect(text(page, 'Make this nest public?')).toBeVisible();
  await answer(page, 'Make public');
  await expect.poll(onServer).toMatchObject({ visibility: 'public' });

  await swipe(page, row, 'left');
  await answer(page, 'Keep');
  await swipe(page, row, 'left');
  await answer(page, 'Delete');
  await expect(text(page, 'No posts yet')).toBeVisible();
  await openTab(page, 'Map');
  await expect(button(page, 'Drop a pin')).toBeVisible();
  await expect(pin).toBeHidden();
  expect(await onServer()).toMatchObject({ error: { code: 'not_found' } });
});

test('someone else’s post leaves the device once the server answers 404 for it', async ({
  server,
  openApp,
}) => {
  const owner = await server.watcher();
  const { id } = await owner.savePost({ visibility: 'public', notes: 'Under the footbridge' });
  const page = await openApp(await server.watcher(), { path: `/post/${id}` });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Under the footbridge');

  await ok(owner.patch(`/posts/${id}`, { visibility: 'bonds' }));
  await page.reload();

  await expect(text(page, 'This post isn’t available')).toBeVisible();
  await expect.poll(stored).not.toContain('Under the footbridge');
});
