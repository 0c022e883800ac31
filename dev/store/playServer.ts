import { randomUUID, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { jwtVerify } from 'jose';
import type { Pool } from 'pg';
import { APP_ID } from './catalogue';
import { googleResource, SERVICE_EMAIL } from './googleFormat';
import { changeById, findById } from './ledger';

const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

/** Google's token endpoint and the two Play Developer API calls that the server makes. */
export async function startPlayServer(pool: Pool, serviceAccountKey: KeyObject) {
  const accessToken = randomUUID();
  /** Tests put 'lookUp', 'acknowledge' or one token here, to get a 503 for it. */
  const outages = new Set<string>();
  const app = express();

  app.post('/token', express.urlencoded(), async (request, response) => {
    await jwtVerify(request.body.assertion, serviceAccountKey, { issuer: SERVICE_EMAIL }).then(
      () => response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3599 }),
      () => response.status(400).json({ error: 'invalid_grant' }),
    );
  });

  app.use((request, response, next) =>
    request.headers.authorization === `Bearer ${accessToken}` ? next() : response.sendStatus(401),
  );

  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, async ({ params }, response) => {
    if (outages.has('lookUp') || outages.has(params.token)) return response.sendStatus(503);
    const entry = await findById(pool, params.token);
    if (entry?.purchase.store !== 'google') return response.sendStatus(404);
    return response.json(googleResource(entry.purchase, params.token));
  });

  app.post<{ token: string }>(
    `${PURCHASES}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    async ({ params }, response) => {
      if (outages.has('acknowledge')) return response.sendStatus(503);
      const found = await changeById(pool, params.token, (purchase) => ({
        ...purchase,
        acknowledged: true,
      }));
      return response.sendStatus(found ? 204 : 404);
    },
  );

  const server = app.listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    outages,
    async close() {
      await once(server.close(), 'close');
    },
  };
}
