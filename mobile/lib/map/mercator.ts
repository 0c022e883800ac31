import type { Bounds, Point } from '@nestwick/contract';
import { maxBy, minBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { Camera, Size } from '@/services/device/mapView';

/** Screen points, growing east and south. */
export interface Offset {
  x: number;
  y: number;
}

const LAST_LATITUDE = 85.051129;
const EQUATOR_METERS = 40_075_017;
const RADIANS = Math.PI / 180;

const worldWidth = (zoom: number) => 256 * 2 ** zoom;

const northing = (lat: number) =>
  Math.asinh(Math.tan(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS)) / (2 * Math.PI);

const latitudeAt = (north: number) =>
  clamp(Math.atan(Math.sinh(north * 2 * Math.PI)) / RADIANS, -LAST_LATITUDE, LAST_LATITUDE);

export const wrapLongitude = (lng: number) =>
  Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);

export const metersPerPoint = ({ center, zoom }: Camera) =>
  (EQUATOR_METERS * Math.cos(center.lat * RADIANS)) / worldWidth(zoom);

export const degreesAcross = (width: number, zoom: number) => (360 * width) / worldWidth(zoom);

export const zoomShowing = (degrees: number, width: number) =>
  Math.log2(degreesAcross(width, 0) / degrees);

/** Where a point is drawn, from the middle of the view, the short way round the globe. */
export const offsetOf = (point: Point, { center, zoom }: Camera): Offset => ({
  x: (wrapLongitude(point.lng - center.lng) / 360) * worldWidth(zoom),
  y: (northing(center.lat) - northing(point.lat)) * worldWidth(zoom),
});

export const pointAt = ({ x, y }: Offset, { center, zoom }: Camera): Point => ({
  lat: latitudeAt(northing(center.lat) - y / worldWidth(zoom)),
  lng: wrapLongitude(center.lng + degreesAcross(x, zoom)),
});

export function pointsFromCenter(point: Point, camera: Camera) {
  const { x, y } = offsetOf(point, camera);
  return Math.hypot(x, y);
}

export function boundsOf(camera: Camera, { width, height }: Size): Bounds {
  const { lat: north, lng: west } = pointAt({ x: -width / 2, y: -height / 2 }, camera);
  const { lat: south, lng: east } = pointAt({ x: width / 2, y: height / 2 }, camera);
  const wholeWorld = width >= worldWidth(camera.zoom);
  return wholeWorld ? { west: -180, south, east: 180, north } : { west, south, east, north };
}

/** The closest camera that shows all of the bounds. */
export function cameraShowing({ west, south, east, north }: Bounds, size: Size): Camera {
  const corner = { center: { lat: north, lng: west }, zoom: 0 };
  const { x, y } = offsetOf({ lat: south, lng: east }, corner);
  return {
    center: pointAt({ x: x / 2, y: y / 2 }, corner),
    zoom: Math.log2(Math.min(size.width / x, size.height / y)),
  };
}

export const contains = ({ west, south, east, north }: Bounds, { lat, lng }: Point) =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);

/** For points that lie within half the globe of the first. */
export function boundsAround(points: Point[]): Bounds {
  const eastOfFirst = ({ lng }: Point) => wrapLongitude(lng - (points[0]?.lng ?? 0));
  const lats = points.map(({ lat }) => lat);
  return {
    west: minBy(points, eastOfFirst)?.lng ?? 0,
    south: Math.min(...lats),
    east: maxBy(points, eastOfFirst)?.lng ?? 0,
    north: Math.max(...lats),
  };
}

export const cornersOf = ({ west, south, east, north }: Bounds): Point[] => [
  { lat: south, lng: west },
  { lat: south, lng: east },
  { lat: north, lng: east },
  { lat: north, lng: west },
];

/** Maps snap to whole pixels, so they rest near the camera that they were sent to, not on it. */
export const looksTheSame = (one: Camera, other: Camera) =>
  Math.abs(one.zoom - other.zoom) < 0.05 && pointsFromCenter(one.center, other) < 2;
