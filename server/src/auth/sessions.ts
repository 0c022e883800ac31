import { DAY_MS } from '@nestwick/contract';
import { hash, randomBytes } from 'node:crypto';
import type { Database } from '../database/query';
import type { Parts } from '../parts';
import { extendSession, findSession, insertSession } from './queries';
import type { Viewer } from './viewer';

// Long enough to last from one nesting season to the next.
const UNUSED_SESSION_MS = 270 * DAY_MS;

export const sha256 = (text: string) => hash('sha256', text, 'buffer');

const expiryFrom = (now: Date) => new Date(now.getTime() + UNUSED_SESSION_MS);

/** Gives the new session's token, of which only a hash is stored. */
export async function openSession(db: Database, profileId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, sha256(token), profileId, expiryFrom(now));
  return token;
}

/** Use keeps a session alive, at the cost of one write a day. */
export async function findViewer(
  context: Pick<Parts, 'pool' | 'now'>,
  token: string,
): Promise<Viewer | undefined> {
  const now = context.now();
  const tokenHash = sha256(token);
  const session = await findSession(context.pool, tokenHash, now);
  if (!session) return undefined;

  const { expiresAt, ...account } = session;
  const renewed = expiryFrom(now);
  if (renewed.getTime() - expiresAt.getTime() > DAY_MS) {
    await extendSession(context.pool, tokenHash, renewed);
  }
  return { ...account, tokenHash };
}
