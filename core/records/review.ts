import type { Comment, Decision, Mark } from './feedback';
import type { DecisionSummary, Page, Version } from './proofs';

// The subset of each record that a share link exposes. The owner's full records
// are assignable to these types, so shared logic is written against them.

/** Replaces the owner's user id in `authorId`. */
export const PUBLIC_OWNER_ID = 'owner';

export type ReviewVersion = DecisionSummary &
  Pick<Version, 'id' | 'number' | 'kind' | 'pageCount' | 'createdAt'>;
export type ReviewPage = Omit<Page, 'ownerId' | 'fileId' | 'printFacts'>;
export type ReviewAnnotation = Mark & { id: string; versionId: string };
export type ReviewComment = Omit<
  Comment,
  'ownerId' | 'fileId' | 'isThreadRoot'
>;
export type ReviewDecision = Omit<
  Decision,
  | 'ownerId'
  | 'fileId'
  | 'sha256'
  | 'statement'
  | 'locale'
  | 'openedPageIndexes'
  | 'openThreadIds'
>;

export interface ReviewFile {
  name: string;
  /** The owner's display name; empty when unset. */
  senderName: string;
  latestVersionId: string | null;
  /** A new version is being rendered, which pauses decisions. */
  isProcessing: boolean;
}

export interface ReviewerIdentity {
  id: string;
  displayName: string;
}

/** Records of the file's ready versions. */
export interface ReviewRecords {
  versions: ReviewVersion[];
  pages: ReviewPage[];
  annotations: ReviewAnnotation[];
  comments: ReviewComment[];
  decisions: ReviewDecision[];
}

/** `pages`, `annotations` and `comments` cover the latest version only. */
export interface ReviewSnapshot extends ReviewRecords {
  cursor: string;
  file: ReviewFile;
  /** Null until this browser has given a name on this link. */
  reviewer: ReviewerIdentity | null;
  /** The name that this browser gave on another link, if any. */
  suggestedName: string | null;
  /** Pages of the latest version that this reviewer has opened. */
  openedPageIndexes: number[];
}

/** Merge by id: a record may be delivered more than once. */
export interface ReviewChanges extends ReviewRecords {
  cursor: string;
  file: ReviewFile;
  deletedAnnotationIds: string[];
  deletedCommentIds: string[];
}

export type ReviewVersionContent = Pick<
  ReviewRecords,
  'pages' | 'annotations' | 'comments'
>;
