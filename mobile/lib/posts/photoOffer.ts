import type { Point, Post } from '@nestwick/contract';
import { distanceMeters, isInUs } from '@nestwick/contract/places';
import type { PhotoOrigin } from '@/services/device/media';
import { fromWallClock } from '../wallClock';

const SAME_SPOT_METERS = 5;
const SAME_VISIT_MS = 5 * 60_000;

/** What a photo knows that the post doesn't. `timeZone` reads a camera clock that names no offset. */
export function photoOffer(
  { point, localTime, utcOffset }: PhotoOrigin,
  post: Point & Pick<Post, 'observedAt'>,
  timeZone: string,
  now = Date.now(),
) {
  const taken = localTime
    ? utcOffset
      ? new Date(localTime + utcOffset)
      : fromWallClock(localTime, timeZone)
    : null;
  const otherTime =
    taken &&
    taken.getTime() <= now &&
    Math.abs(taken.getTime() - Date.parse(post.observedAt)) > SAME_VISIT_MS;
  const otherPlace = point && isInUs(point) && distanceMeters(point, post) > SAME_SPOT_METERS;
  return { point: otherPlace ? point : null, observedAt: otherTime ? taken.toISOString() : null };
}
