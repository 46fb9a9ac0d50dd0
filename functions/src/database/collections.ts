import type {
  CollectionReference,
  Firestore,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import type { OwnerCollections } from '../../../core/records/collections';
import type { Change, Link } from '../links/link';
import type { RateLimitCounter } from '../rateLimits/consumeRateLimit';

/** Collections that the security rules hide from every client. */
export interface ServerCollections {
  links: Link;
  changes: Change;
  rateLimits: RateLimitCounter;
}

export type Collections = OwnerCollections & ServerCollections;
export type CollectionName = keyof Collections;

export function getCollection<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
): CollectionReference<Collections[Name], Collections[Name]> {
  return firestore.collection(name) as CollectionReference<
    Collections[Name],
    Collections[Name]
  >;
}

export function getRecords<Data>(snapshot: QuerySnapshot<Data>): Data[] {
  return snapshot.docs.map(document => document.data());
}
