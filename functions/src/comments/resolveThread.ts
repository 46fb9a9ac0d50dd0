import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import { MAX_THREADS_PER_VERSION } from '../../../core/limits';
import type { ParsedInput } from '../../../core/operations';
import type { Comment } from '../../../core/records/feedback';
import { getCollection, getRecords } from '../database/collections';

type ThreadFields = Pick<Comment, 'threadId' | 'isThreadRoot' | 'annotationId'>;

/** Outside the transaction: locking every thread would serialize all commenters. */
async function countThreads(
  firestore: Firestore,
  versionId: string,
): Promise<number> {
  const snapshot = await getCollection(firestore, 'comments')
    .where('versionId', '==', versionId)
    .where('isThreadRoot', '==', true)
    .count()
    .get();
  return snapshot.data().count;
}

/** Starts a thread, or joins the one that a reply names. */
export async function resolveThread(
  firestore: Firestore,
  transaction: Transaction,
  commentId: string,
  { versionId, target }: ParsedInput<'addComment'>,
): Promise<ThreadFields> {
  if (target.type !== 'reply') {
    if ((await countThreads(firestore, versionId)) >= MAX_THREADS_PER_VERSION) {
      throw new AppError(
        'thread-limit',
        `Version ${versionId} has ${MAX_THREADS_PER_VERSION} threads`,
      );
    }
    return {
      threadId: commentId,
      isThreadRoot: true,
      annotationId: target.type === 'mark' ? commentId : null,
    };
  }
  const rootQuery = getCollection(firestore, 'comments')
    .where('threadId', '==', target.threadId)
    .where('isThreadRoot', '==', true);
  const root = getRecords(await transaction.get(rootQuery)).at(0);
  if (root?.versionId !== versionId) {
    throw new AppError(
      'thread-deleted',
      `Version ${versionId} has no thread ${target.threadId}`,
    );
  }
  return {
    threadId: root.threadId,
    isThreadRoot: false,
    annotationId: root.annotationId,
  };
}
