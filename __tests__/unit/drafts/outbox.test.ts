import fc from 'fast-check';
import {
  canRetry,
  reduceOutbox,
  restoreOutbox,
  type Outbox,
  type OutboxAction,
} from '../../../core/drafts/outbox';
import type { CommentTarget } from '../../../core/operations/comments';
import {
  getDeliveredClientIds,
  mergeOutbox,
} from '../../../core/threads/optimisticThreads';
import { buildThreads, findThread } from '../../../core/threads/threads';
import {
  buildAnnotation,
  buildComment,
  getVersionId,
  OWNER_ID,
  THREAD_ID,
} from '../../app/support/records';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const versionId = getVersionId(1);
const clientId = 'client-id';
const author = {
  authorType: 'owner',
  authorId: OWNER_ID,
  authorName: '',
} as const;
const annotation = buildAnnotation();
const storedComment = buildComment({ ...author, clientId });

function buildSendAction(
  target: CommentTarget = { type: 'mark', mark: annotation },
): OutboxAction {
  return {
    type: 'send',
    now: 1,
    input: { clientId, versionId, target, body: storedComment.body },
  };
}

function buildOutbox(...actions: OutboxAction[]) {
  return actions.reduce<Outbox>(reduceOutbox, []);
}

it('shows a comment and its mark exactly once, in any order of retries, responses and records', () => {
  const events = fc.array(
    fc.constantFrom<OutboxAction | 'comment' | 'annotation'>(
      buildSendAction(),
      { type: 'succeed', clientId },
      { type: 'fail', clientId, errorCode: 'offline' },
      'comment',
      'annotation',
    ),
  );
  fc.assert(
    fc.property(events, sequence => {
      let outbox = buildOutbox(buildSendAction());
      const arrivedRecords = new Set<string>();
      for (const event of sequence) {
        if (typeof event === 'string') {
          arrivedRecords.add(event);
        } else {
          outbox = reduceOutbox(outbox, event);
        }
        const stored = buildThreads(
          arrivedRecords.has('comment') ? [storedComment] : [],
          arrivedRecords.has('annotation') ? [annotation] : [],
        );
        expect(mergeOutbox(stored, outbox, versionId, author)).toMatchObject([
          { number: 1, mark: annotation, comments: [{ clientId }] },
        ]);
        outbox = reduceOutbox(outbox, {
          type: 'remove',
          clientIds: getDeliveredClientIds(stored, outbox, author),
        });
      }
    }),
  );
});

it('reports an entry as delivered once its records have arrived', () => {
  const stored = buildThreads([storedComment], [annotation]);
  expect(
    getDeliveredClientIds(stored, buildOutbox(buildSendAction()), author),
  ).toEqual([clientId]);
});

it("does not match another author's comment with the same clientId", () => {
  const stored = buildThreads([buildComment({ clientId })], [annotation]);
  expect(
    mergeOutbox(stored, buildOutbox(buildSendAction()), versionId, author),
  ).toHaveLength(2);
});

it('finds a stored thread by its optimistic id', () => {
  expect(findThread(buildThreads([storedComment], []), clientId)?.id).toBe(
    THREAD_ID,
  );
});

it('appends an optimistic reply to its thread and reopens it', () => {
  const stored = buildThreads([buildComment({ resolved: true })], []);
  const outbox = buildOutbox(
    buildSendAction({ type: 'reply', threadId: THREAD_ID }),
  );
  expect(mergeOutbox(stored, outbox, versionId, author)).toMatchObject([
    { isResolved: false, comments: [{ id: THREAD_ID }, { clientId }] },
  ]);
});

it('keeps a reply visible after its thread is deleted', () => {
  const outbox = buildOutbox(
    buildSendAction({ type: 'reply', threadId: THREAD_ID }),
  );
  expect(mergeOutbox([], outbox, versionId, author)).toMatchObject([
    { comments: [{ clientId }] },
  ]);
});

it("omits another version's entries", () => {
  expect(
    mergeOutbox([], buildOutbox(buildSendAction()), getVersionId(2), author),
  ).toEqual([]);
});

it('makes an interrupted entry retryable after a reload', () => {
  const storedOutbox = JSON.parse(
    JSON.stringify(buildOutbox(buildSendAction())),
  );
  expect(restoreOutbox(storedOutbox).map(canRetry)).toEqual([true]);
});

it('drops an acknowledged entry after a reload', () => {
  expect(
    restoreOutbox(
      buildOutbox(buildSendAction(), { type: 'succeed', clientId }),
    ),
  ).toEqual([]);
});

it.each(['version-superseded', 'thread-deleted'] as const)(
  'offers no retry after %s',
  errorCode => {
    const [entry] = buildOutbox(buildSendAction(), {
      type: 'fail',
      clientId,
      errorCode,
    });
    expect(canRetry(entry)).toBe(false);
  },
);
