import type { Transaction } from 'firebase-admin/firestore';
import { getActiveCount } from '../../../core/fileUsage';
import type { ProofFile, Upload } from '../../../core/records/proofs';
import { getSearchTerms } from '../../../core/search';
import { getCollection } from '../database/collections';
import { enqueueDeletion } from '../deletion/deletionJob';
import { createLink, createShareToken, getLinkReference } from '../links/link';
import type { BaseServices } from '../services';
import { adjustUsage } from './usage';

// Each write adjusts the owner's usage in the same transaction, which keeps it exact.

/** Creates the file for an upload whose version starts processing. */
export function insertFile(
  { firestore, getCurrentTime }: BaseServices,
  transaction: Transaction,
  upload: Upload,
): void {
  const now = getCurrentTime();
  const file: ProofFile = {
    id: upload.targetFileId,
    ownerId: upload.ownerId,
    name: upload.fileName,
    searchTerms: getSearchTerms(upload.fileName),
    state: 'active',
    shareToken: createShareToken(),
    latestVersionNo: 0,
    latestVersionId: null,
    unfinishedVersionId: upload.targetVersionId,
    status: 'processing',
    thumbnailKey: null,
    createdAt: now,
    updatedAt: now,
  };
  transaction.create(getCollection(firestore, 'files').doc(file.id), file);
  createLink(firestore, transaction, file);
  adjustUsage(firestore, transaction, file.ownerId, {
    storageBytes: upload.sizeBytes,
    activeFileCount: 1,
  });
}

export function updateFile(
  { firestore, getCurrentTime }: BaseServices,
  transaction: Transaction,
  file: ProofFile,
  changes: Partial<ProofFile>,
  storageBytesDelta: number = 0,
): void {
  transaction.update(getCollection(firestore, 'files').doc(file.id), {
    ...changes,
    updatedAt: getCurrentTime(),
  });
  adjustUsage(firestore, transaction, file.ownerId, {
    storageBytes: storageBytesDelta,
    activeFileCount:
      getActiveCount({ ...file, ...changes }) - getActiveCount(file),
  });
}

/** Ends the link and frees the quota at once; a job deletes the other records and the objects. */
export function removeFile(
  services: BaseServices,
  transaction: Transaction,
  file: ProofFile,
  freedBytes: number,
): void {
  const { firestore } = services;
  const { id: fileId, ownerId } = file;
  transaction.delete(getCollection(firestore, 'files').doc(fileId));
  transaction.delete(getLinkReference(firestore, file.shareToken));
  adjustUsage(firestore, transaction, ownerId, {
    storageBytes: -freedBytes,
    activeFileCount: -getActiveCount(file),
  });
  enqueueDeletion(services, transaction, { type: 'file', ownerId, fileId });
}
