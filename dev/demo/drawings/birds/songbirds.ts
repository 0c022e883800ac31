import { fill, glow, path, repeat, sliver, stroke } from '../svg';
import type { Songbird } from './songbird';

const BLACK = '#17161A';
const WHITE = '#FAF8F2';

export const northernCardinal: Songbird = {
  colour: '#DC2626',
  crown: '298,258 320,210 372,170 458,132! 448,158! 486,152! 466,182! 492,186! 480,220 498,268',
  markings: ({ patch }) => [
    glow([380, 470], [130, 170], '#F4472F', 0.8),
    glow([590, 380], [150, 140], '#A5302F', 0.9),
    patch('286,246 326,244 368,250 386,268 362,298 350,338 336,378 308,392 280,370', BLACK),
  ],
  wing: {
    shoulder: '#B52A2B',
    coverts: { vane: '#C02628' },
    secondaries: { vane: '#A32529', edge: '#D2453E' },
    primaries: { vane: '#7F2025', edge: '#C93632' },
  },
  wingTip: [738, 612],
  tail: { vane: '#AE2428' },
  tailEnd: [860, 812],
  bill: { length: 66, depth: 72, colour: '#F4703A', droop: 8 },
  legs: '#A9705F',
};

export const blueJay: Songbird = {
  colour: '#ECEBEC',
  crown: '292,266 316,218 376,178 450,152 512,146! 488,170! 516,178! 490,204 500,266',
  markings: ({ patch }) => [
    glow([370, 470], [130, 130], '#B4B2C4', 0.85),
    patch(
      '290,250 330,170 530,120 560,300 720,470 790,650 690,590 520,460 440,400 452,330 452,256 410,236 350,234',
      '#6787D2',
    ),
    patch(
      '450,226 474,236 480,300 456,366 400,412 340,424 296,410 296,390 346,400 394,386 434,346 452,292',
      BLACK,
    ),
    fill('300,258! 345,260 400,260 458,246! 456,260! 400,272 345,278 312,304! 286,300!', BLACK),
    fill('290,270! 304,236! 322,244 326,272!', BLACK),
  ],
  wing: {
    shoulder: '#6583CE',
    upperCoverts: { vane: '#5A80D2' },
    coverts: { vane: '#3C82DC', bars: '#14224A', tip: WHITE },
    secondaries: { vane: '#3D8FE6', bars: '#14224A', tip: WHITE },
    primaries: { vane: '#2B5CA8', edge: '#74B4F0' },
  },
  wingTip: [748, 614],
  tail: { vane: '#3B84DC', bars: '#14224A' },
  tailEnd: [872, 806],
  bill: { length: 88, depth: 38, colour: '#2B2B31' },
  legs: '#2F2D33',
};

export const easternBluebird: Songbird = {
  colour: WHITE,
  markings: ({ patch }) => [
    patch(
      '280,304 380,300 480,340 620,520 640,590 560,594 480,562 410,540 340,548 280,460',
      '#CB6A32',
    ),
    glow([350, 430], [90, 120], '#E58C45', 0.8),
    patch(
      '280,290 290,190 460,170 580,310 730,490 790,660 690,600 540,460 456,380 420,338 370,324 322,310',
      '#3474DA',
    ),
    glow([400, 218], [90, 46], '#62A2F5', 0.8),
    glow([335, 280], [56, 28], '#23396E', 0.7),
  ],
  wing: {
    shoulder: '#3474DA',
    coverts: { vane: '#3A7FE4' },
    secondaries: { vane: '#2A5DBA', edge: '#6AA3F0' },
    primaries: { vane: '#253E78', edge: '#4C89E4' },
  },
  wingTip: [772, 630],
  tail: { vane: '#2E68CC' },
  tailEnd: [842, 752],
  bill: { length: 60, depth: 30, colour: '#2B2B31' },
  legs: '#2F2D33',
};

export const americanRobin: Songbird = {
  colour: '#CC5A26',
  markings: ({ patch, streaks }) => [
    glow([380, 480], [110, 140], '#E67D35', 0.85),
    patch('560,670 584,618 640,580 740,590 790,690', WHITE),
    patch('440,250 540,280 730,480 790,650 690,596 540,470 440,384', '#6B6763'),
    patch('270,290 290,180 450,170 506,280 470,330 420,362 360,372 290,384', '#2A2829'),
    patch('284,312 322,314 340,340 324,366 288,372', WHITE),
    streaks('284,312 326,312 346,340 328,372 288,378', '#2A2829', 110),
  ],
  wing: {
    shoulder: '#6B6763',
    coverts: { vane: '#67625D', edge: '#8C867E' },
    secondaries: { vane: '#524E4B', edge: '#908A82' },
    primaries: { vane: '#383535', edge: '#7E7972' },
  },
  wingTip: [768, 628],
  tail: { vane: '#393637', edge: '#5A5654' },
  tailEnd: [864, 786],
  bill: { length: 78, depth: 32, colour: '#F2B724' },
  legs: '#6E5648',
  finish:
    stroke('346,253 356,247 368,247', WHITE, 6) +
    stroke('352,288 364,290 376,284', WHITE, 6) +
    stroke('318,258 334,252', WHITE, 6),
};

