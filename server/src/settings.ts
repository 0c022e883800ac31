import { accessSync, constants, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { storeEnvironmentSchema } from './subscription/settings';

function isWritableFolder(path: string) {
  try {
    accessSync(path, constants.W_OK);
    return statSync(path).isDirectory();
  } catch {
    return false;
  }
}

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

function wholeNumber(most: number) {
  const error = `must be a whole number from 0 to ${most}`;
  return z.coerce.number(error).int(error).min(0, error).max(most, error);
}

// With or without a name before it.
const mailbox = z.string().regex(/\S@\S/, 'must be an e-mail address');

export const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/nestwick'),
  // Never created here: a mistyped path would start a second, empty store of photos.
  MEDIA_DIR: z
    .string()
    .overwrite(resolve)
    .refine(isWritableFolder, 'must be an existing folder that the server may write to'),
  MEDIA_SIGNING_KEY: z.string().min(32, 'must be at least 32 random characters'),
  GOOGLE_CLIENT_ID: z.string(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: mailbox,
  SUPPORT_ADDRESS: mailbox,
  ...storeEnvironmentSchema.shape,

  API_HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(65_535).default(4000),
  PROXY_HOPS: wholeNumber(10).default(1),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});
export type Settings = z.output<typeof settingsSchema>;

/** Throws with a line for each setting that is missing or wrong. No line repeats a secret. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${given[name] ? message : 'not set'}`;
  });
  throw new Error(
    ['Nestwick can’t start with these settings (see docs/operating.md):', ...problems].join('\n'),
  );
}
