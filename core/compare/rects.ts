import type { Rect } from '../geometry/types';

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

/** Absolute positioning for a normalized rectangle, valid in CSS and in React Native. */
export function toPercentBox({ x, y, w, h }: Rect): PercentBox {
  return {
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * w}%`,
    height: `${100 * h}%`,
  };
}
