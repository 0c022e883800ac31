import { LIMITS, type RefusalName } from '@nestwick/contract';
import type { Pool } from 'pg';
import { despiteDeadlocks, onlyRow } from '../database/query';
import type { Entry } from './entry';
import { type PostRow, selectPostsFrom } from './present';
import type { Whereabouts } from './whereabouts';

interface PostRecord extends Entry, Whereabouts {
  id: string;
  ownerId: string;
}

const write = <Row = { written: boolean }>(pool: Pool, text: string, values: unknown[]) =>
  despiteDeadlocks(() => onlyRow<Row & { refusal: RefusalName | null }>(pool, text, values));

const COLUMNS = `
  photo_key, video_key, kind, species, notes, visibility, coarse_public, lat, lng, observed_at,
  city, state, time_zone, shared_city, shared_state, shared_time_zone,
  video_seconds, thumb_key`;
const VALUES = `
  $4, $5, $6, $7, $8, $9, $10, $11, $12, $13,
  $14, $15, $16, $17, $18, $19,
  (SELECT seconds FROM media WHERE key = $5),
  coalesce($4, (SELECT key FROM media WHERE key = $5 AND has_picture))`;

const INSERT_POST = `
  WITH verdict AS (SELECT refusal_to_write($2, $1, $4, $5, $20, $3) AS refusal),
    inserted AS (
      INSERT INTO post (owner_id, id, created_at, updated_at, ${COLUMNS})
      SELECT $1, $2, $3, $3, ${VALUES} FROM verdict WHERE refusal IS NULL
      ON CONFLICT (id) DO NOTHING RETURNING *)
  SELECT * FROM verdict LEFT JOIN (${selectPostsFrom('inserted')}) saved ON true`;

const UPDATE_POST = `
  WITH verdict AS (SELECT refusal_to_write($2, $1, $4, $5, NULL, $3) AS refusal),
    updated AS (
      UPDATE post SET (revision, updated_at, ${COLUMNS}) = (revision + 1, $21, ${VALUES})
      FROM verdict WHERE refusal IS NULL AND owner_id = $1 AND id = $2 AND revision = $20
      RETURNING id)
  SELECT refusal, EXISTS (TABLE updated) AS written FROM verdict`;

const valuesOf = (post: PostRecord, now: Date) => [
  ...[post.ownerId, post.id, now, post.photoKey, post.videoKey],
  ...[post.kind, post.species, post.notes, post.visibility, post.coarsePublic],
  ...[post.lat, post.lng, post.observedAt],
  ...[post.own, post.shared].flatMap(({ city, state, timeZone }) => [city, state, timeZone]),
];

/** Writes nothing if the id is in use. */
export const insertPost = (pool: Pool, post: PostRecord, now: Date) =>
  write<PostRow | { seq: null }>(pool, INSERT_POST, [...valuesOf(post, now), LIMITS.freePosts]);

/** Writes nothing if the post is no longer at `revision`. */
export const updatePost = (
  pool: Pool,
  post: PostRecord & { revision: number; updatedAt: Date },
  now: Date,
) => write(pool, UPDATE_POST, [...valuesOf(post, now), post.revision, post.updatedAt]);

export const deleteOwnPost = (pool: Pool, ownerId: string, id: string) =>
  write(pool, 'SELECT refusal, deleted AS written FROM delete_post($1, $2)', [id, ownerId]);
