import { range } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { MAX_DETAIL_DPI } from '../core/limits';
import {
  comparePages,
  type ComparedDocument,
  type ComparedPage,
} from '../functions/src/comparisons/engine/comparePages';
import { scaleSize } from '../functions/src/comparisons/engine/renderSize';
import type { DocumentRenderer } from '../functions/src/rendering/types';
import { collectPages, withOpenDocument } from './renderBytes';

/** Renders both files as an upload does, to get the page records that a comparison starts from. */
export function withComparedDocuments<Result>(
  renderer: DocumentRenderer,
  bytesA: Uint8Array,
  bytesB: Uint8Array,
  readDocuments: (
    documentA: ComparedDocument,
    documentB: ComparedDocument,
  ) => Promise<Result>,
  originalNames: string[] = [],
): Promise<Result> {
  const withDocument = (
    bytes: Uint8Array,
    name: string,
    readDocument: (document: ComparedDocument) => Promise<Result>,
  ): Promise<Result> =>
    withOpenDocument(
      renderer,
      bytes,
      async document =>
        readDocument({ document, pages: await collectPages(document) }),
      name,
    );
  return withDocument(bytesA, originalNames[0], documentA =>
    withDocument(bytesB, originalNames[1], documentB =>
      readDocuments(documentA, documentB),
    ),
  );
}

async function compareAllPages(
  documentA: ComparedDocument,
  documentB: ComparedDocument,
): Promise<ComparedPage[]> {
  const pageCount = Math.max(documentA.pages.length, documentB.pages.length);
  const pages: ComparedPage[] = [];
  await comparePages(documentA, documentB, range(pageCount), page => {
    pages[page.pageIndex] = page;
  });
  return pages;
}

/** Runs the production comparison on every page of two files. */
export function compareBytes(
  renderer: DocumentRenderer,
  bytesA: Uint8Array,
  bytesB: Uint8Array,
  originalNames?: string[],
): Promise<ComparedPage[]> {
  return withComparedDocuments(
    renderer,
    bytesA,
    bytesB,
    compareAllPages,
    originalNames,
  );
}

/** Rasterizes a PDF's first page. Chain a format and `toBuffer()`. */
export function exportPageImage(
  renderer: DocumentRenderer,
  pdf: Uint8Array,
  dpi: number,
): Promise<Sharp> {
  return withOpenDocument(renderer, pdf, async document => {
    const [{ detailWidth, detailHeight }] = await collectPages(document);
    const size = scaleSize(
      { width: detailWidth, height: detailHeight },
      dpi / MAX_DETAIL_DPI,
    );
    const { pixels } = await document.renderPixels(0, size);
    return sharp(pixels, { raw: { ...size, channels: 4 } }).removeAlpha();
  });
}
