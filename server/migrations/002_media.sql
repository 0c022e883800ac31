-- Up Migration

CREATE TABLE media (
  key uuid PRIMARY KEY,
  -- Null once the account is deleted or the upload is given up, until its files are removed.
  owner_id uuid REFERENCES profile ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'video')),
  -- A photo, or a video that came with a poster.
  has_picture boolean NOT NULL,
  -- Set when the clip has been measured, which is before anyone is told its key.
  seconds integer CHECK (seconds BETWEEN 1 AND 30),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (kind = 'video' OR seconds IS NULL),
  CHECK (kind = 'video' OR has_picture)
);
CREATE INDEX ON media (owner_id);

ALTER TABLE profile ADD FOREIGN KEY (photo_key) REFERENCES media;
CREATE INDEX ON profile (photo_key) WHERE photo_key IS NOT NULL;
