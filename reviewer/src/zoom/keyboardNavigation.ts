import { panCamera } from '../../../core/geometry/cameraGestures';
import type { Point } from '../../../core/geometry/types';
import { ZOOM_STEP, type Viewport } from './Viewport';

const PAN_STEP = 64;

export const ARROW_KEY_DIRECTIONS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export function listenForNavigationKeys(
  viewport: Viewport,
  onTurnPage: (offset: number) => void,
  signal: AbortSignal,
): void {
  const commandsByKey: Partial<Record<string, () => void>> = {
    '+': () => viewport.zoomBy(ZOOM_STEP),
    '=': () => viewport.zoomBy(ZOOM_STEP),
    '-': () => viewport.zoomBy(1 / ZOOM_STEP),
    '0': () => viewport.zoomToFit(),
    PageUp: () => onTurnPage(-1),
    PageDown: () => onTurnPage(1),
  };

  function handleArrowKey({ x, y }: Point): void {
    if (viewport.isZoomedIn()) {
      const delta = { x: -x * PAN_STEP, y: -y * PAN_STEP };
      viewport.moveCamera((camera, layout) => panCamera(camera, layout, delta));
    } else {
      onTurnPage(x + y);
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const direction = ARROW_KEY_DIRECTIONS[event.key];
    const runCommand = direction
      ? () => handleArrowKey(direction)
      : commandsByKey[event.key];
    const isBrowserShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (runCommand && !isBrowserShortcut && !event.defaultPrevented) {
      event.preventDefault();
      runCommand();
    }
  }

  viewport.element.addEventListener('keydown', handleKeyDown, { signal });
}
