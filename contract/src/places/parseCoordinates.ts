import type { Point } from '../schemas/common';
import { wholePair } from './coordinatePairs';
import { mapLinksIn } from './mapLinks';
import { findPositionsInText, positionPairsIn, usPointFrom } from './positionsInText';

export type TypedPosition =
  | { status: 'inside'; point: Point }
  /** `offer` is the US point that the same numbers give when swapped or with a sign changed. */
  | { status: 'outside'; offer: Point | null }
  /** A short link or a grid code: it means a spot, but holds no degrees. */
  | { status: 'unreadable' };

/** Reads typed or pasted coordinates, or a map link. Null for any other text, such as a name. */
export function parseCoordinates(text: string): TypedPosition | null {
  const point =
    mapLinksIn(text).find((link) => link.point)?.point ??
    (wholePair(text) ?? positionPairsIn(text)[0])?.point;
  if (!point) return findPositionsInText(text).length > 0 ? { status: 'unreadable' } : null;

  const inUs = usPointFrom(point);
  return inUs?.lat === point.lat && inUs.lng === point.lng
    ? { status: 'inside', point }
    : { status: 'outside', offer: inUs ?? null };
}
