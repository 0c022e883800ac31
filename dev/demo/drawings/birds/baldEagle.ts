import type { Random } from '../../../random';
import { heading, pointOn, step, type Shape } from '../geometry';
import { fill, glow, oval, path, repeat, sliver, stroke, tone, trace } from '../svg';
import { eye } from './features';
import { plumage } from './plumage';

const HEAD =
  '338,312 392,254 484,222 590,234 668,302 708,414 734,570! 640,620 520,650 378,630! 392,530 378,462 345,410';
const SHOULDERS = '400,560 720,520 830,680 910,860 940,1040! 230,1040! 250,840 310,690';
const UPPER_BILL =
  '350,302! 276,320 212,358 186,422 206,486! 226,440 272,422 352,420 448,420! 394,388 376,342';
const LOWER_BILL = '228,438! 280,416 444,416! 436,432 364,452 284,458';

/** A head-and-shoulders portrait. */
export function baldEagle(random: Random) {
  const brush = plumage(random, [300, 370], [700, 1000]);
  const hackles = (roots: Shape, drop: number, count: number, width: number, colour: string) =>
    repeat(count, (share) => {
      const root = step(pointOn(roots, share), 90, random.around(drop, 14));
      const lie = random.around(heading([510, -60], root), 7);
      const outline = sliver(root, step(root, lie, random.between(120, 165)), width);
      return path(outline, tone(colour, random.around(0, 0.2))) + trace(outline, '#93816C', 2, 0.4);
    });
  return [
    fill(SHOULDERS, '#33231A'),
    hackles('260,800 420,850 640,850 860,770', 110, 15, 56, '#38271C'),
    hackles('270,790 420,850 640,850 850,760', 30, 14, 56, '#3D2A1E'),
    hackles('290,730 430,790 630,780 820,690', 0, 13, 54, '#443023'),
    hackles('316,670 440,720 620,710 784,620', 0, 12, 50, '#4B3526'),
    hackles('360,600 450,650 610,640 740,550', 0, 11, 46, '#443023'),
    hackles('392,560 470,600 600,586 712,500', 0, 19, 30, '#ECE8DF'),
    brush.overlay(HEAD, '#FAF8F2'),
    glow([420, 340], [80, 40], '#8D8C96', 0.5),
    hackles('398,510 470,550 600,536 704,450', 0, 16, 30, '#F1EEE6'),
    hackles('404,460 480,490 600,476 690,396', 0, 14, 28, '#F6F3EC'),
    brush.overlay('392,440 520,400 690,380 700,440 610,520 490,540 402,506', '#FAF8F2'),
    glow([450, 480], [80, 50], '#A9A8AE', 0.3),
    fill(LOWER_BILL, '#E3A01C'),
    fill(UPPER_BILL, '#F8BF26'),
    fill('350,302! 304,313! 322,360 318,408! 430,416! 394,388 376,342', '#FAD150'),
    stroke('226,440 272,422 352,420 446,421', '#8A5A10', 4),
    stroke('304,315 321,360 318,400', '#D99A1A', 3),
    stroke('282,334 228,364 204,412', '#FFF0B5', 8, 0.7),
    oval([340, 346], 12, 8, '#7A4E12'),
    eye([446, 338], 26, { iris: '#F6E58E', ring: '#E6B93A' }),
    fill('390,326! 440,296 504,306! 450,321', '#FAF8F2'),
    path(sliver([388, 332], [504, 312], 6, -6), '#55525A'),
  ].join('');
}
