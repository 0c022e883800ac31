import { type Bounds, LIMITS } from '@nestwick/contract';

/** Bounds in whole millionths of a degree, edges included, on one side of the antimeridian. */
export type Box = Bounds;

export const MILLIONTHS = 1e6;
const HALF_TURN = 180 * MILLIONTHS;
const POLE = 90 * MILLIONTHS;

/** A cell's side is 2^shift millionths of a degree. The table `map_cell` holds these sizes. */
export const COUNTED_SHIFTS = { finest: 12, coarsest: 24 };

const PHONE_SCREEN_POINTS = { width: 390, height: 844 };
// A marker is 48 points wide. From afar, cells leave the map readable between clusters; close up
// they are tight, so that neighbouring nests come apart.
const NARROWEST_CELL_POINTS = { afar: 64, closeUp: 32 };

export interface Grid {
  shift: number;
  /** The view, grown to whole cells. */
  boxes: Box[];
}

export function toBoxes(bounds: Bounds): Box[] {
  const box = {
    west: Math.round(bounds.west * MILLIONTHS),
    south: Math.round(bounds.south * MILLIONTHS),
    east: Math.round(bounds.east * MILLIONTHS),
    north: Math.round(bounds.north * MILLIONTHS),
  };
  return bounds.west <= bounds.east ? [box] : splitAtAntimeridian(box);
}

const splitAtAntimeridian = (box: Box): Box[] =>
  box.west <= box.east
    ? [{ ...box, west: -HALF_TURN, east: HALF_TURN }]
    : [
        { ...box, east: HALF_TURN },
        { ...box, west: -HALF_TURN },
      ];

export const toBounds = ({ west, south, east, north }: Box): Bounds => ({
  west: Math.max(west, -HALF_TURN) / MILLIONTHS,
  south: Math.max(south, -POLE) / MILLIONTHS,
  east: Math.min(east, HALF_TURN) / MILLIONTHS,
  north: Math.min(north, POLE) / MILLIONTHS,
});

export const holds = (box: Box, x: number, y: number) =>
  x >= box.west && x <= box.east && y >= box.south && y <= box.north;

export function growToCells({ west, south, east, north }: Box, shift: number): Box {
  const withinCell = (1 << shift) - 1;
  return {
    west: west & ~withinCell,
    south: south & ~withinCell,
    east: east | withinCell,
    north: north | withinCell,
  };
}

function cellsAround(view: Box[], shift: number): Box[] {
  const grown = view.map((box) => growToCells(box, shift));
  const [left, right] = grown;
  // The two ends of a view that nearly circles the globe can grow into the same cell.
  return left && right ? splitAtAntimeridian({ ...left, east: right.east }) : grown;
}

const countCells = (boxes: Box[], shift: number) =>
  boxes.reduce(
    (sum, { west, south, east, north }) =>
      sum + ((east >> shift) - (west >> shift) + 1) * ((north >> shift) - (south >> shift) + 1),
    0,
  );

/** The finest grid whose cells have room for a marker, and that can't give too many. */
export function chooseGrid(bounds: Bounds, widthInPoints?: number): Grid {
  const view = toBoxes(bounds);
  // On a Mercator map a degree of latitude is this much longer than one of longitude.
  const stretch = 1 / Math.cos((((bounds.south + bounds.north) / 2) * Math.PI) / 180);
  const width = view.reduce((sum, box) => sum + box.east - box.west, 0);
  const height = (bounds.north - bounds.south) * MILLIONTHS * stretch;
  const perPoint = widthInPoints
    ? width / widthInPoints
    : Math.sqrt((width * height) / (PHONE_SCREEN_POINTS.width * PHONE_SCREEN_POINTS.height));

  const shiftFor = (points: number) => Math.max(0, Math.ceil(Math.log2(points * perPoint)));

  let shift = Math.min(shiftFor(NARROWEST_CELL_POINTS.afar), COUNTED_SHIFTS.coarsest);
  if (shift < COUNTED_SHIFTS.finest) shift = shiftFor(NARROWEST_CELL_POINTS.closeUp);
  // The whole globe is fewer of the coarsest cells than this.
  while (countCells(view, shift) > LIMITS.mapMarkers) shift++;
  return { shift, boxes: cellsAround(view, shift) };
}
