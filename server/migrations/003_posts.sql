-- Up Migration

CREATE TYPE audience AS ENUM ('owner', 'bonds', 'everyone');

CREATE TABLE post (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The order of posting, which every list follows.
  seq bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL,
  owner_status text NOT NULL DEFAULT 'active',
  kind text NOT NULL CHECK (kind IN ('nest', 'sighting')),
  species text NOT NULL CHECK (char_length(species) BETWEEN 1 AND 80),
  notes text NOT NULL DEFAULT '' CHECK (char_length(notes) <= 2000),
  visibility text NOT NULL DEFAULT 'bonds' CHECK (visibility IN ('public', 'bonds')),
  coarse_public boolean NOT NULL DEFAULT false,
  audience audience NOT NULL GENERATED ALWAYS AS (CASE
    WHEN status <> 'active' OR owner_status <> 'active' THEN 'owner'::audience
    WHEN visibility = 'public' THEN 'everyone'
    ELSE 'bonds' END) STORED,

  -- The exact place, for the owner alone. An x or a y is in millionths of a degree.
  lat numeric(9, 6) NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng numeric(9, 6) NOT NULL CHECK (lng BETWEEN -180 AND 180),
  exact_x integer NOT NULL GENERATED ALWAYS AS (lng * 1e6) STORED,
  exact_y integer NOT NULL GENERATED ALWAYS AS (lat * 1e6) STORED,
  city text,
  state text CHECK (char_length(state) = 2),
  time_zone text NOT NULL,

  -- What everyone else gets. For a coarse post it follows from the rounded point alone.
  x integer NOT NULL
    GENERATED ALWAYS AS (CASE WHEN coarse_public THEN round(lng, 2) ELSE lng END * 1e6) STORED,
  y integer NOT NULL
    GENERATED ALWAYS AS (CASE WHEN coarse_public THEN round(lat, 2) ELSE lat END * 1e6) STORED,
  shared_city text,
  shared_state text CHECK (char_length(shared_state) = 2),
  shared_time_zone text NOT NULL,

  photo_key uuid REFERENCES media,
  video_key uuid REFERENCES media,
  video_seconds integer CHECK (video_seconds BETWEEN 1 AND 30),
  thumb_key uuid,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden')),
  revision integer NOT NULL DEFAULT 1,
  observed_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (photo_key IS NOT NULL OR video_key IS NOT NULL),
  CHECK ((video_key IS NULL) = (video_seconds IS NULL)),
  FOREIGN KEY (owner_id, owner_status) REFERENCES profile (id, status)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX post_in_order ON post (seq, x, y);
CREATE INDEX post_in_journal ON post (owner_id, seq)
  INCLUDE (audience, x, y, exact_x, exact_y, kind, status);
CREATE INDEX ON post (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX ON post (video_key) WHERE video_key IS NOT NULL;

-- A save that arrives after its own deletion must not bring the post back.
CREATE TABLE deleted_post (
  id uuid NOT NULL,
  deleted_by uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  -- An id that was never saved is closed only to the watcher who deleted it.
  was_saved boolean NOT NULL,
  PRIMARY KEY (id, deleted_by)
);
CREATE INDEX ON deleted_post (deleted_by);
