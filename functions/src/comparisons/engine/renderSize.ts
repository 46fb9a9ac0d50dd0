import type { Size } from '../../../../core/geometry/types';
import type { PageDimensions } from '../../../../core/records/proofs';

/** 350 dpi on A4, at which a comma in 5 pt type differs from a period. */
const MIN_LONG_EDGE_PX = 4096;
/** Larger pages keep 350 dpi, up to the pixel limit. */
const MIN_PIXELS_PER_POINT = 350 / 72;
/** Above 300 dpi, which images often declare even when they are made for screens. */
const HIGH_RESOLUTION_PIXELS_PER_POINT = 320 / 72;
export const MAX_PIXEL_COUNT = 36_000_000;

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function isSameSize(
  first: Size,
  second: Size,
  tolerance: number,
): boolean {
  return (
    Math.abs(first.width - second.width) <= tolerance &&
    Math.abs(first.height - second.height) <= tolerance
  );
}

/** An image is never enlarged, since that would compare its blur with the other page's detail. */
export function getMaxRenderWidth({
  detailWidth,
  detailHeight,
}: PageDimensions): number {
  return (
    detailWidth *
    Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (detailWidth * detailHeight)))
  );
}

export function getPreferredRenderWidth({
  physicalSize,
  detailWidth,
}: PageDimensions): number {
  if (!physicalSize) {
    return detailWidth;
  }
  const { widthPt, heightPt } = physicalSize;
  return (
    widthPt *
    Math.max(
      MIN_PIXELS_PER_POINT,
      MIN_LONG_EDGE_PX / Math.max(widthPt, heightPt),
    )
  );
}

export function isHighResolution(
  { physicalSize }: PageDimensions,
  renderSize: Size,
): boolean {
  return (
    physicalSize !== null &&
    renderSize.width / physicalSize.widthPt >= HIGH_RESOLUTION_PIXELS_PER_POINT
  );
}
