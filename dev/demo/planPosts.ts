import { DAY_MS, type Point, type PostFields, type PostKind } from '@nestwick/contract';
import { minBy, sortBy } from 'es-toolkit';
import { AREAS, type AreaName } from './content/areas';
import { CLIP_NOTE, FIRST_MAP } from './content/firstMap';
import { AFTERTHOUGHTS, NOTES } from './content/notes';
import { CALENDARS, isInSeason } from './content/seasons';
import { WATCHERS, type Watcher } from './content/watchers';
import type { DemoSpecies } from './drawings/plates';
import type { Random } from '../random';

export const HOUR_MS = 3_600_000;
export const HISTORY_DAYS = 365;

const SITE_SPREAD_DEGREES = 0.0014;
const FINDS_AN_OUTING = 9;

export interface PlannedPost {
  owner: Watcher;
  savedAt: number;
  fields: PostFields & { species: DemoSpecies };
  onFirstMap?: boolean;
  hasClip?: boolean;
}

interface Find extends Point {
  site: string;
  kind: PostKind;
  species: DemoSpecies;
}

interface Observation extends Find, Pick<PostFields, 'visibility' | 'coarsePublic'> {
  owner: Watcher;
  day: number;
  onFirstMap?: boolean;
  hasClip?: boolean;
}

const monthOf = (day: number) => new Date(day).getUTCMonth() + 1;

/** Everything that could be found in an area in one month. */
function findsIn(area: AreaName, month: number): Find[] {
  const { region, sites } = AREAS[area];
  return sites.flatMap(([site, lat, lng, birds]) =>
    birds.flatMap((bird) =>
      (['sighting', 'nest'] as const)
        .filter((kind) => isInSeason(bird, kind, region, month))
        .map((kind) => ({ site, lat, lng, kind, species: CALENDARS[bird].species })),
    ),
  );
}

/** Of one outing's finds, the one least posted, above all lately, so that lists seldom repeat. */
function bestFind(random: Random, possible: Find[], owner: Watcher, posted: Observation[]) {
  const finds = Array.from({ length: FINDS_AN_OUTING }, () => random.pick(possible));
  const lately = [...posted.slice(-10), ...posted.filter((one) => one.owner === owner).slice(-4)];
  const timesIn = (earlier: Find[], { species, kind }: Find) =>
    earlier.filter((other) => other.species === species && other.kind === kind).length;
  const staleness = (find: Find) => timesIn(posted, find) + 30 * timesIn(lately, find);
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

function observeFirstMap(lastDay: number): Observation[] {
  return FIRST_MAP.map(([owner, bird, kind, visibility, site, lat, lng], index) => {
    let day = lastDay - index * DAY_MS;
    while (!isInSeason(bird, kind, 'south', monthOf(day))) day -= 20 * DAY_MS;
    const find = { site, lat, lng, kind, species: CALENDARS[bird].species };
    const coarsePublic = kind === 'nest' && visibility === 'public';
    return {
      ...find,
      owner,
      day,
      visibility,
      coarsePublic,
      onFirstMap: true,
      hasClip: index === 0,
    };
  });
}

/** Works back from the last day, because the newest posts are the ones that most need variety. */
function observeYear(random: Random, lastDay: number): Observation[] {
  const outings = WATCHERS.flatMap((owner) =>
    owner.journal.flatMap(([area, count]) =>
      Array.from({ length: count }, (_, index) => {
        const daysAgo = Math.floor((HISTORY_DAYS * random.between(index, index + 1)) / count);
        return { owner, area, day: lastDay - daysAgo * DAY_MS };
      }),
    ),
  );

  const observed = observeFirstMap(lastDay).reverse();
  for (const { owner, area, day } of sortBy(outings, ['day']).reverse()) {
    const find = bestFind(random, findsIn(area, monthOf(day)), owner, observed);
    observed.push({
      ...find,
      ...audienceOf(random, find.kind),
      owner,
      day,
      lat: random.around(find.lat, SITE_SPREAD_DEGREES),
      lng: random.around(find.lng, SITE_SPREAD_DEGREES),
    });
  }
  return observed;
}

function writeUp(random: Random, observation: Observation): PlannedPost {
  const { owner, day, site, onFirstMap, hasClip, ...fields } = observation;
  const { species, kind, lng, coarsePublic } = fields;
  const observedAt = day + (hourSeen(random, species, monthOf(day)) - lng / 15) * HOUR_MS;
  const note = hasClip ? CLIP_NOTE : random.deal(NOTES[species][kind]);
  // Naming the site would undo a coarse post's rounding.
  const where = coarsePublic ? '' : `${site}. `;
  const afterthought = random.chance(0.5) ? random.deal(AFTERTHOUGHTS[kind]) : '';
  return {
    owner,
    onFirstMap,
    hasClip,
    savedAt: observedAt + random.between(0.02, 1) * HOUR_MS,
    fields: {
      ...fields,
      notes: `${note}\n\n${where}${afterthought}`,
      observedAt: new Date(observedAt).toISOString(),
    },
  };
}

/** A year of everyone's posts, oldest first, each in its bird's range and season. */
export function planPosts(random: Random, now: number): PlannedPost[] {
  // The last day whose daylight is over everywhere in the US, as its midnight in UTC.
  const lastDay = Math.floor((now - 32 * HOUR_MS) / DAY_MS) * DAY_MS;
  const posts = observeYear(random, lastDay).map((observation) => writeUp(random, observation));
  return sortBy(posts, ['savedAt']);
}
