import { FULL_PAGE_RECT } from '../geometry/coordinates';
import type { Rect } from '../geometry/types';
import type { PageComparison } from '../records/comparisons';
import type { Comparisons } from './comparisonQuery';
import { getDisplayStatus } from './displayStatus';

export interface ComparePosition {
  pageIndex: number;
  /** Null while the whole page is shown. */
  regionIndex: number | null;
  /** A new object for every position, since a page zooms whenever its identity changes. */
  focusRect: Rect;
}

export function createPagePosition(pageIndex: number): ComparePosition {
  return { pageIndex, regionIndex: null, focusRect: { ...FULL_PAGE_RECT } };
}

function listPageChanges(comparison: PageComparison): ComparePosition[] {
  const { pageIndex, regions } = comparison;
  if (regions.length > 0) {
    return regions.map(({ strips, ...focusRect }, regionIndex) => ({
      pageIndex,
      regionIndex,
      focusRect,
    }));
  }
  return getDisplayStatus(comparison) === 'same'
    ? []
    : [createPagePosition(pageIndex)];
}

function comparePositions(
  first: ComparePosition,
  second: ComparePosition,
): number {
  return (
    first.pageIndex - second.pageIndex ||
    (first.regionIndex ?? -1) - (second.regionIndex ?? -1)
  );
}

/** Crosses pages and wraps around; null when no compared page differs. */
export function findAdjacentChange(
  comparisons: Comparisons,
  position: ComparePosition,
  direction: 1 | -1,
): ComparePosition | null {
  const changes = [...comparisons.values()]
    .flatMap(listPageChanges)
    .sort((first, second) => direction * comparePositions(first, second));
  return (
    changes.find(
      change => direction * comparePositions(change, position) > 0,
    ) ??
    changes[0] ??
    null
  );
}
