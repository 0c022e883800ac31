import type { Identity } from '@nestwick/contract';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { Refusal, refuse } from '../http/refusal';
import type { Parts } from '../parts';
import { sha256 } from './sessions';

const CLOCK_SKEW_SECONDS = 300;

export interface VerifiedIdentity {
  authSubject: string;
  nonce?: { hash: Buffer; keepUntil: Date };
}

// A token that names no key of the issuer's is a bad token. Any other failure is the issuer's.
const orUnreachable =
  (keys: JWTVerifyGetKey): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      const badToken =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      return refuse(badToken ? 'identityRejected' : 'issuerUnreachable');
    }
  };

export async function verifyIdentity(
  { issuers, now }: Pick<Parts, 'issuers' | 'now'>,
  { provider, identityToken, nonce }: Identity,
): Promise<VerifiedIdentity> {
  const issuer = issuers.find((known) => known.provider === provider) ?? refuse('identityRejected');
  const { payload } = await jwtVerify(identityToken, orUnreachable(issuer.keys), {
    algorithms: ['RS256'],
    issuer: issuer.names,
    audience: issuer.audiences,
    currentDate: now(),
    clockTolerance: CLOCK_SKEW_SECONDS,
  }).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('identityRejected');
  });
  if (!payload.sub || !payload.exp) refuse('identityRejected');

  const authSubject = `${provider}:${payload.sub}`;
  if (payload.nonce === undefined && nonce === undefined) return { authSubject };

  // An app hands the platform either its nonce or that nonce's hash.
  const signedNonce =
    (nonce && [nonce, sha256(nonce).toString('hex')].find((form) => form === payload.nonce)) ||
    refuse('identityRejected');
  const keepUntil = new Date((payload.exp + 2 * CLOCK_SKEW_SECONDS) * 1000);
  return { authSubject, nonce: { hash: sha256(`${authSubject} ${signedNonce}`), keepUntil } };
}
