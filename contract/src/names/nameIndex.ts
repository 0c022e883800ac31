import { lettersAfter, rangeEqualTo, rangeStartingWith, type Range } from './sorted';

export interface Match<Item> {
  item: Item;
  /** How well the text fits one of the item's names, from `FIT`. */
  fit: number;
  /** It fits only if the text has a typo. */
  isGuess: boolean;
}

const FIT = {
  startsName: 1.5,
  endsWord: 2,
  endsName: 1,
  partOfOtherName: -2,
  wholeName: 6.5,
  wholeOtherName: 6,
  typo: -5,
};
const SHORTEST_WITH_TYPO = 4;

/** A name from one of its words onward. */
interface Tail<Item> {
  /** Its letters with no spaces. */
  key: string;
  item: Item;
  words: string[];
  from: number;
  isOtherName: boolean;
}

/** Every text one slip away (a letter added, dropped, changed or swapped) that may begin a key. */
function respellings(keys: string[], text: string): Set<string> {
  const found = new Set<string>();
  for (let at = 0; at < text.length; at++) {
    const before = text.slice(0, at);
    const after = text.slice(at + 1);
    found.add(before + after).add(before + after.charAt(0) + text.charAt(at) + after.slice(1));
    const letters = lettersAfter(keys, before);
    if (letters.length === 0) break;
    for (const letter of letters) {
      found.add(before + letter + after).add(before + letter + text.slice(at));
    }
  }
  found.delete(text);
  return found;
}

function fitOf({ words, from, isOtherName }: Tail<unknown>, typedLength: number): number {
  let next = from;
  let covered = 0;
  while (covered < typedLength) covered += words[next++]?.length ?? typedLength;

  const startsName = from === 0;
  const endsWord = covered === typedLength;
  const endsName = endsWord && next === words.length;
  if (startsName && endsName) return isOtherName ? FIT.wholeOtherName : FIT.wholeName;
  return (
    (startsName ? FIT.startsName : 0) +
    (endsWord ? FIT.endsWord : 0) +
    (endsName ? FIT.endsName : 0) +
    (isOtherName ? FIT.partOfOtherName : 0)
  );
}

/**
 * Finds items as their names are typed: from any word on, with or without the spaces, with words
 * left out or in another order, or with one typo. `namesOf` gives each name as folded words, the
 * main name first. An item can match more than once.
 */
export function createNameIndex<Item>(items: Item[], namesOf: (item: Item) => string[][]) {
  const tails: Tail<Item>[] = [];
  for (const item of items) {
    namesOf(item).forEach((words, nameIndex) => {
      for (let from = 0; from < words.length; from++) {
        const key = words.slice(from).join('');
        tails.push({ key, item, words, from, isOtherName: nameIndex > 0 });
      }
    });
  }
  tails.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  const keys = tails.map(({ key }) => key);

  return function find(typed: string[], accepts: (item: Item) => boolean = () => true) {
    const matches: Match<Item>[] = [];
    function collect(range: Range, rate: (tail: Tail<Item>) => number | null, isGuess = false) {
      for (const tail of tails.slice(...range)) {
        const fit = accepts(tail.item) ? rate(tail) : null;
        if (fit !== null) matches.push({ item: tail.item, fit, isGuess });
      }
    }

    const text = typed.join('');
    if (!text) return matches;
    collect(rangeStartingWith(keys, text), (tail) => fitOf(tail, text.length));

    if (typed.length > 1) {
      const rarest = typed
        .map((word) => rangeStartingWith(keys, word))
        .reduce((least, range) => (range[1] - range[0] < least[1] - least[0] ? range : least));
      collect(rarest, ({ words }) => (eachBeginsOne(typed, words) ? 0 : null));
    }

    if (text.length >= SHORTEST_WITH_TYPO) {
      // Beside names that fit as typed, only a finished name is worth offering as a correction.
      const rangeOf = matches.length > 0 ? rangeEqualTo : rangeStartingWith;
      for (const guess of respellings(keys, text)) {
        collect(rangeOf(keys, guess), (tail) => fitOf(tail, guess.length) + FIT.typo, true);
      }
    }
    return matches;
  };
}

/** True if each typed word begins a word of its own in the name. */
function eachBeginsOne(typed: string[], words: string[]): boolean {
  if (typed.length > words.length) return false;
  const taken: number[] = [];
  return typed.every((start) => {
    const at = words.findIndex((word, index) => word.startsWith(start) && !taken.includes(index));
    taken.push(at);
    return at >= 0;
  });
}

/** The best few items, each once, by fit plus `weightOf`. It sorts those few, not every match. */
export function bestMatches<Item>(
  matches: Match<Item>[],
  weightOf: (item: Item) => number,
  limit: number,
): Item[] {
  let best: { item: Item; score: number }[] = [];
  for (const { item, fit } of matches) {
    const score = fit + weightOf(item);
    if (score <= (best[limit - 1]?.score ?? -Infinity)) continue;
    if (best.some((kept) => kept.item === item && kept.score >= score)) continue;
    best = best.filter((kept) => kept.item !== item);
    const below = best.findIndex((kept) => kept.score < score);
    best.splice(below < 0 ? best.length : below, 0, { item, score });
    best.splice(limit);
  }
  return best.map(({ item }) => item);
}
