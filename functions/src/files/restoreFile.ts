import type { ParsedInput } from '../../../core/operations';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { readAccessibleFile } from '../operations/readAccessibleFile';
import { updateFile } from './fileWrites';
import { readUser } from './ownerRecords';
import { assertWithinQuota } from './usage';

export async function restoreFile(
  services: ApiServices,
  caller: OwnerCaller,
  { fileId }: ParsedInput<'restoreFile'>,
): Promise<null> {
  const { firestore } = services;
  await firestore.runTransaction(async transaction => {
    const user = await readUser(firestore, transaction, caller);
    const file = await readAccessibleFile(
      firestore,
      transaction,
      caller,
      fileId,
    );
    if (file.state === 'archived') {
      assertWithinQuota(services, user, { action: 'restore-file' });
      updateFile(services, transaction, file, { state: 'active' });
    }
  });
  return null;
}
