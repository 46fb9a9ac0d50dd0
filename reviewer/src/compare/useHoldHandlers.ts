import { useRef, type DOMAttributes } from 'react';

const HOLD_DURATION_MS = 250;
const MAX_MOVEMENT_PX = 10;

/** Reports a stationary press. Moving first or adding a finger is a pan or pinch, and cancels it. */
export function useHoldHandlers(
  onHoldChange: (isHeld: boolean) => void,
): DOMAttributes<HTMLElement> {
  const pressRef = useRef({ x: 0, y: 0, timeoutId: 0, isHeld: false });

  function endPress(): void {
    clearTimeout(pressRef.current.timeoutId);
    if (pressRef.current.isHeld) {
      pressRef.current.isHeld = false;
      onHoldChange(false);
    }
  }

  function startHold(): void {
    pressRef.current.isHeld = true;
    onHoldChange(true);
  }

  return {
    onPointerDown: ({ isPrimary, button, clientX: x, clientY: y }) => {
      endPress();
      if (isPrimary && button === 0) {
        const timeoutId = window.setTimeout(startHold, HOLD_DURATION_MS);
        pressRef.current = { x, y, timeoutId, isHeld: false };
      }
    },
    onPointerMove: ({ clientX, clientY }) => {
      const { x, y, timeoutId } = pressRef.current;
      if (Math.hypot(clientX - x, clientY - y) > MAX_MOVEMENT_PX) {
        clearTimeout(timeoutId);
      }
    },
    onPointerUp: endPress,
    onPointerCancel: endPress,
    // Android opens a context menu on a long press, which would cancel the pointer.
    onContextMenu: event => {
      if (pressRef.current.isHeld) {
        event.preventDefault();
      }
    },
  };
}
