import type { Size } from '../../../../core/geometry/types';
import type { LengthUnit } from '../../../../core/records/comparisons';
import type { PageDimensions } from '../../../../core/records/proofs';
import { alignBitmaps } from './alignBitmaps';
import { createBitmap } from './bitmap';
import {
  renderPagePair,
  type DocumentPage,
  type RenderPlan,
} from './renderPagePair';
import {
  getMaxRenderWidth,
  getPreferredRenderWidth,
  isSameSize,
  MAX_PIXEL_COUNT,
  scaleSize,
} from './renderSize';

const PREVIEW_LONG_EDGE_PX = 1024;
/** Pixel sizes of exports are rounded, so the same shape can differ by this much. */
const SIZE_TOLERANCE_PX = 2;

export interface PageSizes {
  unit: LengthUnit;
  sizeA: Size;
  sizeB: Size;
}

/** Print sizes when both pages have one, else pixel sizes. */
export function getPageSizes(
  pageA: PageDimensions,
  pageB: PageDimensions,
): PageSizes {
  if (pageA.physicalSize && pageB.physicalSize) {
    const [sizeA, sizeB] = [pageA.physicalSize, pageB.physicalSize].map(
      size => ({ width: size.widthPt, height: size.heightPt }),
    );
    return { unit: 'pt', sizeA, sizeB };
  }
  const [sizeA, sizeB] = [pageA, pageB].map(page => ({
    width: page.detailWidth,
    height: page.detailHeight,
  }));
  return { unit: 'px', sizeA, sizeB };
}

function createPlan(
  pageA: PageDimensions,
  pageB: PageDimensions,
  artworkScale: number,
): RenderPlan {
  const sizes = getPageSizes(pageA, pageB);
  const pixelsPerUnit = Math.min(
    getPreferredRenderWidth(pageB) / sizes.sizeB.width,
    getMaxRenderWidth(pageB) / sizes.sizeB.width,
    getMaxRenderWidth(pageA) / (sizes.sizeA.width * artworkScale),
  );
  const sizeA = scaleSize(sizes.sizeA, pixelsPerUnit * artworkScale);
  const sizeB = scaleSize(sizes.sizeB, pixelsPerUnit);
  if (!isSameSize(sizeA, sizeB, SIZE_TOLERANCE_PX)) {
    return { sizeA, sizeB };
  }
  const commonSize = sizeA.width === pageA.detailWidth ? sizeA : sizeB;
  return { sizeA: commonSize, sizeB: commonSize };
}

/** The artwork kept its size, or was fitted to the new page's width or height. */
function listCandidatePlans(
  pageA: PageDimensions,
  pageB: PageDimensions,
): RenderPlan[] {
  const { sizeA, sizeB } = getPageSizes(pageA, pageB);
  const plans = [sizeB.width / sizeA.width, sizeB.height / sizeA.height, 1].map(
    artworkScale => createPlan(pageA, pageB, artworkScale),
  );
  const isEquivalent = (first: RenderPlan, second: RenderPlan): boolean =>
    isSameSize(first.sizeA, second.sizeA, SIZE_TOLERANCE_PX) &&
    isSameSize(first.sizeB, second.sizeB, SIZE_TOLERANCE_PX);
  return plans.filter(
    plan => plans.find(other => isEquivalent(plan, other)) === plan,
  );
}

async function measurePlanError(
  sourceA: DocumentPage,
  sourceB: DocumentPage,
  { sizeA, sizeB }: RenderPlan,
): Promise<number> {
  const longEdge = Math.max(
    sizeA.width,
    sizeA.height,
    sizeB.width,
    sizeB.height,
  );
  const scale = Math.min(1, PREVIEW_LONG_EDGE_PX / longEdge);
  const [imageA, imageB] = await renderPagePair(sourceA, sourceB, {
    sizeA: scaleSize(sizeA, scale),
    sizeB: scaleSize(sizeB, scale),
  });
  return alignBitmaps(createBitmap(imageA), createBitmap(imageB)).meanError;
}

/** Pages of different shapes are compared on a canvas that spans both, which must fit in memory. */
function limitCanvasSize({ sizeA, sizeB }: RenderPlan): RenderPlan {
  const pixelCount =
    Math.max(sizeA.width, sizeB.width) * Math.max(sizeA.height, sizeB.height);
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / pixelCount));
  return { sizeA: scaleSize(sizeA, scale), sizeB: scaleSize(sizeB, scale) };
}

/** When the page sizes differ, small previews decide at which relative scale the artwork matches. */
export async function chooseRenderPlan(
  sourceA: DocumentPage,
  sourceB: DocumentPage,
): Promise<RenderPlan> {
  const plans = listCandidatePlans(sourceA.page, sourceB.page);
  if (plans.length === 1) {
    return plans[0];
  }
  const errors = await Promise.all(
    plans.map(plan => measurePlanError(sourceA, sourceB, plan)),
  );
  return limitCanvasSize(plans[errors.indexOf(Math.min(...errors))]);
}
