-- Up Migration

-- A row exists from the first sign-in; it is a profile once onboarding has named it.
CREATE TABLE profile (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL UNIQUE,
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 280),
  photo_key uuid,
  age_confirmed_at timestamptz(3),
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended')),
  premium_until timestamptz(3),
  push_opt_in boolean NOT NULL DEFAULT false,
  push_token text,
  -- The session of the device that the push token belongs to.
  push_session bytea,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((display_name IS NULL) = (age_confirmed_at IS NULL)),
  -- For rows that follow their author's status through a foreign key.
  UNIQUE (id, status)
);
CREATE INDEX ON profile USING hash (push_token);

-- All that one watcher may know of another.
CREATE FUNCTION public_profile(p profile) RETURNS json
LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
    'id', p.id, 'displayName', p.display_name, 'bio', p.bio, 'photoKey', p.photo_key)
$$;

-- The one definition of "is premium". It ends by the clock, with or without word from a store.
CREATE FUNCTION is_premium(premium_until timestamptz, at_time timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN coalesce(premium_until > at_time, false);

CREATE TABLE session (
  token_hash bytea PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON session (profile_id);
CREATE INDEX ON session (expires_at);

-- Kept until the identity token that carried it has expired, so that the token signs in once.
CREATE TABLE spent_nonce (
  nonce_hash bytea PRIMARY KEY,
  keep_until timestamptz(3) NOT NULL
);
