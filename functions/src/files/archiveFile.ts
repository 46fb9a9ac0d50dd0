import type { ParsedInput } from '../../../core/operations';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { updateFile } from './fileWrites';
import { readOwnedFile } from './ownerRecords';

/** The share link keeps working and the bytes keep counting. */
export async function archiveFile(
  services: ApiServices,
  caller: OwnerCaller,
  { fileId }: ParsedInput<'archiveFile'>,
): Promise<null> {
  const { firestore } = services;
  await firestore.runTransaction(async transaction => {
    const file = await readOwnedFile(firestore, transaction, caller, fileId);
    updateFile(services, transaction, file, { state: 'archived' });
  });
  return null;
}
