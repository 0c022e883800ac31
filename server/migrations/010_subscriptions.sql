-- Up Migration

-- What a store last said of each subscription. The period and the renewal each keep the time of
-- their statement and yield only to a later one, so repeats and reordering change nothing.
CREATE TABLE subscription (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  original_transaction_id text NOT NULL,
  -- The row outlives its account, so that a refund still counts when the receipt is restored.
  user_id uuid REFERENCES profile ON DELETE SET NULL,

  product_id text NOT NULL,
  -- As the store stated it. A trial or active period also ends by the clock.
  state text NOT NULL CHECK (state IN ('trial', 'active', 'expired', 'revoked')),
  purchased_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  period_stated_at timestamptz(3) NOT NULL,

  auto_renew boolean NOT NULL DEFAULT true,
  next_product_id text,
  payment_problem boolean NOT NULL DEFAULT false,
  grace_until timestamptz(3),
  paused_until timestamptz(3),
  renewal_stated_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  -- The renewal columns say nothing of a period that was bought after this.
  renewal_covers timestamptz(3) NOT NULL DEFAULT '-infinity',

  -- Google issues a new token for a change of plan, and this names the old one.
  replaces text,
  needs_acknowledgement boolean NOT NULL DEFAULT false,
  PRIMARY KEY (store, original_transaction_id)
);
CREATE INDEX ON subscription (user_id);
CREATE INDEX ON subscription (store, replaces) WHERE replaces IS NOT NULL;
CREATE INDEX ON subscription (purchased_at) WHERE needs_acknowledgement;

-- Subscriptions that no other has replaced, with the time until which each gives Premium.
CREATE VIEW standing_subscription AS
SELECT s.store, s.original_transaction_id, s.user_id, s.product_id, s.state, s.purchased_at,
  s.expires_at,
  s.auto_renew OR NOT renewal.applies AS auto_renew,
  s.payment_problem AND renewal.applies AS payment_problem,
  CASE WHEN renewal.applies THEN nullif(s.next_product_id, s.product_id) END AS next_product_id,
  CASE WHEN renewal.applies THEN s.grace_until END AS grace_until,
  CASE WHEN renewal.applies THEN s.paused_until END AS paused_until,
  CASE WHEN s.state IN ('trial', 'active')
    THEN greatest(s.expires_at, CASE WHEN renewal.applies THEN s.grace_until END)
  END AS access_until
FROM subscription s,
  LATERAL (SELECT s.renewal_covers >= s.purchased_at AND s.state <> 'revoked' AS applies) renewal
WHERE NOT EXISTS (
  SELECT FROM subscription newer
  WHERE newer.store = s.store AND newer.replaces = s.original_transaction_id
);
