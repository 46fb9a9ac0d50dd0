import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { FileRecord } from '../../../core/records/base';
import type { ProofFile, Version } from '../../../core/records/proofs';
import type { Caller } from './callers';

// A foreign record and a missing one raise the same error, so ids reveal nothing.

function createNotFoundError(snapshot: DocumentSnapshot<unknown>): AppError {
  return new AppError(
    'not-found',
    `${snapshot.ref.path} does not exist for this caller`,
  );
}

function canAccess(caller: Caller, ownerId: string, fileId: string): boolean {
  return (
    ownerId === caller.ownerId &&
    (caller.type === 'owner' || fileId === caller.fileId)
  );
}

export function requireRecord<Data extends FileRecord>(
  caller: Caller,
  snapshot: DocumentSnapshot<Data>,
): Data {
  const record = snapshot.data();
  if (!record || !canAccess(caller, record.ownerId, record.fileId)) {
    throw createNotFoundError(snapshot);
  }
  return record;
}

export function requireReadyVersion(
  caller: Caller,
  snapshot: DocumentSnapshot<Version>,
): Version {
  const version = requireRecord(caller, snapshot);
  if (version.renderState !== 'ready') {
    throw createNotFoundError(snapshot);
  }
  return version;
}

export function requireFile(
  caller: Caller,
  snapshot: DocumentSnapshot<ProofFile>,
): ProofFile {
  const file = snapshot.data();
  if (caller.type === 'reviewer' && file?.shareToken !== caller.shareToken) {
    throw new AppError(
      'link-gone',
      `Share token of ${snapshot.id} was revoked`,
    );
  }
  if (!file || !canAccess(caller, file.ownerId, file.id)) {
    throw createNotFoundError(snapshot);
  }
  return file;
}
