import type { ParsedInput } from '../../../core/operations';
import { getCollection } from '../database/collections';
import { recordChange } from '../links/link';
import type { Caller } from '../operations/callers';
import { consumeWriteLimit } from '../review/consumeWriteLimit';
import type { BaseServices } from '../services';
import { readEditableComment } from './readEditableComment';

export async function editComment(
  services: BaseServices,
  caller: Caller,
  { commentId, body }: ParsedInput<'editComment'>,
): Promise<null> {
  const { firestore, getCurrentTime } = services;
  await consumeWriteLimit(services, caller, 'comment');
  await firestore.runTransaction(async transaction => {
    const { file } = await readEditableComment(
      firestore,
      transaction,
      caller,
      commentId,
    );
    transaction.update(getCollection(firestore, 'comments').doc(commentId), {
      body,
      editedAt: getCurrentTime(),
    });
    transaction.update(getCollection(firestore, 'activity').doc(commentId), {
      text: body,
    });
    recordChange(firestore, transaction, file, { commentIds: [commentId] });
  });
  return null;
}
