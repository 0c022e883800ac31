import { type Database, rows } from '../database/query';
import { type PostRow, SELECT_VISIBLE_POSTS, type Stretch } from '../posts/present';

const AUTHORS_NEWEST = `
  SELECT seq FROM post WHERE owner_id = author.id AND audience <> 'owner' AND seq < $2
  ORDER BY seq DESC`;

// A page of n posts has at most n authors, so one post from each bond finds them all.
export const listFeed = (db: Database, viewerId: string, { before, count }: Stretch) =>
  rows<PostRow>(
    db,
    `${SELECT_VISIBLE_POSTS}
     WHERE p.seq = ANY (ARRAY(
       SELECT seq
       FROM (
         SELECT author.id FROM followed_by($1) author, LATERAL (${AUTHORS_NEWEST} LIMIT 1) newest
         ORDER BY seq DESC LIMIT $3
       ) author, LATERAL (${AUTHORS_NEWEST} LIMIT $3) newest
       ORDER BY seq DESC LIMIT $3))
     ORDER BY p.seq DESC`,
    [viewerId, before, count],
  );
