import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import type { FileKind } from '../../../../core/records/proofs';
import { getPdfPageDimensions } from '../pageDimensions';
import { getFullViewport, type PageSource } from '../pageSource';
import type { WorkerPool } from '../workerPool';

export async function openPdfSource(
  pool: WorkerPool,
  inputPath: string,
  kind: FileKind,
): Promise<PageSource> {
  const handle = await open(inputPath);
  try {
    const { size } = await handle.stat();
    const file = { id: randomUUID(), descriptor: handle.fd, sizeBytes: size };
    const pages = (await pool.runTask('readPageSizes', file)).map(
      getPdfPageDimensions,
    );
    const isTransparent = kind === 'ai';
    return {
      kind,
      pages,
      pageConcurrency: 2 * pool.workerCount,
      renderPage: pageIndex =>
        pool.runTask('renderPdfPage', {
          file,
          pageIndex,
          isTransparent,
          viewport: getFullViewport(pages[pageIndex]),
        }),
      renderViewport: async (pageIndex, viewport) =>
        (
          await pool.runTask('renderPdfViewport', {
            file,
            pageIndex,
            isTransparent,
            viewport,
          })
        ).raster,
      close: () => handle.close(),
    };
  } catch (error) {
    await handle.close();
    throw error;
  }
}
