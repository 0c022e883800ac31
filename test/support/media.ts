import { expect } from '@playwright/test';
import { button } from './page';

/** In the open stand-in picker. `file` is a path, or `{name, mimeType, buffer}`. */
export async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(file);
}

export async function addSamplePhoto(page, name = 'Robin’s nest') {
  await button(page, 'Add photo from library').click();
  await button(page, `Sample: ${name}`).click();
  await expect(button(page, 'Replace photo')).toBeVisible();
}

export async function addPhotoFile(page, file) {
  await button(page, 'Add photo from library').click();
  await chooseFile(page, file);
  await expect(button(page, 'Replace photo')).toBeVisible();
}

/** In the open "Add a video" sheet. */
export async function chooseSampleClip(page) {
  await button(page, 'Choose from library').click();
  await button(page, 'Sample: Short clip').click();
  await expect(button(page, 'Replace video')).toContainText('0:08');
}

export async function addSampleClip(page) {
  await button(page, 'Add video').click();
  await chooseSampleClip(page);
}
