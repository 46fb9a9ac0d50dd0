import type { MarkShape } from '../records/feedback';
import { toScreenPoint } from './coordinates';
import type { Point, Rect } from './types';

// Sizes are in screen points, at every zoom.
export const MARK_STROKE_WIDTH = 3;
/** A dark outline under each stroke keeps it visible on artwork of the same color. */
export const MARK_OUTLINE_WIDTH = 5;
export const MARK_OUTLINE_COLOR = 'rgba(0, 0, 0, 0.45)';
export const PIN_SIZE = 26;

const ARROWHEAD_LENGTH = 14;
const ARROWHEAD_ANGLE = Math.PI / 6;

function formatPolyline(points: readonly Point[]): string {
  'worklet';
  const pairs = points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return `M${pairs.join('L')}`;
}

/** SVG path data for a page drawn in `frame`, without the arrowhead. Empty for a point. */
export function getStrokePath(shape: MarkShape, frame: Rect): string {
  'worklet';
  const formatPagePoints = (points: readonly Point[]): string =>
    formatPolyline(points.map(point => toScreenPoint(point, frame)));

  switch (shape.kind) {
    case 'point':
      return '';
    case 'box': {
      const { x, y, w, h } = shape.geometry;
      const corners = [
        { x, y },
        { x: x + w, y },
        { x: x + w, y: y + h },
        { x, y: y + h },
      ];
      return `${formatPagePoints(corners)}Z`;
    }
    case 'arrow': {
      const { x1, y1, x2, y2 } = shape.geometry;
      return formatPagePoints([
        { x: x1, y: y1 },
        { x: x2, y: y2 },
      ]);
    }
    case 'freehand':
      return formatPagePoints(shape.geometry);
  }
}

/** Has a constant size in the units of `frame`. Empty unless `shape` is an arrow. */
export function getArrowheadPath(shape: MarkShape, frame: Rect): string {
  'worklet';
  if (shape.kind !== 'arrow') {
    return '';
  }
  const { x1, y1, x2, y2 } = shape.geometry;
  const tip = toScreenPoint({ x: x2, y: y2 }, frame);
  const direction = Math.atan2((y2 - y1) * frame.h, (x2 - x1) * frame.w);
  const getCorner = (angle: number): Point => ({
    x: tip.x - ARROWHEAD_LENGTH * Math.cos(angle),
    y: tip.y - ARROWHEAD_LENGTH * Math.sin(angle),
  });
  return formatPolyline([
    getCorner(direction - ARROWHEAD_ANGLE),
    tip,
    getCorner(direction + ARROWHEAD_ANGLE),
  ]);
}

export function getMarkPath(shape: MarkShape, frame: Rect): string {
  'worklet';
  return getStrokePath(shape, frame) + getArrowheadPath(shape, frame);
}
