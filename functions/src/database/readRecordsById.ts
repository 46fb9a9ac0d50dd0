import type {
  CollectionReference,
  DocumentData,
} from 'firebase-admin/firestore';

export interface RecordLookup<Data> {
  records: Data[];
  missingIds: string[];
}

export async function readRecordsById<Data extends DocumentData>(
  collection: CollectionReference<Data, Data>,
  ids: string[],
): Promise<RecordLookup<Data>> {
  const references = [...new Set(ids)].map(id => collection.doc(id));
  const snapshots =
    references.length > 0
      ? await collection.firestore.getAll(...references)
      : [];
  return {
    records: snapshots
      .filter(snapshot => snapshot.exists)
      .map(snapshot => snapshot.data() as Data),
    missingIds: snapshots
      .filter(snapshot => !snapshot.exists)
      .map(snapshot => snapshot.id),
  };
}
