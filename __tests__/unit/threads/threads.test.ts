import fc from 'fast-check';
import {
  buildThreads,
  filterThreads,
  getPageThreads,
} from '../../../core/threads/threads';
import { buildAnnotation, buildComment } from '../../app/support/records';

fc.configureGlobal({ seed: 1 });

const commentsArbitrary = fc
  .array(
    fc.record({
      threadId: fc.constantFrom('a', 'b', 'c', 'd'),
      createdAt: fc.nat(5),
      resolved: fc.boolean(),
    }),
  )
  .map(fields =>
    fields.map((overrides, index) =>
      buildComment({ id: `comment-${index}`, ...overrides }),
    ),
  );

describe('buildThreads', () => {
  it('numbers threads by their first comment', () => {
    const threads = buildThreads(
      [
        buildComment({ id: 'reply', threadId: 'first', createdAt: 3 }),
        buildComment({ id: 'second', createdAt: 2 }),
        buildComment({ id: 'first', createdAt: 1 }),
      ],
      [],
    );
    expect(
      threads.map(({ number, comments }) => [
        number,
        comments.map(({ id }) => id),
      ]),
    ).toEqual([
      [1, ['first', 'reply']],
      [2, ['second']],
    ]);
  });

  it('gives the same result for any record order, even with equal times', () => {
    const permutations = commentsArbitrary.chain(comments =>
      fc.tuple(
        fc.constant(comments),
        fc.shuffledSubarray(comments, { minLength: comments.length }),
      ),
    );
    fc.assert(
      fc.property(permutations, ([comments, shuffled]) => {
        expect(buildThreads(shuffled, [])).toEqual(buildThreads(comments, []));
      }),
    );
  });

  it('places every comment in exactly one thread', () => {
    fc.assert(
      fc.property(commentsArbitrary, comments => {
        const placedIds = buildThreads(comments, []).flatMap(thread =>
          thread.comments.map(({ id }) => id),
        );
        expect(placedIds.sort()).toEqual(comments.map(({ id }) => id).sort());
      }),
    );
  });

  it('reopens a resolved thread that has a new reply', () => {
    const [thread] = buildThreads(
      [
        buildComment({ id: 'root', resolved: true }),
        buildComment({ id: 'reply', threadId: 'root' }),
      ],
      [],
    );
    expect(thread.isResolved).toBe(false);
  });

  it('keeps the mark of a thread whose first comment was deleted', () => {
    const annotation = buildAnnotation({ id: 'root' });
    const [thread] = buildThreads(
      [buildComment({ id: 'reply', threadId: 'root' })],
      [annotation],
    );
    expect(thread.mark).toBe(annotation);
  });

  it('omits an annotation whose comment has not arrived', () => {
    expect(buildThreads([], [buildAnnotation()])).toEqual([]);
  });
});

it('lists every thread as either open or resolved', () => {
  fc.assert(
    fc.property(commentsArbitrary, comments => {
      const threads = buildThreads(comments, []);
      const listed = [
        ...filterThreads(threads, 'open'),
        ...filterThreads(threads, 'resolved'),
      ];
      expect(listed.sort((a, b) => a.number - b.number)).toEqual(
        filterThreads(threads, 'all'),
      );
    }),
  );
});

it("selects a page's threads without renumbering them", () => {
  const threads = buildThreads(
    ['a', 'b', 'c'].map(id => buildComment({ id })),
    [
      buildAnnotation({ id: 'a', pageIndex: 0 }),
      buildAnnotation({ id: 'c', pageIndex: 1 }),
    ],
  );
  expect(getPageThreads(threads, 1)).toMatchObject([{ id: 'c', number: 3 }]);
});
