import { services } from '@/services/services';

/** The server's media URLs are relative to it; a file still on this device has a whole address. */
export const mediaUri = (url: string) => (url.startsWith('/') ? services().apiUrl + url : url);
