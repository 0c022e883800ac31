import type { MapFilter } from '@nestwick/contract';
import { type Database, rows } from '../database/query';
import { type PostRow, SELECT_VISIBLE_POSTS, type Stretch } from '../posts/present';
import type { Box } from './grid';
import {
  ALL_SPOTS_OF_BONDS,
  BONDS_ONLY_SPOTS,
  IN_BOX,
  OF_KIND,
  OF_STRANGERS_OR_BONDS,
  OWN_SPOTS,
  PUBLIC_SPOTS,
  spotValues,
} from './spots';

export const RECENT_POSTS = 20_000;

const START_OF_RECENT = `(SELECT least($7::bigint, max(seq)) - ${RECENT_POSTS} FROM post)`;

// OFFSET 0 keeps the planner on the spots' own index, and from walking every post in order.
const newestOf = (spots: string, before = '$7') => `(
  SELECT seq FROM (SELECT seq ${spots} OFFSET 0) spot WHERE seq < ${before}
  ORDER BY seq DESC LIMIT $8)`;

// A busy region fills a page from the recent posts, and the second half never runs. A region that
// doesn't is quiet, so all its posts can be read and sorted.
const NEWEST_PUBLIC = `(
  (SELECT seq FROM (
     SELECT seq, audience, kind, owner_id FROM post
     WHERE seq < $7 AND seq >= ${START_OF_RECENT} AND ${IN_BOX} ORDER BY seq DESC OFFSET 0) recent
   WHERE audience = 'everyone' AND ${OF_KIND} AND ${OF_STRANGERS_OR_BONDS} ORDER BY seq DESC)
  UNION ALL ${newestOf(`${PUBLIC_SPOTS} AND ${OF_STRANGERS_OR_BONDS}`, START_OF_RECENT)}
  LIMIT $8)`;

const postsFrom = (...sources: string[]) => `
  ${SELECT_VISIBLE_POSTS}
  WHERE p.seq = ANY (ARRAY(
    SELECT seq FROM (${sources.join(' UNION ALL ')}) found ORDER BY seq DESC LIMIT $8))`;

const POSTS = {
  everyone: postsFrom(NEWEST_PUBLIC, newestOf(BONDS_ONLY_SPOTS), newestOf(OWN_SPOTS)),
  bonds: postsFrom(newestOf(ALL_SPOTS_OF_BONDS)),
  mine: postsFrom(newestOf(OWN_SPOTS)),
};

/** In no order. */
export const listPostsInBox = (
  db: Database,
  viewerId: string,
  filter: MapFilter,
  box: Box,
  { before, count }: Stretch,
) => rows<PostRow>(db, POSTS[filter.from], [...spotValues(viewerId, filter, box), before, count]);
