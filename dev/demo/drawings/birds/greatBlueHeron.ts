import type { Random } from '../../../random';
import { pointOn, step, type Shape } from '../geometry';
import { fill, glow, path, repeat, sliver, stroke } from '../svg';
import { wing } from './feathers';
import { bill, eye } from './features';
import { plumage } from './plumage';

const OUTLINE =
  '335,188 375,162 430,160 474,194 484,250 456,315 440,360 462,388 520,380 610,410 700,496 764,610 776,664! 696,650 606,630 516,592 436,534 378,462 358,385 378,315 412,264 408,242 374,236 335,226';
const SLATE = '#73879F';
const NAVY = '#1C2436';

export function greatBlueHeron(random: Random) {
  const brush = plumage(random, [320, 205], [640, 800]);
  const plumes = (roots: Shape, degrees: number, colours: string[]) =>
    repeat(30, (share) => {
      const root = pointOn(roots, share);
      const end = step(root, random.around(degrees, 12), random.between(80, 160));
      return path(sliver(root, end, 5, random.around(0, 12)), random.pick(colours));
    });
  return [
    stroke('610,620 636,716! 626,836', '#4F4638', 14),
    stroke('552,600 560,718! 530,842', '#6B5E48', 14),
    fill('520,580! 584,600! 566,664 548,664', '#96552F'),
    path(sliver([450, 176], [590, 226], 7, -22) + sliver([450, 184], [560, 246], 5, -18), NAVY),
    brush.body(
      OUTLINE,
      SLATE,
      glow([410, 320], [130, 210], '#B1A0A2', 1, 0.6),
      glow([380, 200], [96, 66], '#FCFAF5', 1, 0.7),
      stroke('412,256 378,315 360,385 380,462', '#F4F0E8', 30),
      brush.streaks('408,262 420,274 380,380 398,462 372,462 354,380', NAVY, 170),
      fill('366,184! 402,170 446,164 482,200! 440,198 402,190', NAVY),
    ),
    wing(brush, [464, 448], [790, 660], {
      shoulder: SLATE,
      coverts: { vane: '#7B90A9', edge: '#667A94' },
      secondaries: { vane: '#687D98' },
      primaries: { vane: '#2D3950', edge: '#52627D' },
    }),
    brush.overlay('440,446 462,440 472,480 504,536 466,524 440,486', NAVY),
    brush.overlay('446,436 462,426 472,446 456,458', '#96552F'),
    plumes('366,420 392,470 430,490', 96, ['#EDEAE4', '#C9CBD2', '#A9AFBD']),
    plumes('500,396 570,410 650,470', 48, ['#AAB8C9', '#8DA0B7', '#7B90A9']),
    bill([340, 208], {
      length: 176,
      depth: 40,
      colour: '#D9A23A',
      lowerColour: '#F0B93C',
      droop: 8,
    }),
    eye([382, 200], 10, { iris: '#F4D13D' }),
  ].join('');
}
