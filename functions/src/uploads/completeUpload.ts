import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import { getVersionQuotaRequest } from '../../../core/fileUsage';
import { DAY_MS } from '../../../core/limits';
import type { ParsedInput } from '../../../core/operations';
import type { CompletedUpload } from '../../../core/operations/files';
import type { Upload } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { assertAcceptsVersion } from '../files/fileChecks';
import { insertFile, updateFile } from '../files/fileWrites';
import { readUser } from '../files/ownerRecords';
import { assertWithinQuota } from '../files/usage';
import { recordChange } from '../links/link';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { getStagingKey } from '../storage/objectKeys';
import { readAccessibleFile } from '../operations/readAccessibleFile';
import { insertVersion } from './insertVersion';

/** How long a repeated request is recognized. */
const COMPLETED_UPLOAD_TTL_MS = DAY_MS;

/** Repeats the reservation's checks: the plan or the file may have changed since. */
async function startProcessing(
  services: ApiServices,
  transaction: Transaction,
  caller: OwnerCaller,
  upload: Upload,
): Promise<void> {
  const { firestore } = services;
  const user = await readUser(firestore, transaction, caller);
  const file = upload.createsFile
    ? null
    : await readAccessibleFile(
        firestore,
        transaction,
        caller,
        upload.targetFileId,
      );
  const readyVersionCount = file?.latestVersionNo ?? 0;
  assertWithinQuota(
    services,
    user,
    getVersionQuotaRequest(readyVersionCount, upload.sizeBytes),
  );

  if (file) {
    assertAcceptsVersion(file);
    updateFile(
      services,
      transaction,
      file,
      { unfinishedVersionId: upload.targetVersionId, status: 'processing' },
      upload.sizeBytes,
    );
    recordChange(firestore, transaction, file);
  } else {
    insertFile(services, transaction, upload);
  }
  insertVersion(services, transaction, upload, readyVersionCount + 1);
}

export async function completeUpload(
  services: ApiServices,
  caller: OwnerCaller,
  { uploadId }: ParsedInput<'completeUpload'>,
): Promise<CompletedUpload> {
  const { firestore, objectStore, getCurrentTime } = services;
  const reference = getCollection(firestore, 'uploads').doc(uploadId);
  const stagedObject = await objectStore.findObject(
    getStagingKey(caller.ownerId, uploadId),
  );

  return firestore.runTransaction(async transaction => {
    const upload = (await transaction.get(reference)).data();
    if (
      upload?.ownerId !== caller.ownerId ||
      upload.expiresAt <= getCurrentTime()
    ) {
      throw new AppError(
        'upload-expired',
        `Upload ${uploadId} is not reserved for this caller`,
      );
    }
    if (upload.refusalCode) {
      throw new AppError(upload.refusalCode, `Upload ${uploadId} was refused`);
    }
    if (upload.state === 'reserved') {
      if (stagedObject?.sizeBytes !== upload.sizeBytes) {
        throw new AppError(
          'upload-failed',
          `Staged object has ${stagedObject?.sizeBytes ?? 0} bytes, expected ${upload.sizeBytes}`,
        );
      }
      await startProcessing(services, transaction, caller, upload);
      transaction.update(reference, {
        state: 'completed',
        expiresAt: getCurrentTime() + COMPLETED_UPLOAD_TTL_MS,
      });
    }
    return {
      uploadId,
      fileId: upload.targetFileId,
      versionId: upload.targetVersionId,
    };
  });
}
