import type { ReviewSnapshot } from '../../../core/records/review';
import { mergeChanges } from '../../../reviewer/src/review/mergeChanges';

const review = {
  cursor: '1-100',
  comments: [
    { id: 'a', body: 'First' },
    { id: 'b', body: 'Second' },
  ],
} as ReviewSnapshot;

test('a record that is delivered again replaces its earlier copy', () => {
  const edited = { ...review.comments[0], body: 'Edited' };
  expect(mergeChanges(review, { comments: [edited] }).comments).toEqual([
    edited,
    review.comments[1],
  ]);
});

test('a deleted record is removed', () => {
  const merged = mergeChanges(review, { deletedCommentIds: ['a', 'unknown'] });
  expect(merged.comments).toEqual([review.comments[1]]);
});

test('an unchanged collection keeps its identity', () => {
  const merged = mergeChanges(review, { cursor: '2-200', comments: [] });
  expect(merged.comments).toBe(review.comments);
});

test("a write's result does not advance the cursor", () => {
  expect(mergeChanges(review, { comments: review.comments }).cursor).toBe(
    '1-100',
  );
});
