import type { Point } from '../schemas/common';

export interface Span {
  start: number;
  end: number;
}

export interface Pair extends Span {
  /** As written, so it may be swapped or out of range. */
  point: Point;
  /** Its marks, its minus or its fineness set it apart from weights, counts and times. */
  looksLikePosition: boolean;
}

const LOOKALIKES: [RegExp, string][] = [
  [/[‐‑‒–—―−﹣]/g, '-'],
  [/[º˚⁰]/g, '°'],
  [/[‘’′´`ʹʼ]/g, "'"],
  [/[“”″ʺ]/g, '"'],
  [/[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, ' '],
  // Decimal commas, as in "41,63 -70,62", but not the thousands of "35,000-80,000 geese".
  [
    /(?<![\d.])(\d{1,3}),(?!\d{3}\b)(\d{2,}°? ?[ns]?[,;]? ?[ew-]? ?\b\d{1,3}),(\d{2,})(?![\d.]\d)/gi,
    '$1.$2.$3',
  ],
];

/** One spelling for each sign, leaving every character where it was. */
export const plainSigns = (text: string): string =>
  LOOKALIKES.reduce(
    (plain, [lookalike, sign]) => plain.replace(lookalike, sign),
    text.replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKC')),
  );

const DEGREE_SIGN = / ?(?:[°*]|deg(?:rees)?|d(?= ?\d))/.source;
const MINUTE_SIGN = / ?(?:'|min(?:utes)?|m(?= ?\d))/.source;
const SECOND_SIGN = / ?(?:"|''|sec(?:onds)?)/.source;
const DEGREES = /\d{1,3}/.source;
const SIXTIETHS = /[0-5]?\d/.source;
const FRACTION = /(?:\.\d+)?(?!\.?\d)/.source;

const DECIMAL = `${DEGREES}${FRACTION}(?:${DEGREE_SIGN})?`;
const SECONDS = `(?:${MINUTE_SIGN} ?|[-: ])${SIXTIETHS}${FRACTION}(?:${SECOND_SIGN})?`;
const WITH_MINUTES = `${DEGREES}(?:${DEGREE_SIGN} ?|[-: ])${SIXTIETHS}(?:${SECONDS}|${FRACTION}(?:${MINUTE_SIGN})?)`;

const LABEL = /(?:"?(lat|lon|lng)(?:itude|gitude|g)?\.?"? ?[:=]? {0,3})?/.source;
const HEMISPHERE = /(north|south|east|west|[nsew])(?![a-z])/.source;
const SIGN = /(?:([-+]) ?)?/.source;
const BETWEEN = / {0,8}(?:(?:[,;/|~&]|and|by) {0,8})?/.source;

// Each half captures its label, leading hemisphere, sign, size and trailing hemisphere.
const GROUPS_PER_HALF = 5;
const PATTERNS = [WITH_MINUTES, DECIMAL]
  .flatMap((size) => [
    `${LABEL}${HEMISPHERE}:? ?${SIGN}(${size})()`,
    `${LABEL}()${SIGN}(${size}) ?${HEMISPHERE}`,
    `${LABEL}()${SIGN}(${size})(?: ?([nw])(?![a-z/]| [a-z]))?`,
  ])
  .map((half) => new RegExp(`(?<![\\w]|\\d\\.)${half}${BETWEEN}${half}`, 'gi'));

function readHalf([label = '', leading, sign, size = '', trailing]: (string | undefined)[]) {
  const hemisphere = (leading || trailing || '').charAt(0).toLowerCase();
  const parts = size.match(/[\d.]+/g) ?? [];
  const degrees = parts.reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  return {
    degrees: sign === '-' || /[sw]/.test(hemisphere) ? -degrees : degrees,
    isLatitude: /lat/i.test(label) || /[ns]/.test(hemisphere),
    isLongitude: /l[on]/i.test(label) || /[ew]/.test(hemisphere),
    hasMinuteMark: /° ?\d/.test(size),
    isWhole: /^\d+$/.test(parts.join()),
    decimals: /\.(\d+)/.exec(size)?.[1]?.length ?? 0,
  };
}

function readPair(match: RegExpExecArray): Pair {
  const first = readHalf(match.slice(1));
  const second = readHalf(match.slice(1 + GROUPS_PER_HALF));
  const [lat, lng] = first.isLongitude ? [second, first] : [first, second];
  const isMarked = lat.isLatitude || lng.isLongitude || lat.hasMinuteMark;
  const hasMinus = /(?<![\d°])-\d/.test(match[0]);
  return {
    start: match.index,
    end: match.index + match[0].length,
    point: { lat: lat.degrees, lng: lng.degrees },
    looksLikePosition: isMarked
      ? !lat.isWhole && !lng.isWhole
      : Math.min(lat.decimals, lng.decimals) >= (hasMinus ? 2 : 3),
  };
}

/** Every stretch of text that reads as two angles, overlapping ones too, the longest first. */
export function coordinatePairsIn(text: string): Pair[] {
  const plain = plainSigns(text);
  const pairs: Pair[] = [];
  for (const pattern of PATTERNS) {
    for (let match = pattern.exec(plain); match; match = pattern.exec(plain)) {
      pairs.push(readPair(match));
      pattern.lastIndex = match.index + 1;
    }
  }
  return pairs.sort((a, b) => b.end - b.start - (a.end - a.start));
}

/** The pair that is the whole text, if it is one. */
export function wholePair(text: string): Pair | undefined {
  const bare = plainSigns(text).replace(/^[ ([{"'@]+|[ )\]}.,;]+$/g, '');
  return coordinatePairsIn(bare).find(({ start, end }) => start === 0 && end === bare.length);
}
