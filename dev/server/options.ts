import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { RATE_LIMITS, type RateLimits } from '../../server/src/http/rateLimits';
import type { Parts } from '../../server/src/parts';

export const PROJECT_ROOT = resolve(import.meta.dirname, '../..');

const LOCAL_DATABASE = 'postgres://nestwick:nestwick@127.0.0.1:5432/nestwick';

export const LOAD_RUN_LIMITS: RateLimits = Object.fromEntries(
  Object.keys(RATE_LIMITS).map((name) => [name, { calls: 1e9, minutes: 1 }]),
);

export interface DevServerOptions {
  databaseUrl: string;
  /** A free one by default. */
  port?: number;
  /** Loopback by default. */
  host?: string;
  /** For throwaway keys; `.data/<database>` by default. */
  dataDirectory?: string;
  /** `media` in the data directory by default. */
  mediaDirectory?: string;
  /** Adds the demo watchers and posts, once. */
  seed?: boolean;
  /** Used in place of the usual ones. */
  parts?: Partial<Parts>;
}

/** The environment wins over `.env`. */
export function optionsFromEnvironment(): DevServerOptions {
  const envFile = resolve(PROJECT_ROOT, '.env');
  if (existsSync(envFile)) process.loadEnvFile(envFile);

  const { DATABASE_URL, PORT, API_HOST, MEDIA_DIR, SEED, RATE_LIMITS: limits } = process.env;
  return {
    databaseUrl: DATABASE_URL || LOCAL_DATABASE,
    port: Number(PORT || 4000),
    host: API_HOST || undefined,
    mediaDirectory: MEDIA_DIR ? resolve(MEDIA_DIR) : undefined,
    seed: SEED !== 'none',
    parts: limits === 'off' ? { rateLimits: LOAD_RUN_LIMITS } : {},
  };
}
