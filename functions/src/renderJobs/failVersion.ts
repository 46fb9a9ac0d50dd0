import { getCollection } from '../database/collections';
import { enqueueDeletion } from '../deletion/deletionJob';
import { removeExcessFailedVersions } from '../files/failedVersionRetention';
import { updateFile } from '../files/fileWrites';
import { recordChange } from '../links/link';
import type { BaseServices } from '../services';
import { getAttemptPrefixes } from './attemptPrefixes';
import { withCurrentAttempt, type Attempt } from './renderJob';

/** Everything that the attempt stored, except the original that Retry needs. */
function getDisposablePrefixes(attempt: Attempt): string[] {
  const { original, convertedPdf, images } = getAttemptPrefixes(attempt);
  return [original, convertedPdf, images].filter(
    prefix => !attempt.version.originalKey.startsWith(prefix),
  );
}

/** Ends the attempt and releases the version's quota. The owner can retry or delete it. */
export async function failVersion(
  services: BaseServices,
  jobId: string,
): Promise<void> {
  const { firestore, getCurrentTime } = services;
  const failedAttempt = await withCurrentAttempt(
    firestore,
    jobId,
    (transaction, attempt) => {
      const { file, version } = attempt;
      transaction.update(getCollection(firestore, 'versions').doc(version.id), {
        renderState: 'failed',
        failedAt: getCurrentTime(),
        pageCount: 0,
        renderedPageCount: 0,
        thumbnailKey: null,
      });
      const thumbnailKey = file.latestVersionId ? file.thumbnailKey : null;
      updateFile(
        services,
        transaction,
        file,
        { status: 'failed', thumbnailKey },
        -version.sizeBytes,
      );
      recordChange(firestore, transaction, file);
      enqueueDeletion(services, transaction, {
        type: 'objects',
        prefixes: getDisposablePrefixes(attempt),
      });
      transaction.delete(getCollection(firestore, 'renderJobs').doc(jobId));
    },
  );
  if (failedAttempt) {
    await removeExcessFailedVersions(services, failedAttempt.job.ownerId);
  }
}
