import { idSchema, platformSchema, tokenSchema } from '@nestwick/contract';
import { Router } from 'express';
import { z } from 'zod';
import { parseOrRefuse } from '../../server/src/http/parse';
import { refuse } from '../../server/src/http/refusal';
import { PRODUCT_IDS } from './catalogue';
import { EVENT_TYPES, isUnpaid, type EventType } from './events';
import type { Purchase } from './purchase';
import type { Shop } from './shop';

const customerSchema = z.object({ store: platformSchema.default('apple'), profileId: idSchema });

const wishSchema = customerSchema.extend({
  productId: z.enum(PRODUCT_IDS),
  askForApproval: z.boolean().optional(),
});

const purchaseIdSchema = z.object({
  originalTransactionId: tokenSchema('The transaction id', 200),
});
const eventSchema = purchaseIdSchema.extend({ type: z.enum(EVENT_TYPES) });

export function storeRouter(shop: Shop, serverUrl: () => string) {
  async function notify(purchase: Purchase, type: EventType) {
    const notification = await shop.notificationOf(purchase, type);
    if (!notification) return;
    const reply = await fetch(serverUrl() + notification.path, {
      method: 'POST',
      headers: { ...notification.headers, 'content-type': 'application/json' },
      body: JSON.stringify(notification.body),
    });
    if (!reply.ok) throw new Error(`The server answered a notification with ${reply.status}.`);
  }

  return Router()
    .get('/dev/store/products', async (request, response) => {
      const customer = parseOrRefuse(customerSchema.partial({ profileId: true }), request.query);
      const items = await shop.products(customer.store, customer.profileId);
      response.json({ items, nextCursor: null });
    })
    .get('/dev/store/purchases', async (request, response) => {
      const whose = parseOrRefuse(purchaseIdSchema.or(customerSchema), request.query);
      response.json({ purchase: await shop.summary(whose) });
    })
    .post('/dev/store/purchases', async (request, response) => {
      const { purchase, event } = await shop.buy(parseOrRefuse(wishSchema, request.body));
      // A sign-up is left for the receipt to report, as when a store's notification is late.
      if (event && event !== 'approve') await notify(purchase, event);
      response.json({
        ...(isUnpaid(purchase.phase)
          ? { store: purchase.store, receipt: null }
          : await shop.receiptOf(purchase)),
        originalTransactionId: purchase.ids[0],
      });
    })
    .post('/dev/store/events', async (request, response) => {
      const { originalTransactionId, type } = parseOrRefuse(eventSchema, request.body);
      const purchase =
        (await shop.cause(originalTransactionId, type)) ??
        refuse('noSuchRoute', { message: 'The test store has no such purchase.' });
      await notify(purchase, type);
      response.json({ originalTransactionId: purchase.ids[0], phase: purchase.phase });
    });
}
