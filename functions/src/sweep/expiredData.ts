import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../core/limits';
import { forEachConcurrently } from '../concurrency';
import { getCollection } from '../database/collections';
import { deleteDocuments } from '../database/deleteDocuments';
import type { BaseServices } from '../services';
import { EXPORTS_PREFIX } from '../storage/objectKeys';
import { forEachObject } from '../storage/prefixOperations';

const CHANGE_TTL_MS = DAY_MS;
const EXPORT_TTL_MS = DAY_MS;

const EXPIRING_COLLECTIONS = [
  'uploads',
  'rateLimits',
  'signInCodes',
  'taskLeases',
] as const;

export function deleteExpiredRecords({
  firestore,
  getCurrentTime,
}: BaseServices): Promise<void> {
  return forEachConcurrently(EXPIRING_COLLECTIONS, name =>
    deleteDocuments(
      getCollection(firestore, name).where('expiresAt', '<=', getCurrentTime()),
    ),
  );
}

export function deleteExpiredChanges({
  firestore,
  getCurrentTime,
}: BaseServices): Promise<void> {
  const cutoff = Timestamp.fromMillis(getCurrentTime() - CHANGE_TTL_MS);
  return deleteDocuments(
    getCollection(firestore, 'changes').where('recordedAt', '<=', cutoff),
  );
}

export function deleteExpiredExports({
  objectStore,
  getCurrentTime,
}: BaseServices): Promise<void> {
  return forEachObject(
    objectStore,
    EXPORTS_PREFIX,
    async ({ key, modifiedAt }) => {
      if (modifiedAt + EXPORT_TTL_MS <= getCurrentTime()) {
        await objectStore.deleteObject(key);
      }
    },
  );
}
