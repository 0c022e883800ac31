import type { Random } from '../../../random';
import { pebble } from '../scenery/backdrops';
import { juniper, limb, sprig } from '../scenery/plants';
import { fill, glow, repeat, transformed } from '../svg';
import { eggs } from './eggs';
import { deadLeaf, tuft } from './trimmings';
import { cup, onRim, type Material } from './weave';

const STICKS: Material = { colours: ['#85705A', '#A3927C', '#66523F'], thickness: 12, stiff: true };
const STRAW: Material = { colours: ['#B89E68', '#D2BC88', '#96804F'], thickness: 3.5 };

const treetop = (random: Random, bark: string) =>
  limb(random, '490,900 270,720 130,420 96,120 60,-40', 60, bark) +
  limb(random, '510,900 760,720 900,480 1040,360', 66, bark) +
  limb(random, '500,1080 500,800', 160, bark);

export const heronNest = (random: Random) =>
  treetop(random, '#A39A8C') +
  cup(random, {
    radius: 335,
    hollow: 190,
    depth: 70,
    wall: { ...STICKS, thickness: 9 },
    lining: { colours: ['#8E7C5C', '#A8986F', '#77804F'], thickness: 4, stiff: true },
    clutch: { count: 4, length: 142, colour: '#B6DCD8' },
  });

export const eagleNest = (random: Random) =>
  treetop(random, '#75604C') +
  cup(random, {
    radius: 350,
    hollow: 185,
    depth: 190,
    wall: { ...STICKS, thickness: 14 },
    lining: STRAW,
    trimming: sprig(random, juniper, [590, 630], -38, 170),
    clutch: { count: 2, length: 150, colour: '#F1ECDD' },
  });

/** Owls build nothing: this is a hawk's old nest, with a little of the owl's own down. */
export const owlNest = (random: Random) =>
  treetop(random, '#54453F') +
  cup(random, {
    radius: 320,
    hollow: 190,
    depth: 100,
    wall: { ...STICKS, colours: ['#6E5C50', '#887666', '#54453C'], thickness: 10 },
    lining: { colours: ['#85684A', '#A08460', '#66503A'], thickness: 6 },
    trimming:
      repeat(5, () => deadLeaf(random, onRim(random, 220, 280))) +
      repeat(16, () => tuft(random, onRim(random, 170, 270), 30, '#EFE4CE')),
    clutch: { count: 2, length: 152, colour: '#F8F5EC', shape: 'round' },
  });

export const woodDuckNest = (random: Random) =>
  cup(random, {
    radius: 400,
    hollow: 250,
    depth: 200,
    wall: { colours: ['#D9B980', '#E9D2A2', '#C29E62'], thickness: 9, stiff: true },
    lining: { colours: ['#B8A88E', '#CFC2AC'], thickness: 8 },
    trimming: repeat(330, (share) =>
      tuft(
        random,
        onRim(random, 245, 350, 10),
        44,
        random.pick(share < 0.5 ? ['#9C9690', '#B5B0AA'] : ['#CFCBC6', '#E9E6E1', '#B5B0AA']),
      ),
    ),
    clutch: { count: 9, length: 140, colour: '#F1E2C2' },
  });

/** A dome with a side door, built in a flowerpot. */
export const wrenNest = (random: Random) =>
  cup(random, {
    radius: 310,
    hollow: 165,
    depth: 90,
    wall: { colours: ['#8E6C44', '#B08E5C', '#6E5234'], thickness: 4.5 },
    lining: STRAW,
    trimming:
      repeat(22, () => deadLeaf(random, onRim(random, 235, 310, -24))) +
      repeat(46, () =>
        tuft(random, onRim(random, 205, 320, -16), 22, random.pick(['#6F8F3C', '#8CA84A'])),
      ) +
      glow([500, 420], [185, 120], '#140C06', 0.95, 0.55),
    clutch: {
      count: 5,
      length: 104,
      colour: '#FAEFE4',
      spots: { colours: ['#B05A34', '#C98A68'], count: 150, size: 2.2 },
    },
  }) +
  fill('200,740! 800,740! 740,1040! 260,1040!', '#B9623A') +
  fill('200,740! 800,740! 790,800! 500,846 210,800!', '#8E4526') +
  fill('160,630! 500,690 840,630! 830,750! 500,812 170,750!', '#D27A4C') +
  fill('160,630! 500,690 840,630! 839,646! 500,707 161,646!', '#E69C70');

/** A bare scrape, ringed with the pale stones that the pair bring to it. */
export const killdeerNest = (random: Random) =>
  glow([500, 500], [350, 300], '#54422C', 0.9, 0.62) +
  transformed(
    'translate(0 30)',
    repeat(240, () =>
      pebble(random, onRim(random, 250, 350), random.between(8, 19), [
        '#F5F0E4',
        '#E3D9C4',
        '#BFAE92',
      ]),
    ),
  ) +
  eggs(random, [500, 500], {
    count: 4,
    length: 215,
    colour: '#EBDAB4',
    shape: 'pointed',
    spots: { colours: ['#1F1A18', '#3D2C20', '#77695C'], count: 110, size: 3.6 },
  });
