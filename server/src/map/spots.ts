import type { MapFilter } from '@nestwick/contract';
import type { Box } from './grid';

// The map's sources of posts, as the ends of SELECT statements that indexes alone can answer.
// Each gives `seq`, and `x` and `y` as the viewer may know them.

/** $1 to $6 in every fragment here. */
export const spotValues = (viewerId: string, { kind }: MapFilter, box: Box) => [
  viewerId,
  kind,
  box.west,
  box.south,
  box.east,
  box.north,
];

export const OF_KIND = '($2::text IS NULL OR kind = $2)';
export const IN_BOX = `x BETWEEN $3::integer AND $5::integer AND y BETWEEN $4::integer AND $6::integer`;

const SELF_AND_MUTED = 'ARRAY(SELECT muted_id FROM mute WHERE user_id = $1) || $1::uuid';
export const OF_STRANGERS_OR_BONDS = `owner_id <> ALL (${SELF_AND_MUTED})`;

export const PUBLIC_SPOTS = `
  FROM post
  WHERE audience = 'everyone' AND ${OF_KIND}
    AND point(x, y) <@ box(point($3::integer, $4::integer), point($5::integer, $6::integer))`;

/** Those of the public posts that this viewer must not get, or gets at their exact place. */
export const UNWANTED_PUBLIC_SPOTS = `
  FROM post
  WHERE owner_id = ANY (${SELF_AND_MUTED}) AND audience = 'everyone' AND ${IN_BOX} AND ${OF_KIND}`;

const spotsOfBonds = (audiences: string) => `
  FROM post
  WHERE owner_id = ANY (ARRAY(SELECT id FROM followed_by($1))) AND audience IN (${audiences})
    AND ${IN_BOX} AND ${OF_KIND}`;

export const BONDS_ONLY_SPOTS = spotsOfBonds(`'bonds'`);
export const ALL_SPOTS_OF_BONDS = spotsOfBonds(`'bonds', 'everyone'`);

export const OWN_SPOTS = `
  FROM (SELECT seq, kind, exact_x AS x, exact_y AS y FROM post WHERE owner_id = $1) own
  WHERE ${IN_BOX} AND ${OF_KIND}`;
