import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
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

export const asFile = (name, buffer) => ({ name, mimeType: 'application/octet-stream', buffer });

/** Waits until the last picture in `scope` has drawn at this size. */
export async function expectPicture(scope, width, height) {
  await expect(scope.locator('img').last()).toHaveJSProperty('naturalWidth', width);
  await expect(scope.locator('img').last()).toHaveJSProperty('naturalHeight', height);
}

/** The path of a file from a real camera. It skips the test where those are absent. */
export function cameraFile(name) {
  const path = join(import.meta.dirname, '../../../shared/media', name);
  test.skip(!existsSync(path), 'Needs the camera files in ../shared/media.');
  return path;
}
