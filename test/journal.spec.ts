import { answer, button, expect, openTab, test, text } from './support';
import { journalRow, myPosts, notesField, saveAndUpload, swipe } from './support/posting';

/** My Nests with 40 posts, scrolled to the oldest. */
async function openLongJournal(server, openApp) {
  const watcher = await server.watcher();
  for (let count = 1; count <= 40; count++) await watcher.savePost({ species: `Bird ${count}` });
  const page = await openApp(watcher, { path: '/nests' });
  await journalRow(page, 'Bird 40').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(journalRow(page, 'Bird 2')).toBeVisible();
  return page;
}

test('far down a long journal, a swipe deletes the post under the finger', async ({
  server,
  openApp,
}) => {
  const page = await openLongJournal(server, openApp);
  await swipe(page, journalRow(page, 'Bird 2'), 'left');
  await expect(text(page, /^“Bird 2” goes for good/)).toBeVisible();
  await answer(page, 'Delete');
  await expect.poll(() => server.sql(`SELECT FROM post WHERE species = 'Bird 2'`)).toEqual([]);
});

test('a long journal keeps its place, and few rows, under a post and behind another tab', async ({
  server,
  openApp,
}) => {
  const page = await openLongJournal(server, openApp);
  const rowsInPage = page.locator('[aria-label^="Actions for"]');

  await journalRow(page, 'Bird 4').click();
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await rowsInPage.count()).toBeLessThan(20);
  await button(page, 'Back').click();
  await expect(journalRow(page, 'Bird 4')).toBeInViewport();

  await openTab(page, 'Feed');
  await expect(text(page, 'Your feed is quiet')).toBeVisible();
  await expect(rowsInPage.first()).toBeHidden();
  expect(await rowsInPage.count()).toBeLessThan(20);
  await openTab(page, 'My Nests');
  await expect(journalRow(page, 'Bird 4')).toBeInViewport();
});

test('notes typed between other changes are all in the draft, and all saved', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  await watcher.savePost();
  const page = await openApp(watcher, { path: '/nests' });
  await journalRow(page, 'American Robin').click();
  await button(page, 'Edit').click();
  await notesField(page).pressSequentially('Two adults');
  await page.getByRole('radio', { name: 'Sighting' }).click();
  await notesField(page).press('End');
  await notesField(page).pressSequentially(', singing');

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Unsaved edit')).toBeVisible();
  await button(page, 'Continue').click();
  await notesField(page).press('End');
  await notesField(page).pressSequentially(' at dawn');
  await saveAndUpload(page);
  expect(await myPosts(watcher)).toMatchObject([
    { kind: 'sighting', notes: 'Two adults, singing at dawn' },
  ]);
});
