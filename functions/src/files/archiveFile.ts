import type { ParsedInput } from '../../../core/operations';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { readAccessibleFile } from '../operations/readAccessibleFile';
import { updateFile } from './fileWrites';

/** The share link keeps working and the bytes keep counting. */
export async function archiveFile(
  services: ApiServices,
  caller: OwnerCaller,
  { fileId }: ParsedInput<'archiveFile'>,
): Promise<null> {
  const { firestore } = services;
  await firestore.runTransaction(async transaction => {
    const file = await readAccessibleFile(
      firestore,
      transaction,
      caller,
      fileId,
    );
    updateFile(services, transaction, file, { state: 'archived' });
  });
  return null;
}
