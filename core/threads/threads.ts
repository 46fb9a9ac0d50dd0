import type { OutboxEntry } from '../drafts/outbox';
import type { Mark } from '../records/feedback';
import type { ReviewAnnotation, ReviewComment } from '../records/review';

export interface ThreadComment extends ReviewComment {
  /** Set on an optimistic comment, until its stored record arrives. */
  outboxEntry?: OutboxEntry;
}

export interface Thread {
  id: string;
  /** 1-based, in order of creation within the version. */
  number: number;
  /** Null for a thread about the whole file. */
  mark: Mark | null;
  /** Oldest first; never empty. */
  comments: ThreadComment[];
  isResolved: boolean;
}

export type MarkedThread = Thread & { mark: Mark };

export const THREAD_FILTERS = ['open', 'resolved', 'all'] as const;
export type ThreadFilter = (typeof THREAD_FILTERS)[number];

function compareByCreation(a: ReviewComment, b: ReviewComment): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}

/** Takes the records of one version, in any order. */
export function buildThreads(
  comments: readonly ReviewComment[],
  annotations: readonly ReviewAnnotation[],
): Thread[] {
  const marksByThreadId = new Map(annotations.map(mark => [mark.id, mark]));
  const commentsByThreadId = new Map<string, ReviewComment[]>();
  for (const comment of [...comments].sort(compareByCreation)) {
    const threadComments = commentsByThreadId.get(comment.threadId) ?? [];
    threadComments.push(comment);
    commentsByThreadId.set(comment.threadId, threadComments);
  }
  return [...commentsByThreadId].map(([id, threadComments], index) => ({
    id,
    number: index + 1,
    mark: marksByThreadId.get(id) ?? null,
    comments: threadComments,
    isResolved: threadComments.every(comment => comment.resolved),
  }));
}

/** Also accepts the id that a thread had while it was optimistic. */
export function findThread(
  threads: readonly Thread[],
  threadId: string | null,
): Thread | undefined {
  return (
    threads.find(thread => thread.id === threadId) ??
    threads.find(thread => thread.comments[0].clientId === threadId)
  );
}

export function filterThreads(
  threads: readonly Thread[],
  filter: ThreadFilter,
): Thread[] {
  return threads.filter(
    thread => filter === 'all' || thread.isResolved === (filter === 'resolved'),
  );
}

export function getPageThreads(
  threads: readonly Thread[],
  pageIndex: number,
): MarkedThread[] {
  return threads.filter(
    (thread): thread is MarkedThread => thread.mark?.pageIndex === pageIndex,
  );
}

export function hasFailedComment(thread: Thread): boolean {
  return thread.comments.some(
    comment => comment.outboxEntry?.status === 'failed',
  );
}
