import type { Watcher } from '@nestwick/contract';
import { type Database, firstRow, rows } from '../database/query';
import { refuse } from '../http/refusal';
import type { PublicProfileRow } from '../me/publicProfile';

export type WatcherRow = Pick<Watcher, 'bondStatus' | 'bondId' | 'awaitsMyAnswer' | 'mutedByMe'> & {
  profile: PublicProfileRow;
};

/** Names that start with the text come first (tier 0), then those that hold all its words. */
export type SearchKey = [tier: 0 | 1, nameKey: string, id: string];

const WATCHER_COLUMNS = `
  public_profile(p) AS profile, b.id AS "bondId",
  CASE b.state WHEN 'accepted' THEN 'bonded' ELSE coalesce(b.state, 'none') END AS "bondStatus",
  coalesce(b.state = 'pending' AND b.addressee_id = $1, false) AS "awaitsMyAnswer",
  EXISTS (SELECT FROM mute WHERE user_id = $1 AND muted_id = p.id) AS "mutedByMe"`;

const WITH_LIVE_BOND = `
  LEFT JOIN bond b ON b.state IN ('pending', 'accepted')
    AND least(b.requester_id, b.addressee_id) = least(p.id, $1)
    AND greatest(b.requester_id, b.addressee_id) = greatest(p.id, $1)`;

export const selectWatcher = (db: Database, viewerId: string, id: string) =>
  firstRow<WatcherRow>(
    db,
    `SELECT ${WATCHER_COLUMNS} FROM profile p ${WITH_LIVE_BOND}
     WHERE p.id = $2 AND p.status = 'active' AND p.display_name IS NOT NULL`,
    [viewerId, id],
  );

export const searchWatchers = (
  db: Database,
  viewerId: string,
  text: string,
  after: SearchKey,
  count: number,
) =>
  rows<WatcherRow & { sortKey: SearchKey }>(
    db,
    `WITH starting AS (
       SELECT 0 AS tier, name_key, id FROM profile
       WHERE $3 = 0 AND name_key($2) <> ''
         AND (name_key, id) > (greatest($4 COLLATE "C", name_key($2)), $5)
         AND name_key < name_key($2) || U&'\\+10FFFF'
         AND status = 'active' AND id <> $1
       ORDER BY name_key, id LIMIT $6
     ),
     -- A word too short for a trigram has to begin a word of the name.
     patterns AS (
       SELECT array_agg(
         CASE WHEN length(word) < 3 AND word ~ '^[a-z0-9]+$' THEN '% ' ELSE '%' END
           || replace(replace(word, '\\', '\\\\'), '%', '\\%') || '%'
         ORDER BY length(word) DESC) AS longest_first
       FROM string_to_table(ltrim(name_key($2)), ' ') word
     ),
     holding AS MATERIALIZED (
       SELECT 1 AS tier, name_key, id FROM profile
       WHERE (SELECT count(*) FROM starting) < $6
         AND name_key LIKE (SELECT longest_first[1] FROM patterns)
         AND name_key LIKE ALL ((SELECT longest_first[2:] FROM patterns)::text[])
         AND status = 'active' AND id <> $1
     ),
     found AS (
       SELECT * FROM starting
       UNION ALL
       SELECT * FROM holding
       WHERE NOT starts_with(name_key, (SELECT name_key($2))) AND (tier, name_key, id) > ($3, $4, $5)
       ORDER BY tier, name_key, id LIMIT $6
     )
     SELECT json_build_array(tier, name_key, id) AS "sortKey", watcher.*
     FROM found, LATERAL (
       SELECT ${WATCHER_COLUMNS} FROM profile p ${WITH_LIVE_BOND} WHERE p.id = found.id LIMIT 1
     ) watcher
     ORDER BY tier, name_key, id`,
    [viewerId, text, ...after, count],
  );

/** Keeps both accounts from being deleted or suspended until the transaction ends. */
export async function holdWatchers(db: Database, viewerId: string, otherId: string) {
  const other = await firstRow<{ profile: PublicProfileRow }>(
    db,
    `SELECT public_profile(other) AS profile FROM profile me, profile other
     WHERE me.id = $1 AND me.status = 'active'
       AND other.id = $2 AND other.status = 'active' AND other.display_name IS NOT NULL
     FOR KEY SHARE`,
    [viewerId, otherId],
  );
  return other?.profile ?? refuse('noSuchProfile');
}
