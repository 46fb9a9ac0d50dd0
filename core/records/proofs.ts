import type { RefusalCode } from '../errors';
import type { AuthorType, EpochMillis, FileRecord, OwnedRecord } from './base';
import type { PhysicalSize, PrintFacts } from './printFacts';

export type ImageKind = 'jpeg' | 'png' | 'webp' | 'tiff';
export type OfficeKind = 'docx' | 'xlsx' | 'pptx';
export type FileKind = ImageKind | OfficeKind | 'pdf' | 'ai';

export type FileState = 'active' | 'archived';
export type RenderState = 'processing' | 'ready' | 'failed';
export type DecisionStatus = 'pending' | 'approved' | 'rejected';
export type FileStatus = DecisionStatus | 'processing' | 'failed';

export interface ProofFile extends OwnedRecord {
  name: string;
  state: FileState;
  shareToken: string;
  /** Number of the newest ready version; 0 until the first one is ready. */
  latestVersionNo: number;
  latestVersionId: string | null;
  /** The version that is processing or failed. A file has at most one. */
  unfinishedVersionId: string | null;
  /** The unfinished version's render state, else the latest version's decision. */
  status: FileStatus;
  thumbnailKey: string | null;
  /** Word prefixes of `name`, for an array-contains query. */
  searchTerms: string[];
  createdAt: EpochMillis;
  updatedAt: EpochMillis;
}

/** Derived from the decision log. */
export interface DecisionSummary {
  decision: DecisionStatus;
  decidedBy: string | null;
  /** `owner` when the owner recorded a decision received elsewhere. */
  decidedByType: AuthorType | null;
  decidedAt: EpochMillis | null;
  decisionNote: string | null;
  /** Length of the log. Comments are immutable once it is above zero. */
  decisionCount: number;
}

export interface Version extends FileRecord, DecisionSummary {
  number: number;
  uploadId: string;
  /** The staging key until a render job has copied the upload. */
  originalKey: string;
  originalName: string;
  /** Lowercase hex digest of the original; null until ready. */
  sha256: string | null;
  /** Detected from the bytes; null until ready. */
  kind: FileKind | null;
  mime: string;
  sizeBytes: number;
  /** The PDF that an Office original was converted to. */
  convertedPdfKey: string | null;
  renderState: RenderState;
  /** Null unless `renderState` is `failed`. */
  failedAt: EpochMillis | null;
  /** 0 until the renderer has opened the file. */
  pageCount: number;
  renderedPageCount: number;
  /** First page, set as soon as it is rendered. */
  thumbnailKey: string | null;
  createdAt: EpochMillis;
}

export interface PageDimensions {
  /** Pixel size of the base image. */
  width: number;
  height: number;
  /** Pixel size at the highest tile level. */
  detailWidth: number;
  detailHeight: number;
  /** Null for an image without a print resolution. */
  physicalSize: PhysicalSize | null;
}

export interface Page extends FileRecord, PageDimensions {
  versionId: string;
  index: number;
  imageKey: string;
  thumbnailKey: string;
  hasTransparency: boolean;
  printFacts: PrintFacts;
}

/**
 * A quota reservation. A completed one makes repeated requests idempotent; a
 * refused one is the owner's notice, until dismissed.
 */
export interface Upload extends OwnedRecord {
  state: 'reserved' | 'completed' | 'refused';
  /** The file that the upload creates or adds a version to. */
  targetFileId: string;
  targetVersionId: string;
  createsFile: boolean;
  fileName: string;
  originalName: string;
  sizeBytes: number;
  refusalCode: RefusalCode | null;
  createdAt: EpochMillis;
  expiresAt: EpochMillis;
}
