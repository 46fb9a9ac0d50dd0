import type { Rect, Size } from '../geometry/types';

/** As a fraction of the page's long edge: about the height of body text. */
const OUTLINE_MARGIN = 0.009;

type PercentBox = Record<'left' | 'top' | 'width' | 'height', `${number}%`>;

export function doRectsIntersect(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.w &&
    second.x <= first.x + first.w &&
    first.y <= second.y + second.h &&
    second.y <= first.y + first.h
  );
}

/** Expresses `rect` in fractions of `frame`; the inverse of `toScreenRect`. */
export function normalizeRect(rect: Rect, frame: Rect): Rect {
  return {
    x: (rect.x - frame.x) / frame.w,
    y: (rect.y - frame.y) / frame.h,
    w: rect.w / frame.w,
    h: rect.h / frame.h,
  };
}

export function expandRect(rect: Rect, marginX: number, marginY: number): Rect {
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    w: rect.w + 2 * marginX,
    h: rect.h + 2 * marginY,
  };
}

/** `margin` is a fraction of the page's long edge, and is equal on both axes. */
export function expandOnPage(
  rect: Rect,
  { width, height }: Size,
  margin: number,
): Rect {
  const marginPx = margin * Math.max(width, height);
  return expandRect(rect, marginPx / width, marginPx / height);
}

/** Leaves room around a change, so that the outline of a comma does not cross the comma. */
export function getOutlineRect(region: Rect, page: Size): Rect {
  return expandOnPage(region, page, OUTLINE_MARGIN);
}

/** Absolute positioning for a normalized rectangle, valid in CSS and in React Native. */
export function toPercentBox({ x, y, w, h }: Rect): PercentBox {
  return {
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * w}%`,
    height: `${100 * h}%`,
  };
}
