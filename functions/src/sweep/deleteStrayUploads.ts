import { posix } from 'node:path';
import { getCollection } from '../database/collections';
import type { BaseServices } from '../services';
import { STAGING_PREFIX } from '../storage/objectKeys';
import { forEachObject } from '../storage/prefixOperations';

async function isStagedObjectInUse(
  { firestore, getCurrentTime }: BaseServices,
  key: string,
): Promise<boolean> {
  // The upload is read first: completion creates the version as it ends the reservation.
  const uploads = getCollection(firestore, 'uploads');
  const upload = (await uploads.doc(posix.basename(key)).get()).data();
  if (upload?.state === 'reserved' && upload.expiresAt > getCurrentTime()) {
    return true;
  }
  const versions = await getCollection(firestore, 'versions')
    .where('originalKey', '==', key)
    .limit(1)
    .get();
  return !versions.empty;
}

/** Deletes abandoned, canceled and replayed uploads. Lists only the staging prefix. */
export function deleteStrayUploads(services: BaseServices): Promise<void> {
  return forEachObject(
    services.objectStore,
    STAGING_PREFIX,
    async ({ key }) => {
      if (!(await isStagedObjectInUse(services, key))) {
        await services.objectStore.deleteObject(key);
      }
    },
  );
}
