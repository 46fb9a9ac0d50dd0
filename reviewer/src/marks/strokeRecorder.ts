import {
  buildMarkShape,
  buildPreviewShape,
} from '../../../core/geometry/markShapes';
import type { Point } from '../../../core/geometry/types';
import type { MarkKind, MarkShape } from '../../../core/records/feedback';
import type { Viewport } from '../zoom/Viewport';

/** Collects page points from a pointer or the keyboard into a mark. */
export interface StrokeRecorder {
  kind: MarkKind;
  isRecording(): boolean;
  addPoint(pagePoint: Point): void;
  finishStroke(): void;
  cancelStroke(): void;
}

interface StrokeListeners {
  onPreview: (shape: MarkShape | null) => void;
  onFinish: (shape: MarkShape) => void;
}

export function createStrokeRecorder(
  viewport: Viewport,
  kind: MarkKind,
  { onPreview, onFinish }: StrokeListeners,
): StrokeRecorder {
  let pagePoints: Point[] = [];

  function cancelStroke(): void {
    pagePoints = [];
    onPreview(null);
  }

  return {
    kind,
    isRecording: () => pagePoints.length > 0,
    addPoint(pagePoint) {
      pagePoints.push(pagePoint);
      onPreview(buildPreviewShape(kind, pagePoints));
    },
    finishStroke() {
      const shape = buildMarkShape(kind, pagePoints, viewport.getFrame());
      cancelStroke();
      if (shape) {
        onFinish(shape);
      }
    },
    cancelStroke,
  };
}
