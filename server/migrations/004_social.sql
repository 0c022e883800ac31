-- Up Migration

CREATE TABLE bond (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  addressee_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'pending'
    CHECK (state IN ('pending', 'accepted', 'declined', 'cancelled', 'removed')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  responded_at timestamptz(3),
  CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX one_live_bond_a_pair
  ON bond (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
  WHERE state IN ('pending', 'accepted');
CREATE INDEX ON bond (requester_id, state, addressee_id);
CREATE INDEX ON bond (addressee_id, state, requester_id);

-- Each accepted bond from both sides. An OR over the two directions would use neither index.
CREATE VIEW bonded AS
  SELECT requester_id AS user_id, addressee_id AS other_id FROM bond WHERE state = 'accepted'
  UNION ALL
  SELECT addressee_id, requester_id FROM bond WHERE state = 'accepted';

CREATE TABLE mute (
  user_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  muted_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, muted_id),
  CHECK (user_id <> muted_id)
);
CREATE INDEX ON mute (muted_id);

-- Apart from the post's row, so that a like doesn't touch the map's indexes. No row means zero.
CREATE TABLE post_tally (
  post_id uuid PRIMARY KEY REFERENCES post ON DELETE CASCADE,
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0)
);
