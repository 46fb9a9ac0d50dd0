import type { ImageKind } from '../../../../core/records/proofs';
import { throwUnreadable } from '../decodingErrors';
import {
  getFullViewport,
  type PageSource,
  type Raster,
  type Viewport,
} from '../pageSource';
import type { WorkerPool } from '../workerPool';
import { convertCmykSamples } from './convertCmykSamples';
import { decodeImage } from './decodeImage';
import { readImagePages } from './readImagePages';

// libvips already spreads one page over the cores.
const PAGE_CONCURRENCY = 2;

export async function openImageSource(
  pool: WorkerPool,
  inputPath: string,
  kind: ImageKind,
): Promise<PageSource> {
  const pages = await readImagePages(inputPath, kind).catch(throwUnreadable);

  async function renderViewport(
    pageIndex: number,
    viewport: Viewport,
  ): Promise<Raster> {
    const page = pages[pageIndex];
    const size = { width: viewport.region.w, height: viewport.region.h };
    const samples = await decodeImage(page, viewport).catch(throwUnreadable);
    if (page.isDeviceCmyk) {
      return convertCmykSamples(pool, samples, size);
    }
    const isRgb = samples.length === size.width * size.height * 3;
    return { ...size, channels: isRgb ? 3 : 4, pixels: samples };
  }

  return {
    kind,
    pages: pages.map(page => page.dimensions),
    pageConcurrency: PAGE_CONCURRENCY,
    renderViewport,
    async renderPage(pageIndex) {
      const { dimensions, printFacts } = pages[pageIndex];
      const raster = await renderViewport(
        pageIndex,
        getFullViewport(dimensions),
      );
      return { raster, printFacts };
    },
    close: () => Promise.resolve(),
  };
}
