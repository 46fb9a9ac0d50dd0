import type {
  LowResolutionImage,
  PhysicalSize,
} from '../../../../core/records/printFacts';
import type { Raster, Viewport } from '../pageSource';
import type { PdfFile } from '../pdfFile';
import { getDocument, withPage } from '../pdfium/document';
import { withPdfium } from '../pdfium/instance';
import { findLowResolutionImages } from '../pdfium/lowResolutionImages';
import { rasterizePage } from '../pdfium/rasterizePage';

export interface RegionRequest {
  file: PdfFile;
  pageIndex: number;
  viewport: Viewport;
  isTransparent: boolean;
  /** When set, images are measured against this page size while the page is parsed. */
  measuredPageSize: PhysicalSize | null;
}

export interface RenderedRegion {
  raster: Raster;
  lowResolutionImages: LowResolutionImage[];
}

export function renderPdfRegion(
  request: RegionRequest,
): Promise<RenderedRegion> {
  const { file, pageIndex, measuredPageSize } = request;
  return withPdfium(pdfium =>
    withPage(getDocument(pdfium, file), pageIndex, page => ({
      raster: rasterizePage(page, request.viewport, request.isTransparent),
      lowResolutionImages: measuredPageSize
        ? findLowResolutionImages(page, measuredPageSize)
        : [],
    })),
  );
}
