import {
  distance,
  heading,
  partWay,
  pointOn,
  pointsOf,
  shapeOf,
  step,
  type Point,
  type Shape,
} from '../geometry';
import { fill, path, placed, repeat, tone, trace } from '../svg';
import type { Plumage } from './plumage';

export interface FeatherColours {
  vane: string;
  edge?: string;
  tip?: string;
  bars?: string;
}

const BAR_GAP = 24;

export function feather(root: Point, end: Point, width: number, colours: FeatherColours) {
  const { vane, edge = tone(vane, -0.7), tip, bars } = colours;
  const length = distance(root, end);
  const half = width / 2;
  const neck = length - width * 0.8;
  const cap = `${neck},${-half}Q${length},${-half} ${length},0Q${length},${half * 0.8} ${neck},${half}`;
  const outline = `M0,${-half * 0.6}L${cap}Q${neck / 2},${half * 1.5} 0,${half * 0.6}Z`;
  const barring = repeat(
    Math.floor(neck / BAR_GAP),
    (_, index) => `M${neck - 6 - index * BAR_GAP},${-half * 0.7}q7,${half * 0.7} 0,${half * 1.55}`,
  );
  return placed(
    root,
    heading(root, end),
    1,
    path(outline, vane),
    bars ? trace(barring, bars, 6, 0.85) : '',
    trace(outline, edge, 2.4),
    tip ? path(`M${cap}Z`, tip) : '',
  );
}

/** Overlapping feathers, with their roots spread along one line and their ends along another. */
export const featherRow = (
  count: number,
  roots: Shape,
  ends: Shape,
  width: number,
  colours: FeatherColours,
) => repeat(count, (share) => feather(pointOn(roots, share), pointOn(ends, share), width, colours));

export function tail(root: Point, end: Point, colours: FeatherColours, spread = 22) {
  const across = heading(root, end) + 90;
  const half = (side: number) =>
    featherRow(
      3,
      shapeOf(step(root, across, side * 16), root),
      shapeOf(step(partWay(root, end, 0.94), across, side * spread), end),
      34,
      colours,
    );
  return half(-1) + half(1);
}

export interface WingColours {
  shoulder: string;
  coverts: FeatherColours;
  /** The shorter row above the coverts, where it differs from them. */
  upperCoverts?: FeatherColours;
  secondaries: FeatherColours;
  primaries: FeatherColours;
}

const WING_LENGTH = 400;
const WING_SHADOW = '10,40 70,88 180,88 300,52 396,8! 200,0';
const SHOULDER = '-14,0 0,-42 50,-68 120,-74 178,-66 120,-48 74,-24 54,16 42,58 8,44';

/** A folded wing, for a bird that faces left. */
export function wing(brush: Plumage, root: Point, tip: Point, colours: WingColours) {
  const { shoulder, coverts, upperCoverts = coverts, secondaries, primaries } = colours;
  const turn = heading(root, tip);
  const scale = distance(root, tip) / WING_LENGTH;
  const onBody = ([x, y]: Point) => step(step(root, turn, x * scale), turn + 90, y * scale);
  return (
    placed(
      root,
      turn,
      scale,
      fill(WING_SHADOW, '#1E1418', 0.14),
      featherRow(7, '70,60 90,30', '400,2 312,-8', 24, primaries),
      featherRow(5, '100,40 100,-10', '286,14 298,-24', 26, secondaries),
      featherRow(3, '120,-22 100,-46', '290,-32 216,-50', 36, secondaries),
      featherRow(3, '40,54 40,40', '176,58 140,50', 20, primaries),
      featherRow(7, '56,42 70,-48', '150,38 172,-46', 23, coverts),
      featherRow(7, '20,44 50,-48', '82,44 116,-46', 21, upperCoverts),
    ) + brush.overlay(shapeOf(...pointsOf(SHOULDER).map(onBody)), shoulder)
  );
}
