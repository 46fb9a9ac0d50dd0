import type { Size } from '../../../../core/geometry/types';
import type { PageDimensions } from '../../../../core/records/proofs';
import type { OpenDocument, RgbaImage } from '../../rendering/types';
import { chooseBackdrop, flattenImage } from './flattenTransparency';

export interface PageProperties extends PageDimensions {
  index: number;
  hasTransparency: boolean;
}

export interface DocumentPage {
  document: Pick<OpenDocument, 'renderPixels'>;
  page: PageProperties;
}

/** Pixel sizes at which the artwork of both pages has the same scale. */
export interface RenderPlan {
  sizeA: Size;
  sizeB: Size;
}

/** Renders both pages as opaque images. */
export async function renderPagePair(
  sourceA: DocumentPage,
  sourceB: DocumentPage,
  plan: RenderPlan,
): Promise<RgbaImage[]> {
  const images = await Promise.all([
    sourceA.document.renderPixels(sourceA.page.index, plan.sizeA),
    sourceB.document.renderPixels(sourceB.page.index, plan.sizeB),
  ]);
  const pages = [sourceA.page, sourceB.page];
  const transparentImages = images.filter(
    (_, index) => pages[index].hasTransparency,
  );
  if (transparentImages.length === 0) {
    return images;
  }
  const backdrop = chooseBackdrop(transparentImages);
  return Promise.all(images.map(image => flattenImage(image, backdrop)));
}
