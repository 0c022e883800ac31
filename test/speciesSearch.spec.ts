import { button, expect, expectAccessible, loseSignal, test, text } from './support';
import { dropPin, fillNest, saveAndUpload } from './support/posting';

const speciesField = (page) => page.getByRole('button', { name: /^Choose species/ });
const search = (page) => page.getByRole('dialog', { name: 'Which bird?' });
const field = (page) => page.getByLabel('Search species');
const rows = (page) => search(page).getByRole('group').getByRole('button');

test('species are suggested with no signal, recent ones first', async ({ server, openApp }) => {
  const page = await openApp(await server.watcher());
  await dropPin(page);
  await fillNest(page, 'Lark Sparrow');
  await saveAndUpload(page);

  await loseSignal(page, server);
  await page.goto('/');
  await dropPin(page);
  await speciesField(page).click();
  await expect(field(page)).toBeFocused();
  await expect(rows(page).first()).toContainText('Lark Sparrow');
  await field(page).fill('sparrow');
  await expect(rows(page).nth(1)).toContainText('House Sparrow');
  await expect(rows(page).first()).toContainText('Lark Sparrow');
  await expectAccessible(page);

  await field(page).fill('eabl');
  await button(page, 'Eastern Bluebird Sialia sialis EABL').click();
  await expect(speciesField(page)).toHaveText('Eastern Bluebird');

  await speciesField(page).click();
  await field(page).fill('a'.repeat(81));
  await expect(search(page).getByRole('alert')).toContainText('at most 80 characters');
  await field(page).fill('Little brown job');
  await expect(text(page, 'No bird by that name')).toBeVisible();
  await page.getByRole('button', { name: 'Use “Little brown job”' }).click();
  await expect(speciesField(page)).toHaveText('Little brown job');

  await speciesField(page).click();
  await button(page, 'Clear search').click();
  await search(page).getByRole('button', { name: 'Unknown bird' }).click();
  await expect(speciesField(page)).toHaveText('Unknown bird');

  await speciesField(page).click();
  await field(page).fill('pilated');
  await field(page).press('Enter');
  await expect(speciesField(page)).toHaveText('Pileated Woodpecker');
  await expect(search(page)).toBeHidden();
});
