import type { TileAddress } from '../../../core/geometry/tileGrid';
import type { Rect, Size } from '../../../core/geometry/types';
import type { PrintFacts } from '../../../core/records/printFacts';
import type { FileKind, PageDimensions } from '../../../core/records/proofs';

export interface EncodedImage {
  bytes: Uint8Array;
  contentType: string;
  /** Without the dot. */
  extension: string;
}

export interface RenderedPage extends PageDimensions {
  index: number;
  image: EncodedImage;
  thumbnail: EncodedImage;
  hasTransparency: boolean;
  printFacts: PrintFacts;
}

/** 8-bit sRGB, 4 bytes per pixel in RGBA order, alpha not premultiplied. */
export interface RgbaImage extends Size {
  pixels: Uint8Array;
}

export interface OpenDocument {
  kind: FileKind;
  mime: string;
  pageCount: number;
  /** For Office kinds. Store it and open it in place of the original from then on. */
  convertedPdfPath: string | null;
  /** Pages may arrive in any order. Resolves after every `onPage` call has resolved. */
  renderPages(onPage: (page: RenderedPage) => Promise<void>): Promise<void>;
  /** Results are in the order of `tiles`. */
  renderTiles(pageIndex: number, tiles: TileAddress[]): Promise<EncodedImage[]>;
  /** Losslessly renders the page scaled to `size`, or only the pixel rectangle `region` of it. */
  renderPixels(
    pageIndex: number,
    size: Size,
    region?: Rect,
  ): Promise<RgbaImage>;
  /** Releases memory and temporary files, including `convertedPdfPath`. */
  close(): Promise<void>;
}

export interface DocumentRenderer {
  /**
   * Any step on a bad file rejects with an AppError whose code is a RefusalCode
   * or `unreadable`. `originalName` is only a hint for ambiguous bytes.
   */
  openDocument(inputPath: string, originalName: string): Promise<OpenDocument>;
  /** Terminates the workers. */
  close(): Promise<void>;
}
