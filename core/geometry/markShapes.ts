import simplify from 'simplify-js';
import { MAX_FREEHAND_POINTS } from '../limits';
import type { MarkKind, MarkShape } from '../records/feedback';
import {
  clampToPage,
  getBoundingRect,
  isOnPage,
  toPagePoint,
  toScreenPoint,
} from './coordinates';
import type { Point, Rect } from './types';

/** In screen points. A shorter drag is treated as accidental. */
const MIN_DRAG_LENGTH = 6;
/** In screen points. */
const SIMPLIFY_TOLERANCE = 0.5;
/** Finer than one pixel at the highest tile level. */
const COORDINATE_DECIMALS = 5;

/** The unsimplified shape of a gesture in progress. `pagePoints` must not be empty. */
export function buildPreviewShape(
  kind: MarkKind,
  pagePoints: readonly Point[],
): MarkShape {
  'worklet';
  const start = clampToPage(pagePoints[0]);
  const end = clampToPage(pagePoints[pagePoints.length - 1]);
  switch (kind) {
    case 'point':
      return { kind, geometry: end };
    case 'box':
      return { kind, geometry: getBoundingRect([start, end]) };
    case 'arrow':
      return {
        kind,
        geometry: { x1: start.x, y1: start.y, x2: end.x, y2: end.y },
      };
    case 'freehand':
      return { kind, geometry: pagePoints.map(clampToPage) };
  }
}

export function getMarkBounds(shape: MarkShape): Rect {
  switch (shape.kind) {
    case 'point':
      return getBoundingRect([shape.geometry]);
    case 'box':
      return shape.geometry;
    case 'arrow': {
      const { x1, y1, x2, y2 } = shape.geometry;
      return getBoundingRect([
        { x: x1, y: y1 },
        { x: x2, y: y2 },
      ]);
    }
    case 'freehand':
      return getBoundingRect(shape.geometry);
  }
}

/** The page point of a mark's numbered pin. An arrow's is its tail, to keep its target visible. */
export function getPinAnchor(shape: MarkShape): Point {
  switch (shape.kind) {
    case 'point':
    case 'box':
      return { x: shape.geometry.x, y: shape.geometry.y };
    case 'arrow':
      return { x: shape.geometry.x1, y: shape.geometry.y1 };
    case 'freehand':
      return shape.geometry[0];
  }
}

function roundPoint({ x, y }: Point): Point {
  return {
    x: Number(x.toFixed(COORDINATE_DECIMALS)),
    y: Number(y.toFixed(COORDINATE_DECIMALS)),
  };
}

/** Simplifies in screen space, so a stroke drawn at a high zoom keeps its detail. */
function simplifyStroke(pagePoints: Point[], frame: Rect): Point[] {
  const screenPoints = pagePoints.map(point => toScreenPoint(point, frame));
  let tolerance = SIMPLIFY_TOLERANCE;
  let simplified = simplify(screenPoints, tolerance);
  while (simplified.length > MAX_FREEHAND_POINTS) {
    tolerance *= 2;
    simplified = simplify(screenPoints, tolerance);
  }
  return simplified.map(point =>
    roundPoint(clampToPage(toPagePoint(point, frame))),
  );
}

/** The shape of a finished gesture; null if it missed the page or was too short. */
export function buildMarkShape(
  kind: MarkKind,
  pagePoints: readonly Point[],
  frame: Rect,
): MarkShape | null {
  if (!pagePoints.some(isOnPage)) {
    return null;
  }
  const shape = buildPreviewShape(kind, pagePoints);
  if (shape.kind === 'point') {
    return shape;
  }
  const bounds = getMarkBounds(shape);
  if (Math.hypot(bounds.w * frame.w, bounds.h * frame.h) < MIN_DRAG_LENGTH) {
    return null;
  }
  return shape.kind === 'freehand'
    ? { kind: 'freehand', geometry: simplifyStroke(shape.geometry, frame) }
    : shape;
}
