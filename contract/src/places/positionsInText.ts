import type { Point } from '../schemas/common';
import { coordinatePairsIn, plainSigns, type Pair, type Span } from './coordinatePairs';
import { mapLinksIn } from './mapLinks';
import { isInUs } from './supportedArea';

export interface PositionSpan extends Span {
  kind: 'coordinates' | 'link' | 'code';
  text: string;
}

// Plus codes, UTM, the national grid and what3words.
const LOCATION_CODES = [
  /\b(?=[\d+]{0,12}[a-z])(?:[2-9cfghjmpqrvwx]{2}){2,4}\+[2-9cfghjmpqrvwx]{2,5}\b/gi,
  /\b(?:\d\d? ?[c-x]|utm:?(?: \d\d?)?)[ ,]{1,3}0?\d{6}(?:\.\d+)? ?(?:m ?)?e?[ ,/]{1,3}\d{7}(?:\.\d+)?(?: ?(?:m ?)?n)?\b/gi,
  /\b\d\d?[c-x] ?[a-z]{2} ?\d{4,5} ?\d{4,5}\b/gi,
  /(?<![:/])\/\/\/[a-z]+\.[a-z]+\.[a-z]+/gi,
];

const FINE_NUMBER = /-?(?<![\d.])\d{2,3}\.\d{4,}(?:° ?[nw]\b|°)?/gi;

/** The US point that these two numbers give in some order and with some signs, as written first. */
export const usPointFrom = ({ lat, lng }: Point): Point | undefined =>
  [1, -1]
    .flatMap((north) => [
      { lat: north * lat, lng },
      { lat: north * lat, lng: -lng },
      { lat: north * lng, lng: lat },
      { lat: north * lng, lng: -lat },
    ])
    .find((point) => Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 && isInUs(point));

export const positionPairsIn = (text: string): Pair[] =>
  coordinatePairsIn(text).filter((pair) => pair.looksLikePosition && usPointFrom(pair.point));

/** A latitude and a longitude with words between them. */
function partedPairsIn(text: string): Span[] {
  const numbers = [...plainSigns(text).matchAll(FINE_NUMBER)];
  return numbers.flatMap((first, index) => {
    const second = numbers[index + 1];
    const isPair = second && usPointFrom({ lat: parseFloat(first[0]), lng: parseFloat(second[0]) });
    return isPair ? [first, second].map(spanOf) : [];
  });
}

const spanOf = ({ index, 0: written }: RegExpExecArray): Span => ({
  start: index,
  end: index + written.length,
});

/** Each part of a note that gives a spot away, in order, with no overlaps. */
export function findPositionsInText(text: string): PositionSpan[] {
  const ofKind = (kind: PositionSpan['kind'], spans: Span[]) =>
    spans.map(({ start, end }) => ({ kind, start, end }));
  const found = [
    ...ofKind('link', mapLinksIn(text)),
    ...ofKind('coordinates', [...positionPairsIn(text), ...partedPairsIn(text)]),
    ...ofKind('code', LOCATION_CODES.flatMap((code) => [...text.matchAll(code)]).map(spanOf)),
  ];

  const merged: typeof found = [];
  for (const span of found.sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && span.start < last.end) last.end = Math.max(last.end, span.end);
    else merged.push(span);
  }
  return merged.map((span) => ({ ...span, text: text.slice(span.start, span.end) }));
}

/** Joins what stood on each side of a removed part, leaving no doubled space or empty brackets. */
function closeGap(before: string, after: string): string {
  if (/[([]$/.test(before) && /^[)\]]/.test(after)) {
    return closeGap(before.slice(0, -1), after.slice(1));
  }
  const [left, right] = [before.replace(/ +$/, ''), after.replace(/^ +/, '')];
  if (left.endsWith('\n')) return left + right.replace(/^\n/, '');
  return /^[.,;:!?)\]\n]/.test(right) ? left + right : `${left} ${right}`;
}

export function removePositionsFromText(text: string): string {
  const spans = findPositionsInText(text);
  if (spans.length === 0) return text;
  const rest = spans.reduceRight(
    (kept, { start, end }) => closeGap(kept.slice(0, start), kept.slice(end)),
    text,
  );
  // Closing a gap can bring two numbers together into a new pair.
  return removePositionsFromText(rest.trim());
}
