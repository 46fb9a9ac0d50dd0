import type { Point } from '../../../../core/geometry/types';
import type {
  PageResize,
  PageShift,
} from '../../../../core/records/comparisons';
import type { PageDimensions } from '../../../../core/records/proofs';
import { getPageSizes } from './chooseRenderPlan';
import type { RenderPlan } from './renderPagePair';
import { isSameSize } from './renderSize';

/** As a fraction of the long edge. Exports round page sizes and resolutions. */
const PRINT_SIZE_TOLERANCE = 0.0015;

export function measureResize(
  pageA: PageDimensions,
  pageB: PageDimensions,
  plan: RenderPlan,
  isRelated: boolean,
): PageResize | null {
  const { unit, sizeA, sizeB } = getPageSizes(pageA, pageB);
  const pixelLengthA = sizeA.width / plan.sizeA.width;
  const pixelLengthB = sizeB.width / plan.sizeB.width;
  const tolerancePt = Math.max(
    PRINT_SIZE_TOLERANCE * Math.max(sizeB.width, sizeB.height),
    pixelLengthB,
  );
  // Without print sizes, more or fewer pixels of the same picture are only resampling.
  const isUnchanged =
    unit === 'pt'
      ? isSameSize(sizeA, sizeB, tolerancePt)
      : isSameSize(plan.sizeA, plan.sizeB, 0);
  const artworkScale = isRelated ? pixelLengthB / pixelLengthA : null;
  return isUnchanged ? null : { unit, sizeA, sizeB, artworkScale };
}

/** Artwork that stays at the start, center or end of a resized page has not moved. */
function measureAxisShift(
  offset: number,
  lengthDifference: number,
  tolerance: number,
): number {
  const anchors = [0, lengthDifference / 2, lengthDifference];
  const isAnchored = anchors.some(
    anchor => Math.abs(offset - anchor) <= tolerance,
  );
  return isAnchored ? 0 : offset - lengthDifference / 2;
}

export function measureShift(
  pageA: PageDimensions,
  pageB: PageDimensions,
  { sizeA, sizeB }: RenderPlan,
  offset: Point,
): PageShift | null {
  const isResampled =
    pageA.detailWidth !== pageB.detailWidth ||
    pageA.detailHeight !== pageB.detailHeight;
  const tolerance = isResampled ? 1.5 : 0;
  const x = measureAxisShift(offset.x, sizeB.width - sizeA.width, tolerance);
  const y = measureAxisShift(offset.y, sizeB.height - sizeA.height, tolerance);
  if (x === 0 && y === 0) {
    return null;
  }
  const pixelLength =
    (pageB.physicalSize?.widthPt ?? pageB.detailWidth) / sizeB.width;
  return {
    x: x * pixelLength,
    y: y * pixelLength,
    unit: pageB.physicalSize ? 'pt' : 'px',
  };
}
