import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { GOOGLE_ISSUER } from '../auth/platformIssuers';

export interface AppleSettings {
  bundleId: string;
  /** Store review buys in the sandbox, against the production server. */
  environments: string[];
  roots: X509Certificate[];
}

export interface GoogleSettings {
  packageName: string;
  apiUrl: string;
  serviceAccount: { email: string; privateKey: KeyObject; tokenUrl: string };
  /** What the token on a Pub/Sub push must say, and the keys that may have signed it. */
  push: { audience: string; email: string; keys: JWTVerifyGetKey };
}

export interface StoreSettings {
  productIds: string[];
  apple: AppleSettings;
  google: GoogleSettings;
}

const text = z.string().trim().min(1);

const commaSeparated = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  text.transform((list) => list.split(/\s*,\s*/) as z.input<Item>[]).pipe(z.array(item));

const fileOf = <Content>(what: string, read: (bytes: Buffer) => Content) =>
  text.transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`${path} can't be read as ${what}`);
      return z.NEVER;
    }
  });

const keyFileSchema = z.object({ client_email: text, private_key: text, token_uri: z.url() });

function readServiceAccount(bytes: Buffer): GoogleSettings['serviceAccount'] {
  const file = keyFileSchema.parse(JSON.parse(bytes.toString()));
  return {
    email: file.client_email,
    privateKey: createPrivateKey(file.private_key),
    tokenUrl: file.token_uri,
  };
}

export const storeEnvironmentSchema = z.object({
  STORE_PRODUCT_IDS: commaSeparated(text),
  APPLE_BUNDLE_ID: text,
  APPLE_ROOT_CERTIFICATES: commaSeparated(
    fileOf('a certificate', (bytes) => new X509Certificate(bytes)),
  ),
  APPLE_ENVIRONMENTS: commaSeparated(z.enum(['Production', 'Sandbox'])).default([
    'Production',
    'Sandbox',
  ]),
  GOOGLE_PACKAGE_NAME: text,
  GOOGLE_SERVICE_ACCOUNT_FILE: fileOf('a service account’s JSON key', readServiceAccount),
  GOOGLE_PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  GOOGLE_PUSH_AUDIENCE: text,
  GOOGLE_PUSH_EMAIL: text,
});

export const storeSettingsFrom = (env: z.output<typeof storeEnvironmentSchema>): StoreSettings => ({
  productIds: env.STORE_PRODUCT_IDS,
  apple: {
    bundleId: env.APPLE_BUNDLE_ID,
    environments: env.APPLE_ENVIRONMENTS,
    roots: env.APPLE_ROOT_CERTIFICATES,
  },
  google: {
    packageName: env.GOOGLE_PACKAGE_NAME,
    apiUrl: env.GOOGLE_PLAY_API_URL,
    serviceAccount: env.GOOGLE_SERVICE_ACCOUNT_FILE,
    push: {
      audience: env.GOOGLE_PUSH_AUDIENCE,
      email: env.GOOGLE_PUSH_EMAIL,
      keys: GOOGLE_ISSUER.keys,
    },
  },
});
