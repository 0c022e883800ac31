import { services } from '@/services/services';

/** The server's media URLs are relative to it; a file still on this device has a whole address. */
export const mediaUri = (url: string) => (url.startsWith('/') ? services().apiUrl + url : url);

/** Cached by its path, because the signature changes daily and the picture never does. */
export const pictureSource = (url: string) => ({
  uri: mediaUri(url),
  cacheKey: mediaUri(url).split('?')[0],
});
