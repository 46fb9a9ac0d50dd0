import type {
  CollectionReference,
  Firestore,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import type { OwnerCollections } from '../../../core/records/collections';
import type { DeletionJob } from '../deletion/deletionJob';
import type { Change, Link } from '../links/link';
import type { PendingNotification } from '../notifications/pendingNotification';
import type { TaskLease } from '../onDemand/withTaskLease';
import type { RateLimitCounter } from '../rateLimits/consumeRateLimit';
import type { RenderJob } from '../renderJobs/renderJob';
import type { SignInCode } from '../signIn/signInCode';

/** Collections that the security rules hide from every client. */
export interface ServerCollections {
  links: Link;
  changes: Change;
  rateLimits: RateLimitCounter;
  signInCodes: SignInCode;
  renderJobs: RenderJob;
  deletionJobs: DeletionJob;
  notifications: PendingNotification;
  taskLeases: TaskLease;
}

export type Collections = OwnerCollections & ServerCollections;
export type CollectionName = keyof Collections;

/** The type makes this list exhaustive; deletion and the rules tests iterate over it. */
export const COLLECTION_READERS: {
  [Name in CollectionName]: Name extends keyof OwnerCollections
    ? 'owner'
    : 'server';
} = {
  users: 'owner',
  entitlements: 'owner',
  uploads: 'owner',
  files: 'owner',
  versions: 'owner',
  pages: 'owner',
  reviewers: 'owner',
  versionViews: 'owner',
  annotations: 'owner',
  comments: 'owner',
  decisions: 'owner',
  diffResults: 'owner',
  activity: 'owner',
  links: 'server',
  changes: 'server',
  rateLimits: 'server',
  signInCodes: 'server',
  renderJobs: 'server',
  deletionJobs: 'server',
  notifications: 'server',
  taskLeases: 'server',
};

export const COLLECTION_NAMES = Object.keys(
  COLLECTION_READERS,
) as CollectionName[];

export function getCollection<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
): CollectionReference<Collections[Name], Collections[Name]> {
  const collection: unknown = firestore.collection(name);
  return collection as CollectionReference<
    Collections[Name],
    Collections[Name]
  >;
}

export function getRecords<Data>(snapshot: QuerySnapshot<Data>): Data[] {
  return snapshot.docs.map(document => document.data());
}
