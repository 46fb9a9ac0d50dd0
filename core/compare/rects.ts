import type { Rect } from '../geometry/types';

export const WHOLE_PAGE: Rect = { x: 0, y: 0, w: 1, h: 1 };

export function doRectsIntersect(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.w &&
    second.x <= first.x + first.w &&
    first.y <= second.y + second.h &&
    second.y <= first.y + first.h
  );
}

/** Converts a rectangle that is normalized to `frame` into the frame's own coordinate space. */
export function projectRect(rect: Rect, frame: Rect): Rect {
  'worklet';
  return {
    x: frame.x + rect.x * frame.w,
    y: frame.y + rect.y * frame.h,
    w: rect.w * frame.w,
    h: rect.h * frame.h,
  };
}

/** The inverse of `projectRect`. */
export function normalizeRect(rect: Rect, frame: Rect): Rect {
  return {
    x: (rect.x - frame.x) / frame.w,
    y: (rect.y - frame.y) / frame.h,
    w: rect.w / frame.w,
    h: rect.h / frame.h,
  };
}

export function expandRect(rect: Rect, marginX: number, marginY: number): Rect {
  'worklet';
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    w: rect.w + 2 * marginX,
    h: rect.h + 2 * marginY,
  };
}
