import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { createPool } from '../../server/src/database/pool';
import { createGeocoder } from '../../server/src/geo/createGeocoder';
import { RATE_LIMITS } from '../../server/src/http/rateLimits';
import type { Parts } from '../../server/src/parts';
import { createStandInStore } from '../store/createStandInStore';
import { databaseName } from './database';
import { keptSecret } from './keptSecret';
import { localPush } from './localPush';
import { mediaSettings } from './mediaSettings';
import { type DevServerOptions, PROJECT_ROOT } from './options';
import { printingMail } from './printingMail';
import { createStandInIssuer } from './standInIssuer';

/** The server's parts, with a stand-in for each outside party. */
export async function createDevParts(options: DevServerOptions, serverUrl: () => string) {
  const {
    databaseUrl,
    dataDirectory: directory = join(PROJECT_ROOT, '.data', databaseName(databaseUrl)),
    mediaDirectory = join(directory, 'media'),
    parts: given = {},
  } = options;
  await mkdir(directory, { recursive: true });
  await mkdir(mediaDirectory, { recursive: true });

  const now = given.now ?? (() => new Date());
  const printed = given.log ?? pino({ base: null });
  const log = given.log ?? printed.child({}, { level: 'warn' });
  const issuer = await createStandInIssuer(directory, now);
  const pool = given.pool ?? createPool(databaseUrl, log);
  const store = await createStandInStore({ pool, now }, serverUrl);
  const push = localPush(printed);
  const signingKey = await keptSecret(join(directory, 'media-signing-key'), () =>
    randomBytes(32).toString('hex'),
  );

  const parts: Parts = {
    pool,
    now,
    log,
    issuers: issuer.issuers,
    geocoder: createGeocoder(),
    media: mediaSettings(mediaDirectory, signingKey),
    stores: store.settings,
    push,
    mail: printingMail(printed),
    rateLimits: RATE_LIMITS,
    proxyHops: 0,
    ...given,
  };
  return { parts, issuer, store, push };
}
