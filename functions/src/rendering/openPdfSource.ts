import { open, type FileHandle } from 'node:fs/promises';
import type { FileKind } from '../../../core/records/proofs';
import { joinBands, splitIntoBands } from './bands';
import { createImageDecoder } from './embeddedImages/createImageDecoder';
import { getPdfPageDimensions } from './pageDimensions';
import { getFullViewport, type PageSource, type Viewport } from './pageSource';
import { preparePages, type PreparedPages } from './preparedPages';
import type { RegionRequest, RenderedRegion } from './tasks/renderPdfRegion';
import type { WorkerPool } from './workerPool';

// Each band decodes the page's images again, so larger ones get a single worker.
const MAX_BANDED_IMAGE_PIXELS = 20_000_000;

export async function openPdfSource(
  pool: WorkerPool,
  inputPath: string,
  kind: FileKind,
): Promise<PageSource> {
  const fileHandle = await open(inputPath);
  try {
    const pdf = await preparePages(pool, {
      inputPath,
      descriptor: fileHandle.fd,
      kind,
    });
    return createPdfSource(pool, pdf, fileHandle);
  } catch (error) {
    await fileHandle.close();
    throw error;
  }
}

function createPdfSource(
  pool: WorkerPool,
  { kind, geometries, getPage }: PreparedPages,
  fileHandle: FileHandle,
): PageSource {
  const dimensions = geometries.map(page =>
    getPdfPageDimensions(page.physicalSize),
  );
  const runningTasks = new Set<Promise<RenderedRegion>>();
  const imageDecoder = createImageDecoder(assertOpen);
  let isClosed = false;

  // No read may outlive the descriptor, whose number the next open file reuses.
  function assertOpen(): void {
    if (isClosed) {
      throw new Error('The document is closed');
    }
  }

  function runRenderTask(request: RegionRequest): Promise<RenderedRegion> {
    assertOpen();
    const task = pool.runTask('renderPdfRegion', request);
    runningTasks.add(task);
    return task.finally(() => runningTasks.delete(task));
  }

  async function renderBands(
    pageIndex: number,
    { size, region }: Viewport,
    concurrentPageCount: number,
    shouldMeasureImages: boolean,
  ): Promise<RenderedRegion> {
    const page = await getPage(pageIndex);
    const file = await imageDecoder.convertImages(page);
    const { physicalSize } = geometries[pageIndex];
    const bands = splitIntoBands(
      region,
      page.imagePixelCount > MAX_BANDED_IMAGE_PIXELS
        ? 1
        : Math.floor(pool.workerCount / concurrentPageCount),
    );
    const results = await Promise.all(
      bands.map((band, bandIndex) =>
        runRenderTask({
          file,
          pageIndex,
          viewport: { size, region: band },
          isTransparent: kind === 'ai',
          measuredPageSize:
            shouldMeasureImages && bandIndex === 0 ? physicalSize : null,
        }),
      ),
    );
    return {
      ...results[0],
      raster: joinBands(results.map(result => result.raster)),
    };
  }

  return {
    kind,
    pages: dimensions,
    // One page is encoded and stored while its worker draws the next.
    pageConcurrency: 2 * pool.workerCount,
    async renderPage(pageIndex) {
      const page = await getPage(pageIndex);
      const { trimSize, bleedPt } = geometries[pageIndex];
      const { raster, lowResolutionImages } = await renderBands(
        pageIndex,
        getFullViewport(dimensions[pageIndex]),
        geometries.length,
        page.imagePixelCount > 0,
      );
      await imageDecoder.checkImages(page);
      return {
        raster,
        printFacts: { ...page.facts, trimSize, bleedPt, lowResolutionImages },
      };
    },
    async renderViewport(pageIndex, viewport, concurrentPageCount) {
      const { raster } = await renderBands(
        pageIndex,
        viewport,
        concurrentPageCount,
        false,
      );
      return raster;
    },
    async close() {
      isClosed = true;
      await Promise.allSettled(runningTasks);
      await fileHandle.close();
    },
  };
}
