import { getCollection } from '../database/collections';
import type { BaseServices } from '../services';
import { STAGING_PREFIX } from '../storage/objectKeys';
import { getAttemptPrefixes } from './attemptPrefixes';
import { updateCurrentAttempt, type Attempt } from './renderJob';

/**
 * Moves the upload to a key that no upload URL covers, because a signed PUT can
 * be replayed with other bytes. Returns that key.
 */
export async function moveOriginalFromStaging(
  { firestore, objectStore }: BaseServices,
  attempt: Attempt,
): Promise<string> {
  const { job, version } = attempt;
  if (!version.originalKey.startsWith(STAGING_PREFIX)) {
    return version.originalKey;
  }
  const originalKey = `${getAttemptPrefixes(attempt).original}original`;
  await objectStore.copyObject(version.originalKey, originalKey);
  await updateCurrentAttempt(firestore, job.id, transaction => {
    transaction.update(getCollection(firestore, 'versions').doc(version.id), {
      originalKey,
    });
  });
  await objectStore.deleteObject(version.originalKey);
  return originalKey;
}
