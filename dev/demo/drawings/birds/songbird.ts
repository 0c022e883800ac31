import type { Random } from '../../../random';
import type { Point, Shape } from '../geometry';
import { tail, wing, type FeatherColours, type WingColours } from './feathers';
import { bill, eye, perchedLeg, type Bill } from './features';
import { plumage, type Plumage } from './plumage';

/** What sets one perching bird apart. They share a pose, facing left with their feet at y 735. */
export interface Songbird {
  colour: string;
  /** The outline from the forehead to the nape. */
  crown?: Shape;
  /** The outline from the back, around the tail's root, to the belly. */
  rear?: Shape;
  markings(brush: Plumage): string[];
  wing: WingColours;
  wingTip: Point;
  tail: FeatherColours;
  tailRoot?: Point;
  tailEnd: Point;
  bill: Bill;
  legs: string;
  eyeRing?: string;
  /** Drawn last, over the wing and the eye. */
  finish?: string;
}

const ROUND_CROWN = '292,266 314,222 372,193 440,206 488,258';
const SLIM_REAR = '534,314 616,386 696,504 772,642! 742,668! 680,654 605,655';
const FRONT = '510,648 410,604 338,518 306,424 300,352 290,310';

export function songbird(random: Random, bird: Songbird) {
  const { crown = ROUND_CROWN, rear = SLIM_REAR, tailRoot = [680, 580] } = bird;
  const brush = plumage(random, [270, 290], [780, 690]);
  return [
    perchedLeg([570, 630], [545, 733], bird.legs),
    perchedLeg([500, 630], [458, 735], bird.legs),
    tail(tailRoot, bird.tailEnd, bird.tail),
    brush.body(`${crown} ${rear} ${FRONT}`, bird.colour, ...bird.markings(brush)),
    wing(brush, [456, 376], bird.wingTip, bird.wing),
    bill([298, 290], bird.bill),
    eye([362, 268], 15, { ring: bird.eyeRing }),
    bird.finish ?? '',
  ].join('');
}
