import type { Point } from '@nestwick/contract';
import { bearingDegrees, distanceMeters } from '@nestwick/contract/places';
import type { Camera } from '@/services/device/mapView';

const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;
const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
// Five decimals alone move a point by up to 0.8 m.
const SAME_SPOT_METERS = 1.5;

/** Further out, a fingertip covers several hundred feet. */
export const isRough = ({ zoom }: Camera) => zoom < 14;

/** The point under the crosshair, to the five decimals that the watcher reads. */
export const spotOf = ({ center }: Camera): Point => ({
  lat: Number(center.lat.toFixed(5)),
  lng: Number(center.lng.toFixed(5)),
});

export function formatLength(meters: number) {
  const feet = meters / METERS_PER_FOOT;
  if (feet < 995) return `${feet < 100 ? Math.round(feet) : Math.round(feet / 10) * 10} ft`;
  const miles = feet / FEET_PER_MILE;
  return `${miles < 9.95 ? miles.toFixed(1) : Math.round(miles).toLocaleString('en-US')} mi`;
}

export function describeWay(watcher: Point, spot: Point) {
  const meters = distanceMeters(watcher, spot);
  if (meters < SAME_SPOT_METERS) return 'At your position';
  const direction = COMPASS[Math.round(bearingDegrees(watcher, spot) / 45) % COMPASS.length];
  return `${formatLength(meters)} ${direction} of you`;
}
