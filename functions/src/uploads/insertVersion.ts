import type { Transaction } from 'firebase-admin/firestore';
import { summarizeDecisions } from '../../../core/decisions';
import type { Upload, Version } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { enqueueRenderJob } from '../renderJobs/renderJob';
import type { BaseServices } from '../services';
import { getStagingKey } from '../storage/objectKeys';

/** Creates the upload's version in the `processing` state, with its render job. */
export function insertVersion(
  services: BaseServices,
  transaction: Transaction,
  upload: Upload,
  versionNo: number,
): void {
  const version: Version = {
    id: upload.targetVersionId,
    ownerId: upload.ownerId,
    fileId: upload.targetFileId,
    number: versionNo,
    uploadId: upload.id,
    originalKey: getStagingKey(upload.ownerId, upload.id),
    originalName: upload.originalName,
    sha256: null,
    kind: null,
    mime: 'application/octet-stream',
    sizeBytes: upload.sizeBytes,
    convertedPdfKey: null,
    renderState: 'processing',
    failedAt: null,
    pageCount: 0,
    renderedPageCount: 0,
    thumbnailKey: null,
    createdAt: services.getCurrentTime(),
    ...summarizeDecisions([]),
  };
  const versions = getCollection(services.firestore, 'versions');
  transaction.create(versions.doc(version.id), version);
  enqueueRenderJob(services, transaction, version);
}
