import { NULL_PTR } from '@embedpdf/engine-runtime';
import { withPage, type PdfiumDocument, type PdfiumPage } from './document';
import { withBuffer } from './memory';
import { FPDF_PAGEOBJ_TEXT, iteratePageObjects } from './pageObjects';

// Every translation of the notice leaves the product names as they are.
const NOTICE_TERMS = ['Illustrator', 'PDF'];
const PDF_FORMAT_PATTERN = /dc:format(>|=["'])application\/pdf/;

/**
 * Without PDF compatibility, Illustrator writes a page of advice in place of
 * the artwork, and its metadata no longer declares the file to be a PDF.
 */
export function hasOnlyIllustratorNotice(document: PdfiumDocument): boolean {
  if (PDF_FORMAT_PATTERN.test(readXmpMetadata(document))) {
    return false;
  }
  return withPage(document, 0, page => {
    const text = readPageText(page).replace(/\s/g, '');
    return (
      NOTICE_TERMS.every(term => text.includes(term)) &&
      [...iteratePageObjects(page)].every(
        ({ type }) => type === FPDF_PAGEOBJ_TEXT,
      )
    );
  });
}

function readXmpMetadata({ fn, mem, documentHandle }: PdfiumDocument): string {
  const byteLength = fn.EPDFCatalog_GetMetadata(documentHandle, NULL_PTR, 0);
  return withBuffer(mem, byteLength, pointer => {
    fn.EPDFCatalog_GetMetadata(documentHandle, pointer, byteLength);
    return new TextDecoder().decode(mem.readBytes(pointer, byteLength));
  });
}

function readPageText({ fn, mem, pageHandle }: PdfiumPage): string {
  const textPage = fn.FPDFText_LoadPage(pageHandle);
  const characterCount = fn.FPDFText_CountChars(textPage);
  const byteLength = (characterCount + 1) * Uint16Array.BYTES_PER_ELEMENT;
  const text = withBuffer(mem, byteLength, pointer =>
    fn.FPDFText_GetText(textPage, 0, characterCount, pointer) > 0
      ? mem.readU16String(pointer)
      : '',
  );
  fn.FPDFText_ClosePage(textPage);
  return text;
}
