import { AppError } from '../../../core/errors';
import type { ParsedInput } from '../../../core/operations';
import { getCollection } from '../database/collections';
import { recordChange } from '../links/link';
import type { OwnerCaller } from '../operations/callers';
import type { BaseServices } from '../services';
import { readAccessibleFile } from '../operations/readAccessibleFile';

/** Allowed on earlier versions too: the fix check resolves the previous version's threads. */
export async function setThreadResolved(
  { firestore }: BaseServices,
  caller: OwnerCaller,
  { threadId, resolved }: ParsedInput<'setThreadResolved'>,
): Promise<null> {
  await firestore.runTransaction(async transaction => {
    const { docs: comments } = await transaction.get(
      getCollection(firestore, 'comments')
        .where('ownerId', '==', caller.ownerId)
        .where('threadId', '==', threadId),
    );
    if (comments.length === 0) {
      throw new AppError(
        'thread-deleted',
        `Thread ${threadId} does not exist for this caller`,
      );
    }
    const { fileId } = comments[0].data();
    const file = await readAccessibleFile(
      firestore,
      transaction,
      caller,
      fileId,
    );
    for (const comment of comments) {
      transaction.update(comment.ref, { resolved });
    }
    recordChange(firestore, transaction, file, {
      commentIds: comments.map(comment => comment.id),
    });
  });
  return null;
}
