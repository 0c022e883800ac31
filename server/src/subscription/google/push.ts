import { jwtVerify } from 'jose';
import { z } from 'zod';
import { GOOGLE_ISSUER } from '../../auth/platformIssuers';
import type { GoogleSettings } from '../settings';

const SUBSCRIPTION_REVOKED = 12;

const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z
    .object({ purchaseToken: z.string(), notificationType: z.number() })
    .optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: z.string() }).optional(),
});

export interface GooglePush {
  authorization: string | undefined;
  data: string;
}

/**
 * Which purchase a Pub/Sub push is about; null for a test. Throws unless it is our own push
 * subscription's, since Google signs such a token for any customer and any audience.
 */
export async function readGooglePush(google: GoogleSettings, push: GooglePush, now: Date) {
  const { payload } = await jwtVerify(
    push.authorization?.replace(/^Bearer /, '') ?? '',
    google.push.keys,
    {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUER.names,
      audience: google.push.audience,
      requiredClaims: ['exp'],
      currentDate: now,
    },
  );
  if (payload.email !== google.push.email || payload.email_verified !== true) {
    throw new Error('It is from another service account.');
  }

  const { packageName, subscriptionNotification, voidedPurchaseNotification } =
    notificationSchema.parse(JSON.parse(Buffer.from(push.data, 'base64').toString()));
  if (packageName !== google.packageName) throw new Error('It is for another app.');

  const token = (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
  if (!token) return null;
  return { token, revoked: subscriptionNotification?.notificationType === SUBSCRIPTION_REVOKED };
}
