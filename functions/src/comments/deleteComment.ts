import type { ParsedInput } from '../../../core/operations';
import { getCollection } from '../database/collections';
import { recordChange } from '../links/link';
import type { Caller } from '../operations/callers';
import { consumeWriteLimit } from '../review/consumeWriteLimit';
import type { BaseServices } from '../services';
import { readEditableComment } from './readEditableComment';

/** Other people's replies survive. The mark is deleted with the thread's last comment. */
export async function deleteComment(
  services: BaseServices,
  caller: Caller,
  { commentId }: ParsedInput<'deleteComment'>,
): Promise<null> {
  const { firestore } = services;
  await consumeWriteLimit(services, caller, 'comment');
  await firestore.runTransaction(async transaction => {
    const { comment, file } = await readEditableComment(
      firestore,
      transaction,
      caller,
      commentId,
    );
    const oldestComments = await transaction.get(
      getCollection(firestore, 'comments')
        .where('threadId', '==', comment.threadId)
        .orderBy('createdAt')
        .limit(2),
    );
    const successor = oldestComments.docs.find(
      document => document.id !== commentId,
    );
    if (successor && comment.isThreadRoot) {
      transaction.update(successor.ref, { isThreadRoot: true });
    }
    const annotationIds =
      !successor && comment.annotationId ? [comment.annotationId] : [];
    for (const annotationId of annotationIds) {
      transaction.delete(
        getCollection(firestore, 'annotations').doc(annotationId),
      );
    }
    transaction.delete(getCollection(firestore, 'comments').doc(commentId));
    transaction.delete(getCollection(firestore, 'activity').doc(commentId));
    recordChange(firestore, transaction, file, {
      commentIds: [commentId],
      annotationIds,
    });
  });
  return null;
}
