import {
  fill,
  PageSizes,
  ParseSpeeds,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingColor,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { detectFileFormat } from '../../../../core/fileKinds';
import { PAGE_LONG_EDGE_PX } from '../../../../core/limits';
import type { ReviewPage } from '../../../../core/records/review';
import { colors } from '../../../../core/theme';
import type { ObjectStore } from '../../storage/objectStore';
import { embedPageImage } from '../embedPageImage';
import type { ExportContent } from '../exportContent';
import { toPdfColor } from '../pdfColors';
import { getPageSpace } from './pageSpace';

const IMAGE_PAGE_LONG_EDGE_PT = PageSizes.A4[1];
const ASPECT_RATIO_TOLERANCE = 0.01;

function hasRenderedShape(pdfPage: PDFPage, page: ReviewPage): boolean {
  const { frame } = getPageSpace(pdfPage);
  const ratio = frame.w / frame.h / (page.width / page.height);
  return Math.abs(ratio - 1) <= ASPECT_RATIO_TOLERANCE;
}

/** Null for a damaged file that PDFium repaired but pdf-lib reads differently or not at all. */
async function parseSourcePdf(
  bytes: Buffer,
  pages: ReviewPage[],
): Promise<PDFDocument | null> {
  try {
    const document = await PDFDocument.load(bytes, {
      // Opens a file that has only an owner password.
      password: '',
      parseSpeed: ParseSpeeds.Fast,
      updateMetadata: false,
    });
    const isConsistent =
      document.getPageCount() === pages.length &&
      pages.every(page => hasRenderedShape(document.getPage(page.index), page));
    return isConsistent ? document : null;
  } catch {
    return null;
  }
}

/** Keeps white Illustrator artwork visible, as it was to the reviewer. */
function insertBackdrop(page: PDFPage): void {
  const { context } = page.doc;
  const { x, y, width, height } = page.getMediaBox();
  const backdrop = context.contentStream([
    pushGraphicsState(),
    setFillingColor(toPdfColor(colors.checkerLight)),
    rectangle(x, y, width, height),
    fill(),
    popGraphicsState(),
  ]);
  page.node.normalizedEntries().Contents?.insert(0, context.register(backdrop));
}

async function createImageDocument(
  objectStore: ObjectStore,
  pages: ReviewPage[],
): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const images = await Promise.all(
    pages.map(async ({ imageKey }) => {
      const bytes = await objectStore.getObject(imageKey);
      // The copy is needed because embedJpg ignores the offset of a pooled Buffer.
      return detectFileFormat(bytes) === 'jpeg'
        ? document.embedJpg(new Uint8Array(bytes))
        : embedPageImage(document, bytes, PAGE_LONG_EDGE_PX);
    }),
  );
  for (const image of images) {
    const size = image.scaleToFit(
      IMAGE_PAGE_LONG_EDGE_PT,
      IMAGE_PAGE_LONG_EDGE_PT,
    );
    document.addPage([size.width, size.height]).drawImage(image, size);
  }
  return document;
}

/** The version's own PDF pages where it has them, else its page images. */
export async function openFeedbackDocument(
  objectStore: ObjectStore,
  { version, pages }: ExportContent,
): Promise<PDFDocument> {
  const isPdf = version.kind === 'pdf' || version.kind === 'ai';
  const pdfKey = isPdf ? version.originalKey : version.convertedPdfKey;
  const document =
    pdfKey &&
    (await parseSourcePdf(await objectStore.getObject(pdfKey), pages));
  if (!document) {
    return createImageDocument(objectStore, pages);
  }
  for (const { index } of pages.filter(page => page.hasTransparency)) {
    insertBackdrop(document.getPage(index));
  }
  return document;
}
