import type { Outbox, OutboxEntry } from '../drafts/outbox';
import type { Authorship } from '../records/base';
import { isSameAuthor, type AuthorIdentity } from './permissions';
import type { Thread, ThreadComment } from './threads';

/** A `clientId` is unique only per author. */
function findStoredThread(
  threads: readonly Thread[],
  { input }: OutboxEntry,
  author: AuthorIdentity,
): Thread | undefined {
  return threads.find(thread =>
    thread.comments.some(
      comment =>
        comment.clientId === input.clientId && isSameAuthor(comment, author),
    ),
  );
}

function buildOptimisticComment(
  entry: OutboxEntry,
  author: Authorship,
): ThreadComment {
  const { clientId, versionId, target, body } = entry.input;
  return {
    ...author,
    id: clientId,
    clientId,
    versionId,
    threadId: target.type === 'reply' ? target.threadId : clientId,
    annotationId: null,
    body,
    resolved: false,
    createdAt: entry.createdAt,
    editedAt: null,
    outboxEntry: entry,
  };
}

function replaceThread(threads: Thread[], replacement: Thread): Thread[] {
  return threads.map(thread =>
    thread.id === replacement.id ? replacement : thread,
  );
}

function mergeEntry(
  threads: Thread[],
  entry: OutboxEntry,
  author: Authorship,
): Thread[] {
  const { clientId, target } = entry.input;
  const mark = target.type === 'mark' ? target.mark : null;

  const stored = findStoredThread(threads, entry, author);
  if (stored) {
    // The comment can arrive before its annotation.
    return replaceThread(threads, { ...stored, mark: stored.mark ?? mark });
  }

  const comment = buildOptimisticComment(entry, author);
  const parent = threads.find(thread => thread.id === comment.threadId);
  if (parent) {
    const comments = [...parent.comments, comment];
    return replaceThread(threads, { ...parent, comments, isResolved: false });
  }

  // Also reached by a reply to a deleted thread, whose text must stay visible.
  const number = threads.length + 1;
  return [
    ...threads,
    { id: clientId, number, mark, comments: [comment], isResolved: false },
  ];
}

/** Adds the author's optimistic comments on `versionId` to that version's stored threads. */
export function mergeOutbox(
  storedThreads: Thread[],
  outbox: Outbox,
  versionId: string,
  author: Authorship,
): Thread[] {
  return outbox
    .filter(entry => entry.input.versionId === versionId)
    .reduce(
      (threads, entry) => mergeEntry(threads, entry, author),
      storedThreads,
    );
}

/** The entries whose records have all arrived, which the outbox can remove. */
export function getDeliveredClientIds(
  storedThreads: readonly Thread[],
  outbox: Outbox,
  author: AuthorIdentity,
): string[] {
  return outbox
    .filter(entry => {
      const thread = findStoredThread(storedThreads, entry, author);
      const needsMark = entry.input.target.type === 'mark';
      return thread !== undefined && (!needsMark || thread.mark !== null);
    })
    .map(entry => entry.input.clientId);
}
