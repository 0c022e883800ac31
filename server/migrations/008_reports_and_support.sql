-- Up Migration

CREATE TABLE report (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'profile')),
  target_id uuid NOT NULL,
  reason text NOT NULL CHECK (reason IN ('harassment', 'disturbance', 'illegal', 'spam', 'other')),
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 500),
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'dismissed', 'actioned')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),

  -- A foreign key for each kind of target, so that a report goes when its target does.
  post_id uuid REFERENCES post ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE WHEN target_type = 'post' THEN target_id END) STORED,
  comment_id uuid REFERENCES comment ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE WHEN target_type = 'comment' THEN target_id END) STORED,
  profile_id uuid REFERENCES profile ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE WHEN target_type = 'profile' THEN target_id END) STORED
);
CREATE UNIQUE INDEX one_open_report_a_reporter ON report (target_type, target_id, reporter_id)
  WHERE state = 'open';
CREATE INDEX ON report (seq) WHERE state = 'open';
CREATE INDEX ON report (reporter_id);
CREATE INDEX ON report (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX ON report (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON report (profile_id) WHERE profile_id IS NOT NULL;

-- Messages wait here until the mail server has taken them.
CREATE TABLE support_message (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sender_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  message text NOT NULL CHECK (char_length(message) BETWEEN 1 AND 4000),
  reply_to text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  attempts integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz(3) NOT NULL DEFAULT now(),
  sent_at timestamptz(3)
);
CREATE INDEX ON support_message (sender_id);
CREATE INDEX ON support_message (next_attempt_at) WHERE sent_at IS NULL;
