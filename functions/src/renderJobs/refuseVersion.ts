import type { RefusalCode } from '../../../core/errors';
import { DAY_MS } from '../../../core/limits';
import { getCollection } from '../database/collections';
import { removeUnfinishedVersion } from '../files/removeUnfinishedVersion';
import type { BaseServices } from '../services';
import { withCurrentAttempt } from './renderJob';

const REFUSAL_NOTICE_TTL_MS = 30 * DAY_MS;

/** Removes the version and leaves only a notice that tells the owner why. */
export async function refuseVersion(
  services: BaseServices,
  jobId: string,
  refusalCode: RefusalCode,
): Promise<void> {
  const { firestore, getCurrentTime } = services;
  await withCurrentAttempt(firestore, jobId, async (transaction, attempt) => {
    const { file, version } = attempt;
    await removeUnfinishedVersion(services, transaction, attempt);
    transaction.set(getCollection(firestore, 'uploads').doc(version.uploadId), {
      id: version.uploadId,
      ownerId: version.ownerId,
      state: 'refused',
      targetFileId: file.id,
      targetVersionId: version.id,
      createsFile: file.latestVersionId === null,
      fileName: file.name,
      originalName: version.originalName,
      sizeBytes: version.sizeBytes,
      refusalCode,
      createdAt: version.createdAt,
      expiresAt: getCurrentTime() + REFUSAL_NOTICE_TTL_MS,
    });
    transaction.delete(getCollection(firestore, 'renderJobs').doc(jobId));
  });
}
