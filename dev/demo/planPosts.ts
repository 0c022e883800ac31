import type { PostFields, PostKind } from '@nestwick/contract';
import { minBy, sortBy } from 'es-toolkit';
import { DEMO_POSITION } from './accounts';
import { AREAS, type AreaName } from './content/areas';
import { AFTERTHOUGHTS, NOTES } from './content/notes';
import { CALENDARS, isInSeason } from './content/seasons';
import { ines, WATCHERS, type Watcher } from './content/watchers';
import type { DemoSpecies } from './drawings/plates';
import type { Random } from './random';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const HISTORY_DAYS = 365;

const SITE_SPREAD_DEGREES = 0.0014;
const FINDS_AN_OUTING = 7;

export interface PlannedPost {
  owner: Watcher;
  savedAt: number;
  fields: PostFields & { species: DemoSpecies };
  hasClip?: boolean;
}

/** Everything that could be found in an area in one month. */
function findsIn(area: AreaName, month: number) {
  const { region, sites } = AREAS[area];
  return sites.flatMap(([site, lat, lng, birds]) =>
    birds.flatMap((bird) =>
      (['sighting', 'nest'] as const)
        .filter((kind) => isInSeason(bird, kind, region, month))
        .map((kind) => ({ site, lat, lng, kind, species: CALENDARS[bird].species })),
    ),
  );
}

type Find = ReturnType<typeof findsIn>[number];

/** Of one outing's finds, the one least posted, above all lately, so that lists seldom repeat. */
function bestFind(random: Random, possible: Find[], posted: Find[]) {
  const finds = Array.from({ length: FINDS_AN_OUTING }, () => random.pick(possible));
  const timesIn = (earlier: Find[], { species, kind }: Find) =>
    earlier.filter((other) => other.species === species && other.kind === kind).length;
  const staleness = (find: Find) =>
    timesIn(posted, find) + 12 * timesIn(posted.slice(-8), find) + (find.kind === 'nest' ? 0 : 4);
  return minBy(finds, staleness) ?? random.pick(finds);
}

/** By the sun: owls at dusk, and the rest in broad daylight. */
function hourSeen(random: Random, species: DemoSpecies, month: number) {
  const dusk = 18.3 - 1.2 * Math.cos((month * Math.PI) / 6);
  return species === 'Great Horned Owl' ? random.around(dusk, 0.2) : random.between(8, 15);
}

function audienceOf(random: Random, kind: PostKind) {
  const isNest = kind === 'nest';
  return random.chance(isNest ? 0.4 : 0.2)
    ? ({ visibility: 'bonds', coarsePublic: false } as const)
    : ({ visibility: 'public', coarsePublic: isNest || random.chance(0.2) } as const);
}

const midnightUtc = (time: number) => time - (time % DAY_MS);

/** The moment when the sun reads `hour` at a longitude. */
const solarTime = (day: number, hour: number, lng: number) => day + (hour - lng / 15) * HOUR_MS;

function songClip(day: number): PlannedPost {
  const observedAt = solarTime(day, 9, DEMO_POSITION.lng);
  return {
    owner: ines,
    savedAt: observedAt + HOUR_MS,
    hasClip: true,
    fields: {
      kind: 'sighting',
      species: 'Northern Cardinal',
      notes:
        'Sound on for this one: three long down-slurs, then the quick run. He has used the same juniper all week.\n\nZilker Nature Preserve.',
      lat: 30.27153,
      lng: -97.77712,
      visibility: 'public',
      coarsePublic: false,
      observedAt: new Date(observedAt).toISOString(),
    },
  };
}

/** A year of everyone's posts, oldest first, each in its bird's range and season. */
export function planPosts(random: Random, now: number): PlannedPost[] {
  // The last day that is over everywhere in the US.
  const lastDay = midnightUtc(now - 32 * HOUR_MS);
  const outings = WATCHERS.flatMap((owner) =>
    owner.journal.flatMap(([area, count]) =>
      Array.from({ length: count }, (_, index) => {
        const share = random.between(index, index + 1) / count;
        return { owner, area, day: lastDay - Math.floor(HISTORY_DAYS * share ** 1.2) * DAY_MS };
      }),
    ),
  );

  const posted: Find[] = [];
  const posts = sortBy(outings, ['day']).map(({ owner, area, day }): PlannedPost => {
    const month = new Date(day).getUTCMonth() + 1;
    const find = bestFind(random, findsIn(area, month), posted);
    const { site, lat, lng, kind, species } = find;
    posted.push(find);

    const audience = audienceOf(random, kind);
    const observedAt = solarTime(day, hourSeen(random, species, month), lng);
    // Naming the site would undo a coarse post's rounding.
    const where = audience.coarsePublic ? '' : `${site}. `;
    const afterthought = random.chance(0.5) ? random.deal(AFTERTHOUGHTS[kind]) : '';
    return {
      owner,
      savedAt: observedAt + random.between(0.02, 1) * HOUR_MS,
      fields: {
        kind,
        species,
        notes: `${random.deal(NOTES[species][kind])}\n\n${where}${afterthought}`,
        lat: random.around(lat, SITE_SPREAD_DEGREES),
        lng: random.around(lng, SITE_SPREAD_DEGREES),
        observedAt: new Date(observedAt).toISOString(),
        ...audience,
      },
    };
  });
  return sortBy([...posts, songClip(lastDay)], ['savedAt']);
}
