import type { Point } from '@nestwick/contract';
import { shoreTimeZone, stateAt } from '@nestwick/contract/places';
import lookUp from '@photostructure/tz-lookup';

// States with one zone, into which the lookup's coarse grid lets a neighbour's zone spill.
const ZONE_OF_STATE: Record<string, string> = {
  AL: 'America/Chicago',
  AS: 'Pacific/Pago_Pago',
  CA: 'America/Los_Angeles',
  GA: 'America/New_York',
  IL: 'America/Chicago',
  ME: 'America/New_York',
  MN: 'America/Chicago',
  MT: 'America/Denver',
  NM: 'America/Denver',
  OK: 'America/Chicago',
};

/** Needs no network, and can be an hour out close to a zone's border. */
export const guessTimeZone = (point: Point): string =>
  ZONE_OF_STATE[stateAt(point) ?? ''] ?? shoreTimeZone(point, ({ lat, lng }) => lookUp(lat, lng));
