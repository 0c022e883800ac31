import type { Random } from '../../../random';
import {
  along,
  closedPath,
  distance,
  heading,
  pointsOf,
  step,
  type Point,
  type Shape,
} from '../geometry';
import { each, fill, path, repeat, sliver, trace, transformed, within } from '../svg';

const SHADOW = '#2A1C22';

export type Plumage = ReturnType<typeof plumage>;

/** Brushes for a bird whose feathers lie from `face` to `tail`, and lengthen on the way. */
export function plumage(random: Random, face: Point, tail: Point) {
  function barb(at: Point, width: number) {
    const fromFace = distance(face, at);
    const ahead = step(step(at, heading(face, at), 130), heading(at, tail), fromFace);
    const lie = random.around(heading(at, ahead), 9);
    const length = Math.min(9 + fromFace * 0.11, 38) * random.around(1, 0.35);
    return sliver(step(at, lie, -length / 2), step(at, lie, length / 2), length * width);
  }

  function scatter(shape: Shape, areaEach: number, width: number) {
    const xs = pointsOf(shape).map(([x]) => x);
    const ys = pointsOf(shape).map(([, y]) => y);
    const [left, right] = [Math.min(...xs), Math.max(...xs)];
    const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
    return repeat(Math.round(((right - left) * (bottom - top)) / areaEach), () =>
      barb([random.between(left, right), random.between(top, bottom)], width),
    );
  }

  const texture = (shape: Shape) =>
    path(scatter(shape, 330, 0.08), '#FFF6E5', 0.13) +
    path(scatter(shape, 330, 0.07), SHADOW, 0.09);

  /** An area of one colour, with a feathered edge. */
  function patch(shape: Shape, colour: string) {
    const points = pointsOf(shape);
    const edge = along([...points, ...points.slice(0, 1)], 4);
    return (
      fill(shape, colour) +
      path(
        each(edge, (point) => barb(point, 0.17)),
        colour,
      )
    );
  }

  return {
    patch,

    /** A patch that lies over a finished body, such as the feathers that cover a wing's root. */
    overlay: (shape: Shape, colour: string) => patch(shape, colour) + within(shape, texture(shape)),

    streaks: (shape: Shape, colour: string, areaEach: number, width = 0.2) =>
      within(shape, path(scatter(shape, areaEach, width), colour)),

    /** The silhouette in `colour`, with its markings, feather texture and roundness. */
    body(outline: Shape, colour: string, ...markings: string[]) {
      const edge = closedPath(outline);
      const shade = repeat(9, (share) => trace(edge, SHADOW, 14 + share * 100, 0.022));
      return (
        trace(edge, SHADOW, 3, 0.3) +
        within(
          outline,
          fill(outline, colour),
          ...markings,
          texture(outline),
          transformed('translate(4 -26)', shade),
        )
      );
    },
  };
}
