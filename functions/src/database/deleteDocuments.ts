import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Deletes every document that matches `query`, one batch at a time. */
export async function deleteDocuments(query: Query<unknown>): Promise<void> {
  const snapshot = await query.select().limit(BATCH_SIZE).get();
  if (snapshot.empty) {
    return;
  }
  const batch = query.firestore.batch();
  for (const document of snapshot.docs) {
    batch.delete(document.ref);
  }
  await batch.commit();
  if (snapshot.size === BATCH_SIZE) {
    return deleteDocuments(query);
  }
}
