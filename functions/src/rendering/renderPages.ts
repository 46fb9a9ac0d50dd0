import pLimit from 'p-limit';
import {
  encodeImage,
  hasTransparentPixels,
  loadRaster,
  resizeToThumbnail,
} from './encodeRaster';
import type { PageSource } from './pageSource';
import type { RenderedPage } from './types';

// Viewers enlarge images this small, which would expose JPEG artifacts.
const MAX_LOSSLESS_PIXELS = 500_000;

/** After a failure no page starts, and the pages in flight settle before it is thrown. */
export async function renderPages(
  source: PageSource,
  onPage: (page: RenderedPage) => Promise<void>,
): Promise<void> {
  const limitConcurrency = pLimit(source.pageConcurrency);
  const errors: unknown[] = [];
  await Promise.all(
    source.pages.map((_, pageIndex) =>
      limitConcurrency(async () => {
        if (errors.length === 0) {
          await renderPage(source, pageIndex)
            .then(onPage)
            .catch(error => errors.push(error));
        }
      }),
    ),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function renderPage(
  source: PageSource,
  index: number,
): Promise<RenderedPage> {
  const { raster, printFacts } = await source.renderPage(index);
  const hasTransparency = hasTransparentPixels(raster);
  const isSmall = raster.width * raster.height <= MAX_LOSSLESS_PIXELS;
  const [image, thumbnail] = await Promise.all([
    encodeImage(loadRaster(raster), hasTransparency || isSmall),
    encodeImage(resizeToThumbnail(loadRaster(raster)), hasTransparency),
  ]);
  return {
    ...source.pages[index],
    index,
    image,
    thumbnail,
    hasTransparency,
    printFacts,
  };
}
