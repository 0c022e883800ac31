import { distanceMeters } from '@nestwick/contract/places';
import {
  answer,
  button,
  expect,
  expectAccessible,
  loseSignal,
  ok,
  openTab,
  regainSignal,
  test,
  text,
  ZILKER_PARK,
} from './support';
import {
  crosshairPoint,
  dragMap,
  pin,
  readout,
  searchFor,
  sheetHeader,
  spotCard,
  walkTo,
} from './support/map';
import { fillNest, saveAndUpload } from './support/posting';

const THIRTY_METERS_NORTH = { lat: 30.26723, lng: -97.77286 };

test('the point saved is the crosshair’s, not that of the town searched for', async ({
  server,
  openApp,
}) => {
  const me = await server.watcher();
  const page = await openApp(me);
  await searchFor(page, 'Marfa, TX');
  await button(page, 'Drop a pin').click();
  await expect(spotCard(page)).toContainText('Marfa, TX');
  await expect(spotCard(page)).toContainText('373 mi W of you');
  const town = await crosshairPoint(page);

  await dragMap(page, 30, 20);
  const spot = await crosshairPoint(page);
  expect(distanceMeters(town, spot)).toBeGreaterThan(300);
  await button(page, 'Use this spot').click();
  await fillNest(page);
  await saveAndUpload(page);
  expect((await ok(me.get('/me/posts'))).items).toMatchObject([spot]);
});

test('with no signal a pin is placed, stays put, shows as waiting, and the next starts afresh', async ({
  server,
  openApp,
}) => {
  const me = await server.watcher();
  const page = await openApp(me);
  await expect(sheetHeader(page)).toHaveText('Austin, TXNo posts');
  await loseSignal(page, server);
  await button(page, 'Drop a pin').click();
  await expect(readout(page)).toHaveText('30.26696, -97.77286');
  await expect(spotCard(page)).toContainText('At your position · GPS ±30 ft');
  await expectAccessible(page);

  // The banner moves the map down, which mustn't happen halfway through the drag.
  await expect(text(page, 'Offline')).toBeVisible();
  await dragMap(page, 80, 0);
  await expect(spotCard(page)).toContainText(/1[34]0 ft W of you/);
  await expect(spotCard(page)).not.toContainText('Austin');
  const chosen = await readout(page).textContent();
  await walkTo(page, { ...ZILKER_PARK, lat: 30.267 }, 3);
  await expect(spotCard(page)).toContainText('±10 ft');
  await expect(readout(page)).toHaveText(chosen);

  await button(page, 'Use this spot').click();
  await fillNest(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Cancel upload')).toBeVisible();
  await walkTo(page, THIRTY_METERS_NORTH);
  await button(page, 'Back').click();
  const robin = pin(page, 'American Robin');
  await expect(robin).toHaveAccessibleName(/Waiting to upload$/);

  const drawn = await robin.elementHandle();
  const reloaded = page.waitForResponse(
    async (reply) => reply.url().includes('/posts?bbox') && (await reply.text()).includes('Robin'),
  );
  await regainSignal(page, server);
  await reloaded;
  await expect(robin).toHaveAccessibleName('American Robin, Nest, Bonds only');
  expect(await drawn.evaluate((element) => element.isConnected), 'the pin never left the map').toBe(
    true,
  );

  await button(page, 'Drop a pin').click();
  await expect(readout(page)).toHaveText('30.26723, -97.77286');
  await expect(page.getByRole('img', { name: /^American Robin, Nest/ })).toBeInViewport();
});

test('with location off, the pin is placed by hand from the whole country', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.watcher(), { at: null });
  await openTab(page, 'My Nests');
  await button(page, 'Add a post').click();
  await expect(spotCard(page)).toContainText('Location is off. Drag the map to the spot.');
  await expect(spotCard(page)).toContainText('KS');
  await expect(spotCard(page)).toContainText('This spot is rough');
  await expectAccessible(page);

  await dragMap(page, 0, 150);
  await expect(spotCard(page)).toContainText('Outside supported area');
  await expect(button(page, 'Use this spot')).toBeDisabled();
  await dragMap(page, 0, -130);

  const aimed = await readout(page).textContent();
  for (let step = 0; step < 3; step++) await button(page, 'Zoom in').click();
  await expect(spotCard(page)).not.toContainText('rough');
  await expect(readout(page)).toHaveText(aimed);

  await button(page, 'Go to my location').click();
  await answer(page, 'Not now');
  await button(page, 'Use this spot').click();
  await expect(text(page, 'New nest')).toBeVisible();
  await expect(text(page, aimed)).toBeVisible();
});

test('a slow GPS blocks nothing, and its fix leaves a long-pressed spot alone', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.watcher(), { path: 'about:blank' });
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const watch = geolocation.watchPosition.bind(geolocation);
    geolocation.watchPosition = (...listeners) => (
      addEventListener('satellites', () => watch(...listeners)),
      0
    );
  });
  await page.goto('/');
  await button(page, 'Drop a pin').click();
  await expect(spotCard(page)).toContainText('No GPS fix yet');
  await expect(button(page, 'Use this spot')).toBeEnabled();
  await button(page, 'Cancel').click();

  await page.mouse.move(130, 385);
  await page.mouse.down();
  await expect(spotCard(page)).toContainText('CO');
  await page.mouse.up();
  const pressed = await crosshairPoint(page);
  expect(pressed.lng).toBeCloseTo(-106, 1);

  await page.evaluate(() => dispatchEvent(new Event('satellites')));
  await expect(spotCard(page)).toContainText('NW of you');
  await page.mouse.wheel(0, -600);
  await expect(text(page, '500 mi')).toBeHidden();
  expect(await crosshairPoint(page)).toEqual(pressed);

  await button(page, 'Go to my location').click();
  await expect(readout(page)).toHaveText('30.26696, -97.77286');
});
