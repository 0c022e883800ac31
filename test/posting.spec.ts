import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { answer, button, expect, expectAccessible, ok, openTab, test, text } from './support';
import { addPhotoFile, addSamplePhoto } from './support/media';
import {
  chooseSpecies,
  dropPin,
  fillNest,
  journalRow,
  myPosts,
  notesField,
  saveAndUpload,
} from './support/posting';
import { plainPicture } from '../server/test/support/media';

const IPHONE_PHOTO = resolve(
  import.meta.dirname,
  '../../shared/media/iphone15-p3-rotated-gps.heic',
);
const robinPin = (page) => button(page, 'American Robin, Nest, Bonds only');

test('acceptance 2: a saved nest is on the map and in My Nests, and the next one takes five taps', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  const page = await openApp(watcher);
  await dropPin(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Add a photo or a video.')).toBeVisible();
  await expect(text(page, 'Species is required.')).toBeVisible();
  await expectAccessible(page);

  await fillNest(page);
  await saveAndUpload(page);
  await expect(text(page, '30.26696, -97.77286')).toBeVisible();
  await expect(text(page, 'Austin, TX')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(robinPin(page)).toBeVisible();

  // The stand-in picker's samples are the system picker's own taps.
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener(
      'pointerdown',
      ({ target }) => target.closest('[aria-label^="Sample:"]') || window.taps++,
      true,
    );
  });
  await dropPin(page);
  await addSamplePhoto(page);
  await page.getByRole('radio', { name: 'American Robin' }).click();
  await saveAndUpload(page);
  expect(await page.evaluate(() => window.taps)).toBe(5);

  await button(page, 'Back').click();
  await openTab(page, 'My Nests');
  await expect(journalRow(page, 'American Robin')).toHaveCount(2);
  await expect(text(page, '2 of 50')).toBeVisible();
  await expectAccessible(page);
});

test('a nest with an iPhone photo is there after a restart, from a second browser', async ({
  server,
  openApp,
}) => {
  test.skip(!existsSync(IPHONE_PHOTO), 'Needs ../shared/media, which is absent.');
  const watcher = await server.watcher();
  const page = await openApp(watcher, { path: '/nests' });
  await button(page, 'Add your first post').click();
  await addPhotoFile(page, IPHONE_PHOTO);
  await chooseSpecies(page, 'American Robin');
  await saveAndUpload(page);
  await page.close();

  await server.stop();
  await server.start();
  const second = await openApp(await server.signIn(watcher.subject));
  await robinPin(second).click();
  const photo = second.locator('img[src*="photo.jpg"]');
  await expect
    .poll(() => photo.evaluate((image) => image.naturalWidth / image.naturalHeight))
    .toBe(3 / 4);
});

test.describe('with the geocoder failing', () => {
  const fail = () => Promise.reject(new Error('The geocoder is down.'));
  test.use({ parts: { geocoder: { search: fail, reverse: fail } } });

  test('acceptance 3: the pin saves, with coordinates and no city line', async ({
    server,
    openApp,
  }) => {
    const watcher = await server.watcher();
    const page = await openApp(watcher);
    await dropPin(page);
    await fillNest(page);
    await saveAndUpload(page);

    await expect(text(page, '30.26696, -97.77286')).toBeVisible();
    await expect(text(page, /, TX$/)).toBeHidden();
    expect(await myPosts(watcher)).toMatchObject([{ city: null, state: null }]);
  });
});

