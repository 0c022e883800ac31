import { expect } from '@playwright/test';
import { ok } from '../../server/test/support/client';
import { addSamplePhoto } from './media';
import { button, text } from './page';

/** From the map to an empty editor, at the watcher's position. */
export async function dropPin(page) {
  await button(page, 'Drop a pin').click();
  await expect(page.getByRole('group', { name: 'Chosen spot' })).toContainText('±30 ft');
  await button(page, 'Use this spot').click();
  await expect(text(page, 'New nest')).toBeVisible();
}

export async function chooseSpecies(page, name) {
  await page.getByRole('button', { name: /^Choose species/ }).click();
  await page.getByLabel('Search species').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

export async function fillNest(page, species = 'American Robin') {
  await addSamplePhoto(page);
  await chooseSpecies(page, species);
}

export const notesField = (page) => page.getByRole('textbox', { name: 'Notes' });

/** Saves, and waits on Post Detail until the server has it. */
export async function saveAndUpload(page) {
  await button(page, 'Save').click();
  await expectUploaded(page);
}

export async function expectUploaded(page) {
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(text(page, /once uploaded$/)).toBeHidden();
}

export const journalRow = (page, species) =>
  page.getByRole('button', { name: new RegExp(`^(Has a video )?${species} (Nest|Sighting) ·`) });

export async function swipe(page, row, direction) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + (direction === 'left' ? -160 : 160), y + height / 2, {
    steps: 10,
  });
  await page.mouse.up();
}

export const myPosts = async (watcher) => (await ok(watcher.get('/me/posts'))).items;