export const paintedBunting: Songbird = {
  colour: '#E5322B',
  markings: ({ patch }) => [
    glow([400, 510], [120, 130], '#F95A38', 0.8),
    patch('470,280 560,290 670,430 640,490 520,460 436,392', '#A6CB2E'),
    patch('280,290 290,180 450,170 516,288 478,336 436,388 384,402 346,368 318,322', '#3550CE'),
    glow([400, 226], [90, 50], '#5B7CF2', 0.8),
  ],
  wing: {
    shoulder: '#9FC72E',
    upperCoverts: { vane: '#86645E' },
    coverts: { vane: '#4F9C3B' },
    secondaries: { vane: '#4A5F3A', edge: '#7FB046' },
    primaries: { vane: '#4B3B40', edge: '#93605A' },
  },
  wingTip: [742, 616],
  tail: { vane: '#6A4147' },
  tailEnd: [842, 758],
  bill: { length: 54, depth: 50, colour: '#6F6E78', lowerColour: '#ABA8AC', droop: 5 },
  legs: '#5D4E4C',
  eyeRing: '#F0432F',
};

export const goldenCheekedWarbler: Songbird = {
  colour: WHITE,
  markings: ({ patch, streaks }) => [
    streaks('370,440 460,420 660,590 580,606 470,574 400,516', BLACK, 420, 0.26),
    patch(
      '270,290 290,180 460,170 580,310 730,490 790,650 690,596 540,460 440,430 396,470 350,462 300,480',
      BLACK,
    ),
    patch(
      '302,268 330,238 380,226 432,238 470,276 472,326 436,358 384,354 338,330 306,306',
      '#FFD21C',
    ),
    fill(
      '298,276! 345,262 400,264 446,278 484,296! 478,308! 436,290 390,279 345,278 304,290!',
      BLACK,
    ),
  ],
  wing: {
    shoulder: BLACK,
    coverts: { vane: '#222126', edge: '#55555C', tip: WHITE },
    secondaries: { vane: '#26252A', edge: '#B9BABE' },
    primaries: { vane: '#222126', edge: '#85868C' },
  },
  wingTip: [756, 622],
  tail: { vane: '#26252A', edge: '#9C9DA2' },
  tailEnd: [846, 756],
  bill: { length: 58, depth: 25, colour: '#2B2B31' },
  legs: '#3A3333',
};

export const carolinaWren: Songbird = {
  colour: '#E6AE68',
  rear: '540,312 620,356 690,384 738,380! 768,430! 738,520 680,594 600,638',
  markings: ({ patch, streaks }) => [
    glow([320, 330], [140, 110], WHITE, 1, 0.5),
    streaks('350,290 450,290 470,340 410,350 360,324', '#9C8672', 130, 0.14),
    patch(
      '284,276 290,180 460,170 600,300 790,360 780,440 700,510 540,460 456,384 462,326 420,296 360,284',
      '#9A5229',
    ),
    stroke('312,246 358,231 420,238 482,286', '#4A2815', 6),
    patch('302,266 326,246 364,238 416,245 458,270 492,312 448,282 408,260 362,251 330,256', WHITE),
  ],
  wing: {
    shoulder: '#9F562B',
    coverts: { vane: '#99532A' },
    secondaries: { vane: '#A25C30', bars: '#4A2815' },
    primaries: { vane: '#AE7A4C', bars: '#3C2213' },
  },
  wingTip: [730, 548],
  tail: { vane: '#A55C2E', bars: '#4A2815' },
  tailRoot: [726, 450],
  tailEnd: [826, 196],
  bill: { length: 100, depth: 25, colour: '#544A46', lowerColour: '#C4AE98', droop: 22 },
  legs: '#BC927A',
  finish: repeat(5, (share) =>
    path(
      sliver([546 + share * 40, 460 - share * 44], [560 + share * 40, 469 - share * 44], 7) +
        sliver([498 + share * 46, 436 - share * 42], [510 + share * 46, 444 - share * 42], 6),
      WHITE,
    ),
  ),
};

export const cedarWaxwing: Songbird = {
  colour: '#C39563',
  crown: '292,266 314,220 372,184 450,160 540,150! 504,176! 530,182! 486,208 496,264',
  markings: () => [
    glow([350, 240], [130, 120], '#D68F4E', 0.9),
    glow([540, 630], [210, 150], '#F2E08A', 1, 0.45),
    glow([700, 510], [110, 150], '#8E9098', 1, 0.5),
    glow([720, 660], [110, 56], WHITE, 1, 0.55),
    glow([298, 328], [44, 46], '#2C1F1A', 1, 0.4),
    fill('284,258! 330,240 384,236 448,224! 408,274 366,298 330,304 340,320! 296,310!', WHITE),
    fill('284,264! 330,247 384,242 446,226! 404,270 364,292 300,302!', BLACK),
  ],
  wing: {
    shoulder: '#A9825C',
    upperCoverts: { vane: '#9E7F60', edge: '#92755A' },
    coverts: { vane: '#917B66' },
    secondaries: { vane: '#7C7D86' },
    primaries: { vane: '#3D3E47', edge: '#8B8D97' },
  },
  wingTip: [772, 630],
  tail: { vane: '#53545E', tip: '#FFD21C' },
  tailEnd: [838, 752],
  bill: { length: 48, depth: 28, colour: '#2B2B31' },
  legs: '#2F2D33',
  finish: repeat(5, (share) =>
    path(
      sliver([664 + share * 30, 574 - share * 26], [690 + share * 30, 594 - share * 26], 9),
      '#E5231F',
    ),
  ),
};
