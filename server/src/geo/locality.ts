import type { Locality, Point } from '@nestwick/contract';
import { lazy } from '@nestwick/contract/names';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, stateAt } from '@nestwick/contract/places';
import { towns, type Town } from './gazetteer';

const CITY_REACH_METERS = 20_000;
const FARTHEST_TOWN_METERS = 80_000;

const townsByState = lazy(() => {
  const byState = new Map<string, Town[]>();
  for (const town of towns()) {
    const inState = byState.get(town.state) ?? [];
    inState.push(town);
    byState.set(town.state, inState);
  }
  return byState;
});

/** The state by its outline, and the town in that state that a local would name. */
export function localityAt(point: Point): Locality {
  const state = stateAt(point);
  if (!state) return { city: null, state: null };

  // The earth is flat enough over these distances, and no town is this close to 180°.
  const squeeze = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let city: string | null = null;
  let least = FARTHEST_TOWN_METERS;
  for (const town of townsByState().get(state) ?? []) {
    const north = town.lat - point.lat;
    const east = (town.lng - point.lng) * squeeze;
    const meters = Math.sqrt(north * north + east * east) * METERS_PER_DEGREE;
    // A city's parks are often nearer to a suburb's centre than to its own.
    const pull = meters < CITY_REACH_METERS ? 1 + Math.sqrt(town.population) / 100 : 1;
    if (meters / pull < least) {
      least = meters / pull;
      city = town.name;
    }
  }
  return { city, state };
}
