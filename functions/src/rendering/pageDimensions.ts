import { AppError } from '../../../core/errors';
import type { Size } from '../../../core/geometry/types';
import {
  MAX_DETAIL_DPI,
  MAX_DETAIL_LONG_EDGE_PX,
  MAX_PAGE_COUNT,
  PAGE_LONG_EDGE_PX,
} from '../../../core/limits';
import type { PhysicalSize } from '../../../core/records/printFacts';
import type { PageDimensions } from '../../../core/records/proofs';

export const POINTS_PER_INCH = 72;

export function assertPageCount(pageCount: number): void {
  if (pageCount < 1) {
    throw new AppError('unreadable', 'The document has no pages');
  }
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError(
      'too-many-pages',
      `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`,
    );
  }
}

export function getPdfPageDimensions(
  physicalSize: PhysicalSize,
): PageDimensions {
  const size = { width: physicalSize.widthPt, height: physicalSize.heightPt };
  const longEdgePx = (getLongEdge(size) / POINTS_PER_INCH) * MAX_DETAIL_DPI;
  return getDimensions(
    size,
    Math.max(longEdgePx, PAGE_LONG_EDGE_PX),
    physicalSize,
  );
}

/** An image is never enlarged beyond its own pixels. */
export function getImagePageDimensions(
  pixelSize: Size,
  physicalSize: PhysicalSize | null,
): PageDimensions {
  return getDimensions(pixelSize, getLongEdge(pixelSize), physicalSize);
}

function getDimensions(
  size: Size,
  maxLongEdgePx: number,
  physicalSize: PhysicalSize | null,
): PageDimensions {
  const base = scaleToLongEdge(
    size,
    Math.min(maxLongEdgePx, PAGE_LONG_EDGE_PX),
  );
  const detail = scaleToLongEdge(
    size,
    Math.min(maxLongEdgePx, MAX_DETAIL_LONG_EDGE_PX),
  );
  return {
    ...base,
    detailWidth: detail.width,
    detailHeight: detail.height,
    physicalSize,
  };
}

function getLongEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

function scaleToLongEdge(size: Size, longEdgePx: number): Size {
  const scale = longEdgePx / getLongEdge(size);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
