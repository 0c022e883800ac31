import type { Point } from '../schemas/common';
import type { Bounds } from '../schemas/map';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

interface Ring extends Bounds {
  /** A closed line as lng, lat, lng, lat… None crosses 180°. */
  line: number[];
}

export type Outline = Ring[];

export const toOutline = (lines: number[][]): Outline =>
  lines.map((line) => {
    const lngs = line.filter((_, index) => index % 2 === 0);
    const lats = line.filter((_, index) => index % 2 === 1);
    return {
      line,
      west: Math.min(...lngs),
      south: Math.min(...lats),
      east: Math.max(...lngs),
      north: Math.max(...lats),
    };
  });

const wrap = (degrees: number) => ((degrees + 540) % 360) - 180;

/** Gives each edge's ends in degrees east and north of `origin`, the short way round. */
function forEachEdge(
  { line, west, east }: Ring,
  origin: Point,
  visit: (x1: number, y1: number, x2: number, y2: number) => void,
) {
  const middle = (west + east) / 2;
  const lng = middle + wrap(origin.lng - middle);
  for (let index = 3; index < line.length; index += 2) {
    visit(
      (line[index - 3] ?? 0) - lng,
      (line[index - 2] ?? 0) - origin.lat,
      (line[index - 1] ?? 0) - lng,
      (line[index] ?? 0) - origin.lat,
    );
  }
}

export function contains(outline: Outline, point: Point): boolean {
  const { lat, lng } = point;
  let inside = false;
  for (const ring of outline) {
    if (lat < ring.south || lat > ring.north || lng < ring.west || lng > ring.east) continue;
    forEachEdge(ring, point, (x1, y1, x2, y2) => {
      if (y1 > 0 !== y2 > 0 && x1 - (y1 * (x2 - x1)) / (y2 - y1) > 0) inside = !inside;
    });
  }
  return inside;
}

/** The shape whose edge is nearest, and that spot on its edge. Flat-earth, so for short reaches. */
export function nearestEdge<Shape extends { outline: Outline }>(
  shapes: Shape[],
  point: Point,
  withinMeters: number,
) {
  const squeeze = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let leastSquared = (withinMeters / METERS_PER_DEGREE) ** 2;
  let nearest: { shape: Shape; spot: Point } | undefined;

  for (const shape of shapes) {
    for (const ring of shape.outline) {
      const halfWidth = (ring.east - ring.west) / 2;
      const gapEast = Math.max(0, Math.abs(wrap(point.lng - ring.west - halfWidth)) - halfWidth);
      const gapNorth = Math.max(0, ring.south - point.lat, point.lat - ring.north);
      if ((gapEast * squeeze) ** 2 + gapNorth ** 2 > leastSquared) continue;

      forEachEdge(ring, point, (x1, y1, x2, y2) => {
        const dx = (x2 - x1) * squeeze;
        const dy = y2 - y1;
        const projection = -(x1 * squeeze * dx + y1 * dy) / (dx * dx + dy * dy || 1);
        const along = Math.min(1, Math.max(0, projection));
        const x = x1 * squeeze + along * dx;
        const y = y1 + along * dy;
        if (x * x + y * y > leastSquared) return;
        leastSquared = x * x + y * y;
        nearest = { shape, spot: { lat: point.lat + y, lng: wrap(point.lng + x / squeeze) } };
      });
    }
  }
  return nearest;
}
