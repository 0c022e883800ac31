import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { IdentityIssuer } from './auth/issuers';
import type { Geocoder } from './geo/geocoder';
import type { RateLimits } from './http/rateLimits';
import type { MediaSettings } from './media/settings';
import type { PushSender } from './push/pushSender';
import type { Notifier } from './realtime/notifier';
import type { StoreSettings } from './subscription/settings';
import type { MailSettings } from './support/settings';

/** What an entry point hands to the server. */
export interface Parts {
  pool: Pool;
  now: () => Date;
  log: Logger;
  issuers: IdentityIssuer[];
  geocoder: Geocoder;
  media: MediaSettings;
  stores: StoreSettings;
  push: PushSender | null;
  mail: MailSettings;
  rateLimits: RateLimits;
  /** How many reverse proxies stand between the internet and this server. */
  proxyHops: number;
}

/** What routes and jobs work with. */
export interface Context extends Parts {
  notifier: Notifier;
}
