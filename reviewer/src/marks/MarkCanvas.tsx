import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { Rect, Size } from '../../../core/geometry/types';
import type { MarkedThread } from '../../../core/threads/threads';
import { useViewport } from '../zoom/viewportContext';
import { drawMarks, prepareMarks } from './drawMarks';

interface MarkCanvasProps {
  page: Size;
  threads: MarkedThread[];
}

function formatFrameTransform(from: Rect, to: Rect): string {
  const scale = to.w / from.w;
  return `translate(${to.x - from.x * scale}px, ${to.y - from.y * scale}px) scale(${scale})`;
}

/**
 * Covers the viewport. Without a GPU a redraw outlasts an animation frame, so
 * every second camera change transforms the previous drawing instead.
 */
export function MarkCanvas({ page, threads }: MarkCanvasProps): ReactNode {
  const { element, state } = useViewport();
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const canvas = canvasRef.current!;
    const { width, height } = state.getState().size;
    canvas.width = width * devicePixelRatio;
    canvas.height = height * devicePixelRatio;
    const context = canvas.getContext('2d')!;
    const marks = prepareMarks(threads, page);
    let reusableFrame: Rect | null = null;

    function updateCanvas(): void {
      const viewportState = state.getState();
      if (reusableFrame) {
        canvas.style.transform = formatFrameTransform(
          reusableFrame,
          viewportState.frame,
        );
        reusableFrame = null;
      } else {
        canvas.style.transform = '';
        drawMarks(context, marks, page, viewportState);
        reusableFrame = viewportState.frame;
      }
    }

    updateCanvas();
    return state.subscribe(updateCanvas);
  }, [state, page, threads]);

  return createPortal(
    <canvas ref={canvasRef} className="image-layer mark-canvas" aria-hidden />,
    element,
  );
}
