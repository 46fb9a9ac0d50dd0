import {
  getWheelZoomFactor,
  panCamera,
  pinchCamera,
  zoomCamera,
} from '../../../core/geometry/cameraGestures';
import type { Point } from '../../../core/geometry/types';
import type { Viewport } from './Viewport';

/** A pointer that moves less than this many pixels has tapped. */
const DRAG_THRESHOLD = 6;
const PRIMARY_BUTTON = 0;

/** Receives a single-pointer gesture, in pixels from the viewport's origin. */
export interface DragHandler {
  onStart(point: Point, event: PointerEvent): void;
  onMove(point: Point, event: PointerEvent): void;
  onEnd(point: Point, event: PointerEvent, isTap: boolean): void;
  /** A second pointer arrived, or the browser took over. */
  onCancel?(): void;
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function measurePinch([a, b = a]: Point[]): { focal: Point; span: number } {
  return {
    focal: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    span: Math.max(1, getDistance(a, b)),
  };
}

/** One pointer goes to `dragHandler`; two pointers always pan and zoom. */
export function listenForPointers(
  viewport: Viewport,
  dragHandler: DragHandler,
  signal: AbortSignal,
): void {
  const pointsById = new Map<number, Point>();
  /** Null from a second pointer's arrival until all have lifted. */
  let drag: { start: Point; isTap: boolean } | null = null;

  function cancelDrag(): void {
    drag = null;
    dragHandler.onCancel?.();
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.button !== PRIMARY_BUTTON) {
      return;
    }
    const point = viewport.getEventPoint(event);
    pointsById.set(event.pointerId, point);
    if (pointsById.size > 1) {
      cancelDrag();
      return;
    }
    drag = { start: point, isTap: true };
    dragHandler.onStart(point, event);
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!pointsById.has(event.pointerId)) {
      return;
    }
    const point = viewport.getEventPoint(event);
    const previous = measurePinch([...pointsById.values()]);
    pointsById.set(event.pointerId, point);
    if (!drag) {
      const { focal, span } = measurePinch([...pointsById.values()]);
      viewport.moveCamera((camera, layout) =>
        pinchCamera(
          camera,
          layout,
          previous.focal,
          focal,
          span / previous.span,
        ),
      );
      return;
    }
    if (drag.isTap && getDistance(drag.start, point) > DRAG_THRESHOLD) {
      drag.isTap = false;
      // Capturing retargets the click, so a drag that began on a pin does not open it.
      viewport.element.setPointerCapture(event.pointerId);
    }
    dragHandler.onMove(point, event);
  }

  function handlePointerUp(event: PointerEvent): void {
    if (pointsById.delete(event.pointerId) && drag) {
      dragHandler.onEnd(viewport.getEventPoint(event), event, drag.isTap);
    }
  }

  function handlePointerCancel(event: PointerEvent): void {
    if (pointsById.delete(event.pointerId)) {
      cancelDrag();
    }
  }

  const options = { signal };
  viewport.element.addEventListener('pointerdown', handlePointerDown, options);
  window.addEventListener('pointermove', handlePointerMove, options);
  window.addEventListener('pointerup', handlePointerUp, options);
  window.addEventListener('pointercancel', handlePointerCancel, options);
}

export function listenForWheel(viewport: Viewport, signal: AbortSignal): void {
  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    const { deltaX, deltaY } = event;
    const focal = viewport.getEventPoint(event);
    viewport.moveCamera((camera, layout) =>
      Math.abs(deltaX) > Math.abs(deltaY)
        ? panCamera(camera, layout, { x: -deltaX, y: 0 })
        : zoomCamera(camera, layout, focal, getWheelZoomFactor(deltaY)),
    );
  }

  viewport.element.addEventListener('wheel', handleWheel, {
    passive: false,
    signal,
  });
}
