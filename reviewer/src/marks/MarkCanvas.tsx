import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { Size } from '../../../core/geometry/types';
import type { MarkedThread } from '../../../core/threads/threads';
import { useViewport } from '../zoom/viewportContext';
import { drawMarks, prepareMarks } from './drawMarks';

interface MarkCanvasProps {
  page: Size;
  threads: MarkedThread[];
}

/** Covers the viewport and redraws the marks on each camera change. */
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
    const drawFrame = (): void =>
      drawMarks(context, marks, page, state.getState());
    drawFrame();
    return state.subscribe(drawFrame);
  }, [state, page, threads]);

  return createPortal(
    <canvas ref={canvasRef} className="image-layer" aria-hidden />,
    element,
  );
}
