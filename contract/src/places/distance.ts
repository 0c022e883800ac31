import type { Point } from '../schemas/common';

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

const sin = (degrees: number) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);

export function distanceMeters(from: Point, to: Point): number {
  const haversine =
    sin((to.lat - from.lat) / 2) ** 2 +
    cos(from.lat) * cos(to.lat) * sin((to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Clockwise from true north, from 0 up to 360. */
export function bearingDegrees(from: Point, to: Point): number {
  const east = sin(to.lng - from.lng) * cos(to.lat);
  const north = cos(from.lat) * sin(to.lat) - sin(from.lat) * cos(to.lat) * cos(to.lng - from.lng);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
