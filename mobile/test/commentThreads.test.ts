import { threadRows } from '@/lib/social/comments';

const rowsOf = (...comments) =>
  threadRows(comments.map(([id, parentId = null]) => ({ id, parentId }))).map(
    ({ comment, place }) => `${comment.id} ${place}`,
  );

test('a reply just sent moves under its comment, and shows once when a page brings it again', () => {
  expect(rowsOf(['a'], ['b'], ['a1', 'a'], ['b1', 'b'], ['a1', 'a'])).toEqual([
    'a first',
    'a1 reply',
    'b first',
    'b1 reply',
  ]);
});

test('a reply to a comment that isn’t shown doesn’t pass for a reply to the one above', () => {
  expect(rowsOf(['a'], ['m1', 'muted'], ['b'])).toEqual(['a first', 'm1 stray', 'b first']);
});
