import type { Rect, Size } from '../../../core/geometry/types';
import type { PrintFacts } from '../../../core/records/printFacts';
import type { FileKind, PageDimensions } from '../../../core/records/proofs';

/** Tightly packed 8-bit sRGB. A fourth channel is straight alpha. */
export interface Raster extends Size {
  channels: 3 | 4;
  pixels: Uint8Array;
}

/** The pixel rectangle `region` of a page that is scaled to `size`. */
export interface Viewport {
  size: Size;
  region: Rect;
}

export interface PageRaster {
  raster: Raster;
  printFacts: PrintFacts;
}

/** The part of an open document that differs between PDFs and images. */
export interface PageSource {
  kind: FileKind;
  pages: PageDimensions[];
  /** How many pages may be in flight at once. */
  pageConcurrency: number;
  /** Renders the whole page at its base size. */
  renderPage(pageIndex: number): Promise<PageRaster>;
  /** Workers are divided among `concurrentPageCount` pages that the caller renders at once. */
  renderViewport(
    pageIndex: number,
    viewport: Viewport,
    concurrentPageCount: number,
  ): Promise<Raster>;
  close(): Promise<void>;
}

export function getFullViewport({ width, height }: Size): Viewport {
  return {
    size: { width, height },
    region: { x: 0, y: 0, w: width, h: height },
  };
}
