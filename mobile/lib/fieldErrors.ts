import type { z } from 'zod';

/** The first message for each field, in the words that the server would use. */
export const fieldErrors = (error?: z.ZodError): Record<string, string | undefined> =>
  Object.fromEntries(
    [...(error?.issues ?? [])].reverse().map(({ path, message }) => [String(path[0]), message]),
  );
