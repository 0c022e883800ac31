import { makePhoto, plainPicture } from '../server/test/support/media';
import { answer, button, expect, expectAccessible, test, text } from './support';
import { addPhotoFile, asFile, cameraFile, chooseFile, expectPicture } from './support/media';
import { chooseSpecies, dropPin, saveAndUpload } from './support/posting';

const shownPhoto = (page) => button(page, 'Open photo of American Robin');

test('a portrait iPhone HEIC goes up as it is, comes back upright, and zooms', async ({
  server,
  openApp,
}) => {
  const heic = cameraFile('iphone15-p3-rotated-gps.heic');
  const page = await openApp(await server.watcher());
  await dropPin(page);
  await addPhotoFile(page, heic);
  await expectPicture(button(page, 'Replace photo'), 960, 1280);
  await expect(page.getByText(/Jul 11, 2025 at 4:41 PM EDT\s38\.93342, -74\.96108/)).toBeVisible();
  await chooseSpecies(page, 'American Robin');
  await saveAndUpload(page);
  await expectPicture(shownPhoto(page), 1920, 2560);

  await shownPhoto(page).click();
  const enlarged = page.getByRole('dialog').locator('img');
  const height = async () => Math.round((await enlarged.boundingBox()).height);
  await expect.poll(height).toBe(520);
  await expectAccessible(page);
  await enlarged.dblclick({ delay: 20 });
  await expect.poll(height).toBe(4 * 520);
  await button(page, 'Close').click();
  await expect(enlarged).toBeHidden();
});

test('after a denied camera and a bad file, a PNG and a 25 MB JPEG both save', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.watcher());
  await dropPin(page);
  await button(page, 'Add photo from camera').click();
  await expect(button(page, 'Choose a file')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Deny camera access').click();
  await expect(text(page, 'Camera access is off')).toBeVisible();
  await answer(page, 'Open Settings');
  await expect(page.getByText(/beside the address bar/)).toBeVisible();

  await button(page, 'Add photo from library').click();
  await chooseFile(page, asFile('nest.jpg', Buffer.from('Three eggs today.')));
  await expect(page.getByText(/isn’t a photo that can be opened/)).toBeVisible();

  await addPhotoFile(page, asFile('screenshot.png', await plainPicture(900, 600).png().toBuffer()));
  await chooseSpecies(page, 'American Robin');
  await saveAndUpload(page);
  await expectPicture(shownPhoto(page), 900, 600);

  await button(page, 'Edit').click();
  await button(page, 'Replace photo').click();
  await button(page, 'Choose from library').click();
  await chooseFile(page, asFile('DSC_1.JPG', Buffer.concat([await makePhoto(4000, 2000)], 25e6)));
  await expectPicture(button(page, 'Replace photo'), 1280, 640);
  await saveAndUpload(page);
  await expectPicture(shownPhoto(page), 2560, 1280);
});
