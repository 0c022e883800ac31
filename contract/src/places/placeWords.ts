import { foldWords } from '../names/words';

const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    mtns: 'mountains',
    mts: 'mountains',
    pt: 'point',
    lk: 'lake',
    hts: 'heights',
    spgs: 'springs',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    co: 'county',
    natl: 'national',
    nf: 'national forest',
    np: 'national park',
    ns: 'national seashore',
    nwr: 'national wildlife refuge',
    sp: 'state park',
    wma: 'wildlife management area',
  }).map(([short, long]) => [short, long.split(' ')]),
);

export const spellOut = (words: string[]): string[] =>
  words.some((word) => ABBREVIATIONS.has(word))
    ? words.flatMap((word) => ABBREVIATIONS.get(word) ?? word)
    : words;

/** A place name's folded words, the same for "St. Marks NWR" as for its long form. */
export const placeWords = (name: string) => spellOut(foldWords(name));
