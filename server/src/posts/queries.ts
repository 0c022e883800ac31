import { type Database, firstRow, onlyRow, rows } from '../database/query';
import type { Entry } from './entry';
import { type PostRow, SELECT_VISIBLE_POSTS, type Stretch } from './present';
import type { Whereabouts } from './whereabouts';

export interface PostRecord extends Entry, Whereabouts {
  id: string;
  ownerId: string;
  thumbKey: string | null;
  videoSeconds: number | null;
}

interface OwnPostRow extends Omit<Entry, 'observedAt'>, Whereabouts {
  observedAt: Date;
  updatedAt: Date;
  revision: number;
}

export const findVisiblePost = (db: Database, viewerId: string, id: string) =>
  firstRow<PostRow>(db, `${SELECT_VISIBLE_POSTS} WHERE p.id = $2`, [viewerId, id]);

/** Only its owner and their bonds may browse a journal, public posts included. */
export const listJournal = (db: Database, viewerId: string, ownerId: string, stretch: Stretch) =>
  rows<PostRow>(
    db,
    `${SELECT_VISIBLE_POSTS}
     WHERE p.seq = ANY (ARRAY(
       SELECT seq FROM post
       WHERE owner_id = $2 AND seq < $3 AND ($2 = $1 OR audience <> 'owner')
         AND ($2 = $1 OR EXISTS (SELECT FROM followed_by($1) WHERE id = $2))
       ORDER BY seq DESC LIMIT $4))
     ORDER BY p.seq DESC`,
    [viewerId, ownerId, stretch.before, stretch.count],
  );

export const findOwnPost = (db: Database, ownerId: string, id: string) =>
  firstRow<OwnPostRow>(
    db,
    `SELECT kind, species, notes, visibility, coarse_public AS "coarsePublic", lat, lng,
       observed_at AS "observedAt", photo_key AS "photoKey", video_key AS "videoKey",
       revision, updated_at AS "updatedAt",
       json_build_object('city', city, 'state', state, 'timeZone', time_zone) AS own,
       json_build_object('city', shared_city, 'state', shared_state, 'timeZone', shared_time_zone)
         AS shared
     FROM post WHERE id = $2 AND owner_id = $1`,
    [ownerId, id],
  );

export const lockProfile = (db: Database, id: string, now: Date) =>
  firstRow<{ isActive: boolean; isPremium: boolean }>(
    db,
    `SELECT status = 'active' AS "isActive", is_premium(premium_until, $2) AS "isPremium"
     FROM profile WHERE id = $1 FOR NO KEY UPDATE`,
    [id, now],
  );

/** What stands in the way of a new post. `limit` is null for a journal that has none. */
export const findObstacles = (db: Database, ownerId: string, id: string, limit: number | null) =>
  onlyRow<{ holderId: string | null; wasDeleted: boolean; isFull: boolean }>(
    db,
    `SELECT (SELECT owner_id FROM post WHERE id = $2) AS "holderId",
       EXISTS (SELECT FROM deleted_post WHERE id = $2 AND (was_saved OR deleted_by = $1))
         AS "wasDeleted",
       $3::integer IS NOT NULL
         AND (SELECT count(*) FROM post WHERE owner_id = $1 AND status = 'active') >= $3
         AS "isFull"`,
    [ownerId, id, limit],
  );

const WRITTEN_COLUMNS = `
  kind, species, notes, visibility, coarse_public, lat, lng, observed_at,
  city, state, time_zone, shared_city, shared_state, shared_time_zone,
  photo_key, video_key, video_seconds, thumb_key, updated_at`;
const WRITTEN_VALUES = `
  $3, $4, $5, $6, $7, $8, $9, $10,
  $11, $12, $13, $14, $15, $16,
  $17, $18, $19, $20, $21`;

const valuesOf = (post: PostRecord, now: Date) => [
  ...[post.id, post.ownerId],
  ...[post.kind, post.species, post.notes, post.visibility, post.coarsePublic],
  ...[post.lat, post.lng, post.observedAt],
  ...[post.own, post.shared].flatMap(({ city, state, timeZone }) => [city, state, timeZone]),
  ...[post.photoKey, post.videoKey, post.videoSeconds, post.thumbKey, now],
];

/** Gives no row if someone else has just taken the id. */
export const insertPost = (db: Database, post: PostRecord, now: Date) =>
  firstRow(
    db,
    `INSERT INTO post (id, owner_id, ${WRITTEN_COLUMNS}, created_at)
     VALUES ($1, $2, ${WRITTEN_VALUES}, $21)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    valuesOf(post, now),
  );

/** Gives no row if the post is no longer at `revision`. */
export const rewritePost = (db: Database, post: PostRecord, revision: number, now: Date) =>
  firstRow(
    db,
    `UPDATE post SET (${WRITTEN_COLUMNS}, revision) = (${WRITTEN_VALUES}, revision + 1)
     WHERE id = $1 AND owner_id = $2 AND revision = $22 RETURNING id`,
    [...valuesOf(post, now), revision],
  );

/** Closes the id either way, and gives a row only if the owner had such a post. */
export const deleteOwnPost = (db: Database, ownerId: string, id: string) =>
  firstRow(
    db,
    `WITH deleted AS (DELETE FROM post WHERE id = $2 AND owner_id = $1 RETURNING id),
       closed AS (
         INSERT INTO deleted_post (id, deleted_by, was_saved)
         VALUES ($2, $1, EXISTS (TABLE deleted)) ON CONFLICT DO NOTHING)
     TABLE deleted`,
    [ownerId, id],
  );
