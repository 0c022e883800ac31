import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createStoreKeys } from '../../dev/store/keys';
import { storeEnvironmentSchema, storeSettingsFrom } from '../src/subscription/settings';

const folder = await mkdtemp(join(tmpdir(), 'nestwick-stores-'));
afterAll(() => rm(folder, { recursive: true }));

const environment = {
  STORE_PRODUCT_IDS: 'premium.monthly, premium.yearly',
  APPLE_BUNDLE_ID: 'com.example.app',
  APPLE_ROOT_CERTIFICATES: join(folder, 'root.cer'),
  GOOGLE_PACKAGE_NAME: 'com.example.app',
  GOOGLE_SERVICE_ACCOUNT_FILE: join(folder, 'account.json'),
  GOOGLE_PUSH_AUDIENCE: 'nestwick',
  GOOGLE_PUSH_EMAIL: 'push@example.com',
};

const keys = await createStoreKeys();
await writeFile(environment.APPLE_ROOT_CERTIFICATES, keys.apple.chain[2], 'base64');
await writeFile(
  environment.GOOGLE_SERVICE_ACCOUNT_FILE,
  JSON.stringify({
    client_email: 'play@example.com',
    private_key: keys.google,
    token_uri: 'https://example.com/token',
  }),
);

test.each([
  ['APPLE_ENVIRONMENTS', 'Production,Xcode'],
  ['APPLE_ROOT_CERTIFICATES', join(folder, 'missing.cer')],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', environment.APPLE_ROOT_CERTIFICATES],
  ['STORE_PRODUCT_IDS', ' '],
])('a bad %s is named', (name, value) => {
  const { error } = storeEnvironmentSchema.safeParse({ ...environment, [name]: value });
  expect(error.issues.map(({ path }) => path[0])).toEqual([name]);
});

test('the files that Apple and Google hand out are read as they are', () => {
  const { productIds, apple, google } = storeSettingsFrom(
    storeEnvironmentSchema.parse(environment),
  );

  expect(productIds).toEqual(['premium.monthly', 'premium.yearly']);
  expect(apple.environments).toEqual(['Production', 'Sandbox']);
  expect(apple.roots.map(({ subject }) => subject)).toEqual(['CN=Nestwick test store root']);
  expect(google.serviceAccount.email).toBe('play@example.com');
});
