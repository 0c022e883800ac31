import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof seededRandom>;

/** Chance that repeats, so that every developer sees the same demo. */
export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const undealt = new Map<readonly unknown[], unknown[]>();

  const between = (low: number, high: number) => low + uniformFloat64(generator) * (high - low);

  function pick<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(between(0, items.length))];
    if (item === undefined) throw new Error('There is nothing to pick from.');
    return item;
  }

  return {
    between,
    pick,
    around: (middle: number, spread: number) => between(middle - spread, middle + spread),
    chance: (probability: number) => between(0, 1) < probability,

    /** Like `pick`, but no item comes again until the whole deck has been dealt. */
    deal<Item>(deck: readonly Item[]): Item {
      const left = deck.filter((item) => undealt.get(deck)?.includes(item));
      const hand = left.length > 0 ? left : deck;
      const dealt = pick(hand);
      undealt.set(
        deck,
        hand.filter((item) => item !== dealt),
      );
      return dealt;
    },
  };
}
