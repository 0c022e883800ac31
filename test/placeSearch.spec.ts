import { pino } from 'pino';
import { createGeocoder } from '../server/src/geo/createGeocoder';
import { button, expect, expectAccessible, loseSignal, regainSignal, test, text } from './support';

const field = (page) => page.getByRole('textbox', { name: 'Search places or coordinates' });
const rows = (page, name) => page.getByRole('group', { name, exact: true }).getByRole('button');
const spot = (page) => page.getByRole('group', { name: 'Chosen spot' });

test('a search moves the crosshair to a town, or to coordinates', async ({ server, openApp }) => {
  const page = await openApp(await server.watcher());
  await button(page, 'Drop a pin').click();

  await field(page).fill('xqzzyv');
  await expect(text(page, 'No places found')).toBeVisible();

  await field(page).fill('st marks fl');
  await expect(rows(page, 'Places').first()).toHaveAccessibleName('Saint Marks Florida');
  await expectAccessible(page);
  await rows(page, 'Places').first().click();
  await expect(spot(page)).toContainText('Saint Marks, FL');

  // The search key, pressed before any result has come.
  await field(page).fill('canon city');
  await field(page).press('Enter');
  await expect(spot(page)).toContainText('Cañon City, CO');

  await field(page).fill('https://maps.app.goo.gl/Xy12AbC');
  await expect(text(page, 'That link or code holds no coordinates')).toBeVisible();

  await field(page).fill('41.63, 70.62');
  await expect(page.getByRole('alert')).toContainText('Outside supported area');
  await button(page, '41.63000, -70.62000 Massachusetts').click();
  await expect(spot(page)).toContainText('41.63000, -70.62000');

  await field(page).fill('N 36º 48.250 / W 121º 47.10');
  await field(page).press('Enter');
  await expect(spot(page)).toContainText('36.80417, -121.78500');
});

test('with no signal, recent places and map links still work', async ({ server, openApp }) => {
  const page = await openApp(await server.watcher());
  await field(page).fill('magee marsh');
  await rows(page, 'Places').first().click();

  await loseSignal(page, server);
  await page.reload();
  await button(page, 'Drop a pin').click();
  await field(page).fill('https://maps.apple.com/?ll=41.63,-70.62');
  await rows(page, 'Places').click();
  await expect(spot(page)).toContainText('41.63000, -70.62000');

  await field(page).fill('mag');
  await expect(text(page, 'Place names need a connection')).toBeVisible();
  await rows(page, 'Recent places').click();
  await expect(spot(page)).toContainText('41.62200, -83.18500');

  await field(page).fill('78701');
  await regainSignal(page, server);
  await expect(rows(page, 'Places')).toHaveAccessibleName('Austin 78701 Texas');

  await button(page, 'Clear search').click();
  await expect(rows(page, 'Recent places')).toHaveText([/^Magee Marsh/, /^41.63000/]);
  await button(page, 'Clear recent places').click();
  await expect(rows(page, 'Recent places')).toHaveCount(0);
});

test.describe('when the search fails once', () => {
  const geocoder = createGeocoder();
  const failures = [new Error('The gazetteer failed.')];
  const search = (...query) =>
    failures.length > 0 ? Promise.reject(failures.pop()) : geocoder.search(...query);
  test.use({ parts: { geocoder: { ...geocoder, search }, log: pino({ enabled: false }) } });

  test('it says so, and can be tried again', async ({ server, openApp }) => {
    const page = await openApp(await server.watcher());
    await field(page).fill('acadia');
    await expect(text(page, 'Couldn’t load places')).toBeVisible();
    await button(page, 'Try again').click();
    await expect(rows(page, 'Places').first()).toContainText('Acadia National Park');
  });
});
