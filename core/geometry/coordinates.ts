import type { Point, Rect, Size } from './types';

// A page point is normalized to 0–1. A screen point is in density-independent
// pixels from the viewport's origin. A frame is the page's rectangle on screen.

export const FULL_PAGE_RECT: Rect = { x: 0, y: 0, w: 1, h: 1 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The largest size within `maxSize` that has the proportions of `size`. */
export function scaleSizeToFit(size: Size, maxSize: Size): Size {
  'worklet';
  const scale = Math.min(
    maxSize.width / size.width,
    maxSize.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
}

export function toScreenPoint(point: Point, frame: Rect): Point {
  'worklet';
  return { x: frame.x + point.x * frame.w, y: frame.y + point.y * frame.h };
}

export function toScreenRect(rect: Rect, frame: Rect): Rect {
  'worklet';
  const { x, y } = toScreenPoint(rect, frame);
  return { x, y, w: rect.w * frame.w, h: rect.h * frame.h };
}

/** Adjacent rectangles then share an exact pixel edge, so antialiasing leaves no seam. */
export function snapRectToPixels(rect: Rect, pixelRatio: number): Rect {
  'worklet';
  const snapEdge = (edge: number): number =>
    // `fround` makes edges that differ only by a rounding error equal.
    Math.round(Math.fround(edge * pixelRatio)) / pixelRatio;
  const x = snapEdge(rect.x);
  const y = snapEdge(rect.y);
  return {
    x,
    y,
    w: snapEdge(rect.x + rect.w) - x,
    h: snapEdge(rect.y + rect.h) - y,
  };
}

/** The result is outside 0–1 when `point` is outside the page. */
export function toPagePoint(point: Point, frame: Rect): Point {
  'worklet';
  return { x: (point.x - frame.x) / frame.w, y: (point.y - frame.y) / frame.h };
}

export function clampToPage(point: Point): Point {
  'worklet';
  return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
}

export function isOnPage(point: Point): boolean {
  'worklet';
  return point.x >= 0 && point.x <= 1 && point.y >= 0 && point.y <= 1;
}

export function getRectCenter({ x, y, w, h }: Rect): Point {
  'worklet';
  return { x: x + w / 2, y: y + h / 2 };
}

export function getBoundingRect(points: readonly Point[]): Rect {
  'worklet';
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}
