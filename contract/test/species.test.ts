import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allSpecies, searchSpecies } from '../src/species';
import { SEEDED } from './support/positions';
import { speciesReference } from './support/speciesReference';
import { typos } from './support/typos';

const suggested = (text, recent = []) => searchSpecies(text, recent).map(({ name }) => name);

describe('the list', () => {
  test('has at least 800 birds, with no name or code twice', () => {
    expect(allSpecies().length).toBeGreaterThanOrEqual(800);
    for (const field of ['name', 'scientificName', 'code']) {
      expect(new Set(allSpecies().map((bird) => bird[field])).size).toBe(allSpecies().length);
    }
  });

  test('agrees with the reference on at least 98% of its rows', (context) => {
    const reference = new Set(speciesReference(context).map((row) => row.join()));
    const differing = allSpecies()
      .map(({ name, scientificName, code }) => [name, scientificName, code].join())
      .filter((row) => !reference.has(row));
    expect(differing.length / allSpecies().length, differing.join('\n')).toBeLessThanOrEqual(0.02);
  });
});

describe('suggestions', () => {
  test.each(['', '   ', '?!', '🐦', 'xqzzyv'])('%j suggests nothing', (text) =>
    expect(suggested(text)).toEqual([]),
  );

  test.each([
    ['white throated sparrow', 'White-throated Sparrow'],
    ['coopers', "Cooper's Hawk"],
    ['Cooper’s', "Cooper's Hawk"],
    ['iiwi', 'Iiwi'],
    ['ʻIʻiwi', 'Iiwi'],
    ['Nēnē', 'Hawaiian Goose'],
    ['grey catbird', 'Gray Catbird'],
    ['EABL', 'Eastern Bluebird'],
    ['amgo', 'American Goldfinch'],
    ['sialia', 'Eastern Bluebird'],
    ['pilated', 'Pileated Woodpecker'],
    ['robin', 'American Robin'],
    ['robins', 'American Robin'],
    ['cardinal', 'Northern Cardinal'],
    ['card', 'Northern Cardinal'],
    ['hawk', 'Red-tailed Hawk'],
    ['seagulls', 'Ring-billed Gull'],
    ['crow', 'American Crow'],
    ['wren', 'Carolina Wren'],
    ['bluejay', 'Blue Jay'],
    ['blue bird', 'Eastern Bluebird'],
    ['canadian geese', 'Canada Goose'],
    ['morning dove', 'Mourning Dove'],
    ['red tail hawk', 'Red-tailed Hawk'],
    ['redtail hawk', 'Red-tailed Hawk'],
    ['stellars jay', "Steller's Jay"],
    ['gr bl her', 'Great Blue Heron'],
    ['Owl, Great Horned', 'Great Horned Owl'],
    ['black & white', 'Black-and-white Warbler'],
    ['house wren', 'Northern House Wren'],
    ['gray jay', 'Canada Jay'],
    ['oldsquaw', 'Long-tailed Duck'],
    ['osprey nest', 'Osprey'],
    ['female wood duck', 'Wood Duck'],
  ])('%j suggests %s first', (text, name) => expect(suggested(text)[0]).toBe(name));

  test('a recent bird comes before the others that match', () => {
    expect(suggested('sparrow', ["Henslow's Sparrow"])[0]).toBe("Henslow's Sparrow");
    expect(suggested('s', ["Henslow's Sparrow"])[0]).toBe("Henslow's Sparrow");
    expect(suggested('hawk', ["Henslow's Sparrow"])).not.toContain("Henslow's Sparrow");
  });

  test('every bird is first for its name and its scientific name, and is found by its code', () => {
    for (const { name, scientificName, code } of allSpecies()) {
      expect(suggested(name)[0]).toBe(name);
      expect(suggested(scientificName)[0]).toBe(name);
      expect(suggested(code)).toContain(name);
    }
  });

  test('any name with one typo is among the first three', () => {
    fc.assert(
      fc.property(fc.constantFrom(...allSpecies()), typos, ({ name }, mistype) => {
        fc.pre(name.length > 5);
        expect(suggested(mistype(name)).slice(0, 3)).toContain(name);
      }),
      SEEDED,
    );
  });
});
