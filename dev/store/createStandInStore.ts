import { createPrivateKey, createPublicKey, X509Certificate } from 'node:crypto';
import type { Parts } from '../../server/src/parts';
import type { StoreSettings } from '../../server/src/subscription/settings';
import { ENVIRONMENT } from './appleFormat';
import { APP_ID, PRODUCT_IDS } from './catalogue';
import { PUSH_AUDIENCE, SERVICE_EMAIL } from './googleFormat';
import { startPlayServer } from './playServer';
import { storeRouter } from './routes';
import { openShop } from './shop';

/** Plays both Apple and Google, with throwaway keys, so that the real verification runs. */
export async function createStandInStore(
  parts: Pick<Parts, 'pool' | 'now'>,
  serverUrl: () => string,
) {
  const shop = await openShop(parts);
  const privateKey = createPrivateKey(shop.keys.google);
  const publicKey = createPublicKey(privateKey);
  const play = await startPlayServer(parts.pool, publicKey);

  const settings: StoreSettings = {
    productIds: [...PRODUCT_IDS],
    apple: {
      bundleId: APP_ID,
      environments: [ENVIRONMENT],
      roots: [new X509Certificate(Buffer.from(shop.keys.apple.chain[2], 'base64'))],
    },
    google: {
      packageName: APP_ID,
      apiUrl: play.url,
      serviceAccount: { email: SERVICE_EMAIL, privateKey, tokenUrl: `${play.url}/token` },
      push: { audience: PUSH_AUDIENCE, email: SERVICE_EMAIL, keys: () => publicKey },
    },
  };
  return {
    settings,
    router: storeRouter(shop, serverUrl),
    shop,
    outages: play.outages,
    close: play.close,
  };
}
