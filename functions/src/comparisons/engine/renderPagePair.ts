import sharp from 'sharp';
import type { Size } from '../../../../core/geometry/types';
import type { PageDimensions } from '../../../../core/records/proofs';
import type { OpenDocument, RgbaImage } from '../../rendering/types';
import { createBitmap } from './bitmap';
import { chooseBackdrop, flattenImage } from './flattenTransparency';
import { getMaxRenderWidth, scaleSize } from './renderSize';

const SUPERSAMPLING_FACTOR = 3;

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

function renderPage(
  { document, page }: DocumentPage,
  size: Size,
): Promise<RgbaImage> {
  return document.renderPixels(page.index, size);
}

/** Reducing a larger render puts glyphs where they belong, and not on the nearest whole pixel. */
async function renderSupersampledPage(
  source: DocumentPage,
  size: Size,
): Promise<RgbaImage> {
  const factor = Math.min(
    SUPERSAMPLING_FACTOR,
    getMaxRenderWidth(source.page) / size.width,
  );
  const { pixels, width, height } = await renderPage(
    source,
    scaleSize(size, factor),
  );
  const reduced = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .resize({ ...size, fit: 'fill' })
    .raw()
    .toBuffer();
  return { ...size, pixels: reduced };
}

/** An export's last column and row may be partly off the page, so their neighbors replace them. */
async function renderResampledPage(
  source: DocumentPage,
  size: Size,
): Promise<RgbaImage> {
  const image = await renderSupersampledPage(source, size);
  const { words, width, height } = createBitmap(image);
  if (width > 1 && height > 1) {
    for (let rowEnd = width; rowEnd <= words.length; rowEnd += width) {
      words[rowEnd - 1] = words[rowEnd - 2];
    }
    words.copyWithin(-width, -2 * width, -width);
  }
  return image;
}

/** Renders both pages as opaque images. */
export async function renderPagePair(
  sourceA: DocumentPage,
  sourceB: DocumentPage,
  plan: RenderPlan,
): Promise<RgbaImage[]> {
  const isFullDetailA = plan.sizeA.width === sourceA.page.detailWidth;
  const isFullDetailB = plan.sizeB.width === sourceB.page.detailWidth;
  const render =
    isFullDetailA === isFullDetailB ? renderPage : renderResampledPage;
  const images = await Promise.all([
    render(sourceA, plan.sizeA),
    render(sourceB, plan.sizeB),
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
