import type { Random } from '../../../random';
import { CANVAS, shapeOf, step, type Point } from '../geometry';
import {
  dot,
  fill,
  glow,
  path,
  placed,
  repeat,
  sliver,
  stroke,
  tone,
  trace,
  wash,
  within,
} from '../svg';

export function deadLeaf(random: Random, at: Point) {
  const colour = random.pick(['#B98A50', '#9A6A3C', '#C9A56C']);
  return placed(
    at,
    random.between(0, 360),
    random.around(1, 0.25),
    fill('-50,4! -16,-18 24,-14 54,4! 20,28 -20,26', '#2A1C10', 0.35),
    fill('-50,0! -16,-22 24,-18 54,0! 20,22 -20,20', colour),
    trace('M-62,0H46M-24,0l18,-15M-24,0l18,15M6,0l16,-12M6,0l16,12', tone(colour, -1), 2),
  );
}

/** A soft ball of down or moss. */
export const tuft = (random: Random, at: Point, radius: number, colour: string) =>
  glow(at, [radius, radius], colour, 0.85) +
  path(
    repeat(26, () =>
      sliver(at, step(at, random.between(0, 360), random.around(radius, radius / 3)), 1.5, 9),
    ),
    colour,
    0.6,
  );

const BOX_FRONT = '0,0! 110,0! 110,860! 890,860! 890,0! 1000,0! 1000,1000! 0,1000!';

/** A nest box with its front open. */
export function nestBox(random: Random, wood: string, nest: string) {
  const grain = repeat(90, () => {
    const x = random.between(0, CANVAS);
    const line = shapeOf([x, -10], [random.around(x, 10), 500], [random.around(x, 14), 1010]);
    return stroke(line, tone(wood, -1.6), random.between(1, 4), 0.16);
  });
  return [
    wash([tone(wood, -0.2), tone(wood, -1.6)]),
    path('M110,0H200V700L110,870Z', tone(wood, -1.5)),
    path('M890,0H800V700L890,870Z', tone(wood, -0.5)),
    grain,
    glow([500, 700], [620, 520], '#24160A', 0.8, 0.6),
    nest,
    within(BOX_FRONT, fill(BOX_FRONT, tone(wood, 0.5)), grain),
    repeat(4, (_, index) => dot([index % 2 ? 915 : 85, index < 2 ? 200 : 780], 9, '#5C5852')),
  ].join('');
}
