import { existsSync } from 'node:fs';
import { stateAt } from '@nestwick/contract/places';
import { describe, expect, test } from 'vitest';
import { plateFile } from '../demo/pictureFiles';
import { planPosts } from '../demo/planPosts';
import { seededRandom } from '../random';

const monthOf = ({ observedAt }) => new Date(observedAt).getUTCMonth() + 1;

describe.each([
  '2027-01-01T00:00:00Z',
  '2027-04-15T08:00:00Z',
  '2027-06-30T08:01:00Z',
  '2028-10-09T23:59:00Z',
])('a demo that starts at %s', (start) => {
  const now = Date.parse(start);
  const plan = planPosts(seededRandom(1), now);
  const posts = plan.map(({ fields }) => fields);

  test('saves nothing in the future, or before it was seen', () => {
    const misdated = plan.filter(
      ({ savedAt, fields }) => savedAt > now || savedAt < Date.parse(fields.observedAt),
    );
    expect(misdated).toEqual([]);
  });

  test('never shows strangers exactly where a nest is', () => {
    const shown = posts.filter(
      ({ kind, visibility }) => kind === 'nest' && visibility === 'public',
    );
    expect(shown.length).toBeGreaterThan(30);
    expect(shown.filter(({ coarsePublic }) => !coarsePublic)).toEqual([]);
  });

  test('keeps the Golden-cheeked Warbler to a Texas spring', () => {
    const warblers = posts.filter(({ species }) => species === 'Golden-cheeked Warbler');
    expect(new Set(warblers.map((post) => stateAt(post)))).toEqual(new Set(['TX']));
    expect(warblers.map(monthOf).filter((month) => month < 3 || month > 7)).toEqual([]);
  });

  test('has a picture for every post', () => {
    expect(posts.filter(({ species, kind }) => !existsSync(plateFile(species, kind)))).toEqual([]);
  });
});
