import type { Firestore } from 'firebase-admin/firestore';
import { forEachConcurrently } from '../concurrency';
import { COLLECTION_NAMES, getCollection } from '../database/collections';
import { deleteDocuments } from '../database/deleteDocuments';
import type { ApiServices } from '../services';
import {
  EXPORTS_PREFIX,
  getAccountPrefix,
  getFilePrefix,
  getStagingPrefix,
} from '../storage/objectKeys';
import type { ObjectStore } from '../storage/objectStore';
import { deleteObjects } from '../storage/prefixOperations';
import type { DeletionTarget } from './deletionJob';
import { revokeAccess } from './revokeAccess';

function deleteRecords(
  firestore: Firestore,
  field: 'ownerId' | 'fileId',
  id: string,
): Promise<void> {
  return forEachConcurrently(COLLECTION_NAMES, name =>
    deleteDocuments(getCollection(firestore, name).where(field, '==', id)),
  );
}

async function deleteObjectsAndExports(
  objectStore: ObjectStore,
  prefix: string,
): Promise<void> {
  await deleteObjects(objectStore, prefix);
  await deleteObjects(objectStore, EXPORTS_PREFIX + prefix);
}

async function deleteTarget(
  services: ApiServices,
  target: DeletionTarget,
): Promise<void> {
  const { firestore, objectStore } = services;
  switch (target.type) {
    case 'account':
      await revokeAccess(services, target.ownerId);
      await deleteRecords(firestore, 'ownerId', target.ownerId);
      await deleteObjects(objectStore, getStagingPrefix(target.ownerId));
      await deleteObjectsAndExports(
        objectStore,
        getAccountPrefix(target.ownerId),
      );
      break;
    case 'file':
      await deleteRecords(firestore, 'fileId', target.fileId);
      await deleteObjectsAndExports(
        objectStore,
        getFilePrefix(target.ownerId, target.fileId),
      );
      break;
    case 'objects':
      await forEachConcurrently(target.prefixes, prefix =>
        deleteObjects(objectStore, prefix),
      );
      break;
  }
}

/** Idempotent. The job is removed only by a complete pass that started after `finalPassAt`. */
export async function runDeletionJob(
  services: ApiServices,
  jobId: string,
): Promise<void> {
  const reference = getCollection(services.firestore, 'deletionJobs').doc(
    jobId,
  );
  const job = (await reference.get()).data();
  if (!job) {
    return;
  }
  const isFinalPass = services.getCurrentTime() >= job.finalPassAt;
  await deleteTarget(services, job.target);
  if (isFinalPass) {
    await reference.delete();
  }
}
