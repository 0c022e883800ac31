import { type Bounds, formatBbox, type Markers } from '@nestwick/contract';
import { mediaUrl } from '../media/urls';
import type { Parts } from '../parts';
import type { Cell } from './cellQueries';
import { growToCells, holds, MILLIONTHS, toBounds, toBoxes } from './grid';

/** A cluster at the view's edge also counts its posts beyond it. A pin out there is left out. */
export function toMarkers(context: Parts, cells: Cell[], shift: number, bounds: Bounds): Markers {
  const view = toBoxes(bounds);
  const markers: Markers = { pins: [], clusters: [] };

  for (const { count, x, y, lonePost } of cells.sort((a, b) => a.x - b.x || a.y - b.y)) {
    const lat = y / MILLIONTHS;
    const lng = x / MILLIONTHS;
    if (count > 1) {
      const box = growToCells({ west: x, south: y, east: x, north: y }, shift);
      markers.clusters.push({ lat, lng, count, bbox: formatBbox(toBounds(box)) });
    } else if (lonePost && view.some((part) => holds(part, x, y))) {
      const { id, ownerId, kind, species, visibility, thumbKey } = lonePost;
      const thumbUrl = thumbKey && mediaUrl(context, thumbKey, 'thumb');
      markers.pins.push({ id, ownerId, lat, lng, kind, species, visibility, thumbUrl });
    }
  }
  return markers;
}
