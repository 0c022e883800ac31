import { bothSides, dot, each, fill, oval, stroke, tone, trace, wash } from './svg';
import { along, pointsOf } from './geometry';

interface Hairstyle {
  behind: string;
  front: string;
}

const PARTED =
  '330,420! 330,290 410,206 520,192 630,236 674,330 670,420! 620,350 570,280! 470,340 380,360';
const CROPPED = '332,410! 334,290 410,214 500,198 590,214 666,290 668,410! 630,310 500,284 370,310';
const CURLS = '310,470 280,350 330,230 430,170 570,170 670,230 720,350 690,470 690,480';

const HAIRSTYLES = {
  cropped: (colour) => ({ behind: '', front: fill(CROPPED, colour) }),
  bob: (colour) => ({
    behind: fill('500,190 640,250 706,440 690,600! 310,600! 294,440 360,250', colour),
    front: fill(PARTED, colour),
  }),
  long: (colour) => ({
    behind: fill('500,190 660,250 706,460 730,780! 270,780! 294,460 340,250', colour),
    front: fill(PARTED, colour),
  }),
  bun: (colour) => ({ behind: dot([500, 180], 76, colour), front: fill(PARTED, colour) }),
  curls: (colour) => ({
    behind: fill(CURLS, colour) + each(along(pointsOf(CURLS), 70), (at) => dot(at, 62, colour)),
    front: fill(CROPPED, colour),
  }),
} satisfies Record<string, (colour: string) => Hairstyle>;

const brimmedHat = (colour: string) =>
  oval([500, 306], 290, 52, tone(colour, -0.5)) +
  fill('336,300! 366,180 500,140 634,180 664,300! 500,322', colour) +
  stroke('346,282 500,304 654,282', tone(colour, -1.8), 26);

const cap = (colour: string) =>
  fill('326,330! 360,210 500,160 640,210 674,330! 500,300', colour) +
  fill('312,340! 400,286 600,286 688,340! 500,338', tone(colour, -0.8)) +
  dot([500, 228], 26, '#FAF3E0');

const woollyHat = (colour: string) =>
  dot([500, 140], 40, tone(colour, 0.7)) +
  fill('330,320! 370,196 500,150 630,196 670,320!', colour) +
  stroke('350,318 500,296 650,318', tone(colour, -0.6), 66);

const GLASSES = bothSides(
  trace('M484,424a52,48 0 1 0 0,1M484,416Q492,408 500,408M380,416L338,404', '#33292A', 10),
);

const BINOCULARS = bothSides(
  stroke('410,690 436,810', '#33292A', 12),
  fill('470,826! 502,826! 502,866! 470,866!', '#4A4A52'),
  fill('432,792! 474,792! 486,912! 408,912!', '#2B2B31'),
  stroke('414,900 480,900', '#6B6B76', 8),
);

interface Sitter {
  ground: string;
  skin: string;
  hair: string;
  style: keyof typeof HAIRSTYLES;
  coat: string;
  bearded?: boolean;
  wears?: string;
}

export function portrait({ ground, skin, hair, style, coat, bearded, wears = '' }: Sitter) {
  const { behind, front } = HAIRSTYLES[style](hair);
  return [
    wash([tone(ground, 0.3), ground]),
    behind,
    fill('180,1000! 220,780 360,686 640,686 780,780 820,1000!', coat),
    fill('432,560! 568,560! 574,680! 500,736 426,680!', tone(skin, -0.45)),
    bothSides(oval([334, 440], 30, 42, tone(skin, -0.25))),
    fill('500,220 630,270 668,420 630,560 500,634 370,560 332,420 370,270', skin),
    bothSides(dot([398, 494], 34, '#E8604C', 0.18)),
    bearded ? fill('334,440! 390,516 500,500 610,516 666,440! 636,600 500,684 364,600', hair) : '',
    fill('450,534! 500,540 550,534! 500,572', '#FFFDF8'),
    stroke('482,484 500,494 518,484', tone(skin, -1.1), 9),
    bothSides(
      oval([432, 426], 13, 16, '#221A18'),
      stroke('404,380 432,370 460,376', tone(hair, -0.6), 11),
    ),
    front,
    wears,
    BINOCULARS,
  ];
}

export const SITTERS = {
  maya: { ground: '#F7CE86', skin: '#8A5638', hair: '#231A1A', style: 'curls', coat: '#2F7F86' },
  walt: {
    ground: '#B7D3EE',
    skin: '#EDBC9C',
    hair: '#D9D6D0',
    style: 'cropped',
    coat: '#6E7B4C',
    bearded: true,
    wears: brimmedHat('#C2A472'),
  },
  ines: { ground: '#F3BFAE', skin: '#CF966C', hair: '#33211C', style: 'long', coat: '#2B5CA8' },
  ruth: {
    ground: '#BFDCC8',
    skin: '#F2CBB0',
    hair: '#C4C4C8',
    style: 'bob',
    coat: '#B5503A',
    wears: GLASSES,
  },
  arjun: {
    ground: '#CFE0A8',
    skin: '#B57C54',
    hair: '#1F1A1C',
    style: 'cropped',
    coat: '#D9932F',
    wears: GLASSES,
  },
  june: { ground: '#B9DDE4', skin: '#EBC29C', hair: '#221C20', style: 'bun', coat: '#D9654C' },
  caleb: {
    ground: '#F5DFA0',
    skin: '#6E432C',
    hair: '#1C1616',
    style: 'cropped',
    coat: '#45608A',
    bearded: true,
    wears: cap('#C9572F'),
  },
  noor: {
    ground: '#F6D2B0',
    skin: '#C68E66',
    hair: '#2A1D1C',
    style: 'bob',
    coat: '#3F7F6A',
    wears: brimmedHat('#EFE2C2'),
  },
  theo: {
    ground: '#C6D6F2',
    skin: '#EFC2A2',
    hair: '#6E4428',
    style: 'curls',
    coat: '#3A3F4E',
    wears: GLASSES,
  },
  hana: {
    ground: '#F4C9C4',
    skin: '#EEC8A4',
    hair: '#1F1A1E',
    style: 'long',
    coat: '#5E8A52',
    wears: cap('#2F6F9E'),
  },
  anders: {
    ground: '#C4E0DC',
    skin: '#F0C0A2',
    hair: '#B5672F',
    style: 'cropped',
    coat: '#2F4F5E',
    bearded: true,
    wears: woollyHat('#D9A22F'),
  },
  odette: {
    ground: '#BFE0F0',
    skin: '#7C4C32',
    hair: '#A8A4A6',
    style: 'bun',
    coat: '#E0A93A',
    wears: GLASSES,
  },
} satisfies Record<string, Sitter>;

export type Handle = keyof typeof SITTERS;
