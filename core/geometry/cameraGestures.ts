import {
  clampCamera,
  FIT_CAMERA,
  getMaxZoom,
  getPageFrame,
  type Camera,
  type PageLayout,
} from './camera';
import { clamp, toPagePoint } from './coordinates';
import type { Point } from './types';

// Every point here is a screen point, and every change is relative to the
// previous event of the gesture.

const DOUBLE_TAP_ZOOM = 3;
const ZOOMED_THRESHOLD = 1.05;
const WHEEL_ZOOM_RATE = 0.01;
/** A mouse wheel reports about 100 per step, and a trackpad a few units. */
const MAX_WHEEL_DELTA = 25;

export function isZoomedIn(camera: Camera): boolean {
  'worklet';
  return camera.zoom > ZOOMED_THRESHOLD;
}

/** A zoomed page keeps its size on screen, and a fitted page stays fitted. */
export function resizeCamera(
  camera: Camera,
  previousLayout: PageLayout,
  layout: PageLayout,
): Camera {
  'worklet';
  if (!isZoomedIn(camera)) {
    return FIT_CAMERA;
  }
  const factor =
    getPageFrame(camera, previousLayout).w / getPageFrame(camera, layout).w;
  return clampCamera({ ...camera, zoom: camera.zoom * factor }, layout);
}

export function panCamera(
  camera: Camera,
  layout: PageLayout,
  delta: Point,
): Camera {
  'worklet';
  const frame = getPageFrame(camera, layout);
  return clampCamera(
    {
      zoom: camera.zoom,
      x: camera.x - delta.x / frame.w,
      y: camera.y - delta.y / frame.h,
    },
    layout,
  );
}

/** Scales by `factor` and moves the page point under `previousFocal` to `focal`. */
export function pinchCamera(
  camera: Camera,
  layout: PageLayout,
  previousFocal: Point,
  focal: Point,
  factor: number,
): Camera {
  'worklet';
  const anchor = toPagePoint(previousFocal, getPageFrame(camera, layout));
  const zoom = clamp(camera.zoom * factor, 1, getMaxZoom(layout));
  return panCamera({ zoom, x: anchor.x, y: anchor.y }, layout, {
    x: focal.x - layout.viewport.width / 2,
    y: focal.y - layout.viewport.height / 2,
  });
}

export function zoomCamera(
  camera: Camera,
  layout: PageLayout,
  focal: Point,
  factor: number,
): Camera {
  'worklet';
  return pinchCamera(camera, layout, focal, focal, factor);
}

export function getDoubleTapCamera(
  camera: Camera,
  layout: PageLayout,
  focal: Point,
): Camera {
  'worklet';
  return isZoomedIn(camera)
    ? FIT_CAMERA
    : zoomCamera(camera, layout, focal, DOUBLE_TAP_ZOOM / camera.zoom);
}

/** A negative `deltaY` (scrolling up) zooms in. */
export function getWheelZoomFactor(deltaY: number): number {
  'worklet';
  const delta = clamp(deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
  return Math.exp(-delta * WHEEL_ZOOM_RATE);
}
