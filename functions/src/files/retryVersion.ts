import { getVersionQuotaRequest } from '../../../core/fileUsage';
import type { ParsedInput } from '../../../core/operations';
import { getCollection } from '../database/collections';
import { recordChange } from '../links/link';
import type { OwnerCaller } from '../operations/callers';
import { enqueueRenderJob } from '../renderJobs/renderJob';
import type { ApiServices } from '../services';
import { consumeUploadLimit } from '../uploads/consumeUploadLimit';
import { assertNotArchived } from './fileChecks';
import { updateFile } from './fileWrites';
import { readOwnedVersion, readUser } from './ownerRecords';
import { assertWithinQuota } from './usage';

/** Does nothing unless the version has failed, so a repeated request starts one job. */
export async function retryVersion(
  services: ApiServices,
  caller: OwnerCaller,
  { versionId }: ParsedInput<'retryVersion'>,
): Promise<null> {
  const { firestore } = services;
  await consumeUploadLimit(services, caller);
  await firestore.runTransaction(async transaction => {
    const user = await readUser(firestore, transaction, caller);
    const { file, version } = await readOwnedVersion(
      firestore,
      transaction,
      caller,
      versionId,
    );
    if (version.renderState !== 'failed') {
      return;
    }
    assertNotArchived(file);
    assertWithinQuota(
      services,
      user,
      getVersionQuotaRequest(file.latestVersionNo, version.sizeBytes),
    );

    transaction.update(getCollection(firestore, 'versions').doc(versionId), {
      renderState: 'processing',
      failedAt: null,
    });
    updateFile(
      services,
      transaction,
      file,
      { status: 'processing' },
      version.sizeBytes,
    );
    recordChange(firestore, transaction, file);
    enqueueRenderJob(services, transaction, version);
  });
  return null;
}
