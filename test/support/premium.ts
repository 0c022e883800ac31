import { expect } from '@playwright/test';
import { answer, button } from './page';

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** From an open paywall to the screen under it. */
export async function buyPremium(page, action = 'Start free trial') {
  await button(page, action).click();
  await answer(page, 'Confirm purchase');
  await expect(heading(page, 'Welcome to Premium')).toBeVisible();
  await button(page, 'Continue').click();
}

/** Does one thing on the test store's management page. */
export async function manageInStore(page, action) {
  await page.getByRole('link', { name: /Manage in the App Store/ }).click();
  await Promise.all([page.waitForResponse('**/dev/store/events'), answer(page, action)]);
  await answer(page, 'Close');
}

export async function leaveAndReturn(page) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
