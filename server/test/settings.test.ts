import { generateKeyPairSync } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { SignJWT } from 'jose';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { verifyIdentity } from '../src/auth/identity';
import { platformIssuers } from '../src/auth/platformIssuers';
import { readSettings, settingsSchema } from '../src/settings';
import { smtpTransport } from '../src/support/smtpTransport';
import { startMailServer } from './support/mailServer';

test.each([
  ['DATABASE_URL', 'mysql://ada:hunter2@db/nestwick', 'must be an address like postgres://'],
  ['SMTP_URL', 'ada:hunter2@mail:587', 'must be an address like smtps://'],
  ['MEDIA_SIGNING_KEY', 'hunter2', 'must be at least 32'],
  ['MEDIA_SIGNING_KEY', '  ', 'not set'],
  ['MEDIA_DIR', 'no/such/folder', 'must be an existing folder'],
  ['MEDIA_DIR', import.meta.filename, 'must be an existing folder'],
  ['SUPPORT_ADDRESS', 'help', 'must be an e-mail address'],
  ['PORT', '80a', 'must be a whole number'],
  ['PROXY_HOPS', 'true', 'must be a whole number'],
])('%s=%j is refused by name, and no secret is repeated', (name, value, problem) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(`${name}: ${problem}`);
  expect(read).not.toThrow('hunter2');
});

test.each([
  ['DATABASE_URL', 'postgresql://ada:p%40ss@db.internal/nestwick?sslmode=verify-full'],
  ['DATABASE_URL', 'postgres:///nestwick?host=/var/run/postgresql'],
  ['SMTP_URL', 'smtp://localhost'],
  ['MAIL_FROM', 'Nestwick <app@example.org>'],
  ['PORT', '8080\r'],
  ['PORT', ''],
])('%s=%j is taken', (name, value) =>
  expect(() => readSettings({ [name]: value })).not.toThrow(` ${name}:`),
);

test('the manual lists every setting', async () => {
  const pages = ['operating', 'subscriptions'].map((page) =>
    readFile(new URL(`../../docs/${page}.md`, import.meta.url), 'utf8'),
  );
  const manual = (await Promise.all(pages)).join();
  const isListed = (name) => manual.includes(`| \`${name}\``);
  expect(Object.keys(settingsSchema.shape).filter((name) => !isListed(name))).toEqual([]);
});

test('a mail server that offers no TLS never gets the password', async () => {
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const transport = smtpTransport(mail.url.replace('//', '//ada:hunter2@'));

  const sending = transport.sendMail({ from: 'a@example.org', to: 'b@example.org', text: 'Hi' });
  await expect(sending).rejects.toThrow('STARTTLS');
  expect(mail.passwords).toEqual([]);
});

describe('the real issuers', () => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const issuers = platformIssuers('our.bundle', 'our-client');

  async function signIn(provider, iss, aud) {
    const identityToken = await new SignJWT({ iss, aud, sub: 'ada' })
      .setProtectedHeader({ alg: 'RS256' })
      .setExpirationTime('5m')
      .sign(privateKey);
    return verifyIdentity({ issuers, now: () => new Date() }, { provider, identityToken });
  }

  test.each([
    ['apple', 'https://appleid.apple.com', 'our.bundle', 'https://appleid.apple.com/auth/keys'],
    ['google', 'accounts.google.com', 'our-client', 'https://www.googleapis.com/oauth2/v3/certs'],
  ])('%s vouches for our app alone, by its published keys', async (provider, iss, aud, keysUrl) => {
    const fetchKeys = vi
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async () =>
        Response.json({ keys: [publicKey.export({ format: 'jwk' })] }),
      );
    onTestFinished(() => fetchKeys.mockRestore());

    await expect(signIn(provider, iss, 'another.app')).rejects.toMatchObject({ status: 401 });
    expect(await signIn(provider, iss, aud)).toEqual({ authSubject: `${provider}:ada` });
    expect(fetchKeys.mock.calls.map(([url]) => url)).toEqual([keysUrl]);
  });
});
