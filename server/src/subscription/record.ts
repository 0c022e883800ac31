import { transaction } from '../database/query';
import { refuse } from '../http/refusal';
import type { Parts } from '../parts';
import { acknowledgePurchase } from './google/playApi';
import {
  findClaims,
  recomputePremiumUntil,
  saveOwner,
  savePeriod,
  saveRenewal,
  stopAcknowledging,
  type Claims,
} from './queries';
import type { Statement } from './statement';

/**
 * Whoever paid for the latest period comes first: Apple keeps one id when a lapsed subscription is
 * bought again, even from another Nestwick account. Null leaves it free to be restored.
 */
function rightfulOwner({ buyer, holder, holderOfReplaced, isLatestPeriod }: Claims) {
  return (isLatestPeriod ? buyer : null) ?? holder ?? holderOfReplaced ?? buyer;
}

/** Google refunds what is not acknowledged in three days, so a job retries a failure here. */
async function acknowledge({ pool, stores, log }: Parts, statement: Statement) {
  try {
    const { period, originalTransactionId } = statement;
    await acknowledgePurchase(stores.google, period.productId, originalTransactionId);
    await stopAcknowledging(pool, originalTransactionId);
  } catch (error) {
    log.warn({ reason: String(error) }, 'purchase not yet acknowledged');
  }
}

/** `claimantId` is the account that sent the receipt; a store's notification has none. */
export async function recordStatement(parts: Parts, statement: Statement, claimantId?: string) {
  const ownerId = await transaction(parts.pool, async (db) => {
    await savePeriod(db, statement);
    if (statement.renewal) await saveRenewal(db, statement, statement.renewal);

    const claims = await findClaims(db, statement);
    const owner = rightfulOwner(claims) ?? claimantId ?? null;
    if (claimantId && claimantId !== owner) refuse('receiptOfAnother');

    await saveOwner(db, statement, owner);
    await recomputePremiumUntil(db, [owner, claims.holder, claims.holderOfReplaced]);
    return owner;
  });
  if (ownerId && statement.needsAcknowledgement) await acknowledge(parts, statement);
}
