import type { Random } from '../../../random';
import { along, heading, pointsOf, shapeOf, step, type Point, type Shape } from '../geometry';
import {
  dot,
  each,
  fill,
  oval,
  path,
  placed,
  repeat,
  sliver,
  stroke,
  tone,
  trace,
  transformed,
} from '../svg';

const BARK = '#7A634E';

/** What grows at one point of a twig, drawn from 0,0 towards the right. */
export type Growth = (random: Random) => string;

function leaf(random: Random, outline: Shape, colour: string) {
  const green = tone(colour, random.around(0, 0.55));
  return (
    fill(outline, green) +
    transformed('scale(1 -1)', fill(outline, tone(green, -0.35))) +
    trace('M0,0H78', tone(green, 0.9), 2.2)
  );
}

const berries = (random: Random, colour: string, radius: number) =>
  repeat(4, () => {
    const [x, y] = [random.around(12, 20), random.around(0, 20)];
    return (
      dot([x, y], radius, tone(colour, -0.7)) +
      dot([x - 1, y - 1], radius - 1.5, colour) +
      dot([x - 3, y - 3], radius / 4, '#FFFFFF', 0.7)
    );
  });

const OVAL_LEAF = '6,0! 26,-20 60,-21 98,0!';
const LOBED_LEAF = '8,0! 26,-18 38,-11 54,-32 68,-16 88,-27 94,-11 116,0!';

export const elm: Growth = (random) => leaf(random, OVAL_LEAF, '#6C9E4A');

export const oak: Growth = (random) => leaf(random, LOBED_LEAF, '#6A9140');

export const autumnOak: Growth = (random) =>
  leaf(random, LOBED_LEAF, random.pick(['#C9832F', '#B8622C', '#A39A3C']));

export const holly: Growth = (random) =>
  leaf(random, OVAL_LEAF, '#47794A') + (random.chance(0.6) ? berries(random, '#DB2F27', 11) : '');

export const juniper: Growth = (random) =>
  repeat(13, (share, index) => {
    const root: Point = [share * 74, 0];
    const end = step(root, (index % 2 ? 1 : -1) * random.around(34, 10), 52 - share * 22);
    return path(sliver(root, end, 8), tone('#4A7A52', random.around(0, 0.7)));
  }) +
  path(sliver([0, 0], [112, 0], 7), '#4A7A52') +
  (random.chance(0.25) ? berries(random, '#8AA4CE', 8) : '');

const blossom =
  (petal: string, heart: string, petals: number): Growth =>
  (random) =>
    random.chance(0.35)
      ? leaf(random, OVAL_LEAF, '#86B155')
      : placed(
          [30, 0],
          random.between(0, 90),
          random.around(1, 0.15),
          repeat(petals, (_, index) =>
            placed(
              [0, 0],
              (index * 360) / petals,
              1,
              oval([22, 0], 22, 16, tone(petal, -0.6)),
              oval([22, 0], 20.5, 14.5, petal),
            ),
          ),
          dot([0, 0], 8, heart),
        );

export const dogwood = blossom('#FFFDF4', '#B5BE4A', 4);

export const crabapple = blossom('#FAD0DC', '#E9B03C', 5);

export function limb(random: Random, shape: Shape, width: number, colour = BARK) {
  const course = along(pointsOf(shape), 8);
  const furrows = each(course.slice(1), (point, index) => {
    const grain = heading(course[index] ?? point, point);
    const start = step(point, grain + 90, random.around(0, width * 0.24));
    return sliver(start, step(start, random.around(grain, 6), width * 0.7), 2);
  });
  const lit = (offset: number, layer: string) => placed([-offset * 0.6, -offset], 0, 1, layer);
  return (
    stroke(shape, tone(colour, -0.7), width) +
    lit(width * 0.1, stroke(shape, colour, width * 0.74)) +
    lit(width * 0.26, stroke(shape, tone(colour, 0.7), width * 0.22, 0.5)) +
    path(furrows, tone(colour, -1.3), 0.4)
  );
}

export function sprig(
  random: Random,
  growth: Growth,
  root: Point,
  degrees: number,
  length: number,
) {
  const bend = random.around(0, 16);
  const at = (share: number) => step(root, degrees + bend * share, length * share);
  return (
    stroke(shapeOf(root, at(0.5), at(1)), tone(BARK, -0.3), 7) +
    repeat(Math.round(length / 36), (share, index) => {
      const splay = share === 1 ? 0 : (index % 2 ? 1 : -1) * random.around(52, 14);
      const turn = degrees + bend + splay;
      return placed(at(0.25 + share * 0.75), turn, random.around(1, 0.15), growth(random));
    })
  );
}

/** The branch that a songbird's feet close on. */
export const perch = (random: Random, growth: Growth) =>
  sprig(random, growth, [190, 778], -112, 290) +
  sprig(random, growth, [320, 760], 128, 170) +
  sprig(random, growth, [880, 716], -76, 230) +
  sprig(random, growth, [590, 750], 72, 140) +
  sprig(random, growth, [1010, 50], 165, 220) +
  limb(random, '-30,820 200,778 440,752 640,746 840,722 1030,690', 36);

/** The fork that holds a cup nest, with leaves all round. */
export const fork = (random: Random, growth: Growth) =>
  repeat(11, (_, index) => {
    const degrees = random.around(index * 33, 10);
    return sprig(random, growth, step([500, 520], degrees, 230), degrees, 230);
  }) +
  limb(random, '520,820 300,690 140,470 60,200 40,-30', 40) +
  limb(random, '560,1040 540,840 740,690 890,450 1030,290', 52);

/** Scarlet trumpets, one of them open towards the hummingbird's bill. */
export const honeysuckle = (random: Random) =>
  sprig(random, elm, [110, 336], -80, 300) +
  sprig(random, elm, [110, 336], 88, 480) +
  sprig(random, elm, [260, 1040], -70, 220) +
  each([-58, 72, -26, 40, 7], (degrees) =>
    placed(
      [110, 336],
      degrees,
      1,
      trace('M130,0l34,-8M130,2l36,8', '#F2C230', 3),
      fill('0,-4! 80,-10 120,-15 144,-30! 138,0 144,30! 120,15 80,10 0,4!', '#E8492F'),
      oval([140, 0], 7, 22, '#F9A03C'),
      trace('M20,-2L116,-8', '#FF9070', 4),
    ),
  );
