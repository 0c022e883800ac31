import { lab } from 'd3-color';

import {
  CANVAS,
  closedPath,
  heading,
  openPath,
  partWay,
  step,
  xy,
  type Point,
  type Shape,
} from './geometry';

let idsGiven = 0;
const newId = () => `part${idsGiven++}`;

// Closer than the whole canvas, so that the subject still reads in a map pin.
const FRAME = '60 45 880 880';

export const picture = (...layers: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${FRAME}" stroke-linecap="round" stroke-linejoin="round">${layers.join('')}</svg>`;

/** Lighter above 0 and darker below; 1 is a clear step. */
export const tone = (colour: string, amount: number) => lab(colour).brighter(amount).formatHex();

export const path = (data: string, paint: string, opacity = 1) =>
  `<path d="${data}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const trace = (data: string, colour: string, width: number, opacity = 1) =>
  `<path d="${data}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;

export const fill = (shape: Shape, paint: string, opacity = 1) =>
  path(closedPath(shape), paint, opacity);

export const stroke = (shape: Shape, colour: string, width: number, opacity = 1) =>
  trace(openPath(shape), colour, width, opacity);

export const oval = ([x, y]: Point, across: number, down: number, paint: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const dot = (centre: Point, radius: number, paint: string, opacity = 1) =>
  oval(centre, radius, radius, paint, opacity);

/** Path data for a brush mark that is pointed at both ends. */
export function sliver(from: Point, to: Point, width: number, bend = 0) {
  const side = (offset: number) =>
    xy(step(partWay(from, to, 0.45), heading(from, to) + 90, offset));
  return `M${xy(from)}Q${side(bend + width)} ${xy(to)}Q${side(bend - width)} ${xy(from)}Z`;
}

/** Draws `count` times; `share` runs from 0 to 1. */
export const repeat = (count: number, draw: (share: number, index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index / Math.max(count - 1, 1), index)).join('');

export const each = <Item>(items: readonly Item[], draw: (item: Item, index: number) => string) =>
  items.map(draw).join('');

export const transformed = (transform: string, ...layers: string[]) =>
  `<g transform="${transform}">${layers.join('')}</g>`;

/** Moves layers drawn around 0,0 to `origin`. */
export const placed = (origin: Point, degrees: number, scale: number, ...layers: string[]) =>
  transformed(`translate(${xy(origin)}) rotate(${degrees}) scale(${scale})`, ...layers);

const mirrored = (...layers: string[]) =>
  transformed(`translate(${CANVAS}) scale(-1 1)`, ...layers);

export const bothSides = (...layers: string[]) => layers.join('') + mirrored(...layers);

export function within(shape: Shape, ...layers: string[]) {
  const id = newId();
  return `<clipPath id="${id}"><path d="${closedPath(shape)}"/></clipPath><g clip-path="url(#${id})">${layers.join('')}</g>`;
}

/** An oval that fades to nothing at its edge, from `solid` of the way out. */
export function glow(
  centre: Point,
  [across, down]: Point,
  colour: string,
  opacity: number,
  solid = 0.2,
) {
  const id = newId();
  return `<radialGradient id="${id}"><stop offset="${solid}" stop-color="${colour}"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>${oval(centre, across, down, `url(#${id})`, opacity)}`;
}

/** Fills the canvas from `top` down, passing through the colours. */
export function wash(colours: readonly string[], top = 0) {
  const id = newId();
  const stops = each(
    colours,
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient><rect y="${top}" width="${CANVAS}" height="${CANVAS - top}" fill="url(#${id})"/>`;
}
