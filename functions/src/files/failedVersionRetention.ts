import {
  FAILED_VERSION_TTL_MS,
  MAX_FAILED_VERSIONS_PER_ACCOUNT,
} from '../../../core/limits';
import type { Version } from '../../../core/records/proofs';
import { forEachConcurrently } from '../concurrency';
import { getCollection, getRecords } from '../database/collections';
import type { BaseServices } from '../services';
import { removeUnfinishedVersion } from './removeUnfinishedVersion';

/** Skips a version that was retried or deleted after `candidate` was read. */
function removeFailedVersion(
  services: BaseServices,
  candidate: Version,
): Promise<void> {
  const { firestore } = services;
  const files = getCollection(firestore, 'files');
  const versions = getCollection(firestore, 'versions');
  return firestore.runTransaction(async transaction => {
    const file = (await transaction.get(files.doc(candidate.fileId))).data();
    const version = (await transaction.get(versions.doc(candidate.id))).data();
    if (file && version?.failedAt === candidate.failedAt) {
      await removeUnfinishedVersion(services, transaction, { file, version });
    }
  });
}

/** Keeps the owner's most recently failed versions. */
export async function removeExcessFailedVersions(
  services: BaseServices,
  ownerId: string,
): Promise<void> {
  const excess = await getCollection(services.firestore, 'versions')
    .where('ownerId', '==', ownerId)
    .where('renderState', '==', 'failed')
    .orderBy('failedAt', 'desc')
    .offset(MAX_FAILED_VERSIONS_PER_ACCOUNT)
    .get();
  await forEachConcurrently(getRecords(excess), version =>
    removeFailedVersion(services, version),
  );
}

export async function removeExpiredFailedVersions(
  services: BaseServices,
): Promise<void> {
  const expired = await getCollection(services.firestore, 'versions')
    .where('failedAt', '<=', services.getCurrentTime() - FAILED_VERSION_TTL_MS)
    .get();
  await forEachConcurrently(getRecords(expired), version =>
    removeFailedVersion(services, version),
  );
}
