import { forEachConcurrently } from '../concurrency';
import { getCollection, getRecords } from '../database/collections';
import type { ApiServices } from '../services';
import { sendFileNotifications } from './sendFileNotifications';

const MAX_NOTIFICATIONS_PER_RUN = 5000;

/** The interval of the scheduled sweep is the batching window. */
export async function sendDueNotifications(
  services: ApiServices,
): Promise<void> {
  const snapshot = await getCollection(services.firestore, 'notifications')
    .orderBy('createdAt', 'desc')
    .limit(MAX_NOTIFICATIONS_PER_RUN)
    .get();
  const filesById = new Map(
    getRecords(snapshot).map(pending => [pending.fileId, pending]),
  );
  await forEachConcurrently([...filesById.values()], file =>
    sendFileNotifications(services, file),
  );
}
