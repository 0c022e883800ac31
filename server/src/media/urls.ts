import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Parts } from '../parts';
import { VARIANT_FILES, type Variant } from './files';
import type { MediaSettings } from './settings';

type Signer = Pick<Parts, 'media' | 'now'>;

const DAY_SECONDS = 86_400;
const MOST_REMEMBERED = 50_000;

/** One map reply names up to 300 thumbnails, and signing them would cost more than the query. */
const thumbUrls = new WeakMap<MediaSettings, { expires: number; byKey: Map<string, string> }>();

const sign = (media: MediaSettings, key: string, variant: Variant, expires: number) =>
  createHmac('sha256', media.signingKey)
    .update(`${key}/${variant}/${expires}`)
    .digest('base64url')
    .slice(0, 22);

const signedUrl = (media: MediaSettings, key: string, variant: Variant, expires: number) =>
  `/media/${key}/${VARIANT_FILES[variant]}?expires=${expires}&signature=${sign(media, key, variant, expires)}`;

/** The same all through a UTC day, so that it can be cached, and good until the next day ends. */
export function mediaUrl({ media, now }: Signer, key: string, variant: Variant): string {
  const expires = (Math.floor(now().getTime() / 1000 / DAY_SECONDS) + 2) * DAY_SECONDS;
  if (variant !== 'thumb') return signedUrl(media, key, variant, expires);

  let remembered = thumbUrls.get(media);
  if (remembered?.expires !== expires || remembered.byKey.size >= MOST_REMEMBERED) {
    remembered = { expires, byKey: new Map() };
    thumbUrls.set(media, remembered);
  }
  let url = remembered.byKey.get(key);
  if (!url) {
    url = signedUrl(media, key, variant, expires);
    remembered.byKey.set(key, url);
  }
  return url;
}

/** Zero for a link that has expired, or that we never signed. */
export function secondsLeftOn(
  { media, now }: Signer,
  link: { key: string; variant: Variant; expires: number; signature: string },
): number {
  const given = Buffer.from(link.signature);
  const expected = Buffer.from(sign(media, link.key, link.variant, link.expires));
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  return isOurs ? Math.max(0, Math.floor(link.expires - now().getTime() / 1000)) : 0;
}
