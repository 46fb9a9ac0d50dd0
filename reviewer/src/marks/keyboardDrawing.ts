import { clampToPage, toPagePoint } from '../../../core/geometry/coordinates';
import type { Point } from '../../../core/geometry/types';
import { ARROW_KEY_DIRECTIONS } from '../zoom/keyboardNavigation';
import type { Viewport } from '../zoom/Viewport';
import type { StrokeRecorder } from './strokeRecorder';

const STEP_PX = 20;
const FINE_STEP_PX = 2;

/** The arrow keys move a cursor; Enter or Space starts a mark and finishes it. */
export function listenForKeyboardDrawing(
  viewport: Viewport,
  recorder: StrokeRecorder,
  onCursorMove: (pagePoint: Point) => void,
  signal: AbortSignal,
): void {
  let cursor = clampToPage(
    toPagePoint(viewport.getCenter(), viewport.getFrame()),
  );
  onCursorMove(cursor);

  function moveCursor(direction: Point, stepPx: number): void {
    const { w, h } = viewport.getFrame();
    cursor = clampToPage({
      x: cursor.x + (direction.x * stepPx) / w,
      y: cursor.y + (direction.y * stepPx) / h,
    });
    onCursorMove(cursor);
    viewport.panToPoint(cursor);
    if (recorder.isRecording()) {
      recorder.addPoint(cursor);
    }
  }

  function toggleStroke(): void {
    const shouldFinish = recorder.isRecording() || recorder.kind === 'point';
    recorder.addPoint(cursor);
    if (shouldFinish) {
      recorder.finishStroke();
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const direction = ARROW_KEY_DIRECTIONS[event.key];
    if (event.target !== viewport.element) {
      return;
    }
    if (direction) {
      event.preventDefault();
      moveCursor(direction, event.shiftKey ? FINE_STEP_PX : STEP_PX);
    } else if (event.key === 'Enter' || event.key === ' ') {
      event.preventDefault();
      toggleStroke();
    }
  }

  // Capturing runs this before the navigation keys, which skip a handled event.
  viewport.element.addEventListener('keydown', handleKeyDown, {
    capture: true,
    signal,
  });
}
