import { endpoints } from '@nestwick/contract';
import { route, type Route } from '../http/route';
import type { Context } from '../parts';
import { findEntitlement } from './entitlement';
import { takeAppleNotification, takeGoogleNotification, takeReceipt } from './intake';

export const subscriptionRoutes = (context: Context): Route[] => [
  route(endpoints.getEntitlement, ({ viewer }) =>
    findEntitlement(context.pool, viewer.id, context.now()),
  ),

  route(endpoints.sendReceipt, async ({ viewer, body }) => {
    await takeReceipt(context, viewer.id, body);
    return findEntitlement(context.pool, viewer.id, context.now());
  }),

  route(endpoints.appleNotification, ({ body }) =>
    takeAppleNotification(context, body.signedPayload),
  ),

  route(endpoints.googleNotification, ({ body, request }) =>
    takeGoogleNotification(context, {
      authorization: request.headers.authorization,
      data: body.message.data,
    }),
  ),
];
