import type {
  CollectionName,
  Collections,
} from '../../functions/src/database/collections';
import type { ApiServices } from '../../functions/src/services';
import type { ObjectInfo } from '../../functions/src/storage/objectStore';

export interface StoredDocument {
  collection: string;
  id: string;
  data: Record<string, unknown>;
}

/** Everything in one project's Firestore, object store and Auth. */
export interface DataSnapshot {
  documents: StoredDocument[];
  objects: ObjectInfo[];
  authRecords: { uid: string; email?: string }[];
}

/** Asks Firestore for its collections, so it also finds one that the code does not list. */
export async function takeSnapshot({
  auth,
  firestore,
  objectStore,
}: ApiServices): Promise<DataSnapshot> {
  const collections = await firestore.listCollections();
  const results = await Promise.all(
    collections.map(collection => collection.get()),
  );
  const objects: ObjectInfo[] = [];
  for await (const object of objectStore.listObjects('')) {
    objects.push(object);
  }
  const { users } = await auth.listUsers();
  return {
    documents: results
      .flatMap(result => result.docs)
      .map(document => ({
        collection: document.ref.parent.id,
        id: document.id,
        data: document.data(),
      })),
    objects,
    authRecords: users.map(({ uid, email }) => ({ uid, email })),
  };
}

export function selectRecords<Name extends CollectionName>(
  snapshot: DataSnapshot,
  name: Name,
): Collections[Name][] {
  return snapshot.documents
    .filter(document => document.collection === name)
    .map(document => document.data as unknown as Collections[Name]);
}
