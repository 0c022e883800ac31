import {
  answer,
  button,
  expect,
  expectAccessible,
  loseSignal,
  openTab,
  regainSignal,
  test,
  text,
} from './support';
import { journalRow } from './support/posting';

const ageBox = (page) => page.getByRole('checkbox', { name: 'I am 18 or older and in the US' });

test('acceptance 1: Save waits for the age box, then opens the map, and the account opens elsewhere too', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await expect(button(page, 'Continue')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await loseSignal(page, server);
  await button(page, 'Sign in with Apple').click();
  await expect(text(page, 'Couldn’t sign you in')).toBeVisible();
  await expectAccessible(page);
  await regainSignal(page, server);
  await button(page, 'Try again').click();
  await page.getByRole('button', { name: 'New account' }).click();

  await expect(button(page, 'Save')).toBeDisabled();
  await expect(text(page, /Tick the box to save/)).toBeVisible();
  await ageBox(page).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Display name needs at least 2 characters.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Display name').fill('  Wren   Ashby ');
  await button(page, 'Add a photo').click();
  await page
    .getByRole('button', { name: /^Sample:/ })
    .first()
    .click();
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Drop a pin')).toBeVisible();
  expect(await server.sql('SELECT display_name, photo_key FROM profile')).toEqual([
    { display_name: 'Wren Ashby', photo_key: expect.any(String) },
  ]);

  const second = await openApp(null, { path: '/nests' });
  await button(second, 'Continue').click();
  await button(second, 'Sign in with Apple').click();
  await second.getByRole('button', { name: 'Wren Ashby' }).click();
  await expect(button(second, 'Drop a pin')).toBeVisible();
});

test('a session that the server has ended returns to Sign-in, and leaves no journal behind', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  await watcher.savePost();
  const page = await openApp(watcher, { path: '/nests' });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect(journalRow(page, 'American Robin')).toBeVisible();
  await expect.poll(stored).toContain('American Robin');

  await server.sql('DELETE FROM session');
  await page.reload();

  await expect(text(page, /Your session has ended/)).toBeVisible();
  await expect.poll(stored).not.toContain('American Robin');
  await expect.poll(stored).not.toContain(watcher.token);
});

test('Edit profile asks before it drops typed text, and a saved name shows at once', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.watcher(), { path: '/nests' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Display name').fill('Zoë Marsh');
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await button(page, 'Save').click();

  await expect(text(page, /Zoë Marsh/)).toBeVisible();
});
