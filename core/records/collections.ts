import type { Entitlement, User } from './accounts';
import type { DiffResult } from './comparisons';
import type {
  ActivityItem,
  Annotation,
  Comment,
  Decision,
  Reviewer,
  VersionView,
} from './feedback';
import type { Page, ProofFile, Upload, Version } from './proofs';

/** Top-level Firestore collections that an owner may read, filtered by `ownerId`. */
export interface OwnerCollections {
  users: User;
  entitlements: Entitlement;
  uploads: Upload;
  files: ProofFile;
  versions: Version;
  pages: Page;
  reviewers: Reviewer;
  versionViews: VersionView;
  annotations: Annotation;
  comments: Comment;
  decisions: Decision;
  diffResults: DiffResult;
  activity: ActivityItem;
}

export type OwnerCollectionName = keyof OwnerCollections;
