-- Up Migration

CREATE TABLE post (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  owner_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('nest', 'sighting')),
  species text NOT NULL CHECK (char_length(species) BETWEEN 1 AND 80),
  notes text NOT NULL DEFAULT '' CHECK (char_length(notes) <= 2000),
  visibility text NOT NULL DEFAULT 'bonds' CHECK (visibility IN ('public', 'bonds')),
  coarse_public boolean NOT NULL DEFAULT false,

  -- The exact place, for the owner alone.
  lat numeric(9, 6) NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng numeric(9, 6) NOT NULL CHECK (lng BETWEEN -180 AND 180),
  city text,
  state text CHECK (char_length(state) = 2),
  time_zone text NOT NULL,

  -- What everyone else gets. For a coarse post it follows from the rounded point alone.
  shared_lat numeric(9, 6) NOT NULL
    GENERATED ALWAYS AS (CASE WHEN coarse_public THEN round(lat, 2) ELSE lat END) STORED,
  shared_lng numeric(9, 6) NOT NULL
    GENERATED ALWAYS AS (CASE WHEN coarse_public THEN round(lng, 2) ELSE lng END) STORED,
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
  CHECK ((video_key IS NULL) = (video_seconds IS NULL))
);
CREATE INDEX ON post (owner_id, seq);
CREATE INDEX ON post (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX ON post (video_key) WHERE video_key IS NOT NULL;
