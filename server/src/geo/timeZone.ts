import type { Point } from '@nestwick/contract';
import { shoreTimeZone } from '@nestwick/contract/places';
import { find, setCache } from 'geo-tz';

// By default geo-tz keeps every border tile that it has read, which grows to the whole world.
const MOST_CACHED_TILES = 200;
const tiles = new Map();
setCache({ store: tiles });

function lookUp({ lat, lng }: Point): string {
  if (tiles.size >= MOST_CACHED_TILES) tiles.clear();
  return find(lat, lng)[0] ?? 'Etc/UTC';
}

/** The IANA name of the zone whose clocks are used at a point. */
export const timeZoneAt = (point: Point): string => shoreTimeZone(point, lookUp);
