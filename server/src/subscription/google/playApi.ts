import { SignJWT } from 'jose';
import { z } from 'zod';
import type { GoogleSettings } from '../settings';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PATIENCE_MS = 8000;
/** Malformed or another app's, never issued, and expired for more than 60 days. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const grants = new WeakMap<GoogleSettings, { accessToken: string; renewAt: number }>();

async function accessTokenFor(google: GoogleSettings, signal: AbortSignal): Promise<string> {
  const held = grants.get(google);
  if (held && held.renewAt > Date.now()) return held.accessToken;

  const { email, privateKey, tokenUrl } = google.serviceAccount;
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(privateKey);
  const reply = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal,
  });
  if (!reply.ok) throw new Error(`Google answered the service account with ${reply.status}.`);

  const grant = grantSchema.parse(await reply.json());
  const halfLifeMs = grant.expires_in * 500;
  grants.set(google, { accessToken: grant.access_token, renewAt: Date.now() + halfLifeMs });
  return grant.access_token;
}

async function callPlay(google: GoogleSettings, method: 'GET' | 'POST', path: string) {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  const url = new URL(
    `/androidpublisher/v3/applications/${google.packageName}/purchases/${path}`,
    google.apiUrl,
  );
  const authorization = `Bearer ${await accessTokenFor(google, signal)}`;
  const reply = await fetch(url, { method, headers: { authorization }, signal });
  if (reply.status === 401) grants.delete(google);
  return reply;
}

/** Null when Google knows no such purchase. Throws when it can't say. */
export async function fetchPurchase(google: GoogleSettings, token: string): Promise<unknown> {
  const path = `subscriptionsv2/tokens/${encodeURIComponent(token)}`;
  const reply = await callPlay(google, 'GET', path);
  if (NO_SUCH_PURCHASE.includes(reply.status)) return null;
  if (!reply.ok) throw new Error(`Google Play answered a look-up with ${reply.status}.`);
  return reply.json();
}

export async function acknowledgePurchase(
  google: GoogleSettings,
  productId: string,
  token: string,
) {
  const path = `subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
  const reply = await callPlay(google, 'POST', path);
  if (!reply.ok) throw new Error(`Google Play answered an acknowledgement with ${reply.status}.`);
}
