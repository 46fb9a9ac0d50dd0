import type { ParsedInput } from '../../../core/operations';
import { getSearchTerms } from '../../../core/search';
import { getCollection } from '../database/collections';
import { recordChange } from '../links/link';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { readAccessibleFile } from '../operations/readAccessibleFile';
import { updateFile } from './fileWrites';

export async function renameFile(
  services: ApiServices,
  caller: OwnerCaller,
  { fileId, name }: ParsedInput<'renameFile'>,
): Promise<null> {
  const { firestore } = services;
  await firestore.runTransaction(async transaction => {
    const file = await readAccessibleFile(
      firestore,
      transaction,
      caller,
      fileId,
    );
    const activity = await transaction.get(
      getCollection(firestore, 'activity')
        .where('fileId', '==', fileId)
        .select(),
    );
    updateFile(services, transaction, file, {
      name,
      searchTerms: getSearchTerms(name),
    });
    for (const item of activity.docs) {
      transaction.update(item.ref, { fileName: name });
    }
    recordChange(firestore, transaction, file);
  });
  return null;
}
