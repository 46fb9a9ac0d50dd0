import { FULL_PAGE_RECT } from '../../core/geometry/coordinates';
import type { Rect } from '../../core/geometry/types';
import type { PageComparison } from '../../core/records/comparisons';

/** A page whose changes fill each of `changedRects`. */
export function buildComparison(
  changedRects: Rect[] = [],
  overrides: Partial<PageComparison> = {},
): PageComparison {
  const isChanged = changedRects.length > 0;
  return {
    pageIndex: 0,
    status: isChanged ? 'changed' : 'same',
    changedRatio: changedRects.reduce((sum, { w, h }) => sum + w * h, 0),
    regions: changedRects.map(rect => ({ ...rect, strips: [rect] })),
    shift: null,
    resize: null,
    boundsOfA: FULL_PAGE_RECT,
    maskKey: isChanged ? 'masks/0.png' : null,
    ...overrides,
  };
}

export function indexByPage(...comparisons: PageComparison[]) {
  return new Map(
    comparisons.map((comparison, pageIndex) => [
      pageIndex,
      { ...comparison, pageIndex },
    ]),
  );
}
