import { createPrivateKey, createPublicKey, generateKeyPairSync, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { type Identity, type Platform, platformSchema } from '@nestwick/contract';
import { type JWTPayload, SignJWT } from 'jose';
import type { IdentityIssuer } from '../../server/src/auth/issuers';
import { sha256 } from '../../server/src/auth/sessions';
import { keptSecret } from './keptSecret';

const AUDIENCE = 'nestwick-dev';
const TOKEN_SECONDS = 600;

const issuerName = (provider: Platform) => `https://${provider}.sign-in.invalid`;

const newKey = () =>
  generateKeyPairSync('rsa', { modulusLength: 2048 })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();

export interface StandInIssuer {
  issuers: IdentityIssuer[];
  /** A body for POST /auth/session. `claims` replace the token's own. */
  identify(subject: string, provider?: Platform, claims?: JWTPayload): Promise<Identity>;
}

/** Stands in for Apple and Google: it signs real identity tokens, with a throwaway key. */
export async function createStandInIssuer(
  directory: string,
  now: () => Date,
): Promise<StandInIssuer> {
  const privateKey = createPrivateKey(await keptSecret(join(directory, 'issuer.pem'), newKey));
  const publicKey = createPublicKey(privateKey);

  return {
    issuers: platformSchema.options.map((provider) => ({
      provider,
      names: [issuerName(provider)],
      audiences: [AUDIENCE],
      keys: () => publicKey,
    })),

    async identify(subject, provider = 'apple', claims = {}) {
      const nonce = randomUUID();
      const issuedAt = Math.floor(now().getTime() / 1000);
      const identityToken = await new SignJWT({
        iss: issuerName(provider),
        aud: AUDIENCE,
        sub: subject,
        iat: issuedAt,
        exp: issuedAt + TOKEN_SECONDS,
        nonce: sha256(nonce).toString('hex'),
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
      return { provider, identityToken, nonce };
    },
  };
}
