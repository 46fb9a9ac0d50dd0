import type { Firestore } from 'firebase-admin/firestore';
import type { ReviewFile } from '../../../core/records/review';
import { getCollection } from '../database/collections';
import { requireFile } from '../operations/access';
import type { LinkCaller } from '../operations/callers';

export async function readReviewFile(
  firestore: Firestore,
  caller: LinkCaller,
): Promise<ReviewFile> {
  const [fileSnapshot, ownerSnapshot] = await Promise.all([
    getCollection(firestore, 'files').doc(caller.fileId).get(),
    getCollection(firestore, 'users').doc(caller.ownerId).get(),
  ]);
  const file = requireFile(caller, fileSnapshot);
  return {
    name: file.name,
    senderName: ownerSnapshot.data()?.displayName ?? '',
    latestVersionId: file.latestVersionId,
    isProcessing: file.status === 'processing',
  };
}
