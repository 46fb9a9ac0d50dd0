import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { User } from '../../../core/records/accounts';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { requireRecord } from '../operations/access';
import type { OwnerCaller } from '../operations/callers';
import { readAccessibleFile } from '../operations/readAccessibleFile';

export interface FileAndVersion {
  file: ProofFile;
  version: Version;
}

/** Reading the user document serializes the transaction with other quota changes. */
export async function readUser(
  firestore: Firestore,
  transaction: Transaction,
  caller: OwnerCaller,
): Promise<User> {
  const reference = getCollection(firestore, 'users').doc(caller.ownerId);
  const user = (await transaction.get(reference)).data();
  if (!user) {
    throw new AppError('unauthenticated', 'ownerId matches no user document');
  }
  return user;
}

export async function readOwnedVersion(
  firestore: Firestore,
  transaction: Transaction,
  caller: OwnerCaller,
  versionId: string,
): Promise<FileAndVersion> {
  const reference = getCollection(firestore, 'versions').doc(versionId);
  const version = requireRecord(caller, await transaction.get(reference));
  const file = await readAccessibleFile(
    firestore,
    transaction,
    caller,
    version.fileId,
  );
  return { file, version };
}
