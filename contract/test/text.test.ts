import { expect, test } from 'vitest';
import { postFieldsSchema, profileFieldsSchema } from '../src';

const name = (typed) => profileFieldsSchema.shape.displayName.safeParse(typed);

test('a name that shows as nothing is refused', () => {
  expect(name('\u200d\u2060\u3164').error.issues[0].message).toBe(
    'Display name needs at least 2 characters.',
  );
});

test.each([
  ['\ufeff Zoë\u00a0 Marsh\t\r\n', 'Zoë Marsh'],
  ['Zoe\u0308 Marsh', 'Zoë Marsh'],
  ['\u202eadA\u0007', 'adA'],
  ['Ada 🐦\u200d⬛', 'Ada 🐦\u200d⬛'],
])('the name %j is saved as %j', (typed, saved) => expect(name(typed).data).toBe(saved));

test('notes keep their lines, however those ended', () => {
  expect(postFieldsSchema.shape.notes.parse('Four eggs\r\n\r\nWarm\r')).toBe('Four eggs\n\nWarm');
});
