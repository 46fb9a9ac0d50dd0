import { basename } from 'node:path';
import { range } from 'es-toolkit';
import {
  comparePages,
  type ComparedDocument,
  type ComparedPage,
} from '../functions/src/comparisons/engine/comparePages';
import type { PageProperties } from '../functions/src/comparisons/engine/renderPagePair';
import type { DocumentRenderer } from '../functions/src/rendering/types';

/** Renders the file as an upload does, to get the page records that a comparison starts from. */
export async function withRenderedFile<Result>(
  renderer: DocumentRenderer,
  path: string,
  readDocument: (document: ComparedDocument) => Promise<Result>,
): Promise<Result> {
  const document = await renderer.openDocument(path, basename(path));
  try {
    const pages: PageProperties[] = [];
    await document.renderPages(({ image, thumbnail, ...page }) => {
      pages[page.index] = page;
      return Promise.resolve();
    });
    return await readDocument({ document, pages });
  } finally {
    await document.close();
  }
}

/** Runs the production comparison on every page of two local files. */
export function compareFiles(
  renderer: DocumentRenderer,
  pathA: string,
  pathB: string,
): Promise<ComparedPage[]> {
  return withRenderedFile(renderer, pathA, documentA =>
    withRenderedFile(renderer, pathB, async documentB => {
      const pageCount = Math.max(
        documentA.pages.length,
        documentB.pages.length,
      );
      const pages: ComparedPage[] = [];
      await comparePages(documentA, documentB, range(pageCount), page => {
        pages[page.pageIndex] = page;
      });
      return pages;
    }),
  );
}
