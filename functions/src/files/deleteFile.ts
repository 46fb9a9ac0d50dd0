import { sumBy } from 'es-toolkit';
import type { ParsedInput } from '../../../core/operations';
import { getCollection, getRecords } from '../database/collections';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { readAccessibleFile } from '../operations/readAccessibleFile';
import { removeFile } from './fileWrites';
import { getCountedBytes } from './usage';

export async function deleteFile(
  services: ApiServices,
  caller: OwnerCaller,
  { fileId }: ParsedInput<'deleteFile'>,
): Promise<null> {
  const { firestore } = services;
  await firestore.runTransaction(async transaction => {
    const file = await readAccessibleFile(
      firestore,
      transaction,
      caller,
      fileId,
    );
    const [versions, uploads] = await Promise.all([
      transaction.get(
        getCollection(firestore, 'versions').where('fileId', '==', fileId),
      ),
      transaction.get(
        getCollection(firestore, 'uploads').where('targetFileId', '==', fileId),
      ),
    ]);
    const freedBytes = sumBy(getRecords(versions), getCountedBytes);
    removeFile(services, transaction, file, freedBytes);
    for (const upload of uploads.docs) {
      transaction.delete(upload.ref);
    }
  });
  return null;
}
