import pLimit from 'p-limit';
import type { PageContent } from './preflight/preflightPages';
import type { PreparedPdf, PrepareRequest } from './tasks/preparePdf';
import type { WorkerPool } from './workerPool';

export type PreparedPage = PageContent & Pick<PreparedPdf, 'file' | 'trailer'>;

export interface PreparedPages extends Pick<
  PreparedPdf,
  'kind' | 'geometries'
> {
  getPage: (pageIndex: number) => Promise<PreparedPage>;
}

/**
 * Most PDFs are prepared whole as they open. Heavier ones are prepared in
 * batches on demand, so neither a first page nor a tile waits for the rest.
 */
export async function preparePages(
  pool: WorkerPool,
  request: Omit<PrepareRequest, 'firstPageIndex'>,
): Promise<PreparedPages> {
  const pages: PreparedPage[] = [];
  const runInSequence = pLimit(1);

  async function prepareBatch(firstPageIndex: number): Promise<PreparedPdf> {
    const batch = await pool.runTask('preparePdf', {
      ...request,
      firstPageIndex,
    });
    batch.contents.forEach((content, offset) => {
      pages[firstPageIndex + offset] = {
        ...content,
        file: batch.file,
        trailer: batch.trailer,
      };
    });
    return batch;
  }

  async function getPage(pageIndex: number): Promise<PreparedPage> {
    if (!pages[pageIndex]) {
      await prepareBatch(pageIndex);
    }
    return pages[pageIndex];
  }

  const { kind, geometries } = await prepareBatch(0);
  return {
    kind,
    geometries,
    getPage: pageIndex => runInSequence(getPage, pageIndex),
  };
}
