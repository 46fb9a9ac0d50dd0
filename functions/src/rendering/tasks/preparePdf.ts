import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit/math';
import { AppError } from '../../../../core/errors';
import type { FileKind } from '../../../../core/records/proofs';
import { assertPageCount } from '../pageDimensions';
import { shareBytes, type PdfFile } from '../pdfFile';
import {
  getDocument,
  saveNormalizedCopy,
  type PdfiumDocument,
} from '../pdfium/document';
import { hasOnlyIllustratorNotice } from '../pdfium/illustratorNotice';
import { withPdfium } from '../pdfium/instance';
import { readPageGeometry, type PageGeometry } from '../pdfium/pageGeometry';
import {
  preflightPages,
  type PageContent,
  type Preflight,
} from '../preflight/preflightPages';

export interface PrepareRequest {
  inputPath: string;
  descriptor: number;
  kind: FileKind;
  firstPageIndex: number;
}

export interface PreparedPdf {
  kind: FileKind;
  /** Of every page. */
  geometries: PageGeometry[];
  /** Of one or more pages from `firstPageIndex`. Only these may be drawn from `file`. */
  contents: PageContent[];
  file: PdfFile;
  /** The trailer dictionary for an incremental update to `file`. */
  trailer: string;
}

/** Runs the checks that can refuse a PDF, and reads all that precedes drawing. */
export function preparePdf(request: PrepareRequest): Promise<PreparedPdf> {
  const bytes = readFileSync(request.inputPath);
  assertComplete(bytes);
  const original: PdfFile = {
    id: randomUUID(),
    descriptor: request.descriptor,
    sizeBytes: bytes.length,
    appendedChunks: [],
    needsFallbackFonts: false,
  };
  return withPdfium(async pdfium => {
    const document = getDocument(pdfium, original);
    const pageCount = pdfium.fn.FPDF_GetPageCount(document.documentHandle);
    assertPageCount(pageCount);
    const pageIndexes = range(pageCount);
    const geometries = pageIndexes.map(pageIndex =>
      readPageGeometry(document, pageIndex),
    );
    const { preflight, normalizedCopy } = await runPreflight(
      document,
      bytes,
      pageIndexes.slice(request.firstPageIndex),
    );
    const kind = preflight.isIllustratorFile ? 'ai' : request.kind;
    if (kind === 'ai' && hasOnlyIllustratorNotice(document)) {
      throw new AppError(
        'no-pdf-content',
        'The page holds only the Illustrator notice',
      );
    }
    // The update and the images' offsets refer to the bytes that were preflighted.
    const replacesOriginal =
      normalizedCopy !== null &&
      (preflight.update.length > 0 ||
        preflight.pages.some(page => page.images.length > 0));
    return {
      kind,
      geometries,
      contents: preflight.pages,
      trailer: preflight.trailer,
      file: {
        id: randomUUID(),
        descriptor: original.descriptor,
        sizeBytes: replacesOriginal ? 0 : original.sizeBytes,
        appendedChunks: (replacesOriginal
          ? [normalizedCopy, preflight.update]
          : [preflight.update]
        ).map(shareBytes),
        needsFallbackFonts: preflight.needsFallbackFonts,
      },
    };
  });
}

/** PDFium would rebuild a truncated file and draw whatever is left of its pages. */
function assertComplete(bytes: Buffer): void {
  const trailerOffset = Math.max(
    bytes.lastIndexOf('startxref'),
    bytes.lastIndexOf('%%EOF'),
  );
  if (trailerOffset < 0 || bytes.includes(' obj', trailerOffset)) {
    throw new AppError('unreadable', 'The PDF ends before its last trailer');
  }
}

/** Preflights the file itself where pdf-lib can read it, and otherwise PDFium's copy of it. */
async function runPreflight(
  document: PdfiumDocument,
  bytes: Buffer,
  pageIndexes: number[],
): Promise<{ preflight: Preflight; normalizedCopy: Buffer | null }> {
  const { fn, documentHandle } = document;
  const objectNumbers = pageIndexes.map(pageIndex =>
    fn.EPDFDoc_GetPageObjectNumberByIndex(documentHandle, pageIndex),
  );
  const canAppendUpdate =
    bytes.indexOf('%PDF-') === 0 &&
    fn.FPDF_DocumentHasValidCrossReferenceTable(documentHandle) &&
    !fn.EPDF_IsEncrypted(documentHandle);
  const preflight =
    canAppendUpdate &&
    (await preflightPages(bytes, objectNumbers).catch(() => null));
  if (preflight) {
    return { preflight, normalizedCopy: null };
  }
  const normalizedCopy = saveNormalizedCopy(document);
  return {
    preflight: await preflightPages(normalizedCopy, objectNumbers),
    normalizedCopy,
  };
}
