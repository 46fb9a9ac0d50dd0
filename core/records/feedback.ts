import type { LineSegment, Point, Rect } from '../geometry/types';
import type { Locale } from '../i18n/locales';
import type { Authorship, EpochMillis, FileRecord } from './base';

export interface Reviewer extends FileRecord {
  displayName: string;
  /** SHA-256 of the session cookie, never the cookie itself. */
  cookieId: string;
  firstSeenAt: EpochMillis;
}

/** One reviewer's visits to one version. */
export interface VersionView extends FileRecord {
  versionId: string;
  reviewerId: string;
  reviewerName: string;
  openedPageIndexes: number[];
  firstOpenedAt: EpochMillis;
  lastOpenedAt: EpochMillis;
}

/** Coordinates are normalized to 0–1 on the displayed page. */
export type MarkShape =
  | { kind: 'point'; geometry: Point }
  | { kind: 'box'; geometry: Rect }
  | { kind: 'arrow'; geometry: LineSegment }
  | { kind: 'freehand'; geometry: Point[] };

export type MarkKind = MarkShape['kind'];

export type Mark = MarkShape & { pageIndex: number; color: string };

/** Its id equals the `threadId` of its comments. */
export type Annotation = FileRecord &
  Authorship &
  Mark & { versionId: string; createdAt: EpochMillis };

export interface Comment extends FileRecord, Authorship {
  versionId: string;
  /** Id of the comment that started the thread, even if that comment was deleted. */
  threadId: string;
  /** True on exactly one comment per thread, so that threads can be counted. */
  isThreadRoot: boolean;
  /** Null for a thread about the whole file. */
  annotationId: string | null;
  body: string;
  /** A thread is resolved when all its comments are, so a reply reopens it. */
  resolved: boolean;
  /** Lets the sender match this record to its optimistic copy. */
  clientId: string;
  createdAt: EpochMillis;
  editedAt: EpochMillis | null;
}

export type Verdict = 'approved' | 'rejected';
export type DecisionAction = Verdict | 'set-aside';

/** One immutable entry of a version's decision log. */
export interface Decision extends FileRecord, Authorship {
  versionId: string;
  /** 1-based position in the version's log. */
  sequence: number;
  action: DecisionAction;
  note: string | null;
  /** On an owner's entry: the person whose decision was recorded or set aside. */
  subjectName: string | null;
  /** On a `set-aside` entry: the rejection that it cancels. */
  setAsideDecisionId: string | null;
  /** Digest of the version's original. */
  sha256: string;
  /** The sentence that the author confirmed, in `locale`. */
  statement: string;
  locale: Locale;
  openedPageIndexes: number[];
  openThreadIds: string[];
  createdAt: EpochMillis;
}

/** Its id equals the id of the comment or decision that it reports. */
export interface ActivityItem extends FileRecord, Authorship {
  action: 'commented' | 'replied' | DecisionAction;
  fileName: string;
  versionId: string;
  versionNo: number;
  threadId: string | null;
  subjectName: string | null;
  text: string | null;
  createdAt: EpochMillis;
}
