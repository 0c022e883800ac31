import type { Logger } from 'pino';
import { platformIssuers } from './auth/platformIssuers';
import { createPool } from './database/pool';
import { createGeocoder } from './geo/createGeocoder';
import { RATE_LIMITS } from './http/rateLimits';
import type { Parts } from './parts';
import type { Settings } from './settings';
import { storeSettingsFrom } from './subscription/settings';
import { smtpTransport } from './support/smtpTransport';

export const productionParts = (settings: Settings, log: Logger): Parts => ({
  pool: createPool(settings.DATABASE_URL, log),
  now: () => new Date(),
  log,
  issuers: platformIssuers(settings.APPLE_BUNDLE_ID, settings.GOOGLE_CLIENT_ID),
  geocoder: createGeocoder(),
  media: {
    directory: settings.MEDIA_DIR,
    signingKey: settings.MEDIA_SIGNING_KEY,
    // The build puts it beside the compiled server.
    workerFile: new URL('mediaWorker.js', import.meta.url),
  },
  stores: storeSettingsFrom(settings),
  // No push vendor is chosen. Until a PushSender is handed in here, nothing is pushed.
  push: null,
  mail: {
    transport: smtpTransport(settings.SMTP_URL),
    from: settings.MAIL_FROM,
    supportAddress: settings.SUPPORT_ADDRESS,
  },
  rateLimits: RATE_LIMITS,
  proxyHops: settings.PROXY_HOPS,
});
