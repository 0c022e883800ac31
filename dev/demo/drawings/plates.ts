import type { Random } from '../../random';
import { annasHummingbird } from './birds/annasHummingbird';
import { baldEagle } from './birds/baldEagle';
import { greatBlueHeron } from './birds/greatBlueHeron';
import { greatHornedOwl } from './birds/greatHornedOwl';
import { killdeer } from './birds/killdeer';
import { songbird } from './birds/songbird';
import * as songbirds from './birds/songbirds';
import { woodDuck } from './birds/woodDuck';
import * as cups from './nests/cupNests';
import * as nests from './nests/otherNests';
import { nestBox } from './nests/trimmings';
import {
  cattails,
  foliage,
  grasses,
  gravel,
  highAboveRiver,
  LIGHT,
  nightfall,
  pond,
  ripples,
  shore,
} from './scenery/backdrops';
import {
  autumnOak,
  crabapple,
  dogwood,
  elm,
  fork,
  holly,
  honeysuckle,
  juniper,
  limb,
  oak,
  perch,
} from './scenery/plants';
import { glow } from './svg';

/** A picture's layers, from the back. */
type Plate = (random: Random) => string[];

/** Each species' two pictures, named for the kind of post that they suit. */
export const PLATES = {
  'Northern Cardinal': {
    sighting: (random) => [
      foliage(random, LIGHT.woodland),
      perch(random, juniper),
      songbird(random, songbirds.northernCardinal),
    ],
    nest: (random) => [
      foliage(random, LIGHT.woodland),
      fork(random, dogwood),
      cups.cardinalNest(random),
    ],
  },
  'Blue Jay': {
    sighting: (random) => [
      foliage(random, LIGHT.autumn),
      perch(random, autumnOak),
      songbird(random, songbirds.blueJay),
    ],
    nest: (random) => [foliage(random, LIGHT.meadow), fork(random, oak), cups.blueJayNest(random)],
  },
  'Eastern Bluebird': {
    sighting: (random) => [
      foliage(random, LIGHT.meadow),
      grasses(random, '#B5B566', 380, 90),
      perch(random, oak),
      songbird(random, songbirds.easternBluebird),
    ],
    nest: (random) => [nestBox(random, '#C99A66', cups.bluebirdNest(random))],
  },
  'American Robin': {
    sighting: (random) => [
      foliage(random, LIGHT.spring),
      perch(random, holly),
      songbird(random, songbirds.americanRobin),
    ],
    nest: (random) => [
      foliage(random, LIGHT.spring),
      fork(random, crabapple),
      cups.robinNest(random),
    ],
  },
  'Painted Bunting': {
    sighting: (random) => [
      foliage(random, LIGHT.meadow),
      perch(random, elm),
      songbird(random, songbirds.paintedBunting),
    ],
    nest: (random) => [foliage(random, LIGHT.meadow), fork(random, elm), cups.buntingNest(random)],
  },
  'Golden-cheeked Warbler': {
    sighting: (random) => [
      foliage(random, LIGHT.canyon),
      perch(random, juniper),
      songbird(random, songbirds.goldenCheekedWarbler),
    ],
    nest: (random) => [
      foliage(random, LIGHT.canyon),
      fork(random, juniper),
      cups.warblerNest(random),
    ],
  },
  'Carolina Wren': {
    sighting: (random) => [
      foliage(random, LIGHT.woodland),
      perch(random, elm),
      songbird(random, songbirds.carolinaWren),
    ],
    nest: (random) => [
      foliage(random, LIGHT.woodland),
      grasses(random, '#6C9E4A', 620, 70),
      nests.wrenNest(random),
    ],
  },
  'Cedar Waxwing': {
    sighting: (random) => [
      foliage(random, LIGHT.frost),
      perch(random, holly),
      songbird(random, songbirds.cedarWaxwing),
    ],
    nest: (random) => [
      foliage(random, LIGHT.spring),
      fork(random, juniper),
      cups.waxwingNest(random),
    ],
  },
  Killdeer: {
    sighting: (random) => [shore(random), killdeer(random)],
    nest: (random) => [gravel(random, 0, 900), nests.killdeerNest(random)],
  },
  'Great Blue Heron': {
    sighting: (random) => [
      pond(random, 600, LIGHT.openWater),
      cattails(random, 60),
      cattails(random, 950),
      ripples([578, 832], 90),
      greatBlueHeron(random),
    ],
    nest: (random) => [pond(random, 600, LIGHT.openWater), nests.heronNest(random)],
  },
  'Great Horned Owl': {
    sighting: (random) => [
      nightfall(random),
      greatHornedOwl(
        random,
        limb(random, '-40,830 240,796 520,790 780,776 1040,730', 66, '#54453F'),
      ),
    ],
    nest: (random) => [nightfall(random), nests.owlNest(random)],
  },
  'Bald Eagle': {
    sighting: (random) => [highAboveRiver(random), baldEagle(random)],
    nest: (random) => [highAboveRiver(random), nests.eagleNest(random)],
  },
  'Wood Duck': {
    sighting: (random) => [
      pond(random, 300, LIGHT.backwater),
      glow([510, 690], [360, 90], '#27402F', 0.6),
      woodDuck(random),
      ripples([500, 656], 290),
    ],
    nest: (random) => [nestBox(random, '#9C8468', nests.woodDuckNest(random))],
  },
  "Anna's Hummingbird": {
    sighting: (random) => [
      foliage(random, LIGHT.spring),
      annasHummingbird(random),
      honeysuckle(random),
    ],
    nest: (random) => [
      foliage(random, LIGHT.canyon),
      perch(random, oak),
      cups.hummingbirdNest(random),
    ],
  },
} satisfies Record<string, { sighting: Plate; nest: Plate }>;

export type DemoSpecies = keyof typeof PLATES;
