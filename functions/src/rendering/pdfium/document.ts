import { NULL_PTR, type Ptr } from '@embedpdf/engine-runtime';
import { AppError } from '../../../../core/errors';
import { getTotalBytes, readBlock, type PdfFile } from '../pdfFile';
import { registerCallback } from './callbacks';
import type { Pdfium } from './instance';
import { allocateStruct, toPointer, withBuffer } from './memory';
import { setFallbackFontsEnabled } from './substituteFonts';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_REMOVE_SECURITY = 4;

export interface PdfiumDocument extends Pick<Pdfium, 'fn' | 'mem'> {
  fileId: string;
  documentHandle: Ptr;
  close(): void;
}

export interface PdfiumPage extends PdfiumDocument {
  pageHandle: Ptr;
}

const lastDocuments = new WeakMap<Pdfium, PdfiumDocument>();

/** The document stays open until the next one, so its pages share parsed fonts. */
export function getDocument(pdfium: Pdfium, file: PdfFile): PdfiumDocument {
  const lastDocument = lastDocuments.get(pdfium);
  if (lastDocument?.fileId === file.id) {
    return lastDocument;
  }
  lastDocuments.delete(pdfium);
  lastDocument?.close();
  setFallbackFontsEnabled(pdfium, file.needsFallbackFonts);
  const document = loadDocument(pdfium, file);
  lastDocuments.set(pdfium, document);
  return document;
}

export function withPage<Result>(
  document: PdfiumDocument,
  pageIndex: number,
  readPage: (page: PdfiumPage) => Result,
): Result {
  const { fn, documentHandle } = document;
  const pageHandle = fn.FPDF_LoadPage(documentHandle, pageIndex);
  if (pageHandle === NULL_PTR) {
    throw new AppError('unreadable', `FPDF_LoadPage(${pageIndex}) failed`);
  }
  try {
    return readPage({ ...document, pageHandle });
  } finally {
    fn.FPDF_ClosePage(pageHandle);
  }
}

/** The document as PDFium reads it: decrypted, and with its structure repaired. */
export function saveNormalizedCopy({
  fn,
  mem,
  documentHandle,
}: PdfiumDocument): Buffer {
  return withBuffer(mem, Uint32Array.BYTES_PER_ELEMENT, sizePointer => {
    const pointer = fn.EPDF_SaveDocumentToOwnedBuffer(
      documentHandle,
      FPDF_REMOVE_SECURITY,
      sizePointer,
    );
    if (pointer === NULL_PTR) {
      throw new AppError('unreadable', 'EPDF_SaveDocumentToOwnedBuffer failed');
    }
    const bytes = mem.readBytes(pointer, Number(mem.peek(sizePointer, 'i32')));
    fn.EPDF_FreeBuffer(pointer);
    return Buffer.from(bytes.buffer);
  });
}

/** PDFium reads blocks on demand, so a large file never enters its heap whole. */
function loadDocument({ fn, mem, cb }: Pdfium, file: PdfFile): PdfiumDocument {
  const getBlock = registerCallback(
    cb,
    4,
    (_param, position, pointer, length) => {
      mem.writeBytes(toPointer(pointer), readBlock(file, position, length));
      return 1;
    },
  );
  // FPDF_FILEACCESS: m_FileLen, m_GetBlock, m_Param
  const fileAccess = allocateStruct(mem, [getTotalBytes(file), getBlock, 0]);
  const documentHandle = fn.FPDF_LoadCustomDocument(fileAccess, '');
  const close = (): void => {
    fn.FPDF_CloseDocument(documentHandle);
    mem.free(fileAccess);
    cb.dispose(getBlock);
  };
  if (documentHandle === NULL_PTR) {
    const errorCode = fn.FPDF_GetLastError();
    close();
    const isLocked =
      errorCode === FPDF_ERR_PASSWORD || errorCode === FPDF_ERR_SECURITY;
    throw new AppError(
      isLocked ? 'password' : 'unreadable',
      `FPDF_LoadCustomDocument failed with error ${errorCode}`,
    );
  }
  return { fn, mem, fileId: file.id, documentHandle, close };
}
