import {
  getDoubleTapCamera,
  panCamera,
} from '../../../core/geometry/cameraGestures';
import type { Point } from '../../../core/geometry/types';
import { getDistance, type DragHandler } from './pointerGestures';
import type { Viewport } from './Viewport';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_MAX_DISTANCE = 32;
const MIN_SWIPE_DISTANCE = 56;
/** A finger that rests this long before lifting has no momentum. */
const MOMENTUM_TIMEOUT_MS = 60;
const MOMENTUM_PROJECTION_MS = 100;

interface Sample {
  point: Point;
  time: number;
}

/** Drag to pan, double-tap to zoom, and swipe an unzoomed page to turn it. */
export function createPanHandler(
  viewport: Viewport,
  onTurnPage: (offset: number) => void,
): DragHandler {
  let start: Point;
  let previous: Sample;
  let momentum: Point;
  let previousTap: Sample | null = null;

  function handleTap({ point, time }: Sample): void {
    const isDoubleTap =
      previousTap !== null &&
      time - previousTap.time < DOUBLE_TAP_TIMEOUT_MS &&
      getDistance(point, previousTap.point) < DOUBLE_TAP_MAX_DISTANCE;
    previousTap = isDoubleTap ? null : { point, time };
    if (isDoubleTap) {
      viewport.animateCamera((camera, layout) =>
        getDoubleTapCamera(camera, layout, point),
      );
    }
  }

  function handleSwipe({ point, time }: Sample): void {
    const distanceX = Math.abs(point.x - start.x);
    const distanceY = Math.abs(point.y - start.y);
    if (!viewport.isZoomedIn()) {
      if (distanceX > Math.max(MIN_SWIPE_DISTANCE, 2 * distanceY)) {
        onTurnPage(Math.sign(start.x - point.x));
      }
    } else if (time - previous.time < MOMENTUM_TIMEOUT_MS) {
      viewport.animateCamera((camera, layout) =>
        panCamera(camera, layout, momentum),
      );
    }
  }

  return {
    onStart(point, event) {
      start = point;
      previous = { point, time: event.timeStamp };
    },
    onMove(point, { timeStamp: time }) {
      const x = point.x - previous.point.x;
      const y = point.y - previous.point.y;
      const scale = MOMENTUM_PROJECTION_MS / Math.max(1, time - previous.time);
      momentum = { x: x * scale, y: y * scale };
      previous = { point, time };
      viewport.moveCamera((camera, layout) =>
        panCamera(camera, layout, { x, y }),
      );
    },
    onEnd(point, { timeStamp: time, pointerType, target }, isTap) {
      if (isTap && !(target instanceof HTMLButtonElement)) {
        handleTap({ point, time });
      } else if (!isTap && pointerType === 'touch') {
        handleSwipe({ point, time });
      }
    },
  };
}
