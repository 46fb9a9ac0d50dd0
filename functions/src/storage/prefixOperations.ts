import { forEachConcurrently } from '../concurrency';
import type { ObjectInfo, ObjectStore } from './objectStore';

const BATCH_SIZE = 1000;

/** Holds one batch of the listing in memory at a time. */
export async function forEachObject(
  objectStore: ObjectStore,
  prefix: string,
  processObject: (object: ObjectInfo) => Promise<void>,
): Promise<void> {
  let batch: ObjectInfo[] = [];
  for await (const object of objectStore.listObjects(prefix)) {
    batch.push(object);
    if (batch.length === BATCH_SIZE) {
      await forEachConcurrently(batch, processObject);
      batch = [];
    }
  }
  await forEachConcurrently(batch, processObject);
}

export function deleteObjects(
  objectStore: ObjectStore,
  prefix: string,
): Promise<void> {
  return forEachObject(objectStore, prefix, ({ key }) =>
    objectStore.deleteObject(key),
  );
}
