import type { Receipt, RefusalName } from '@nestwick/contract';
import { refuse } from '../http/refusal';
import type { Parts } from '../parts';
import { readAppleNotification, readAppleTransaction } from './apple/statements';
import { readGooglePush, type GooglePush } from './google/push';
import { lookUpGooglePurchase } from './google/statements';
import { databaseTime } from './queries';
import { recordStatement } from './record';
import type { Statement } from './statement';

const END_OF_TIME = new Date('9999-01-01');

/** The sender learns only that it failed; the operator's log says why. */
const refuseAs = (parts: Parts, refusal: RefusalName) => (error: unknown) => {
  parts.log.warn({ refusal, reason: String(error) }, 'store verification failed');
  return refuse(refusal);
};

/** Dated before it is asked, so that a slow answer never overwrites a later one. */
export async function askGoogle(parts: Parts, token: string) {
  const askedAt = await databaseTime(parts.pool);
  return lookUpGooglePurchase(parts.stores, token, askedAt).catch(
    refuseAs(parts, 'storeUnreachable'),
  );
}

/** A look-up calls a revoked purchase merely expired, so no later one may replace this. */
const revokedForGood = (statement: Statement): Statement => ({
  ...statement,
  period: { ...statement.period, state: 'revoked', statedAt: END_OF_TIME },
});

export async function takeReceipt(parts: Parts, profileId: string, { store, receipt }: Receipt) {
  const reject = refuseAs(parts, 'receiptRejected');
  const statement = await (store === 'apple'
    ? readAppleTransaction(parts.stores, receipt).catch(reject)
    : askGoogle(parts, receipt));
  await recordStatement(
    parts,
    statement ?? reject('It is no completed purchase of a listed product.'),
    profileId,
  );
}

export async function takeAppleNotification(parts: Parts, signedPayload: string) {
  const statement = await readAppleNotification(parts.stores, signedPayload).catch(
    refuseAs(parts, 'notificationRejected'),
  );
  if (statement) await recordStatement(parts, statement);
}

export async function takeGoogleNotification(parts: Parts, push: GooglePush) {
  const news = await readGooglePush(parts.stores.google, push, parts.now()).catch(
    refuseAs(parts, 'notificationRejected'),
  );
  const statement = news && (await askGoogle(parts, news.token));
  if (statement) await recordStatement(parts, news.revoked ? revokedForGood(statement) : statement);
}
