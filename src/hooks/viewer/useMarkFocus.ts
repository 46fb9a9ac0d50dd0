import { useMemo } from 'react';
import { FULL_PAGE_RECT } from '../../../core/geometry/coordinates';
import { getMarkBounds } from '../../../core/geometry/markShapes';
import type { Mark } from '../../../core/records/feedback';
import type { PageFocus } from './usePageFrame';

/** Memoized by value: a record update recreates marks, and must not move the camera. */
export function useMarkFocus(
  mark: Mark | null,
  mode: PageFocus['mode'],
): PageFocus | null {
  const hasMark = mark !== null;
  const { x, y, w, h } = mark ? getMarkBounds(mark) : FULL_PAGE_RECT;
  return useMemo(
    () => (hasMark ? { rect: { x, y, w, h }, mode } : null),
    [hasMark, x, y, w, h, mode],
  );
}
