import type { Random } from '../../../random';
import type { Point } from '../geometry';
import { bothSides, fill, glow, path, repeat, sliver, stroke, trace } from '../svg';
import { featherRow, tail } from './feathers';
import { eye } from './features';
import { plumage } from './plumage';

const OUTLINE =
  '500,196 590,204 654,240 676,310 668,384 696,470 694,590 650,696 580,746 500,756 420,746 350,696 306,590 304,470 332,384 324,310 346,240 410,204';
const DARK = '#2B2019';
const PALE = '#F5EEDF';
const BARRED = { vane: '#7D6449', edge: '#B49A76', bars: DARK };

/** Face on, with `bough` drawn between its tail and its feet. */
export function greatHornedOwl(random: Random, bough: string) {
  const brush = plumage(random, [500, 330], [500, 900]);
  const breastBars = repeat(520, () => {
    const [x, y]: Point = [random.between(320, 660), random.between(460, 760)];
    return sliver([x, y], [x + random.between(20, 40), y], 3, 6);
  });
  return [
    tail([500, 680], [500, 880], BARRED, 48),
    bough,
    brush.body(
      OUTLINE,
      '#866B4D',
      glow([500, 620], [210, 230], '#D9B47E', 1, 0.6),
      glow([500, 600], [90, 190], PALE, 0.9),
      path(breastBars, '#4A3625', 0.8),
      brush.streaks('320,190! 680,190! 690,470! 310,470!', DARK, 260),
      brush.streaks('320,190! 680,190! 690,470! 310,470!', '#D9C29A', 420),
      brush.patch('420,420 500,428 580,420 552,456 500,476 448,456', PALE),
    ),
    bothSides(
      featherRow(4, '336,500 322,480', '384,752 322,668', 38, BARRED),
      featherRow(3, '346,450 322,450', '352,610 300,590', 36, BARRED),
      brush.overlay('334,396 360,440 358,500 326,520 298,500 308,446', '#70583F'),
      brush.streaks('334,396 360,440 358,500 326,520 298,500 308,446', DARK, 300),
      fill('450,250! 400,186 322,128! 332,166! 312,160! 334,204! 324,206! 362,252', '#4A3625'),
      path(sliver([410, 232], [338, 160], 9), '#B98C55'),
      brush.overlay('494,316 456,262 400,246 358,274 346,332 372,388 430,410 486,398', '#CB8A47'),
      glow([436, 312], [66, 62], '#E9D3AE', 0.8),
      stroke('384,250 352,282 345,336 370,390 420,412', DARK, 13),
      brush.patch('498,330 478,346 452,390 474,404 498,400', PALE),
    ),
    eye([430, 310], 38, { iris: '#F9C81E' }),
    eye([570, 310], 38, { iris: '#F9C81E' }),
    bothSides(
      fill('498,336! 462,290 384,264! 400,244! 462,258 494,292', '#E4D6BC'),
      stroke('384,270 430,278 472,306', DARK, 9),
      stroke('396,240 456,252 498,296', DARK, 11),
      trace('M440,734l-22,32M444,734v38M448,734l22,32', '#DDBF8E', 23),
      trace('M414,774l-2,16M444,780v17M474,774l2,16', DARK, 7),
    ),
    fill('500,338 517,358 500,408! 483,358', '#2C2A2E'),
    stroke('496,350 495,374', '#FFFFFF', 3, 0.35),
  ].join('');
}
