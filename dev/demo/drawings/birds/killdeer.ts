import type { Random } from '../../../random';
import { fill, glow, stroke, trace } from '../svg';
import { tail, wing } from './feathers';
import { bill, eye } from './features';
import { plumage } from './plumage';

const OUTLINE =
  '242,292 252,245 302,214 362,226 398,280 428,342 520,372 640,424 750,484 780,520! 700,550 600,586 490,598 380,562 305,482 280,400 270,346 246,318';
const BROWN = '#8D6F4E';
const BLACK = '#1B1818';
const LEG = '#A5836C';

export function killdeer(random: Random) {
  const brush = plumage(random, [225, 305], [830, 560]);
  return [
    glow([520, 790], [230, 34], '#4C3D2B', 0.4),
    stroke('550,570 582,664! 574,782', '#8A6C58', 12),
    stroke('484,580 500,672! 470,786', LEG, 12),
    trace('M574,782l-56,4M574,782l-36,18M470,786l-60,0M470,786l-44,18', LEG, 8),
    tail([660, 480], [868, 540], { vane: '#BE7C40', tip: BLACK }, 5),
    brush.body(
      OUTLINE,
      '#FCFAF5',
      brush.patch('280,205 380,205 416,296 380,316 320,318 290,304 292,266', BROWN),
      brush.patch('326,258 354,256 388,282 352,276 330,274', '#FCFAF5'),
      fill('252,234! 278,216! 302,244 306,268! 282,260', BLACK),
      fill('238,296! 280,296 325,304 396,304! 332,326 280,318 240,314!', BLACK),
      brush.patch('408,380 450,336 660,404 790,506 680,516 500,496 414,440', BROWN),
      brush.patch('260,362 330,366 376,352 416,332 434,356 394,384 346,402 270,406', BLACK),
      brush.patch('280,442 340,444 410,424 384,456 344,472 296,474', BLACK),
    ),
    wing(brush, [424, 424], [796, 520], {
      shoulder: BROWN,
      coverts: { vane: '#8A6C4B', edge: '#B8976C' },
      secondaries: { vane: '#7D6143', edge: '#B08E64' },
      primaries: { vane: '#332B27', edge: '#62554A' },
    }),
    bill([246, 304], { length: 72, depth: 23, colour: '#262326', droop: 12 }),
    eye([308, 276], 15, { ring: '#E8442A' }),
  ].join('');
}
