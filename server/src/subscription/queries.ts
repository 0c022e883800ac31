import { onlyRow, rows, type Database } from '../database/query';
import type { Renewal, Statement } from './statement';

type Key = Pick<Statement, 'store' | 'originalTransactionId'>;

const keyOf = ({ store, originalTransactionId }: Key) => [store, originalTransactionId];

/** The one clock that every server shares. */
export async function databaseTime(db: Database): Promise<Date> {
  return (await onlyRow<{ time: Date }>(db, 'SELECT clock_timestamp() AS time')).time;
}

/** Keeps the latest word on the latest period, and locks the row either way. */
export async function savePeriod(db: Database, statement: Statement) {
  const { productId, state, purchasedAt, expiresAt, statedAt } = statement.period;
  await rows(
    db,
    `INSERT INTO subscription AS known (store, original_transaction_id, product_id, state,
       purchased_at, expires_at, period_stated_at, replaces, needs_acknowledgement)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (store, original_transaction_id) DO UPDATE
     SET product_id = excluded.product_id, state = excluded.state,
       purchased_at = excluded.purchased_at, expires_at = excluded.expires_at,
       period_stated_at = excluded.period_stated_at,
       replaces = coalesce(excluded.replaces, known.replaces),
       needs_acknowledgement = excluded.needs_acknowledgement
     WHERE (excluded.purchased_at, excluded.period_stated_at, excluded.state = 'revoked')
       >= (known.purchased_at, known.period_stated_at, known.state = 'revoked')`,
    [
      ...keyOf(statement),
      productId,
      state,
      purchasedAt,
      expiresAt,
      statedAt,
      statement.replaces,
      statement.needsAcknowledgement ?? false,
    ],
  );
}

/** Apple bills up to a day early, so a statement can cover a period that has yet to start. */
export async function saveRenewal(db: Database, statement: Statement, renewal: Renewal) {
  await rows(
    db,
    `UPDATE subscription
     SET auto_renew = $3, next_product_id = $4, payment_problem = $5, grace_until = $6,
       paused_until = $7, renewal_stated_at = $8, renewal_covers = greatest($8, $9::timestamptz)
     WHERE store = $1 AND original_transaction_id = $2 AND renewal_stated_at <= $8`,
    [
      ...keyOf(statement),
      renewal.autoRenew,
      renewal.nextProductId,
      renewal.paymentProblem,
      renewal.graceUntil,
      renewal.pausedUntil,
      renewal.statedAt,
      statement.period.purchasedAt,
    ],
  );
}

export interface Claims {
  holder: string | null;
  /** The account that the statement names, if it still exists. */
  buyer: string | null;
  holderOfReplaced: string | null;
  isLatestPeriod: boolean;
}

export const findClaims = (db: Database, statement: Statement) =>
  onlyRow<Claims>(
    db,
    `SELECT s.user_id AS holder,
       (SELECT id FROM profile WHERE id = $3 FOR KEY SHARE) AS buyer,
       replaced.user_id AS "holderOfReplaced",
       s.purchased_at = $4 AS "isLatestPeriod"
     FROM subscription s
     LEFT JOIN subscription replaced
       ON replaced.store = s.store AND replaced.original_transaction_id = s.replaces
     WHERE s.store = $1 AND s.original_transaction_id = $2`,
    [...keyOf(statement), statement.namedAccountId, statement.period.purchasedAt],
  );

export async function saveOwner(db: Database, key: Key, ownerId: string | null) {
  await rows(
    db,
    `UPDATE subscription SET user_id = (SELECT id FROM profile WHERE id = $3 FOR KEY SHARE)
     WHERE store = $1 AND original_transaction_id = $2`,
    [...keyOf(key), ownerId],
  );
}

export async function recomputePremiumUntil(db: Database, profileIds: (string | null)[]) {
  // Locked first, so that the update sees another subscription of theirs saved at the same moment.
  await rows(db, 'SELECT FROM profile WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [
    profileIds,
  ]);
  await rows(
    db,
    `UPDATE profile
     SET premium_until =
       (SELECT max(access_until) FROM standing_subscription WHERE user_id = profile.id)
     WHERE id = ANY($1)`,
    [profileIds],
  );
}

export const listUnacknowledged = (db: Database) =>
  rows<{ token: string }>(
    db,
    `SELECT original_transaction_id AS token FROM subscription
     WHERE needs_acknowledgement AND user_id IS NOT NULL ORDER BY purchased_at`,
  );

export async function stopAcknowledging(db: Database, token: string) {
  await rows(
    db,
    `UPDATE subscription SET needs_acknowledgement = false
     WHERE store = 'google' AND original_transaction_id = $1`,
    [token],
  );
}
