import type { MapFilter, Pin } from '@nestwick/contract';
import { type Database, rows } from '../database/query';
import { type Box, COUNTED_SHIFTS } from './grid';
import {
  ALL_SPOTS_OF_BONDS,
  BONDS_ONLY_SPOTS,
  OF_KIND,
  OWN_SPOTS,
  PUBLIC_SPOTS,
  spotValues,
  UNWANTED_PUBLIC_SPOTS,
} from './spots';

type LonePost = Omit<Pin, 'lat' | 'lng' | 'thumbUrl'> & { thumbKey: string | null };

/** The posts that a viewer may see in one cell, at their centre. */
export interface Cell {
  count: number;
  x: number;
  y: number;
  lonePost: LonePost | null;
}

export const LONE_POST = `json_build_object('id', id, 'ownerId', owner_id, 'kind', kind,
  'species', species, 'visibility', visibility, 'thumbKey', thumb_key)`;

const COUNTED_PUBLIC_POSTS = `
  SELECT cell_x, cell_y, posts, sum_x::float8, sum_y::float8, sum_seq::float8 FROM map_cell
  WHERE shift = $7 AND ${OF_KIND}
    AND cell_x = ANY (ARRAY(SELECT generate_series($3::integer >> $7, $5::integer >> $7)))
    AND cell_y BETWEEN $4::integer >> $7 AND $6::integer >> $7`;

const counted = (sign: '+' | '-', spots: string) => `
  SELECT x >> $7, y >> $7, ${sign}1, ${sign}x::float8, ${sign}y::float8, ${sign}seq::float8
  ${spots}`;

const cellsFrom = (...terms: string[]) => `
  SELECT count, x, y, CASE count
    WHEN 1 THEN (SELECT ${LONE_POST} FROM visible_post($1) WHERE seq = cell.seq) END AS "lonePost"
  FROM (
    SELECT sum(posts)::integer AS count, sum(sum_seq)::bigint AS seq,
      (sum(sum_x) / sum(posts))::integer AS x, (sum(sum_y) / sum(posts))::integer AS y
    FROM (${terms.join(' UNION ALL ')}) term (cell_x, cell_y, posts, sum_x, sum_y, sum_seq)
    GROUP BY cell_x, cell_y HAVING sum(posts) > 0
  ) cell`;

// The public counts are the same for all; these turn them into one viewer's.
const CORRECTIONS = [
  counted('-', UNWANTED_PUBLIC_SPOTS),
  counted('+', BONDS_ONLY_SPOTS),
  counted('+', OWN_SPOTS),
];

const CELLS = {
  everyone: cellsFrom(COUNTED_PUBLIC_POSTS, ...CORRECTIONS),
  everyoneCloseUp: cellsFrom(counted('+', PUBLIC_SPOTS), ...CORRECTIONS),
  bonds: cellsFrom(counted('+', ALL_SPOTS_OF_BONDS)),
  mine: cellsFrom(counted('+', OWN_SPOTS)),
};

export function listCells(
  db: Database,
  viewerId: string,
  filter: MapFilter,
  box: Box,
  shift: number,
) {
  const isCloseUp = filter.from === 'everyone' && shift < COUNTED_SHIFTS.finest;
  return rows<Cell>(db, CELLS[isCloseUp ? 'everyoneCloseUp' : filter.from], [
    ...spotValues(viewerId, filter, box),
    shift,
  ]);
}
