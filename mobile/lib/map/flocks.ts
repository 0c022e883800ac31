import type { Bounds, Pin, Point } from '@nestwick/contract';
import type { Camera } from '@/services/device/mapView';
import type { KnownMarkers } from './knownMarkers';
import { boundsAround, cornersOf, offsetOf, pointAt, type Offset } from './mercator';

/** Posts too close together to be drawn apart at this zoom. */
export interface Flock extends KnownMarkers {
  point: Point;
  count: number;
}

interface Gathering extends Offset, KnownMarkers {
  count: number;
}

/** A pin's photo stands this far above its point. */
export const PIN_RISE = 35;
// Photos may overlap a little and still be told apart; a count must stay readable.
const PINS_APART = 30;
const COUNTS_APART = 44;

const middleOf = ({ y, count, pins }: Gathering) => (count === 1 && pins[0] ? y - PIN_RISE : y);

function collide(one: Gathering, other: Gathering) {
  if (Math.abs(one.x - other.x) >= COUNTS_APART) return false;
  const room = one.count + other.count === 2 ? PINS_APART : COUNTS_APART;
  return (one.x - other.x) ** 2 + (middleOf(one) - middleOf(other)) ** 2 < room ** 2;
}

function absorb(host: Gathering, guest: Gathering) {
  const count = host.count + guest.count;
  host.x = (host.x * host.count + guest.x * guest.count) / count;
  host.y = (host.y * host.count + guest.y * guest.count) / count;
  host.count = count;
  host.pins.push(...guest.pins);
  host.clusters.push(...guest.clusters);
  return host;
}

/** The server groups by grid cell, which leaves markers of neighbouring cells overlapping. */
export function gatherFlocks({ pins, clusters }: KnownMarkers, camera: Camera) {
  const apart: Gathering[] = [];
  function place(newcomer: Gathering) {
    const index = apart.findIndex((placed) => collide(placed, newcomer));
    const [host] = index < 0 ? [] : apart.splice(index, 1);
    if (host) place(host.count < newcomer.count ? absorb(newcomer, host) : absorb(host, newcomer));
    else apart.push(newcomer);
  }
  for (const cluster of clusters) {
    place({ ...offsetOf(cluster, camera), count: cluster.count, pins: [], clusters: [cluster] });
  }
  for (const pin of pins) place({ ...offsetOf(pin, camera), count: 1, pins: [pin], clusters: [] });

  const alone: Pin[] = [];
  const flocks: Flock[] = [];
  for (const { x, y, ...members } of apart) {
    if (members.count === 1 && members.pins[0]) alone.push(members.pins[0]);
    else flocks.push({ ...members, point: pointAt({ x, y }, camera) });
  }
  return { alone, flocks };
}

export const boundsOfFlock = ({ pins, clusters }: Flock): Bounds =>
  boundsAround([...pins, ...clusters.flatMap(({ cell }) => cornersOf(cell))]);
