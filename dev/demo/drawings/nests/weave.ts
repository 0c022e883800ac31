import type { Random } from '../../../random';
import { step, xy, type Point } from '../geometry';
import { glow, oval, repeat, tone, trace } from '../svg';
import { eggs, type Clutch } from './eggs';

/** Nests are seen from above and in front, so their circles are this much flatter. */
const TILT = 0.8;
const CENTRE: Point = [500, 470];

export interface Material {
  colours: [main: string, ...others: string[]];
  thickness: number;
  /** Stiff sticks lie straight across the curve that grasses follow. */
  stiff?: boolean;
}

export interface Cup {
  radius: number;
  hollow: number;
  /** How much of the outer wall shows below the rim. */
  depth: number;
  wall: Material;
  lining: Material;
  clutch: Clutch;
  /** Drawn over the weave and under the eggs. */
  trimming?: string;
}

/** A point on the rim, between two distances from the middle. */
export const onRim = (random: Random, inner: number, outer: number, drop = 0) =>
  step(step(CENTRE, 90, drop), random.between(0, 360), random.between(inner, outer), TILT);

/** One piece of material, laid somewhere on a circle that is `drop` below the rim. */
export function strand(random: Random, material: Material, radius: number, drop = 0, light = 0) {
  const middle = random.between(0, 360);
  const sweep = random.between(14, 30);
  const stray = radius * (material.stiff ? 0.2 : 0.09);
  const at = (degrees: number, reach: number) =>
    xy(step(step(CENTRE, 90, drop), degrees, random.around(reach, stray), TILT));
  const [ends, bow] = material.stiff ? [1.08, 1] : [1, 1.09];
  const data = `M${at(middle - sweep, radius * ends)}Q${at(middle, radius * bow)} ${at(middle + sweep, radius * ends)}`;
  const colour = tone(random.pick(material.colours), light);
  const width = material.thickness * random.between(0.5, 1.2);
  return trace(data, tone(colour, -1.8), width + 2.4, 0.5) + trace(data, colour, width);
}

export function cup(random: Random, nest: Cup) {
  const { radius, hollow, depth, wall, lining, clutch, trimming = '' } = nest;
  const strands = Math.round(700 / Math.sqrt(wall.thickness));
  const mass = tone(wall.colours[0], -1.5);
  return [
    oval(step(CENTRE, 90, depth * 0.5), radius * 0.94, radius * TILT + depth * 0.25, mass),
    repeat(strands, (share) =>
      strand(random, wall, radius * (0.76 + share * 0.22), depth * (1 - share) * 1.3, share - 1.1),
    ),
    oval(CENTRE, radius * 0.95, radius * 0.95 * TILT, mass),
    repeat(strands, (share) =>
      strand(random, wall, random.between(hollow, radius * 0.96), 0, share * 0.9 - 0.5),
    ),
    oval(CENTRE, hollow, hollow * TILT, tone(lining.colours[0], -0.7)),
    repeat(300, (share) => strand(random, lining, hollow * (0.2 + share * 0.86), 22 * (1 - share))),
    glow(CENTRE, [hollow, hollow * TILT], '#24160A', 0.5, 0.6),
    trimming,
    eggs(random, step(CENTRE, 90, 8), clutch),
  ].join('');
}
