import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';

/** Every drawing is made on a square of this side, with y pointing down. */
export const CANVAS = 1000;

export type Point = [x: number, y: number];

/** Points that a curve passes through, as "x,y x,y". A trailing "!" makes a point a corner. */
export type Shape = string;

export function pointsOf(shape: Shape): Point[] {
  return [...shape.matchAll(/([-\d.]+),([-\d.]+)(!?)/g)].flatMap(([, x, y, corner]) => {
    const point: Point = [Number(x), Number(y)];
    return corner ? [point, point] : [point];
  });
}

export const closedPath = (shape: Shape) =>
  line().curve(curveCatmullRomClosed)(pointsOf(shape)) ?? '';

export const openPath = (shape: Shape) => line().curve(curveCatmullRom)(pointsOf(shape)) ?? '';

export const xy = ([x, y]: Point) => `${x.toFixed(1)},${y.toFixed(1)}`;

export const shapeOf = (...points: Point[]): Shape => points.map(xy).join(' ');

export const distance = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** Degrees clockwise from pointing right. */
export const heading = (from: Point, to: Point) =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;

/** `squash` flattens the step's height, for circles seen from the side. */
export function step([x, y]: Point, degrees: number, length: number, squash = 1): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.cos(radians) * length, y + Math.sin(radians) * length * squash];
}

export const partWay = (from: Point, to: Point, share: number): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

/** Points about `gap` apart on the straight lines between the given ones. */
export function along(points: Point[], gap: number): Point[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1] ?? from;
    const count = Math.ceil(distance(from, to) / gap);
    return Array.from({ length: count }, (_, n) => partWay(from, to, n / count));
  });
}

/** The point `share` of the way through a shape's points, going straight between them. */
export function pointOn(shape: Shape, share: number): Point {
  const points = pointsOf(shape);
  const position = share * (points.length - 1);
  const [from = [0, 0], to = from] = points.slice(Math.floor(position));
  return partWay(from, to, position % 1);
}
