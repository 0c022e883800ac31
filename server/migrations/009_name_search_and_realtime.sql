-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A name without case, accents or apostrophes, and with one space before each word.
CREATE FUNCTION name_key(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN rtrim(regexp_replace(
  ' ' || translate(lower(unaccent('unaccent', name)), '''`´ʻ', ''), '[ .,_-]+', ' ', 'g'));

ALTER TABLE profile
  ADD name_key text COLLATE "C" GENERATED ALWAYS AS (name_key(display_name)) STORED;
CREATE INDEX profile_name_start ON profile (name_key, id);
CREATE INDEX profile_name_part ON profile USING gin (name_key gin_trgm_ops) WITH (fastupdate = off);

-- Socket.IO's PostgreSQL adapter passes messages too large for NOTIFY through this table.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
