import type { MediaSettings } from '../../server/src/media/settings';

export const mediaSettings = (directory: string, signingKey: string): MediaSettings => ({
  directory,
  signingKey,
  workerFile: new URL('./mediaWorker.js', import.meta.url),
});
