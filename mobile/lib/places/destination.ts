import type { Place, Point } from '@nestwick/contract';
import { STATE_NAMES, stateAt } from '@nestwick/contract/places';
import { clamp } from 'es-toolkit/math';
import { formatPoint } from '@/lib/format';
import { metersPerPoint } from '@/lib/map/mercator';
import type { Camera } from '@/services/device/mapView';

/** Somewhere that the search can send the map: a named place, or typed coordinates. */
export interface Destination {
  title: string;
  detail: string;
  center: Point;
  spanKm: number;
}

const WIDEST_ZOOM = 3;
const SPOT_ZOOM = 17;
const VIEW_POINTS = 340;
const NOT_STATES = ['AS', 'DC', 'GU', 'MP', 'PR', 'VI'];

function detailOf({ kind, state }: Place): string {
  if (kind === 'state') return NOT_STATES.includes(state) ? 'United States' : 'State';
  return STATE_NAMES[state] ?? state;
}

export const placeDestination = (place: Place): Destination => ({
  title: place.name,
  detail: detailOf(place),
  center: { lat: place.lat, lng: place.lng },
  spanKm: place.spanKm,
});

export const pointDestination = (center: Point): Destination => ({
  title: formatPoint(center),
  detail: STATE_NAMES[stateAt(center) ?? ''] ?? 'Coordinates',
  center,
  spanKm: 0,
});

export const keyOf = ({ title, center }: Destination) => `${title} ${formatPoint(center)}`;

export function cameraOn({ center, spanKm }: Destination): Camera {
  const worldViewKm = (VIEW_POINTS * metersPerPoint({ center, zoom: 0 })) / 1000;
  return { center, zoom: clamp(Math.log2(worldViewKm / spanKm), WIDEST_ZOOM, SPOT_ZOOM) };
}
