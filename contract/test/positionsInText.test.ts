import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findPositionsInText, removePositionsFromText } from '../src/places';
import { inlandPoints, nearMisses, SEEDED, writtenForms } from './support/positions';

const found = (notes) => findPositionsInText(notes).map(({ text }) => text);

const INNOCENT = [
  '4 eggs, 2 chicks.',
  'Eggs 41.63 x 70.62 mm.',
  'Chicks weighed 41.63, 70.62 and 80.15 g.',
  'Weights ran 41.25-70.50 g.',
  'It was 45°-75° all week, 38.5° to 80.1° today.',
  'Watched 18:30-19:45, then 06:15:30 - 07:10:00.',
  'Checked 5/12, 5/16 and 2026-05-20.',
  'Take I-35 N, 90 W to the gate.',
  'Flocks of 40 30 25 100 12 15 passed.',
  'Perhaps 35,000-80,000 Snow Geese.',
  'About 40, 100 at most.',
  `Nest 35' 6" up, 100' 2" from the trail.`,
  'Band 1234-56789, call 512-555-0142.',
  'Wind 10-15 N, -5 with the chill.',
  'Shot at f/5.6, 1/2000, 400.0 mm.',
  'About 2500+ geese, 2345+67 by the clicker.',
  'See https://www.allaboutbirds.org/guide/Osprey/maps-range and nestwatch.org/learn.',
];

test.each(INNOCENT)('%j raises no alarm', (notes) => {
  expect(found(notes)).toEqual([]);
  expect(removePositionsFromText(notes)).toBe(notes);
});

test.each([
  '41.63, -70.62',
  '41.63123, 70.62123',
  '-70.62123 41.63123',
  '41.63° N, 70.62° W',
  'N 36º 48.250 / W 121º 47.10',
  '38°56’00”N 74°57’40”W',
  'lat 41.6312\nlong -70.6212',
  'geo:41.63,-70.62',
  'https://maps.app.goo.gl/Xy12AbC?g_st=ic',
  'goo.gl/maps/Xy12AbC',
  'HTTPS://MAPS.APPLE.COM/?address=1+Pond+Rd',
  'https://www.google.com/maps/@41.63123,-70.62123,15z',
  'https://example.org/view?lat=41.63&lon=-70.62',
  '87HFJ9JJ+22',
  'j9jj+22',
  '19T 365047 4609960',
  '19TCG6504709960',
  '///filled.count.soap',
])('%j is found in a sentence', (position) => {
  expect(found(`May 30, 3 eggs at ${position}, south of the barn.`)).toEqual([position]);
});

test('the words after a pair are not taken for its hemisphere or its minutes', () => {
  expect(found('Box 7 41.63123, -70.62123 N of the pond')).toEqual(['41.63123, -70.62123']);
  expect(found('41.63123, -70.62123 w/ 3 eggs')).toEqual(['41.63123, -70.62123']);
  expect(found('41.63123, -70.62123 12 ft up')).toEqual(['41.63123, -70.62123']);
});

test('a latitude and a longitude with words between them are both found', () => {
  expect(found('GPS said 41.63123 for north and then -70.62123.')).toEqual([
    '41.63123',
    '-70.62123',
  ]);
});

test.each([
  ['In the oak (41.63, -70.62) by the pond.', 'In the oak by the pond.'],
  ['In the oak 41.63, -70.62.', 'In the oak.'],
  ['Three eggs 🥚\nhttps://maps.app.goo.gl/Xy12\nBoth adults', 'Three eggs 🥚\nBoth adults'],
  ['geo:41.63,-70.62', ''],
])('removing the position from %j leaves %j', (notes, rest) =>
  expect(removePositionsFromText(notes)).toBe(rest),
);

test('any position among any field notes is removed, and the notes are kept', () => {
  const notes = fc.constantFrom(...INNOCENT);
  fc.assert(
    fc.property(notes, inlandPoints, writtenForms, notes, (before, point, write, after) => {
      expect(removePositionsFromText(`${before} ${write(point)} ${after}`)).toBe(
        `${before} ${after}`,
      );
    }),
    SEEDED,
  );
});

test('in any text the spans are in order, and none is left after removal', () => {
  fc.assert(
    fc.property(nearMisses, (text) => {
      const edges = findPositionsInText(text).flatMap(({ start, end }) => [start, end]);
      expect(edges).toEqual(edges.toSorted((a, b) => a - b));
      expect(found(removePositionsFromText(text))).toEqual([]);
    }),
    SEEDED,
  );
});
