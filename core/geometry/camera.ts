import type { PageDimensions } from '../records/proofs';
import {
  clamp,
  getRectCenter,
  scaleSizeToFit,
  toScreenRect,
} from './coordinates';
import type { Rect, Size } from './types';

/** Independent of viewport and page size, so it survives a resize and two panes can share it. */
export interface Camera {
  /** 1 fits the whole page in the viewport. */
  zoom: number;
  /** The page point at the viewport's center. */
  x: number;
  y: number;
}

export interface PageLayout {
  viewport: Size;
  page: Pick<PageDimensions, 'width' | 'height' | 'detailWidth'>;
}

export const FIT_CAMERA: Camera = { zoom: 1, x: 0.5, y: 0.5 };

const FIT_PADDING = 16;
/** How far a zoomed page's edge can be dragged into the viewport, clear of floating controls. */
const MAX_OVERSCROLL = 72;
const MIN_ZOOM_LIMIT = 4;
/** Share of the viewport that `getRectCamera` fills. */
const RECT_VIEWPORT_FRACTION = 0.6;
/** Share of the maximum zoom that `getRectCamera` may use, to keep context around a tiny rectangle. */
const RECT_ZOOM_FRACTION = 2 / 3;
const POINT_ZOOM = 2.5;

function getFitSize({ viewport, page }: PageLayout): Size {
  'worklet';
  return scaleSizeToFit(page, {
    width: Math.max(1, viewport.width - 2 * FIT_PADDING),
    height: Math.max(1, viewport.height - 2 * FIT_PADDING),
  });
}

/** The zoom at which one pixel of the highest tile level covers one screen point. */
export function getMaxZoom(layout: PageLayout): number {
  'worklet';
  const detailZoom = layout.page.detailWidth / getFitSize(layout).width;
  return Math.max(MIN_ZOOM_LIMIT, detailZoom);
}

export function getPageFrame(camera: Camera, layout: PageLayout): Rect {
  'worklet';
  const fitSize = getFitSize(layout);
  const w = fitSize.width * camera.zoom;
  const h = fitSize.height * camera.zoom;
  return {
    x: layout.viewport.width / 2 - camera.x * w,
    y: layout.viewport.height / 2 - camera.y * h,
    w,
    h,
  };
}

function clampCenter(
  center: number,
  pageLength: number,
  viewportLength: number,
): number {
  'worklet';
  const overflow = Math.max(0, (pageLength - viewportLength) / 2 + FIT_PADDING);
  const range = (overflow + Math.min(overflow, MAX_OVERSCROLL)) / pageLength;
  return clamp(center, 0.5 - range, 0.5 + range);
}

/** Applies the zoom limits, and centers the page on each axis where it fits. */
export function clampCamera(camera: Camera, layout: PageLayout): Camera {
  'worklet';
  const zoom = clamp(camera.zoom, 1, getMaxZoom(layout));
  const fitSize = getFitSize(layout);
  return {
    zoom,
    x: clampCenter(camera.x, fitSize.width * zoom, layout.viewport.width),
    y: clampCenter(camera.y, fitSize.height * zoom, layout.viewport.height),
  };
}

/** Centers the normalized `rect`, with some of the page around it. */
export function getRectCamera(rect: Rect, layout: PageLayout): Camera {
  'worklet';
  const fitSize = getFitSize(layout);
  const viewportFraction = Math.max(
    (rect.w * fitSize.width) / layout.viewport.width,
    (rect.h * fitSize.height) / layout.viewport.height,
  );
  const zoom =
    viewportFraction > 0
      ? RECT_VIEWPORT_FRACTION / viewportFraction
      : POINT_ZOOM;
  return clampCamera(
    {
      zoom: Math.min(
        zoom,
        Math.max(POINT_ZOOM, getMaxZoom(layout) * RECT_ZOOM_FRACTION),
      ),
      ...getRectCenter(rect),
    },
    layout,
  );
}

/** Centers the normalized `rect` unless it is in view, and zooms out only if it does not fit. */
export function getRevealCamera(
  rect: Rect,
  layout: PageLayout,
  camera: Camera,
): Camera {
  'worklet';
  const frame = getPageFrame(clampCamera(camera, layout), layout);
  const { x, y, w, h } = toScreenRect(rect, frame);
  const { width, height } = layout.viewport;
  if (x >= 0 && y >= 0 && x + w <= width && y + h <= height) {
    return camera;
  }
  return w > width || h > height
    ? getRectCamera(rect, layout)
    : clampCamera({ zoom: camera.zoom, ...getRectCenter(rect) }, layout);
}

/** Interpolates the frame linearly, so a zoom's focal point stays fixed throughout. */
export function interpolateCamera(
  start: Camera,
  end: Camera,
  progress: number,
): Camera {
  'worklet';
  const zoom = start.zoom + (end.zoom - start.zoom) * progress;
  const endWeight = (end.zoom * progress) / zoom;
  return {
    zoom,
    x: start.x + (end.x - start.x) * endWeight,
    y: start.y + (end.y - start.y) * endWeight,
  };
}
