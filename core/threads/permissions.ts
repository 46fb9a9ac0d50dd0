import type { Authorship } from '../records/base';
import type { Thread, ThreadComment } from './threads';

// These rules decide which controls a client shows. The server enforces them.

export type AuthorIdentity = Pick<Authorship, 'authorType' | 'authorId'>;

export interface PermissionContext {
  /** Null for a reviewer who has not given a name. */
  author: AuthorIdentity | null;
  isLatestVersion: boolean;
  decisionCount: number;
}

export function isSameAuthor(
  a: AuthorIdentity,
  b: AuthorIdentity | null,
): boolean {
  return a.authorType === b?.authorType && a.authorId === b.authorId;
}

function isStored(comment: ThreadComment): boolean {
  return comment.outboxEntry === undefined;
}

export function canReply(thread: Thread, context: PermissionContext): boolean {
  return context.isLatestVersion && isStored(thread.comments[0]);
}

/** Covers both editing and deleting. */
export function canModifyComment(
  comment: ThreadComment,
  context: PermissionContext,
): boolean {
  return (
    isStored(comment) &&
    isSameAuthor(comment, context.author) &&
    context.isLatestVersion &&
    context.decisionCount === 0
  );
}

/** Covers both resolving and reopening, on any version. */
export function canResolveThread(
  thread: Thread,
  context: PermissionContext,
): boolean {
  return (
    context.author?.authorType === 'owner' && thread.comments.every(isStored)
  );
}
