import { clamp, FULL_PAGE_RECT, getRectCenter } from '../geometry/coordinates';
import type { Rect, Size } from '../geometry/types';
import type { MarkedThread } from '../threads/threads';
import { getOutlineRect, normalizeRect } from './rects';

export const CROP_ASPECT_RATIO = 4 / 3;
/** As a fraction of the page's long edge: a few words of body text. */
const MIN_CROP_WIDTH = 0.18;
const CONTEXT_FACTOR = 1.3;

/** An enlarged part of a page. Rectangles are normalized to that page. */
export interface Crop<Page> {
  page: Page;
  rect: Rect;
  thread: MarkedThread | null;
  outlines: Rect[];
}

/** A side is null when its version lacks the page. */
export type CropPair<Page> = Record<'versionA' | 'versionB', Crop<Page> | null>;

export interface AlignedPages<Page> {
  pageA: Page | undefined;
  pageB: Page | undefined;
  boundsOfA: Rect;
}

/** Keeps the crop on the page where it fits, and centers the page where it does not. */
function getCropStart(center: number, length: number): number {
  return length > 1
    ? (1 - length) / 2
    : clamp(center - length / 2, 0, 1 - length);
}

function getCropRect(target: Rect, { width, height }: Size): Rect {
  const cropWidthPx = Math.min(
    Math.max(
      MIN_CROP_WIDTH * Math.max(width, height),
      CONTEXT_FACTOR * target.w * width,
      CONTEXT_FACTOR * target.h * height * CROP_ASPECT_RATIO,
    ),
    Math.max(width, height * CROP_ASPECT_RATIO),
  );
  const w = cropWidthPx / width;
  const h = cropWidthPx / CROP_ASPECT_RATIO / height;
  const center = getRectCenter(target);
  return { x: getCropStart(center.x, w), y: getCropStart(center.y, h), w, h };
}

/** Crops the same artwork from both pages. `target` and `regions` are normalized to B. */
export function buildCropPair<Page extends Size>(
  { pageA, pageB, boundsOfA }: AlignedPages<Page>,
  target: Rect,
  regions: Rect[],
  thread: MarkedThread | null = null,
): CropPair<Page> {
  const referencePage = pageB ?? pageA;
  const rect = referencePage
    ? getCropRect(target, referencePage)
    : FULL_PAGE_RECT;
  return {
    versionA: pageA
      ? {
          page: pageA,
          rect: normalizeRect(rect, boundsOfA),
          thread,
          outlines: [],
        }
      : null,
    versionB: pageB
      ? {
          page: pageB,
          rect,
          thread: null,
          outlines: regions.map(region => getOutlineRect(region, pageB)),
        }
      : null,
  };
}

/** The whole page's rectangle in a viewport that shows only `cropRect`. */
export function getCropFrame(cropRect: Rect, { width, height }: Size): Rect {
  const w = width / cropRect.w;
  const h = height / cropRect.h;
  return { x: -cropRect.x * w, y: -cropRect.y * h, w, h };
}
