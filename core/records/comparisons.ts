import type { Point, Rect, Size } from '../geometry/types';
import type { FileRecord } from './base';

/** `same` means that no region changed; the page may still have moved or been resized. */
export type PageStatus = 'same' | 'changed' | 'added' | 'removed';

/** PostScript points, or pixels for an image without a print resolution. */
export type LengthUnit = 'pt' | 'px';

/** Translation of the whole artwork; positive is right and down. */
export interface PageShift extends Point {
  unit: LengthUnit;
}

export interface PageResize {
  unit: LengthUnit;
  sizeA: Size;
  sizeB: Size;
  /** Size of the artwork in B relative to A; 1 when only the margins changed, null for unrelated pages. */
  artworkScale: number | null;
}

/** The bounding box of one change. */
export interface ChangeRegion extends Rect {
  /** Horizontal strips that cover the change itself; a changed border leaves its box mostly empty. */
  strips: Rect[];
}

export interface PageDifference {
  status: PageStatus;
  /** Fraction of B's page that the mask covers. */
  changedRatio: number;
  /** Normalized to B's page, in reading order. */
  regions: ChangeRegion[];
  shift: PageShift | null;
  resize: PageResize | null;
  /** A's page in B's normalized coordinates, once the artwork is aligned. */
  boundsOfA: Rect;
}

/** The part of a DiffResult that a share link exposes. */
export interface PageComparison extends PageDifference {
  pageIndex: number;
  /** A tinted, transparent PNG that covers B's page; null unless `changed`. */
  maskKey: string | null;
}

export interface DiffResult extends FileRecord, PageComparison {
  versionAId: string;
  versionBId: string;
}
