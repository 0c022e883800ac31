import { lazy } from '../names/lazy';
import type { Point } from '../schemas/common';
import outlines from './generated/outlines.json' with { type: 'json' };
import { contains, nearestEdge, toOutline, type Outline } from './outline';

// Both sets of outlines are simplified, so a real riverbank can lie just outside them.
const BORDER_MARGIN_METERS = 1000;
const RIVERBANK_MARGIN_METERS = 500;
const STATE_LINE_MARGIN_METERS = 2000;
const OPEN_SEA_METERS = 100_000;
const FARTHEST_SHORE_METERS = 1_000_000;

const prepared = <Shape extends { rings: number[][] }>(shapes: Shape[]) =>
  lazy(() => shapes.map((shape) => ({ ...shape, outline: toOutline(shape.rings) })));

const states = prepared(outlines.states);
/** Rough shapes around each part of the US, with its islands and its sea. */
const waters = prepared(outlines.waters);
const neighbors = prepared(outlines.neighbors);

const holding = <Shape extends { outline: Outline }>(shapes: Shape[], point: Point) =>
  shapes.find(({ outline }) => contains(outline, point));

const around = <Shape extends { outline: Outline }>(
  shapes: Shape[],
  point: Point,
  meters: number,
) => holding(shapes, point) ?? nearestEdge(shapes, point, meters)?.shape;

/** True in the states, DC, the territories and their waters. */
export const isInUs = (point: Point): boolean =>
  Boolean(
    around(waters(), point, BORDER_MARGIN_METERS) ??
    around(states(), point, RIVERBANK_MARGIN_METERS) ??
    (around(waters(), point, OPEN_SEA_METERS) && !holding(neighbors(), point)),
  );

/**
 * The postal code of the state or territory whose outline holds the point, or offshore of the
 * nearest one. Null abroad, and on Midway, Wake and the other islands that belong to none.
 */
export function stateAt(point: Point): string | null {
  const onLand = holding(states(), point);
  if (onLand) return onLand.state;
  if (!isInUs(point)) return null;

  const sea = around(waters(), point, OPEN_SEA_METERS);
  if (sea && !sea.isMainland) return sea.state;
  return nearestEdge(states(), point, FARTHEST_SHORE_METERS)?.shape.state ?? null;
}

/** Errs towards yes, because a simplified state line can put a riverbank on the wrong side. */
export const mayLieIn = (state: string, point: Point): boolean =>
  stateAt(point) === state ||
  Boolean(
    nearestEdge(
      states().filter((shape) => shape.state === state),
      point,
      STATE_LINE_MARGIN_METERS,
    ),
  );

/**
 * The time zone that `lookUp` gives, except in US waters, where it gives a nautical zone with no
 * summer time. A boat trip keeps the time of its shore.
 */
export function shoreTimeZone(point: Point, lookUp: (point: Point) => string): string {
  const zone = lookUp(point);
  if (!zone.startsWith('Etc/') || !isInUs(point)) return zone;
  const shore = nearestEdge(states(), point, FARTHEST_SHORE_METERS);
  return shore ? lookUp(shore.spot) : zone;
}
