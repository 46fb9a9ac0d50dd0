import {
  EMPTY_PRINT_FACTS,
  type PhysicalSize,
} from '../../../../core/records/printFacts';
import { assertPageCount } from '../pageDimensions';
import type { PageRaster, Raster, Viewport } from '../pageSource';
import { getDocument, withPage, type PdfFile } from './document';
import { withPdfium } from './instance';
import { withBuffer, WORD_BYTES } from './memory';
import { rasterizePage } from './rasterizePage';

interface RenderRequest {
  file: PdfFile;
  pageIndex: number;
  viewport: Viewport;
  isTransparent: boolean;
}

export function readPageSizes(file: PdfFile): Promise<PhysicalSize[]> {
  return withPdfium(pdfium => {
    const { documentHandle } = getDocument(pdfium, file);
    const pageCount = pdfium.FPDF_GetPageCount(documentHandle);
    assertPageCount(pageCount);
    return Array.from({ length: pageCount }, (_, pageIndex) =>
      withBuffer(pdfium, 2 * WORD_BYTES, pointer => {
        pdfium.FPDF_GetPageSizeByIndexF(documentHandle, pageIndex, pointer);
        const [widthPt, heightPt] = pdfium.pdfium.HEAPF32.subarray(
          pointer / WORD_BYTES,
        );
        return { widthPt, heightPt };
      }),
    );
  });
}

export function renderPdfViewport({
  file,
  pageIndex,
  viewport,
  isTransparent,
}: RenderRequest): Promise<{ raster: Raster }> {
  return withPdfium(pdfium =>
    withPage(getDocument(pdfium, file), pageIndex, page => ({
      raster: rasterizePage(page, viewport, isTransparent),
    })),
  );
}

export async function renderPdfPage(
  request: RenderRequest,
): Promise<PageRaster> {
  return {
    ...(await renderPdfViewport(request)),
    printFacts: EMPTY_PRINT_FACTS,
  };
}
