import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { getVersionQuotaRequest } from '../../../core/fileUsage';
import { UPLOAD_RESERVATION_TTL_MS } from '../../../core/limits';
import type { ParsedInput } from '../../../core/operations';
import type {
  UploadReservation,
  UploadTarget,
} from '../../../core/operations/files';
import type { ProofFile, Upload } from '../../../core/records/proofs';
import { getCollection, getRecords } from '../database/collections';
import { deriveId } from '../database/ids';
import { assertAcceptsVersion } from '../files/fileChecks';
import { readUser } from '../files/ownerRecords';
import { assertWithinQuota } from '../files/usage';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { getStagingKey } from '../storage/objectKeys';
import { readAccessibleFile } from '../operations/readAccessibleFile';
import { consumeUploadLimit } from './consumeUploadLimit';
import { findBlockingReservations } from './findBlockingReservations';

// File and version ids are random, not derived from clientId: a reused id could
// be the target of a pending deletion job.

async function resolveTargetFile(
  { firestore }: ApiServices,
  transaction: Transaction,
  caller: OwnerCaller,
  target: UploadTarget,
): Promise<Pick<ProofFile, 'id' | 'name' | 'latestVersionNo'>> {
  if (target.type === 'new-file') {
    return { id: randomUUID(), name: target.name, latestVersionNo: 0 };
  }
  const file = await readAccessibleFile(
    firestore,
    transaction,
    caller,
    target.fileId,
  );
  assertAcceptsVersion(file);
  return file;
}

async function writeReservation(
  services: ApiServices,
  transaction: Transaction,
  caller: OwnerCaller,
  { clientId, target, originalName, sizeBytes }: ParsedInput<'reserveUpload'>,
): Promise<Upload> {
  const { firestore } = services;
  const uploads = getCollection(firestore, 'uploads');
  const uploadId = deriveId('upload', caller.ownerId, clientId);
  const [user, existingSnapshot, reservations] = await Promise.all([
    readUser(firestore, transaction, caller),
    transaction.get(uploads.doc(uploadId)),
    transaction.get(
      getCollection(firestore, 'uploads')
        .where('ownerId', '==', caller.ownerId)
        .where('state', '==', 'reserved'),
    ),
  ]);
  const existing = existingSnapshot.data();
  if (existing?.state === 'completed') {
    return existing;
  }
  const file = await resolveTargetFile(services, transaction, caller, target);
  const request = getVersionQuotaRequest(file.latestVersionNo, sizeBytes);
  assertWithinQuota(services, user, request);

  const blocking = findBlockingReservations(
    services,
    user,
    getRecords(reservations).filter(({ id }) => id !== uploadId),
    { targetFileId: file.id, request },
  );
  for (const { id } of blocking) {
    transaction.delete(uploads.doc(id));
  }
  const now = services.getCurrentTime();
  const upload: Upload = {
    id: uploadId,
    ownerId: caller.ownerId,
    state: 'reserved',
    targetFileId: file.id,
    targetVersionId: randomUUID(),
    createsFile: target.type === 'new-file',
    fileName: file.name,
    originalName,
    sizeBytes,
    refusalCode: null,
    createdAt: now,
    expiresAt: now + UPLOAD_RESERVATION_TTL_MS,
  };
  transaction.set(uploads.doc(uploadId), upload);
  return upload;
}

export async function reserveUpload(
  services: ApiServices,
  caller: OwnerCaller,
  input: ParsedInput<'reserveUpload'>,
): Promise<UploadReservation> {
  await consumeUploadLimit(services, caller);
  const upload = await services.firestore.runTransaction(transaction =>
    writeReservation(services, transaction, caller, input),
  );
  const { url, headers } = await services.objectStore.signUpload(
    getStagingKey(caller.ownerId, upload.id),
    upload.sizeBytes,
  );
  return { uploadId: upload.id, uploadUrl: url, headers };
}
