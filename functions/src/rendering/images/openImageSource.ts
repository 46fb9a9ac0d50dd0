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
    return page.isDeviceCmyk
      ? convertCmykSamples(pool, samples, size)
      : { ...size, channels: page.hasAlpha ? 4 : 3, pixels: samples };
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
