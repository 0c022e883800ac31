import { createPrivateKey, randomUUID } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { APP_ID, CATALOGUE, timeAfter } from './catalogue';
import { isUnpaid, type EventType, type Phase } from './events';
import { graceEnd, type Purchase } from './purchase';

export const PUSH_AUDIENCE = 'nestwick-test-store';
export const SERVICE_EMAIL = 'store@nestwick.test';

const STATES: Record<Phase, string> = {
  pending: 'PENDING',
  denied: 'PENDING_PURCHASE_CANCELED',
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  hold: 'ON_HOLD',
  paused: 'PAUSED',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

const NOTIFICATION_TYPES: Record<EventType, number> = {
  recover: 1,
  renew: 2,
  cancel: 3,
  announce: 4,
  approve: 4,
  change_plan: 4,
  hold: 5,
  grace: 6,
  resume: 7,
  pause: 10,
  refund: 12,
  revoke: 12,
  expire: 13,
  deny: 20,
};

const timestamp = (time: number) => new Date(time).toISOString();

function lineItemsOf(purchase: Purchase) {
  const { productId, nextProductId, phase } = purchase;
  if (isUnpaid(phase)) return [{ productId }];

  const ends: Partial<Record<Phase, number>> = {
    grace: graceEnd(purchase),
    refunded: Math.min(purchase.expiresAt, purchase.changedAt),
  };
  const offer = CATALOGUE[productId].offer?.kind === 'trial' ? 'freeTrial' : 'introductoryPrice';
  const item = {
    productId,
    expiryTime: timestamp(ends[phase] ?? purchase.expiresAt),
    offerPhase: { [purchase.inOffer ? offer : 'basePrice']: {} },
  };
  // Google leaves out a field that is false.
  if (!purchase.autoRenew) return [{ ...item, autoRenewingPlan: {} }];
  const autoRenewingPlan = { autoRenewEnabled: true };
  if (nextProductId === productId) return [{ ...item, autoRenewingPlan }];
  return [
    { productId: nextProductId, autoRenewingPlan },
    { ...item, autoRenewingPlan: {}, deferredItemReplacement: { productId: nextProductId } },
  ];
}

/** The SubscriptionPurchaseV2 resource for one of a purchase's tokens. */
export function googleResource(purchase: Purchase, token: string) {
  const [newest, previous] = purchase.ids;
  const common = {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    testPurchase: {},
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.profileId },
  };
  if (token !== newest) {
    const ended = timestamp(purchase.signedUpAt - 1);
    return {
      ...common,
      subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
      startTime: ended,
      lineItems: [{ productId: purchase.productId, expiryTime: ended }],
    };
  }

  const isCancelled = purchase.phase === 'active' && !purchase.autoRenew;
  return {
    ...common,
    subscriptionState: `SUBSCRIPTION_STATE_${isCancelled ? 'CANCELED' : STATES[purchase.phase]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    startTime: isUnpaid(purchase.phase) ? undefined : timestamp(purchase.signedUpAt),
    linkedPurchaseToken: purchase.origin === 'planChange' ? previous : undefined,
    lineItems: lineItemsOf(purchase),
    ...(purchase.phase === 'paused' && {
      pausedStateContext: {
        autoResumeTime: timestamp(timeAfter(purchase.expiresAt, { unit: 'month', count: 1 })),
      },
    }),
    // The store's own page knows no app account, only the one of the lapsed subscription.
    ...(purchase.origin === 'storePage' && {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: purchase.acknowledged
        ? undefined
        : {
            expiredExternalAccountIdentifiers: common.externalAccountIdentifiers,
            expiredPurchaseToken: previous,
          },
    }),
  };
}

/** The body of the Pub/Sub push that carries a developer notification. */
export function googleNotification(purchase: Purchase, type: EventType) {
  const notification = {
    version: '1.0',
    packageName: APP_ID,
    eventTimeMillis: String(purchase.changedAt),
    subscriptionNotification: {
      version: '1.0',
      notificationType: NOTIFICATION_TYPES[type],
      purchaseToken: purchase.ids[0],
    },
  };
  return {
    message: { data: btoa(JSON.stringify(notification)), messageId: randomUUID() },
    subscription: 'projects/nestwick-test/subscriptions/play',
  };
}

export const signPushToken = (privateKey: string, now: Date, claims: JWTPayload = {}) =>
  new SignJWT({
    iss: 'https://accounts.google.com',
    aud: PUSH_AUDIENCE,
    email: SERVICE_EMAIL,
    email_verified: true,
    exp: Math.floor(now.getTime() / 1000) + 3600,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(createPrivateKey(privateKey));
