import { expect } from '@playwright/test';
import { button } from './page';

export const pin = (page, species) =>
  page.getByRole('button', { name: new RegExp(`^${species}, `) });

export const cluster = (page, count) => button(page, `Cluster of ${count} posts`);

export const sheetHeader = (page) => page.getByRole('button', { name: /^List of posts/ });

export const spotCard = (page) => page.getByRole('group', { name: 'Chosen spot' });

/** The coordinates under the crosshair, as the card words them. */
export const readout = (page) => spotCard(page).getByText(/^-?\d+\.\d{5}, -?\d+\.\d{5}$/);

export async function crosshairPoint(page) {
  const [lat, lng] = (await readout(page).textContent()).split(', ').map(Number);
  return { lat, lng };
}

/** Rests before letting go, so that the map doesn't glide on. */
export async function dragMap(page, right, down) {
  await page.mouse.move(120, 230);
  await page.mouse.down();
  await page.mouse.move(120 + right, 230 + down, { steps: 4 });
  await page.waitForTimeout(250);
  await page.mouse.up();
}

export async function searchFor(page, words) {
  const field = page.getByLabel('Search places or coordinates').filter({ visible: true });
  await field.fill(words);
  await field.press('Enter');
  await expect(field).toHaveValue('');
}

export const walkTo = (page, { lat, lng }, accuracy = 9) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
