import type { Point } from '@nestwick/contract';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof seededRandom>;

/** Chance that repeats, so that every developer gets the same demo and the same benchmark. */
export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const undealt = new Map<readonly unknown[], unknown[]>();

  const fraction = () => uniformFloat64(generator);
  const between = (low: number, high: number) => low + fraction() * (high - low);
  const below = (count: number) => Math.floor(fraction() * count);

  function pick<Item>(items: readonly Item[]): Item {
    const item = items[below(items.length)];
    if (item === undefined) throw new Error('There is nothing to pick from.');
    return item;
  }

  return {
    between,
    below,
    pick,
    around: (middle: number, spread: number) => between(middle - spread, middle + spread),
    chance: (probability: number) => fraction() < probability,

    /** Normally distributed, with a standard deviation of `degrees` each way. */
    near({ lat, lng }: Point, degrees: number): Point {
      const reach = degrees * Math.sqrt(-2 * Math.log(1 - fraction()));
      const angle = 2 * Math.PI * fraction();
      return { lat: lat + reach * Math.sin(angle), lng: lng + reach * Math.cos(angle) };
    },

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
