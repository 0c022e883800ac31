import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allSpecies, sensitiveReason, speciesNamed } from '../src/species';
import { SENSITIVE_BIRDS } from '../src/species/sensitiveList';
import { SEEDED } from './support/positions';
import { typos } from './support/typos';

const OHIO = { lat: 40.1, lng: -82.9 };
const WISCONSIN = { lat: 44.5, lng: -89.6 };
const WYOMING = { lat: 43, lng: -107.5 };
const TEXAS = { lat: 31, lng: -99 };
const MARYLAND = { lat: 39.3, lng: -76.9 };

test('the reason is a sentence that names the bird', () => {
  expect(sensitiveReason('ggow', OHIO)).toBe(
    'Great Gray Owl is a sensitive species, so a public post shows only its approximate location.',
  );
});

test.each([
  'GREAT GRAY OWL',
  ' great-grey  owl ',
  'greatgray owl',
  'Great\u00a0Gr\u200bay Owl 🦉',
  'Ｇｒｅａｔ Ｇｒａｙ Ｏｗｌ',
  'great gray owl nest',
  'Great Gray Owl’s nest',
  'pair of great grey owls!',
  'great gray owlets',
  'Great Greys',
  'Owl, Great Gray',
  'Strix nebulosa',
  'S. nebulosa',
  'GGOW?',
  '#GreatGrayOwlNest',
  'graet gray owl',
  'Barred Owl or Great Gray Owl',
])('%j is a Great Gray Owl', (species) =>
  expect(sensitiveReason(species, OHIO)).toMatch(/^Great Gray Owl /),
);

test.each([
  ['Mexican Spotted Owl', 'Spotted Owl'],
  ['spotted owlets', 'Spotted Owl'],
  ['Owl (spotted)', 'Spotted Owl'],
  ['Rail - Black', 'Black Rail'],
  ['gunnison sage grouse', 'Gunnison Sage-Grouse'],
  ['sage grouse lek', 'Greater Sage-Grouse'],
  ['ʻĀkohekohe', 'Akohekohe'],
  ['Kiwikiu', 'Maui Parrotbill'],
  ['Northern Goshawk', 'American Goshawk'],
  ['barn owl', 'American Barn Owl'],
  ['Tyto alba', 'American Barn Owl'],
])('%j is a %s', (species, name) =>
  expect(sensitiveReason(species, WISCONSIN)).toMatch(`${name} is`),
);

test('a state entry holds inside that state and off its coast, and nowhere else', () => {
  const reasonAt = (lat, lng) => sensitiveReason('Painted Bunting', { lat, lng });
  expect(reasonAt(30.66, -81.45)).toMatch('a sensitive species in Florida');
  expect(reasonAt(27.5, -80.1)).toMatch('in Florida');
  expect(reasonAt(30.8, -81.55)).toBeNull();
});

test('a state entry holds on a riverbank that the outline gives to the next state', () => {
  const newHope = { lat: 40.3643, lng: -74.9513 };
  expect(sensitiveReason('American Goshawk', newHope)).toMatch('in Pennsylvania');
});

test('every sensitive bird is in the species list, which gives its other names', () => {
  expect(SENSITIVE_BIRDS.filter(({ name }) => !speciesNamed(name))).toEqual([]);
});

test('no other bird is taken for a sensitive one', () => {
  const listed = SENSITIVE_BIRDS.map(({ name }) => name);
  const mistaken = allSpecies()
    .filter(({ name }) => !listed.includes(name))
    .flatMap(({ name, scientificName, code, aliases }) => [
      `${name} nest`,
      scientificName,
      code,
      ...aliases,
    ])
    .concat(
      'Unknown bird',
      'owl',
      'Mallard in lotus',
      'Greater Prairie-Chicken',
      'screech owl spotted by the barn',
    )
    .filter((text) =>
      [WISCONSIN, WYOMING, TEXAS, MARYLAND].some((at) => sensitiveReason(text, at)),
    );
  expect(mistaken).toEqual([]);
});

test('one typo in a name never lifts its protection', () => {
  const names = SENSITIVE_BIRDS.filter(({ states }) => states?.includes('WI') ?? true).flatMap(
    ({ name }) => [name, speciesNamed(name).scientificName],
  );
  fc.assert(
    fc.property(fc.constantFrom(...names), typos, (name, mistype) => {
      expect(sensitiveReason(`${mistype(name)} nest`, WISCONSIN), mistype(name)).not.toBeNull();
    }),
    SEEDED,
  );
});
