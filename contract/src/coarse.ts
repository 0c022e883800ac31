import type { Point } from './schemas/common';
import type { Bounds } from './schemas/map';

const HALF_SIDE_DEGREES = 0.005;

// Whole millionths and halves away from zero, to agree with PostgreSQL's numeric.
const roundToHundredths = (degrees: number) =>
  (Math.sign(degrees) * Math.round(Math.round(Math.abs(degrees) * 1e6) / 1e4)) / 100;

/** Previews what others get for a coarse post. The database does the rounding that counts. */
export const coarsePoint = ({ lat, lng }: Point): Point => ({
  lat: roundToHundredths(lat),
  lng: roundToHundredths(lng),
});

/** Every spot that rounds to the same point as this one. */
export function roundingSquare(point: Point): Bounds {
  const { lat, lng } = coarsePoint(point);
  return {
    west: lng - HALF_SIDE_DEGREES,
    south: lat - HALF_SIDE_DEGREES,
    east: lng + HALF_SIDE_DEGREES,
    north: lat + HALF_SIDE_DEGREES,
  };
}
