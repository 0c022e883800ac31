import { LIMITS, type NewPost, type Point, type PostFields } from '@nestwick/contract';
import { isInUs } from '@nestwick/contract/places';
import { sensitiveReason } from '@nestwick/contract/species';
import { refuse } from '../http/refusal';

/** All of a post that its owner writes, in the form in which it is stored. */
export interface Entry extends PostFields {
  photoKey: string | null;
  videoKey: string | null;
}

// Rounded before anything is judged, so that the rules and the database see the same point.
const toMillionths = (degrees: number) =>
  (Math.sign(degrees) * Math.round(Math.abs(degrees) * 1e6)) / 1e6;

export const hasMoved = (point: Point, earlier?: Point) =>
  point.lat !== earlier?.lat || point.lng !== earlier.lng;

export const differs = (entry: Entry, earlier: Entry) =>
  (Object.keys(entry) as (keyof Entry)[]).some((field) => entry[field] !== earlier[field]);

function applyRules(wanted: Entry, now: Date, earlier?: Entry): Entry {
  const point = { lat: toMillionths(wanted.lat), lng: toMillionths(wanted.lng) };
  if (hasMoved(point, earlier) && !isInUs(point)) refuse('outsideArea');

  const observedAt = new Date(wanted.observedAt).toISOString();
  const isAhead = Date.parse(observedAt) > now.getTime() + LIMITS.clockSkewMs;
  if (isAhead && observedAt !== earlier?.observedAt) refuse('futureDate');

  if (!wanted.photoKey && !wanted.videoKey) refuse('mediaRequired');

  const coarsePublic =
    wanted.coarsePublic ||
    (wanted.visibility === 'public' && sensitiveReason(wanted.species, point) !== null);
  return { ...wanted, ...point, observedAt, coarsePublic };
}

export function newEntry(fields: Omit<NewPost, 'id'>, now: Date): Entry {
  const defaults = {
    notes: '',
    coarsePublic: fields.visibility === 'public',
    observedAt: now.toISOString(),
    photoKey: null,
    videoKey: null,
  };
  return applyRules({ ...defaults, ...fields }, now);
}

export function editedEntry(earlier: Entry, changes: Partial<Entry>, now: Date): Entry {
  const becomesPublic = changes.visibility === 'public' && earlier.visibility !== 'public';
  const coarsePublic = earlier.coarsePublic || becomesPublic;
  return applyRules({ ...earlier, coarsePublic, ...changes }, now, earlier);
}
