import { getCollection } from '../database/collections';
import { deleteDocuments } from '../database/deleteDocuments';
import type { ApiServices } from '../services';
import { deleteAuthRecord } from '../signIn/authRecords';

/** Ends the owner's share links and sessions. */
export async function revokeAccess(
  { auth, firestore }: ApiServices,
  ownerId: string,
): Promise<void> {
  await deleteDocuments(
    getCollection(firestore, 'links').where('ownerId', '==', ownerId),
  );
  await deleteAuthRecord(auth, ownerId);
}
