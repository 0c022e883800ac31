import { setTimeout as sleep } from 'node:timers/promises';
import { coarsePoint, type Locality, type Point } from '@nestwick/contract';
import { timeZoneAt } from '../geo/timeZone';
import type { Parts } from '../parts';
import { type Entry, hasMoved } from './entry';

const GEOCODER_PATIENCE_MS = 1500;
const UNKNOWN: Locality = { city: null, state: null };

type Surroundings = Locality & { timeZone: string };

/** The city line and time zone, as the owner gets them and as everyone else does. */
export interface Whereabouts {
  own: Surroundings;
  shared: Surroundings;
}

async function localityOf({ geocoder, log }: Parts, point: Point): Promise<Locality> {
  try {
    return await Promise.race([
      geocoder.reverse(point),
      sleep(GEOCODER_PATIENCE_MS, UNKNOWN, { ref: false }),
    ]);
  } catch {
    // Without the error, which may name the point.
    log.warn('the geocoder failed');
    return UNKNOWN;
  }
}

const lookAround = async (context: Parts, { lat, lng }: Point): Promise<Surroundings> => ({
  ...(await localityOf(context, { lat, lng })),
  timeZone: timeZoneAt({ lat, lng }),
});

/** Looks up only what `earlier`, the same post before an edit, doesn't already answer. */
export async function findWhereabouts(
  context: Parts,
  entry: Entry,
  earlier?: Entry & Whereabouts,
): Promise<Whereabouts> {
  const known = hasMoved(entry, earlier) ? undefined : earlier;
  // A town line or a zone's edge can cross the rounding square, and would show which side it is.
  const knownRounded = known?.coarsePublic ? known.shared : undefined;
  const [own, rounded] = await Promise.all([
    known?.own ?? lookAround(context, entry),
    entry.coarsePublic ? (knownRounded ?? lookAround(context, coarsePoint(entry))) : undefined,
  ]);
  return { own, shared: rounded ?? own };
}
