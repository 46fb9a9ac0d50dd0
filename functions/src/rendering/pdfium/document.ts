import { readSync } from 'node:fs';
import { AppError } from '../../../../core/errors';
import type { Pdfium } from './instance';
import { allocateStruct } from './memory';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

/** A PDF that the main thread holds open. Threads share file descriptors. */
export interface PdfFile {
  id: string;
  descriptor: number;
  sizeBytes: number;
}

export interface PdfiumDocument {
  pdfium: Pdfium;
  fileId: string;
  documentHandle: number;
  formHandle: number;
  close(): void;
}

export interface PdfiumPage extends PdfiumDocument {
  pageHandle: number;
}

// Keeping the last document open reuses its parsed fonts across pages.
const lastDocuments = new WeakMap<Pdfium, PdfiumDocument>();

export function getDocument(pdfium: Pdfium, file: PdfFile): PdfiumDocument {
  const lastDocument = lastDocuments.get(pdfium);
  if (lastDocument?.fileId === file.id) {
    return lastDocument;
  }
  lastDocuments.delete(pdfium);
  lastDocument?.close();
  const document = loadDocument(pdfium, file);
  lastDocuments.set(pdfium, document);
  return document;
}

export function withPage<Result>(
  document: PdfiumDocument,
  pageIndex: number,
  readPage: (page: PdfiumPage) => Result,
): Result {
  const { pdfium, documentHandle, formHandle } = document;
  const pageHandle = pdfium.FPDF_LoadPage(documentHandle, pageIndex);
  if (pageHandle === 0) {
    throw new AppError('unreadable', `FPDF_LoadPage(${pageIndex}) failed`);
  }
  pdfium.FORM_OnAfterLoadPage(pageHandle, formHandle);
  try {
    return readPage({ ...document, pageHandle });
  } finally {
    pdfium.FORM_OnBeforeClosePage(pageHandle, formHandle);
    pdfium.FPDF_ClosePage(pageHandle);
  }
}

/** PDFium reads blocks on demand, so a large file never enters its heap whole. */
function loadDocument(pdfium: Pdfium, file: PdfFile): PdfiumDocument {
  const runtime = pdfium.pdfium;
  const readBlock = runtime.addFunction(
    (_: number, position: number, pointer: number, length: number) =>
      Number(
        readSync(file.descriptor, runtime.HEAPU8, pointer, length, position) ===
          length,
      ),
    'iiiii',
  );
  // FPDF_FILEACCESS: m_FileLen, m_GetBlock, m_Param
  const fileAccess = allocateStruct(pdfium, [file.sizeBytes, readBlock, 0]);
  const releaseFileAccess = (): void => {
    runtime.wasmExports.free(fileAccess);
    runtime.removeFunction(readBlock);
  };

  const documentHandle = pdfium.FPDF_LoadCustomDocument(fileAccess, '');
  if (documentHandle === 0) {
    const errorCode = pdfium.FPDF_GetLastError();
    releaseFileAccess();
    const isLocked =
      errorCode === FPDF_ERR_PASSWORD || errorCode === FPDF_ERR_SECURITY;
    throw new AppError(
      isLocked ? 'password' : 'unreadable',
      `FPDF_LoadCustomDocument failed with error ${errorCode}`,
    );
  }

  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const formHandle = pdfium.PDFiumExt_InitFormFillEnvironment(
    documentHandle,
    formInfo,
  );
  return {
    pdfium,
    fileId: file.id,
    documentHandle,
    formHandle,
    close() {
      pdfium.PDFiumExt_ExitFormFillEnvironment(formHandle);
      pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
      pdfium.FPDF_CloseDocument(documentHandle);
      releaseFileAccess();
    },
  };
}
