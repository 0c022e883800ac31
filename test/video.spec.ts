import { writeFile } from 'node:fs/promises';
import { makeClip } from '../server/test/support/media';
import {
  button,
  expect,
  expectAccessible,
  loseSignal,
  openTab,
  regainSignal,
  test,
  text,
} from './support';
import { pin } from './support/map';
import {
  addSamplePhoto,
  cameraFile,
  chooseFile,
  chooseSampleClip,
  expectPicture,
} from './support/media';
import {
  chooseSpecies,
  dropPin,
  expectUploaded,
  journalRow,
  saveAndUpload,
} from './support/posting';

const player = (page, property) =>
  expect.poll(() => page.locator('video').evaluate((video, name) => video[name], property));

test('too heavy a clip is refused, and a long one is cut where the watcher chose', async ({
  server,
  openApp,
}) => {
  const heavy = test.info().outputPath('heavy.mp4');
  await writeFile(heavy, Buffer.concat([await makeClip()], 64 * 2 ** 20));
  const page = await openApp(await server.watcher({ premium: true }));
  await dropPin(page);
  await button(page, 'Add video').click();
  await button(page, 'Choose from library').click();
  await chooseFile(page, heavy);
  await expect(page.getByText(/This clip is 64 MB.*Shorten it/)).toBeVisible();

  await button(page, 'Choose from library').click();
  await button(page, 'Sample: Long clip').click();
  await expect(text(page, '0:00 to 0:30')).toBeVisible();
  await expect(page.getByTestId('filmstrip').locator('img')).toHaveCount(6);
  const strip = await page.getByTestId('filmstrip').boundingBox();
  await page.mouse.move(strip.x + 20, strip.y + 20);
  await page.mouse.down();
  await page.mouse.move(strip.x + strip.width, strip.y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(text(page, '0:15 to 0:45')).toBeVisible();
  await button(page, 'One second earlier').click();
  await player(page, 'currentTime').toBe(14);
  await button(page, 'Play this part').click();
  await player(page, 'currentTime').toBeGreaterThan(14);
  await expectAccessible(page);
  await button(page, 'Use this part').click();
  await expect(button(page, 'Replace video')).toContainText('0:30');

  await chooseSpecies(page, 'Blue Jay');
  await loseSignal(page, server);
  await button(page, 'Save').click();
  await button(page, 'Play video').click();
  await player(page, 'paused').toBe(false);
  expect(await page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(13.9);
  await regainSignal(page, server);
  await expectUploaded(page);

  await button(page, 'Back').click();
  await expectPicture(pin(page, 'Blue Jay'), 480, 480);
  await openTab(page, 'My Nests');
  const row = journalRow(page, 'Blue Jay');
  await expectPicture(row, 480, 480);
  await row.click();
  await button(page, 'Play video').click();
  await player(page, 'duration').toBeCloseTo(30, 0);
  await player(page, 'webkitAudioDecodedByteCount').toBeGreaterThan(0);
});

test('a clip that can’t be shown says so, and can be replaced and removed', async ({
  server,
  openApp,
}) => {
  const hevc = cameraFile('iphone15-hevc-rotated-gps.mov');
  const page = await openApp(await server.watcher({ premium: true }));
  test.skip(
    await page.evaluate(() => MediaSource.isTypeSupported('video/mp4; codecs=hvc1.1.6.L120.90')),
    'This Chromium can show HEVC.',
  );
  await dropPin(page);
  await addSamplePhoto(page, 'Cardinal’s nest');
  await button(page, 'Add video').click();
  await button(page, 'Record a clip').click();
  await chooseFile(page, hevc);
  await expect(button(page, 'Replace video')).toContainText('0:02');
  await chooseSpecies(page, 'Northern Cardinal');
  await saveAndUpload(page);

  await loseSignal(page, server);
  await button(page, 'Play video').click();
  await expect(page.getByText(/Couldn’t play this clip/)).toBeVisible();
  await regainSignal(page, server);
  await button(page, 'Play video').click();
  await expect(page.getByText(/can’t show its picture/)).toBeVisible();

  await button(page, 'Edit').click();
  await button(page, 'Replace video').click();
  await chooseSampleClip(page);
  await saveAndUpload(page);
  await button(page, 'Play video').click();
  await player(page, 'duration').toBeCloseTo(8, 0);
  await expect(button(page, 'Open photo of Northern Cardinal')).toBeVisible();

  await button(page, 'Edit').click();
  await button(page, 'Remove video').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Add a photo or a video.')).toBeVisible();
  await addSamplePhoto(page);
  await saveAndUpload(page);
  await expect(button(page, 'Play video')).toBeHidden();
  await expect.poll(() => server.sql('SELECT video_key FROM post')).toEqual([{ video_key: null }]);
});
