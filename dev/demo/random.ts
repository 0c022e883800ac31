import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof seededRandom>;

/** Chance that repeats, so that every developer sees the same demo. */
export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) => low + uniformFloat64(generator) * (high - low);
  return {
    between,
    around: (middle: number, spread: number) => between(middle - spread, middle + spread),
    chance: (probability: number) => between(0, 1) < probability,
    pick<Item>(items: readonly Item[]): Item {
      const item = items[Math.floor(between(0, items.length))];
      if (item === undefined) throw new Error('There is nothing to pick from.');
      return item;
    },
  };
}
