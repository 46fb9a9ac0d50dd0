import { memoize } from 'es-toolkit';
import {
  toScreenPoint,
  toScreenRect,
} from '../../../core/geometry/coordinates';
import {
  getArrowheadPath,
  getStrokePath,
  MARK_STROKE_WIDTH,
  PIN_SIZE,
} from '../../../core/geometry/markPaths';
import { getMarkBounds, getPinAnchor } from '../../../core/geometry/markShapes';
import type { Rect, Size } from '../../../core/geometry/types';
import { colors } from '../../../core/theme';
import type { MarkedThread } from '../../../core/threads/threads';
import type { ViewportState } from '../zoom/Viewport';

// These values match marks.css.
const PIN_BORDER_WIDTH = 2;
const PIN_FONT = '700 13px system-ui';
const RESOLVED_OPACITY = 0.4;

const getPinSprite = memoize((color: string): HTMLCanvasElement => {
  const sprite = document.createElement('canvas');
  sprite.width = sprite.height = PIN_SIZE * devicePixelRatio;
  const context = sprite.getContext('2d')!;
  const inset = PIN_BORDER_WIDTH / 2;
  const size = PIN_SIZE - PIN_BORDER_WIDTH;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.roundRect(inset, inset, size, size, [
    size / 2,
    size / 2,
    size / 2,
    0,
  ]);
  context.fillStyle = color;
  context.fill();
  context.lineWidth = PIN_BORDER_WIDTH;
  context.strokeStyle = colors.paper;
  context.stroke();
  return sprite;
});

function isNearViewport(
  { x, y, w, h }: Rect,
  { width, height }: Size,
): boolean {
  return (
    x < width + PIN_SIZE &&
    y < height + PIN_SIZE &&
    x + w > -PIN_SIZE &&
    y + h > -PIN_SIZE
  );
}

/** A thread with the geometry that stays the same from frame to frame. */
interface PreparedMark extends MarkedThread {
  bounds: Rect;
  /** In pixels of the page's base image. */
  strokePath: Path2D;
}

export function prepareMarks(
  threads: MarkedThread[],
  page: Size,
): PreparedMark[] {
  const pageRect = { x: 0, y: 0, w: page.width, h: page.height };
  return threads.map(thread => ({
    ...thread,
    bounds: getMarkBounds(thread.mark),
    strokePath: new Path2D(getStrokePath(thread.mark, pageRect)),
  }));
}

function drawStroke(
  context: CanvasRenderingContext2D,
  { mark, isResolved, strokePath }: PreparedMark,
  page: Size,
  frame: Rect,
): void {
  context.save();
  context.globalAlpha = isResolved ? RESOLVED_OPACITY : 1;
  context.strokeStyle = mark.color;
  if (mark.kind === 'box') {
    // Rasterizes much faster than the equivalent path.
    const { x, y, w, h } = toScreenRect(mark.geometry, frame);
    context.strokeRect(x, y, w, h);
  } else if (mark.kind !== 'point') {
    const scale = frame.w / page.width;
    context.lineJoin = 'bevel';
    context.stroke(new Path2D(getArrowheadPath(mark, frame)));
    context.transform(scale, 0, 0, scale, frame.x, frame.y);
    context.lineWidth = MARK_STROKE_WIDTH / scale;
    context.stroke(strokePath);
  }
  context.restore();
}

function drawPin(
  context: CanvasRenderingContext2D,
  { mark, number, isResolved }: MarkedThread,
  frame: Rect,
): void {
  const anchor = toScreenPoint(getPinAnchor(mark), frame);
  const left = Math.round(anchor.x);
  const top = Math.round(anchor.y) - PIN_SIZE;
  const sprite = getPinSprite(isResolved ? colors.textOnRaised : mark.color);
  context.drawImage(sprite, left, top, PIN_SIZE, PIN_SIZE);
  context.fillText(String(number), left + PIN_SIZE / 2, top + PIN_SIZE / 2);
}

export function drawMarks(
  context: CanvasRenderingContext2D,
  marks: PreparedMark[],
  page: Size,
  { frame, size }: ViewportState,
): void {
  context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
  context.clearRect(0, 0, size.width, size.height);
  context.lineWidth = MARK_STROKE_WIDTH;
  context.fillStyle = colors.background;
  context.font = PIN_FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';

  const visibleMarks = marks.filter(({ bounds }) =>
    isNearViewport(toScreenRect(bounds, frame), size),
  );
  visibleMarks.forEach(mark => drawStroke(context, mark, page, frame));
  visibleMarks.forEach(mark => drawPin(context, mark, frame));
}
