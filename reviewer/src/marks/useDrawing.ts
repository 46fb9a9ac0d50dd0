import { useEffect, useState } from 'react';
import type { Point } from '../../../core/geometry/types';
import type { MarkKind, MarkShape } from '../../../core/records/feedback';
import { dispatchDraft } from '../drafts/draftStore';
import { openComposer } from '../threads/panelFocus';
import { useViewport } from '../zoom/viewportContext';
import { listenForKeyboardDrawing } from './keyboardDrawing';
import { listenForPointerDrawing } from './pointerDrawing';
import { createStrokeRecorder } from './strokeRecorder';

interface Drawing {
  previewShape: MarkShape | null;
  /** A page point. */
  keyboardCursor: Point | null;
}

export function useDrawing(tool: MarkKind | null, pageIndex: number): Drawing {
  const viewport = useViewport();
  const [previewShape, setPreviewShape] = useState<MarkShape | null>(null);
  const [keyboardCursor, setKeyboardCursor] = useState<Point | null>(null);

  useEffect(() => {
    if (!tool) {
      return;
    }
    const recorder = createStrokeRecorder(viewport, tool, {
      onPreview: setPreviewShape,
      onFinish: shape => {
        dispatchDraft({ type: 'draw-mark', shape, pageIndex });
        openComposer();
      },
    });
    const controller = new AbortController();
    const { signal } = controller;
    listenForPointerDrawing(viewport, recorder, signal);
    listenForKeyboardDrawing(viewport, recorder, setKeyboardCursor, signal);
    return () => {
      controller.abort();
      recorder.cancelStroke();
    };
  }, [viewport, tool, pageIndex]);

  return { previewShape, keyboardCursor: tool && keyboardCursor };
}
