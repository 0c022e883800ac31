import type { Random } from '../../../random';
import { dot, fill, glow, path, repeat, sliver, stroke } from '../svg';
import { featherRow, tail } from './feathers';
import { eye } from './features';
import { plumage } from './plumage';

const BODY =
  '300,450 246,520 232,596 268,664! 500,672 730,660! 796,590 820,520! 740,502 630,468 520,466 430,460';
const HEAD =
  '256,362 276,300 338,262 416,268 480,318 524,396 548,478! 490,450 440,446 410,480 340,492 296,470 290,432 262,408';
const FLANK = '424,680 424,590 452,552 540,546 640,552 706,584 712,680';
const WHITE = '#FCFAF5';
const BLACK = '#15151C';

/** A drake, afloat on a waterline at y 660. */
export function woodDuck(random: Random) {
  const brush = plumage(random, [230, 390], [860, 600]);
  return [
    tail([700, 560], [884, 474], { vane: '#1B2B2E', edge: '#35524F' }, 26),
    brush.body(
      BODY,
      '#1F2528',
      glow([540, 490], [130, 50], '#5E5230', 0.9),
      brush.patch('290,440 420,450 410,540 384,680 220,690 210,540', '#7C2F26'),
      repeat(70, () =>
        dot([random.between(236, 350), random.between(510, 660)], random.between(1.2, 3), WHITE),
      ),
      brush.patch('700,570 770,548 820,560 760,680 700,680', '#642846'),
      fill(FLANK, '#D9B872'),
      glow([560, 630], [140, 60], '#EDD8A0', 0.9),
      stroke('450,552 540,545 640,551 704,582', WHITE, 12),
      repeat(15, (share) => {
        const [x, y] = [462 + share * 236, 538 + share ** 4 * 30];
        return path(sliver([x, y], [x + 12, y + 24], 6, -6), BLACK);
      }),
      path(sliver([428, 510], [414, 720], 26, 18), BLACK),
      path(sliver([408, 504], [388, 720], 19, 18), WHITE),
    ),
    featherRow(4, '620,530 600,510', '806,512 750,500', 20, { vane: '#1D2A48', edge: '#A9B8CC' }),
    featherRow(4, '540,520 530,488', '700,530 668,494', 26, { vane: '#1B4C78', edge: '#14202E' }),
    brush.overlay('470,480 540,470 600,478 590,516 520,528 456,524', '#24382F'),
    brush.body(
      HEAD,
      '#14503C',
      glow([360, 286], [120, 56], '#23A06A', 0.95),
      glow([500, 420], [60, 80], '#55368C', 0.9),
      glow([360, 396], [110, 62], '#271A3A', 1, 0.5),
      fill(
        '280,424! 330,432 358,414 366,368! 380,416 372,446 410,444 446,420! 424,466 350,500 286,480',
        WHITE,
      ),
      path(sliver([270, 340], [470, 330], 7, -84) + sliver([440, 304], [544, 472], 6, -26), WHITE),
      path(sliver([376, 346], [524, 462], 8, -30), WHITE),
    ),
    fill('272,346! 236,388 166,428 160,446! 220,440 288,420! 276,386', '#F2C230'),
    fill('266,354! 234,390 166,428 160,446! 220,438 280,418! 268,388', '#DE3526'),
    fill('236,398! 180,428! 212,430 250,418', '#F9E9E0'),
    path(sliver([244, 378], [168, 426], 6, -4) + sliver([160, 444], [284, 422], 4, 6), BLACK),
    fill('176,420 158,432 158,454! 180,440', BLACK),
    eye([334, 342], 15, { iris: '#E0261C', ring: '#F0502C' }),
  ].join('');
}
