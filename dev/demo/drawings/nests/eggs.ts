import type { Random } from '../../../random';
import { step, type Point } from '../geometry';
import { fill, glow, oval, placed, repeat, tone, within } from '../svg';

const OUTLINES = {
  oval: '-50,0 -39,-23 -8,-37 28,-32 50,0 28,32 -8,37 -39,23',
  round: '-49,0 -35,-29 0,-42 35,-30 49,0 35,30 0,42 -35,29',
  pointed: '-54,0 -42,-15 -4,-34 30,-32 50,0 30,32 -4,34 -42,15',
};

export interface Clutch {
  count: number;
  length: number;
  colour: string;
  shape?: keyof typeof OUTLINES;
  spots?: { colours: string[]; count: number; size: number };
}

function egg(random: Random, centre: Point, degrees: number, clutch: Clutch) {
  const { colour, length, shape = 'oval', spots } = clutch;
  // Markings gather at the blunt end.
  const markings = spots
    ? repeat(spots.count, () => {
        const size = spots.size * random.between(0.3, 1);
        return placed(
          [50 - 104 * random.between(0, 1) ** 1.5, random.around(0, 38)],
          random.between(0, 180),
          1,
          oval([0, 0], size * 1.5, size * 0.8, random.pick(spots.colours), random.between(0.6, 1)),
        );
      })
    : '';
  const light = placed(
    [0, 0],
    -degrees,
    1,
    glow([20, 38], [66, 50], tone(colour, -3), 0.5),
    glow([-12, -16], [28, 20], '#FFFFFF', 0.6, 0),
  );
  const shell = within(OUTLINES[shape], fill(OUTLINES[shape], colour), markings, light);
  return placed(centre, degrees, length / 100, shell);
}

const MOST_IN_ONE_RING = 6;

/** Eggs lying with their narrow ends together. A large clutch has one in the middle. */
export function eggs(random: Random, centre: Point, clutch: Clutch) {
  const { count, length } = clutch;
  const inRing = count > MOST_IN_ONE_RING ? count - 1 : count;
  const radius = (length * (count === 2 ? 0.46 : 0.39)) / Math.sin(Math.PI / inRing);
  const start = random.between(5, 30);
  const laid = Array.from({ length: count }, (_, index) => {
    const degrees = start + (index * 360) / inRing;
    return {
      at: step(centre, degrees, index < inRing ? radius : 0, 0.84),
      turn: random.around(count < 4 ? degrees + 75 : degrees, 14),
    };
  }).sort((a, b) => a.at[1] - b.at[1]);
  return [
    ...laid.map(({ at }) =>
      glow(step(at, 75, length * 0.12), [length * 0.62, length * 0.54], '#1E140C', 0.6, 0.55),
    ),
    ...laid.map(({ at, turn }) => egg(random, at, turn, clutch)),
  ].join('');
}
