import { hasCode } from '@/services/api/apiError';
import { endSession } from '@/services/api/session';
import { services } from '@/services/services';

export interface SignedIn {
  token: string;
  accountId: string;
}

interface Credentials {
  version: 1;
  current: SignedIn | null;
  /** Sessions signed out of here that the server has yet to hear about. */
  toEnd: string[];
}

let credentials: Credentials = { version: 1, current: null, toEnd: [] };

function update(changes: Partial<Credentials>) {
  credentials = { ...credentials, ...changes };
  const { tokenStore } = services();
  return credentials.current || credentials.toEnd.length > 0
    ? tokenStore.write(JSON.stringify(credentials))
    : tokenStore.clear();
}

export async function loadCredentials() {
  const text = await services().tokenStore.read();
  credentials = text ? (JSON.parse(text) as Credentials) : { version: 1, current: null, toEnd: [] };
  return credentials.current;
}

export const keepCredentials = (current: SignedIn) => update({ current });

export function retireCredentials() {
  const { current, toEnd } = credentials;
  return update({ current: null, toEnd: current ? [...toEnd, current.token] : toEnd });
}

/** Those that the server doesn't answer for wait for the next call. */
export async function endRetiredSessions() {
  for (const token of credentials.toEnd) {
    const ended = await endSession(token).then(
      () => true,
      (error: unknown) => hasCode(error, 'signed_out'),
    );
    if (ended) await update({ toEnd: credentials.toEnd.filter((other) => other !== token) });
  }
}
