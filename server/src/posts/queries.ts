import { type Database, firstRow, rows } from '../database/query';
import type { Entry } from './entry';
import { type PostRow, SELECT_VISIBLE_POSTS, type Stretch } from './present';
import type { Whereabouts } from './whereabouts';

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
