import { useEffect, useEffectEvent } from 'react';
import { listenForNavigationKeys } from './keyboardNavigation';
import { createPanHandler } from './panHandler';
import { listenForPointers, listenForWheel } from './pointerGestures';
import type { Viewport } from './Viewport';

export function useViewportInput(
  viewport: Viewport | null,
  isDrawing: boolean,
  onTurnPage?: (offset: number) => void,
): void {
  const turnPage = useEffectEvent((offset: number) => onTurnPage?.(offset));

  useEffect(() => {
    if (!viewport) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    listenForWheel(viewport, signal);
    listenForNavigationKeys(viewport, turnPage, signal);
    if (!isDrawing) {
      listenForPointers(viewport, createPanHandler(viewport, turnPage), signal);
    }
    return () => controller.abort();
  }, [viewport, isDrawing]);
}
