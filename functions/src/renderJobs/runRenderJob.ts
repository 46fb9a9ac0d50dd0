import { isRefusalCode } from '../../../core/errors';
import type { Version } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { reportError } from '../operations/reportError';
import type { BaseServices, RenderingServices } from '../services';
import { getVersionPrefix } from '../storage/objectKeys';
import { deleteObjects } from '../storage/prefixOperations';
import { failVersion } from './failVersion';
import { publishVersion } from './publishVersion';
import { refuseVersion } from './refuseVersion';
import { claimRenderJob } from './renderJob';
import { renderVersion } from './renderVersion';

/** Deletes pages that were stored after a deletion job's first pass. */
async function deleteOrphanedOutput(
  { firestore, objectStore }: BaseServices,
  version: Version,
): Promise<void> {
  const snapshot = await getCollection(firestore, 'versions')
    .doc(version.id)
    .get();
  if (!snapshot.exists) {
    await deleteObjects(objectStore, getVersionPrefix(version));
  }
}

/** Idempotent. If the process dies, the sweep fails the version when the lease expires. */
export async function runRenderJob(
  services: RenderingServices,
  jobId: string,
): Promise<void> {
  const attempt = await claimRenderJob(services, jobId);
  if (!attempt) {
    return;
  }
  try {
    const result = await renderVersion(services, attempt);
    await publishVersion(services, jobId, result);
  } catch (error) {
    const code = reportError(error);
    if (isRefusalCode(code)) {
      await refuseVersion(services, jobId, code);
    } else {
      await failVersion(services, jobId);
    }
    await deleteOrphanedOutput(services, attempt.version);
  }
}
