import { toPagePoint } from '../../../core/geometry/coordinates';
import type { Point } from '../../../core/geometry/types';
import { listenForPointers, type DragHandler } from '../zoom/pointerGestures';
import type { Viewport } from '../zoom/Viewport';
import type { StrokeRecorder } from './strokeRecorder';

export function listenForPointerDrawing(
  viewport: Viewport,
  recorder: StrokeRecorder,
  signal: AbortSignal,
): void {
  const addScreenPoint = (point: Point): void =>
    recorder.addPoint(toPagePoint(point, viewport.getFrame()));
  const dragHandler: DragHandler = {
    onStart: addScreenPoint,
    onMove: addScreenPoint,
    onEnd: () => recorder.finishStroke(),
    onCancel: () => recorder.cancelStroke(),
  };
  listenForPointers(viewport, dragHandler, signal);

  // The mouse events emulated after a tap would take the focus from the composer.
  viewport.element.addEventListener(
    'touchend',
    event => event.cancelable && event.preventDefault(),
    { signal },
  );
}
