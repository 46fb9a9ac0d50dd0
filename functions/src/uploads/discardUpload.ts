import type { ParsedInput } from '../../../core/operations';
import { getCollection } from '../database/collections';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';

/** Ignores a completed, unknown or foreign upload. The sweep deletes the staged object. */
export async function discardUpload(
  { firestore }: ApiServices,
  caller: OwnerCaller,
  { uploadId }: ParsedInput<'discardUpload'>,
): Promise<null> {
  const reference = getCollection(firestore, 'uploads').doc(uploadId);
  await firestore.runTransaction(async transaction => {
    const upload = (await transaction.get(reference)).data();
    if (upload?.ownerId === caller.ownerId && upload.state !== 'completed') {
      transaction.delete(reference);
    }
  });
  return null;
}
