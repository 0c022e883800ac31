import { partWay, shapeOf, type Point } from '../geometry';
import { dot, path, placed, stroke, tone, trace } from '../svg';

interface EyeColours {
  iris?: string;
  ring?: string;
}

export const eye = (centre: Point, radius: number, { iris = '#2E1B12', ring }: EyeColours = {}) =>
  placed(
    centre,
    0,
    radius / 10,
    ring ? dot([0, 0], 13.2, ring) : dot([0, 0], 11.6, '#FFFFFF', 0.28),
    dot([0, 0], 10.4, '#120D0B'),
    dot([0, 0], 9, iris),
    dot([0, 0], 5, '#080606'),
    dot([-3, -3.6], 2.2, '#FFFFFF', 0.95),
  );

export interface Bill {
  length: number;
  depth: number;
  colour: string;
  lowerColour?: string;
  /** How far the tip hangs below the base. */
  droop?: number;
}

/** A closed bill that points left from `base`. */
export function bill(base: Point, { length, depth, colour, lowerColour, droop = 3 }: Bill) {
  const tip = `${-length},${droop}`;
  const cuttingEdge = `M${tip}Q${-length / 2},-2 20,5`;
  return placed(
    base,
    0,
    1,
    path(
      `${cuttingEdge}L2,${depth / 2}Q${-length / 2},${depth * 0.4} ${tip}`,
      lowerColour ?? tone(colour, -0.35),
    ),
    path(`${cuttingEdge}L4,${-depth / 2}Q${-length * 0.6},${-depth * 0.45} ${tip}`, colour),
    trace(cuttingEdge, tone(colour, -1.6), 2, 0.8),
    trace(
      `M-4,${-depth * 0.33}Q${-length * 0.35},${-depth * 0.32} ${-length * 0.62},${droop * 0.4 - depth * 0.18}`,
      '#FFFFFF',
      3,
      0.3,
    ),
  );
}

const GRIPPING_TOES = 'M0,0Q-24,-2 -28,20M0,0Q-8,8 -7,27M0,0Q20,-2 25,14';

export const perchedLeg = (hip: Point, foot: Point, colour: string) =>
  stroke(shapeOf(hip, foot), colour, 10) +
  stroke(shapeOf(hip, partWay(hip, foot, 0.9)), tone(colour, 0.8), 3, 0.7) +
  placed(foot, 0, 1, trace(GRIPPING_TOES, tone(colour, -1), 10), trace(GRIPPING_TOES, colour, 7));
