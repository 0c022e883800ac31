import { z } from 'zod';
import { tokenSchema } from '../schemas/common';
import { entitlementSchema, receiptSchema } from '../schemas/subscription';
import { defineEndpoints } from './endpoint';

export const subscriptionEndpoints = defineEndpoints({
  getEntitlement: {
    method: 'get',
    path: '/subscription',
    summary: 'Your subscription, and whether it gives Premium now',
    access: 'member',
    response: entitlementSchema,
  },
  sendReceipt: {
    method: 'post',
    path: '/subscription/receipts',
    summary: 'Verify and record a store receipt',
    access: 'active',
    body: receiptSchema,
    response: entitlementSchema,
  },
  appleNotification: {
    method: 'post',
    path: '/subscription/notifications/apple',
    summary: 'An App Store Server Notification, version 2',
    access: 'public',
    body: z.object({ signedPayload: tokenSchema('The payload', 65_536) }),
  },
  googleNotification: {
    method: 'post',
    path: '/subscription/notifications/google',
    summary: 'A Google Play developer notification, pushed by Pub/Sub',
    access: 'public',
    body: z.object({ message: z.object({ data: z.base64() }) }),
  },
});
