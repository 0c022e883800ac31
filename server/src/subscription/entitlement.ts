import type { Entitlement, Subscription } from '@nestwick/contract';
import { firstRow, type Database } from '../database/query';
import { refuse } from '../http/refusal';

interface SubscriptionRow extends Omit<Subscription, 'expiresAt' | 'graceUntil' | 'pausedUntil'> {
  expiresAt: Date;
  graceUntil: Date | null;
  pausedUntil: Date | null;
}

type Row = { isPremium: boolean; premiumUntil: Date | null } & (SubscriptionRow | { userId: null });

const present = (row: SubscriptionRow): Subscription => ({
  ...row,
  expiresAt: row.expiresAt.toISOString(),
  graceUntil: row.graceUntil?.toISOString() ?? null,
  pausedUntil: row.pausedUntil?.toISOString() ?? null,
});

/** Of several subscriptions, shows the one that runs longest, or else the one bought last. */
export async function findEntitlement(
  db: Database,
  profileId: string,
  now: Date,
): Promise<Entitlement> {
  const row = await firstRow<Row>(
    db,
    `SELECT is_premium(premium_until, $2) AS "isPremium", premium_until AS "premiumUntil",
       user_id AS "userId", store, product_id AS "productId",
       original_transaction_id AS "originalTransactionId", expires_at AS "expiresAt",
       CASE WHEN state = 'revoked' THEN state
         WHEN NOT runs THEN 'expired'
         WHEN is_retried THEN 'active'
         ELSE state END AS state,
       auto_renew AND (runs OR is_retried OR resumes_at IS NOT NULL) AS "autoRenew",
       CASE WHEN auto_renew AND runs AND NOT is_retried THEN next_product_id END AS "nextProductId",
       is_retried AS "paymentProblem", grace_until AS "graceUntil",
       resumes_at AS "pausedUntil"
     FROM profile
     LEFT JOIN standing_subscription ON user_id = profile.id
     CROSS JOIN LATERAL (
       SELECT is_premium(access_until, $2) AS runs,
         -- A store gives up on a payment after 60 days, whether or not we hear of it.
         payment_problem AND expires_at + interval '60 days' > $2 AS is_retried,
         CASE WHEN paused_until > $2 THEN paused_until END AS resumes_at
     ) by_the_clock
     WHERE profile.id = $1
     ORDER BY CASE WHEN runs THEN access_until END DESC NULLS LAST, purchased_at DESC
     LIMIT 1`,
    [profileId, now],
  );
  const { isPremium, premiumUntil, ...subscription } = row ?? refuse('signedOut');
  return {
    isPremium,
    premiumUntil: premiumUntil?.toISOString() ?? null,
    subscription: subscription.userId === null ? null : present(subscription),
  };
}
