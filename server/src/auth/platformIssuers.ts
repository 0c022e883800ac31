import { createRemoteJWKSet } from 'jose';
import type { IdentityIssuer } from './issuers';

/** Google signs identity tokens and Pub/Sub pushes alike. Its keys are fetched when first needed. */
export const GOOGLE_ISSUER = {
  names: ['https://accounts.google.com', 'accounts.google.com'],
  keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
};

const APPLE_ISSUER = {
  names: ['https://appleid.apple.com'],
  keys: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
};

export const platformIssuers = (
  appleBundleId: string,
  googleClientId: string,
): IdentityIssuer[] => [
  { provider: 'apple', audiences: [appleBundleId], ...APPLE_ISSUER },
  { provider: 'google', audiences: [googleClientId], ...GOOGLE_ISSUER },
];
