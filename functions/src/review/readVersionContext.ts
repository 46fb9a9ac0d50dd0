import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { ProofFile, Version } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { requireReadyVersion } from '../operations/access';
import type { Caller } from '../operations/callers';
import { readAccessibleFile } from '../operations/readAccessibleFile';

export interface VersionContext {
  file: ProofFile;
  version: Version;
}

/** Locks both records, so no new version, revocation or deletion can interleave. */
export async function readVersionContext(
  firestore: Firestore,
  transaction: Transaction,
  caller: Caller,
  versionId: string,
): Promise<VersionContext> {
  const version = requireReadyVersion(
    caller,
    await transaction.get(getCollection(firestore, 'versions').doc(versionId)),
  );
  const file = await readAccessibleFile(
    firestore,
    transaction,
    caller,
    version.fileId,
  );
  return { file, version };
}

export function requireLatestVersion({ file, version }: VersionContext): void {
  if (file.latestVersionId !== version.id) {
    throw new AppError(
      'version-superseded',
      `Version number ${version.number} is not latestVersionNo ${file.latestVersionNo}`,
    );
  }
}
