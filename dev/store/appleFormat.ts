import { createPrivateKey, randomUUID } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { APP_ID, CATALOGUE } from './catalogue';
import type { EventType, Phase } from './events';
import type { AppleSigner } from './keys';
import { graceEnd, type Purchase } from './purchase';

export const ENVIRONMENT = 'Sandbox';

const STATUS: Partial<Record<Phase, number>> = {
  active: 1,
  expired: 2,
  hold: 3,
  grace: 4,
  refunded: 5,
};

const NOTIFICATION_TYPES: Partial<Record<EventType, [type: string, subtype?: string]>> = {
  renew: ['DID_RENEW'],
  cancel: ['DID_CHANGE_RENEWAL_STATUS', 'AUTO_RENEW_DISABLED'],
  resume: ['DID_CHANGE_RENEWAL_STATUS', 'AUTO_RENEW_ENABLED'],
  change_plan: ['DID_CHANGE_RENEWAL_PREF'],
  grace: ['DID_FAIL_TO_RENEW', 'GRACE_PERIOD'],
  hold: ['GRACE_PERIOD_EXPIRED'],
  recover: ['DID_RENEW', 'BILLING_RECOVERY'],
  expire: ['EXPIRED', 'VOLUNTARY'],
  refund: ['REFUND'],
  revoke: ['REVOKE'],
};

export const signAsApple = ({ chain, privateKey }: AppleSigner, payload: JWTPayload) =>
  new SignJWT(payload)
    .setProtectedHeader({ alg: 'ES256', x5c: chain })
    .sign(createPrivateKey(privateKey));

export function appleTransaction(purchase: Purchase): JWTPayload {
  const isTrial = CATALOGUE[purchase.productId].offer?.kind === 'trial';
  return {
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    bundleId: APP_ID,
    environment: ENVIRONMENT,
    originalTransactionId: purchase.ids[0],
    transactionId: purchase.transactionId,
    productId: purchase.productId,
    appAccountToken: purchase.profileId,
    purchaseDate: purchase.purchasedAt,
    expiresDate: purchase.expiresAt,
    signedDate: purchase.changedAt,
    ...(purchase.inOffer && {
      offerType: 1,
      offerDiscountType: isTrial ? 'FREE_TRIAL' : 'PAY_AS_YOU_GO',
    }),
    ...(purchase.phase === 'refunded' && { revocationDate: purchase.changedAt }),
  };
}

const appleRenewal = (purchase: Purchase): JWTPayload => ({
  environment: ENVIRONMENT,
  originalTransactionId: purchase.ids[0],
  productId: purchase.productId,
  autoRenewProductId: purchase.nextProductId,
  autoRenewStatus: Number(purchase.autoRenew),
  isInBillingRetryPeriod: purchase.phase === 'grace' || purchase.phase === 'hold',
  signedDate: purchase.changedAt,
  ...(purchase.phase === 'grace' && { gracePeriodExpiresDate: graceEnd(purchase) }),
});

/** The body of an App Store Server Notification, version 2. */
export async function appleNotification(signer: AppleSigner, purchase: Purchase, type: EventType) {
  const [notificationType, subtype] = NOTIFICATION_TYPES[type] ?? ['SUBSCRIBED', 'INITIAL_BUY'];
  const signedPayload = await signAsApple(signer, {
    version: '2.0',
    notificationType,
    subtype,
    notificationUUID: randomUUID(),
    signedDate: purchase.changedAt,
    data: {
      bundleId: APP_ID,
      environment: ENVIRONMENT,
      status: STATUS[purchase.phase],
      signedTransactionInfo: await signAsApple(signer, appleTransaction(purchase)),
      signedRenewalInfo: await signAsApple(signer, appleRenewal(purchase)),
    },
  });
  return { signedPayload };
}
