import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../database/collections';
import { enqueueDeletion } from '../deletion/deletionJob';
import { recordChange } from '../links/link';
import type { BaseServices } from '../services';
import { getVersionPrefix } from '../storage/objectKeys';
import { removeFile, updateFile } from './fileWrites';
import type { FileAndVersion } from './ownerRecords';
import { getCountedBytes } from './usage';

/**
 * Frees the number of a processing or failed version, and removes a file that
 * has no other. It reads, so call it before the transaction's first write.
 */
export async function removeUnfinishedVersion(
  services: BaseServices,
  transaction: Transaction,
  { file, version }: FileAndVersion,
): Promise<void> {
  const { firestore } = services;
  const versions = getCollection(firestore, 'versions');
  const latestVersion = file.latestVersionId
    ? (await transaction.get(versions.doc(file.latestVersionId))).data()
    : undefined;
  const freedBytes = getCountedBytes(version);

  transaction.delete(versions.doc(version.id));
  transaction.delete(getCollection(firestore, 'uploads').doc(version.uploadId));
  if (!latestVersion) {
    removeFile(services, transaction, file, freedBytes);
    return;
  }
  updateFile(
    services,
    transaction,
    file,
    { unfinishedVersionId: null, status: latestVersion.decision },
    -freedBytes,
  );
  recordChange(firestore, transaction, file);
  enqueueDeletion(services, transaction, {
    type: 'objects',
    prefixes: [getVersionPrefix(version)],
  });
}
