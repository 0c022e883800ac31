import type { Point } from '../schemas/common';
import { wholePair, type Span } from './coordinatePairs';

export interface MapLink extends Span {
  /** Null for a short link, or one that holds only a name. */
  point: Point | null;
}

const LINK = /(?<![\w-])(?:[a-z]{2,15}:\/\/|geo:|(?:[\w-]{1,40}\.){1,4}[a-z]{2,8}[/?])[^\s<>]+/gi;
const CLOSING_PUNCTUATION = /[.,;:!?)\]"'’”]{1,5}$/;

const MAP_ADDRESSES = [
  /^(?:comgooglemaps|maps|waze|om):/,
  /^(?:https?:\/\/)?(?:www\.)?(?:maps|earth|wego)\./,
  /\b(?:google\.[a-z.]{2,6}|goo\.gl|g\.co|bing\.com|binged\.it)\/maps/,
  /\b(?:openstreetmap\.org|osm\.org|plus\.codes|what3words\.com|w3w\.co|omaps\.app|mapq\.st)\b/,
  /\b(?:waze|mapquest|gaiagps|caltopo|onxmaps)\.com\b/,
];

// Where a link keeps its position. A marker comes before the middle of the view.
const POSITIONS = [
  /!3d([-\d.]+)!4d([-\d.]+)(?!.*!3d)/,
  /[?&]mlat=([-\d.]+)&mlon=([-\d.]+)/,
  /[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?([^&#(]+)/,
  /\/(?:place|search)\/([^/?]+)/,
  /\/dir\/(?:[^/@]*\/)+([^/@=?]+)\/@/,
  /^geo:(?!0,0\b(?!\.))([^,]+),([^,;?]+)/i,
  /[?&#]ll=([^&#]+)/,
  /[?&](?:sll|center|cp|viewpoint)=([^&#]+)/,
  /[?&](lat(?:itude)?=[-\d.]+)&(l(?:on|ng|ongitude)=[-\d.]+)/,
  /@([-\d.]+),([-\d.]+)/,
  /#map=[\d.]+\/([-\d.]+)\/([-\d.]+)/,
];

function decoded(link: string): string {
  const spaced = link.replace(/\+/g, ' ').replace(/&amp;/g, '&');
  try {
    return decodeURIComponent(spaced);
  } catch {
    // A link that was cut inside an escape may still hold its position before the cut.
    return spaced.replace(/%2C/gi, ',');
  }
}

function pointIn(link: string): Point | null {
  const plain = decoded(link);
  for (const position of POSITIONS) {
    const pair = wholePair(position.exec(plain)?.slice(1).join(', ') ?? '');
    if (pair) return pair.point;
  }
  return null;
}

/** Links to a map service, and any other link that holds a position. */
export const mapLinksIn = (text: string): MapLink[] =>
  [...text.matchAll(LINK)].flatMap(({ 0: written, index: start }) => {
    const link = written.replace(CLOSING_PUNCTUATION, '');
    const point = pointIn(link);
    const isMap = point || MAP_ADDRESSES.some((address) => address.test(link.toLowerCase()));
    return isMap ? [{ start, end: start + link.length, point }] : [];
  });