test('a photo’s place and time are offered, never taken, and read in the pin’s zone', async ({
  server,
  openApp,
}) => {
  const buffer = await plainPicture()
    .withExif({
      IFD2: { DateTimeOriginal: '2026:05:01 16:25:00', OffsetTimeOriginal: '-05:00' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '41/1 57/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '87/1 39/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();
  const watcher = await server.watcher();
  const page = await openApp(watcher, { path: '/nests', timezoneId: 'America/Los_Angeles' });
  await button(page, 'Add a post').click();
  await addPhotoFile(page, { name: 'yesterday.jpg', mimeType: 'image/jpeg', buffer });
  await expect(text(page, '30.26696, -97.77286')).toBeVisible();

  await button(page, 'Use its place and time').click();
  await page.getByRole('radio', { name: 'Unknown bird' }).click();
  await saveAndUpload(page);

  await expect(text(page, 'May 1, 2026 at 4:25 PM CDT')).toBeVisible();
  expect(await myPosts(watcher)).toMatchObject([
    { lat: 41.95, lng: -87.65, observedAt: '2026-05-01T21:25:00.000Z' },
  ]);
});

test('editing far from the nest leaves its pin, and another device’s edit, until asked to move it', async ({
  server,
  openApp,
}) => {
  const watcher = await server.watcher();
  const post = await watcher.savePost();
  const page = await openApp(watcher, {
    path: `/post/${post.id}`,
    at: { lat: 30.45, lng: -97.75 },
  });
  await button(page, 'Edit').click();
  await notesField(page).fill('Three eggs');
  await page.getByRole('button', { name: /^Change date and time/ }).click();
  await page.getByLabel('Date and time at the pin').fill('2026-03-08T00:07');
  await button(page, 'Done').click();
  await button(page, 'Replace photo').click();
  await button(page, 'Choose from library').click();
  await page
    .getByRole('button', { name: /^Sample:/ })
    .first()
    .click();
  await ok(watcher.patch(`/posts/${post.id}`, { species: 'Wood Thrush' }));
  await saveAndUpload(page);

  const [edited] = await myPosts(watcher);
  expect(edited).toMatchObject({
    notes: 'Three eggs',
    species: 'Wood Thrush',
    lat: post.lat,
    lng: post.lng,
    observedAt: '2026-03-08T06:07:00.000Z',
  });
  expect(edited.photoKey).not.toBe(post.photoKey);
  await expect(text(page, /^Edited /)).toBeVisible();

  await button(page, 'Edit').click();
  await page.getByRole('button', { name: /^Move the pin/ }).click();
  const spot = page.getByRole('group', { name: 'Chosen spot' });
  await expect(spot).toContainText('30.26696, -97.77286');
  await page.mouse.move(120, 300);
  await page.mouse.down();
  await page.mouse.move(120, 400, { steps: 5 });
  await page.mouse.up();
  await expect(spot).not.toContainText('30.26696');
  await button(page, 'Use this spot').click();
  await saveAndUpload(page);
  expect((await myPosts(watcher))[0].lat).toBeGreaterThan(post.lat);
});

test('with location denied, My Nests’ plus asks for a pin by hand', async ({ server, openApp }) => {
  const page = await openApp(await server.watcher(), { path: '/nests', at: null });
  await button(page, 'Add a post').click();
  await button(page, 'Use this spot').click();
  await expect(text(page, 'New nest')).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'No posts yet')).toBeVisible();
});

test('a half-written post outlives leaving the editor, closing the app and a crash', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.watcher(), {
    path: '/nests',
    expectedErrors: /made to crash/,
  });
  await button(page, 'Add a post').click();
  await addSamplePhoto(page);
  await notesField(page).fill('Low in the cedar');
  await button(page, 'Back').click();
  await page.reload();
  await button(page, 'Continue').click();
  await expect(notesField(page)).toHaveValue('Low in the cedar');

  await notesField(page).focus();
  await page.evaluate(() => {
    const working = String.prototype.normalize;
    window.mend = () => (String.prototype.normalize = working);
    String.prototype.normalize = () => {
      throw new Error('made to crash');
    };
  });
  await notesField(page).fill('Low in the cedar, four eggs');
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await page.evaluate(() => void window.mend());
  await button(page, 'Back to the map').click();
  await openTab(page, 'My Nests');
  await button(page, 'Continue').click();
  await expect(notesField(page)).toHaveValue('Low in the cedar, four eggs');
  await expect(button(page, 'Replace photo')).toBeVisible();

  await button(page, 'Discard draft').click();
  await answer(page, 'Discard');
  await expect(text(page, 'No posts yet')).toBeVisible();
});
