import sharp from 'sharp';

export { makeClip } from '../../../dev/media/makeClip';

export const plainPicture = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: '#3f7fbf' } });

export const makePhoto = (width?, height?) => plainPicture(width, height).jpeg().toBuffer();

/** A body for POST /media. */
export function uploadForm(file, { poster, trimStart, name = 'upload' } = {}) {
  const form = new FormData();
  form.append('file', new Blob([file]), name);
  if (poster) form.append('poster', new Blob([poster]), 'poster');
  if (trimStart !== undefined) form.append('trimStart', String(trimStart));
  return form;
}

export const upload = (watcher, file, extras?) => watcher.post('/media', uploadForm(file, extras));
