import type { Random } from '../../../random';
import { step } from '../geometry';
import { pebble } from '../scenery/backdrops';
import { repeat } from '../svg';
import { deadLeaf, tuft } from './trimmings';
import { cup, onRim, strand, type Material } from './weave';

const TWIGS: Material = { colours: ['#7C5F44', '#94785A', '#5F4835'], thickness: 7, stiff: true };
const DRY_GRASS: Material = { colours: ['#BC9C60', '#D6BC80', '#9C7C48'], thickness: 4.5 };
const FINE_GRASS: Material = { colours: ['#CFB074', '#E3CB94', '#B8955A'], thickness: 2.6 };
const ROOTLETS: Material = { colours: ['#75502F', '#916841', '#573A24'], thickness: 3 };
const MUD: Material = { colours: ['#6E5A47', '#7A6550'], thickness: 18 };
const JUNIPER_BARK: Material = { colours: ['#96705A', '#B0998A', '#85553C'], thickness: 8 };
const HAIR: Material = { colours: ['#C9BBA4', '#E9E1D2', '#8E7C68'], thickness: 2 };
const PLANT_DOWN: Material = { colours: ['#E6D8BC', '#F5EDDA', '#D9C6A2'], thickness: 7 };

const SONGBIRD_CUP = { radius: 310, hollow: 205, depth: 110 };

export const cardinalNest = (random: Random) =>
  cup(random, {
    ...SONGBIRD_CUP,
    wall: { ...TWIGS, thickness: 5 },
    lining: FINE_GRASS,
    trimming: repeat(7, () => deadLeaf(random, onRim(random, 260, 300, 20))),
    clutch: {
      count: 3,
      length: 165,
      colour: '#E9EBDD',
      spots: { colours: ['#7C5234', '#9A7452', '#8E8490'], count: 190, size: 2.8 },
    },
  });

export const blueJayNest = (random: Random) =>
  cup(random, {
    ...SONGBIRD_CUP,
    wall: { ...TWIGS, thickness: 10 },
    lining: ROOTLETS,
    clutch: {
      count: 5,
      length: 138,
      colour: '#B4C6A4',
      spots: { colours: ['#6A5638', '#857A62'], count: 90, size: 2.6 },
    },
  });

export const bluebirdNest = (random: Random) =>
  cup(random, {
    radius: 390,
    hollow: 225,
    depth: 220,
    wall: DRY_GRASS,
    lining: FINE_GRASS,
    clutch: { count: 5, length: 150, colour: '#A6D8EC' },
  });

export const robinNest = (random: Random) =>
  cup(random, {
    ...SONGBIRD_CUP,
    wall: DRY_GRASS,
    lining: FINE_GRASS,
    trimming:
      repeat(60, () => strand(random, MUD, 226)) +
      repeat(46, () => strand(random, FINE_GRASS, 228)),
    clutch: { count: 4, length: 156, colour: '#4FC4CE' },
  });

export const buntingNest = (random: Random) =>
  cup(random, {
    radius: 280,
    hollow: 195,
    depth: 130,
    wall: { colours: ['#A8946A', '#C4B48A', '#857250'], thickness: 4 },
    lining: FINE_GRASS,
    trimming: repeat(3, () => deadLeaf(random, onRim(random, 255, 275, 20))),
    clutch: {
      count: 4,
      length: 142,
      colour: '#E6EFF0',
      spots: { colours: ['#A0502F', '#B87A5C'], count: 150, size: 1.9 },
    },
  });

export const warblerNest = (random: Random) =>
  cup(random, {
    radius: 285,
    hollow: 190,
    depth: 130,
    wall: JUNIPER_BARK,
    lining: HAIR,
    trimming: repeat(14, () => tuft(random, onRim(random, 215, 280, 10), 16, '#F5F1E8')),
    clutch: {
      count: 4,
      length: 138,
      colour: '#FAF4E8',
      spots: { colours: ['#7C432A', '#A8785C'], count: 90, size: 1.8 },
    },
  });

export const waxwingNest = (random: Random) =>
  cup(random, {
    ...SONGBIRD_CUP,
    wall: { ...DRY_GRASS, stiff: true },
    lining: ROOTLETS,
    trimming: repeat(22, () => tuft(random, onRim(random, 235, 310, 20), 28, '#EDE3CC')),
    clutch: {
      count: 4,
      length: 150,
      colour: '#C2D0D6',
      spots: { colours: ['#26242A', '#77747F'], count: 34, size: 2.8 },
    },
  });

const LICHEN = ['#B4C7A8', '#93AE92', '#D5DFC8', '#7F9A78'];

export const hummingbirdNest = (random: Random) =>
  cup(random, {
    radius: 250,
    hollow: 165,
    depth: 170,
    wall: { ...PLANT_DOWN, colours: ['#C9B48E', '#DCCBA8', '#B09C76'] },
    lining: PLANT_DOWN,
    trimming:
      repeat(80, () => tuft(random, onRim(random, 170, 205), 30, '#F5EDDA')) +
      repeat(260, (share) => {
        const reach = 245 - share ** 2 * 70;
        const at = step([500, 480 + share * 200], random.between(-10, 190), reach, 0.8);
        return pebble(random, at, random.between(9, 18), LICHEN);
      }),
    clutch: { count: 2, length: 150, colour: '#FFFDF8' },
  });
