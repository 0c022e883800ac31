import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Screens stay in the page under newer ones, so this finds only text that shows. */
export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const answer = (page, label) => button(page.getByRole('dialog').last(), label).click();

/** Cuts one browser off from the API. The app itself still loads, as an installed one does. */
export const loseSignal = (page, server) =>
  page.context().route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));

export async function regainSignal(page, server) {
  await page.context().unroute(`${server.url}/**`);
  // A change in the system's flag prompts the app to try again.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
}

/** Nothing serious from axe, and no control too small for a thumb. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(serious).toEqual([]);

  const tooSmall = await page
    .locator(
      'button, a, textarea, input:not([type=checkbox]), [role=button], [role=link], [role=radio], [role=switch], [role=tab]',
    )
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} by ${control.offsetHeight}`,
        ),
    );
  expect.soft(tooSmall).toEqual([]);
}
