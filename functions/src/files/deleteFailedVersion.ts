import { AppError } from '../../../core/errors';
import type { ParsedInput } from '../../../core/operations';
import type { OwnerCaller } from '../operations/callers';
import type { ApiServices } from '../services';
import { readOwnedVersion } from './ownerRecords';
import { removeUnfinishedVersion } from './removeUnfinishedVersion';

export async function deleteFailedVersion(
  services: ApiServices,
  caller: OwnerCaller,
  { versionId }: ParsedInput<'deleteFailedVersion'>,
): Promise<null> {
  const { firestore } = services;
  await firestore.runTransaction(async transaction => {
    const { file, version } = await readOwnedVersion(
      firestore,
      transaction,
      caller,
      versionId,
    );
    if (version.renderState !== 'failed') {
      throw new AppError(
        'not-found',
        `Version ${versionId} has renderState ${version.renderState}, expected failed`,
      );
    }
    await removeUnfinishedVersion(services, transaction, { file, version });
  });
  return null;
}
