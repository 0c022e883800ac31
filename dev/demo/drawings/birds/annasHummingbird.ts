import type { Random } from '../../../random';
import type { Point, Shape } from '../geometry';
import { dot, fill, glow, repeat, stroke, tone, trace, within } from '../svg';
import { featherRow } from './feathers';
import { eye } from './features';
import { plumage } from './plumage';

const OUTLINE =
  '372,340 396,298 450,278 504,298 536,356 590,420 640,520 676,640 680,690! 610,672 520,618 450,530 416,444 392,392 372,362';
const HOOD = '360,340 390,280 460,268 478,312 456,350 490,390 528,448! 460,452 410,456 370,400';
const BACK = '470,270 540,310 660,480 700,700! 620,620 560,520 520,410 486,350';
const ROWS = 36;

/** A male, hovering. */
export function annasHummingbird(random: Random) {
  const brush = plumage(random, [350, 350], [700, 740]);
  const sequins = (shape: Shape, colours: string[]) =>
    within(
      shape,
      repeat(ROWS * 24, (_, index) => {
        const row = index % ROWS;
        const centre: Point = [700 - Math.floor(index / ROWS) * 15 + (row % 2) * 7, 700 - row * 12];
        const colour = random.pick(colours);
        return (
          dot(centre, 11, tone(colour, -0.5)) + dot([centre[0] - 1, centre[1] - 2], 9.5, colour)
        );
      }),
    );
  return [
    featherRow(7, '540,410 530,390', '660,330 690,240 672,150', 30, {
      vane: '#A39FA8',
      edge: '#8D8994',
    }),
    featherRow(5, '630,650 650,630', '680,812 740,806 786,756', 36, { vane: '#3D4742' }),
    trace('M540,620l-12,26l-14,4M566,636l-10,26l-14,4', '#2A2528', 6),
    brush.body(
      OUTLINE,
      '#CFD0C4',
      glow([560, 560], [90, 120], '#7FA06A', 0.9),
      brush.streaks('450,480 540,470 640,660 540,630', '#6E9660', 420, 0.34),
      sequins(BACK, ['#3F9450', '#52A657', '#2F8150', '#6FB45A']),
      sequins(HOOD, ['#E81F74', '#F5408C', '#CE1765', '#E02A6E']),
      glow([396, 352], [56, 34], '#3A0F26', 0.8),
      stroke('452,328 470,338 486,366', '#F1EFE8', 9),
    ),
    featherRow(10, '580,480 560,430', '680,470 760,410 826,316 860,214', 32, {
      vane: '#5C5563',
      edge: '#837C8A',
    }),
    featherRow(7, '570,478 552,430', '630,476 660,424 664,356', 24, { vane: '#478A50' }),
    brush.overlay('540,430 570,408 600,420 598,470 566,486', '#4A9C54'),
    fill('380,340! 290,340 198,346! 198,350! 290,351 380,360! 392,351!', '#221E22'),
    eye([432, 334], 13),
  ].join('');
}
