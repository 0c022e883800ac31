import type { Locality, Point } from '@nestwick/contract';
import { lazy } from '@nestwick/contract/names';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, stateAt } from '@nestwick/contract/places';
import { towns, type Town } from './gazetteer';

const CITY_REACH_METERS = 20_000;
const FARTHEST_TOWN_METERS = 80_000;

const townsByState = lazy(() => {
  // Positions lie side by side, so that a look-up doesn't fetch a thousand objects from memory.
  const byState = new Map<string, { towns: Town[]; lats: number[]; lngs: number[] }>();
  for (const town of towns()) {
    const inState = byState.get(town.state) ?? { towns: [], lats: [], lngs: [] };
    inState.towns.push(town);
    inState.lats.push(town.lat);
    inState.lngs.push(town.lng);
    byState.set(town.state, inState);
  }
  return byState;
});

/** The state by its outline, and the town in that state that a local would name. */
export function localityAt(point: Point): Locality {
  const state = stateAt(point);
  const inState = state && townsByState().get(state);
  if (!inState) return { city: null, state };

  // The earth is flat enough over these distances, and no town is this close to 180°.
  const squeeze = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let city: string | null = null;
  let least = FARTHEST_TOWN_METERS;
  for (let at = 0; at < inState.towns.length; at++) {
    const north = (inState.lats[at] ?? 0) - point.lat;
    const east = ((inState.lngs[at] ?? 0) - point.lng) * squeeze;
    const meters = Math.sqrt(north * north + east * east) * METERS_PER_DEGREE;
    const town = meters < Math.max(least, CITY_REACH_METERS) && inState.towns[at];
    if (!town) continue;
    // A city's parks are often nearer to a suburb's centre than to its own.
    const pull = meters < CITY_REACH_METERS ? 1 + Math.sqrt(town.population) / 100 : 1;
    if (meters / pull < least) {
      least = meters / pull;
      city = town.name;
    }
  }
  return { city, state };
}
