import type { Cell } from './cellQueries';
import { type Box, type Grid, growToCells } from './grid';

const MOST_CELLS_ACROSS = 3;

/** All the posts in a box of whole cells, shown as one marker. */
export interface Group {
  count: number;
  x: number;
  y: number;
  box: Box;
  /** Set while the group is one cell. */
  cell?: Cell;
}

const meet = (a: Box, b: Box) =>
  a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;

function combine(a: Group, b: Group): Group {
  const count = a.count + b.count;
  return {
    count,
    x: Math.round((a.x * a.count + b.x * b.count) / count),
    y: Math.round((a.y * a.count + b.y * b.count) / count),
    box: {
      west: Math.min(a.box.west, b.box.west),
      south: Math.min(a.box.south, b.box.south),
      east: Math.max(a.box.east, b.box.east),
      north: Math.max(a.box.north, b.box.north),
    },
  };
}

/** A cluster is listed by its box, so it takes in every group that the box reaches. */
function join(a: Group, b: Group, groups: Group[]) {
  let joined = combine(a, b);
  let others = groups.filter((group) => group !== a && group !== b);
  for (;;) {
    const reached = others.find(({ box }) => meet(box, joined.box));
    if (!reached) return { joined, others };
    joined = combine(joined, reached);
    others = others.filter((group) => group !== reached);
  }
}

/** One group a cell, but markers that would cover each other across a cell's edge become one. */
export function gather(cells: Cell[], { shift, marker }: Grid): Group[] {
  const widest = MOST_CELLS_ACROSS * 2 ** shift;
  const isCompact = (box: Box) => box.east - box.west < widest && box.north - box.south < widest;
  const overlap = (a: Group, b: Group) =>
    Math.abs(a.x - b.x) < marker.width && Math.abs(a.y - b.y) < marker.height && a !== b;

  let groups = cells.map((cell): Group => {
    const { count, x, y } = cell;
    return { count, x, y, cell, box: growToCells({ west: x, south: y, east: x, north: y }, shift) };
  });
  // In a fixed order, so that the same view always gives the same markers.
  groups.sort((a, b) => a.x - b.x || a.y - b.y);

  const toCheck = [...groups];
  for (const group of toCheck) {
    const neighbour = groups.includes(group) && groups.find((other) => overlap(group, other));
    if (!neighbour) continue;
    const { joined, others } = join(group, neighbour, groups);
    if (!isCompact(joined.box)) continue;
    groups = [...others, joined];
    toCheck.push(joined);
  }
  return groups;
}
