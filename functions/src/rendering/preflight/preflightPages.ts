import { PDFDict, PDFName, type PDFRef } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit/math';
import { MEGABYTE } from '../../../../core/limits';
import type { PrintFacts } from '../../../../core/records/printFacts';
import { isSpotInk } from './colorSpaces';
import { ContentScanner, type PageScan } from './contentScanner';
import { parseEditablePdf, type EditablePdf } from './editablePdf';
import { createImageDescriber, type EmbeddedImage } from './embeddedImages';
import { hasFormFields, removeStaleAppearances } from './formFields';
import { applyOutputIntent } from './outputIntent';
import { getEntry, getInheritedEntry, toElements } from './pdfObjects';
import { getUnembeddedFontName, substituteFonts } from './unembeddedFonts';

export const BATCH_CONTENT_BYTES = 8 * MEGABYTE;
// These bound the size of the stored page record.
const MAX_REPORTED_NAMES = 100;
const MAX_NAME_LENGTH = 127;

export interface PageContent {
  facts: Pick<
    PrintFacts,
    'unembeddedFonts' | 'spotInks' | 'hasOverprint' | 'usesCmyk'
  >;
  images: EmbeddedImage[];
  imagePixelCount: number;
  contentBytes: number;
}

export interface Preflight {
  pages: PageContent[];
  isIllustratorFile: boolean;
  needsFallbackFonts: boolean;
  /** An incremental update that makes PDFium draw the file as it would print. */
  update: Uint8Array;
  /** The trailer dictionary for a further update. */
  trailer: string;
}

/** Stops once it has scanned BATCH_CONTENT_BYTES, so `pages` may cover only the first of those requested. */
export async function preflightPages(
  bytes: Buffer,
  pageObjectNumbers: number[],
): Promise<Preflight> {
  const pdf = await parseEditablePdf(bytes);
  const refs = new Map(
    pdf.context
      .enumerateIndirectObjects()
      .map(([ref]) => [ref.objectNumber, ref]),
  );
  const pageRefs = pageObjectNumbers.map(objectNumber =>
    refs.get(objectNumber),
  );
  const outputIntent = applyOutputIntent(pdf);
  const describeImages = createImageDescriber(pdf, outputIntent);
  const pages: PageContent[] = [];
  while (
    pages.length < pageRefs.length &&
    sumBy(pages, page => page.contentBytes) < BATCH_CONTENT_BYTES
  ) {
    const scan = scanPage(pdf, pageRefs[pages.length], outputIntent);
    pages.push({
      facts: getPageFacts(scan),
      images: describeImages([...scan.images]),
      imagePixelCount: scan.imagePixelCount,
      contentBytes: scan.contentBytes,
    });
  }
  removeStaleAppearances(pdf);
  // Typed form values can be in any script.
  const needsFallbackFonts = substituteFonts(pdf) || hasFormFields(pdf);
  // A PDF exported with editing data has AIPDFPrivateData1 instead.
  const nativeData = getEntry(
    pdf.context.lookup(pageRefs[0]),
    'PieceInfo',
    'Illustrator',
    'Private',
    'AIPrivateData1',
  );
  const update = await pdf.serializeChanges();
  return {
    pages,
    isIllustratorFile: nativeData !== undefined,
    needsFallbackFonts,
    update,
    trailer: pdf.formatNextTrailer(update),
  };
}

function scanPage(
  { context, changedRefs }: EditablePdf,
  pageRef: PDFRef | undefined,
  outputIntent: PDFRef | null,
): PageScan {
  const page = context.lookup(pageRef);
  if (!pageRef || !(page instanceof PDFDict)) {
    throw new SyntaxError(`Page object ${pageRef?.tag} is not a dictionary`);
  }
  const scan: PageScan = {
    context,
    outputIntent,
    inks: new Set(),
    lastInks: [],
    hasOverprint: false,
    fonts: new Set(),
    images: new Set(),
    imagePixelCount: 0,
    contentBytes: 0,
    streamCopies: new Map(),
  };
  const edited = new ContentScanner(
    scan,
    getEntry(page, 'Contents'),
    getInheritedEntry(page, 'Resources'),
  ).scanContent();
  if (edited) {
    page.set(PDFName.Contents, context.register(context.stream(edited.bytes)));
    page.set(PDFName.Resources, edited.resources);
    changedRefs.add(pageRef);
  }
  // Annotations add their fonts and inks to the facts, and are drawn unedited.
  for (const annotation of toElements(getEntry(page, 'Annots'))) {
    const appearance = getEntry(annotation, 'AP', 'N');
    new ContentScanner(
      scan,
      appearance,
      getEntry(appearance, 'Resources'),
    ).scanContent();
  }
  return scan;
}

function getPageFacts(scan: PageScan): PageContent['facts'] {
  const inks = [...scan.inks];
  return {
    unembeddedFonts: toNameList(
      [...scan.fonts].flatMap(font => getUnembeddedFontName(font) ?? []),
    ),
    spotInks: toNameList(inks.filter(isSpotInk)),
    hasOverprint: scan.hasOverprint,
    usesCmyk: !inks.every(isSpotInk),
  };
}

function toNameList(names: string[]): string[] {
  const shortNames = names.map(name => name.slice(0, MAX_NAME_LENGTH));
  return [...new Set(shortNames)].sort().slice(0, MAX_REPORTED_NAMES);
}
