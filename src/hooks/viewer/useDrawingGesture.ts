import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { toPagePoint } from '../../../core/geometry/coordinates';
import { buildMarkShape } from '../../../core/geometry/markShapes';
import type { Point, Rect } from '../../../core/geometry/types';
import type { MarkKind, MarkShape } from '../../../core/records/feedback';

interface DrawingGesture {
  gesture: PanGesture;
  /** Page points of the stroke in progress; empty when there is none. */
  strokePoints: SharedValue<Point[]>;
}

export function useDrawingGesture(
  frame: DerivedValue<Rect>,
  tool: MarkKind | null,
  onDraw: ((shape: MarkShape) => void) | undefined,
): DrawingGesture {
  const strokePoints = useSharedValue<Point[]>([]);

  const finishStroke = (points: Point[], strokeFrame: Rect): void => {
    const shape = tool && buildMarkShape(tool, points, strokeFrame);
    if (shape) {
      onDraw?.(shape);
    }
  };

  const gesture = usePanGesture({
    testID: 'page-draw',
    enabled: tool !== null,
    minDistance: 0,
    onBegin: event => strokePoints.set([toPagePoint(event, frame.get())]),
    // `maxPointers` is not enough: iOS ignores a second finger instead of canceling.
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) {
        strokePoints.set([]);
      }
    },
    onUpdate: event => {
      const points = strokePoints.get();
      if (points.length > 0) {
        strokePoints.set([...points, toPagePoint(event, frame.get())]);
      }
    },
    // A tap never activates the pan, so `onDeactivate` would miss a point mark.
    onFinalize: () => {
      scheduleOnRN(finishStroke, strokePoints.get(), frame.get());
      strokePoints.set([]);
    },
  });

  return { gesture, strokePoints };
}
