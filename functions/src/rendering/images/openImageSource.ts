import sharp from 'sharp';
import { MAX_IMAGE_PIXELS } from '../../../../core/limits';
import { EMPTY_PRINT_FACTS } from '../../../../core/records/printFacts';
import type { ImageKind } from '../../../../core/records/proofs';
import { throwUnreadable } from '../decodingErrors';
import { cropImage } from '../encodeRaster';
import { getImagePageDimensions } from '../pageDimensions';
import {
  getFullViewport,
  type PageSource,
  type Raster,
  type Viewport,
} from '../pageSource';

export async function openImageSource(
  inputPath: string,
  kind: ImageKind,
): Promise<PageSource> {
  const options = { limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true };
  const metadata = await sharp(inputPath, options)
    .metadata()
    .catch(throwUnreadable);
  const pages = [getImagePageDimensions(metadata.autoOrient, null)];

  async function renderViewport(
    page: number,
    { size, region }: Viewport,
  ): Promise<Raster> {
    const image = sharp(inputPath, { ...options, page }).resize({
      ...size,
      fit: 'fill',
    });
    const pixels = await cropImage(image, region)
      .ensureAlpha()
      .raw()
      .toBuffer()
      .catch(throwUnreadable);
    return { width: region.w, height: region.h, channels: 4, pixels };
  }

  return {
    kind,
    pages,
    pageConcurrency: 1,
    renderViewport,
    renderPage: async pageIndex => ({
      raster: await renderViewport(
        pageIndex,
        getFullViewport(pages[pageIndex]),
      ),
      printFacts: EMPTY_PRINT_FACTS,
    }),
    close: () => Promise.resolve(),
  };
}
