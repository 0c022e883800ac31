import type { Random } from '../../../random';
import { CANVAS, shapeOf, step, type Point } from '../geometry';
import { dot, fill, glow, oval, path, placed, repeat, sliver, stroke, tone, wash } from '../svg';

type Light = readonly [top: string, middle: string, bottom: string];

export const LIGHT = {
  woodland: ['#DDEBC8', '#B9D4A2', '#7FA878'],
  spring: ['#CFE6F2', '#E6F0DA', '#B4D296'],
  meadow: ['#F8EFCF', '#E9E3AC', '#B3C47F'],
  autumn: ['#FAEBCB', '#F0D5A0', '#C9AE72'],
  canyon: ['#D6E9E6', '#B5D3C8', '#7FA99A'],
  frost: ['#C9DDF0', '#DFE9F0', '#B7C9CC'],
  sky: ['#5E9FDC', '#9CC7EC', '#DCEBF3'],
  dusk: ['#39457E', '#7C76A8', '#E6AC8E'],
  openWater: ['#CFE3E4', '#A9CCD6', '#8DB8C8'],
  backwater: ['#DDE5BE', '#A9C7A4', '#6FA08E'],
} as const satisfies Record<string, Light>;

export const anywhere = (random: Random, top = 0): Point => [
  random.between(0, CANVAS),
  random.between(top, CANVAS),
];

/** Leaves and flecks of sun, far out of focus, clearing towards the middle. */
export const foliage = (random: Random, light: Light) =>
  wash(light) +
  repeat(46, () => {
    const root = anywhere(random);
    const end = step(root, random.between(0, 360), random.between(150, 280));
    return path(sliver(root, end, random.between(50, 90)), tone(light[2], -0.5), 0.085);
  }) +
  repeat(26, () => dot(anywhere(random), random.between(16, 52), '#FFFDF0', 0.16)) +
  glow([500, 450], [470, 470], tone(light[1], 0.55), 0.85, 0.35);

export const grasses = (random: Random, colour: string, height: number, count: number) =>
  repeat(count, () => {
    const root: Point = [random.between(-20, CANVAS + 20), CANVAS + 60];
    const end = step(root, random.around(-90, 16), random.between(0.5, 1) * height);
    const blade = sliver(root, end, 10, random.around(0, 40));
    return path(blade, tone(colour, random.around(0, 0.6)), 0.7);
  });

const treeLine = (random: Random, base: number, colour: string) =>
  repeat(26, (share) =>
    oval([share * CANVAS, base], random.between(40, 70), random.between(40, 110), colour),
  );

export const pond = (random: Random, shore: number, water: Light) =>
  wash(['#D9EAF0', '#F6F0D8', '#F6F0D8']) +
  treeLine(random, shore - 30, '#C9DAC4') +
  treeLine(random, shore + 20, '#ABC7A8') +
  wash(water, shore) +
  repeat(70, () => {
    const start = anywhere(random, shore + 10);
    const ripple = sliver(start, step(start, 0, random.around(0, 220)), 5);
    return path(ripple, random.pick(['#FFFFFF', tone(water[2], -0.6)]), 0.28);
  });

export const ripples = ([x, y]: Point, radius: number) =>
  repeat(3, (share) => {
    const reach = radius * (1 + share * 0.45);
    const ring = sliver([x - reach, y], [x + reach, y], 6, 26 + share * 70);
    return path(ring, '#FFFFFF', 0.7 - share * 0.35);
  });

export const cattails = (random: Random, x: number) =>
  repeat(16, (_, index) => {
    const root: Point = [random.around(x, 70), CANVAS + 60];
    const lean = random.around(-90, 8);
    const height = random.between(420, 760);
    const at = (share: number) => step(root, lean, height * share);
    const green = tone('#7C9A56', random.around(0, 0.6));
    return index % 4
      ? path(sliver(root, at(1), 16, random.around(0, 40)), green)
      : stroke(shapeOf(root, at(1)), green, 6) + stroke(shapeOf(at(0.82), at(0.93)), '#74502F', 22);
  });

const STONES = ['#CDBFA6', '#B7A88F', '#E6DCC8', '#A39A8C', '#C9AB86', '#D9D2C4'];

export function pebble(random: Random, centre: Point, size: number, colours = STONES) {
  const colour = random.pick(colours);
  const corners = [0, 60, 120, 180, 240, 300].map((degrees) =>
    step([0, 0], random.around(degrees, 20), random.around(10, 2.5), 0.7),
  );
  return placed(
    centre,
    random.around(0, 25),
    size / 10,
    oval([1, 3], 10.5, 7, '#4C3D2B', 0.25),
    fill(shapeOf(...corners), colour),
    oval([-2, -2], 5, 2.6, '#FFFFFF', 0.2),
  );
}

/** Stones from `top` down, larger as they come nearer. */
export const gravel = (random: Random, top: number, count: number) =>
  wash(['#E2D6BC', '#BFAE8E'], top) +
  repeat(count, (share) =>
    pebble(
      random,
      [random.between(0, CANVAS), top + share * (CANVAS - top)],
      random.between(6, 16 + share * 16),
    ),
  );

export const shore = (random: Random) =>
  pond(random, 440, LIGHT.openWater) + gravel(random, 660, 130);

export const nightfall = (random: Random) =>
  wash(LIGHT.dusk) +
  repeat(50, () => {
    const star: Point = [random.between(0, CANVAS), random.between(0, 460)];
    return dot(star, random.between(1, 3), '#FFFFFF', 0.7);
  }) +
  glow([810, 220], [170, 170], '#FFF3D0', 0.4) +
  dot([810, 220], 58, '#FFF3D0') +
  treeLine(random, 960, '#80688A') +
  treeLine(random, 1030, '#54496E');

export const highAboveRiver = (random: Random) =>
  wash(LIGHT.sky) +
  repeat(6, (share) =>
    glow([random.between(0, CANVAS), 140 + share * 520], [280, 54], '#FFFFFF', 0.45),
  ) +
  treeLine(random, 850, '#A3C2C4') +
  wash(['#D5E8F0', '#9CC4DC'], 850) +
  treeLine(random, 1040, '#6F9C88');
