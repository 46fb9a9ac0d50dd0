import type { Ptr } from '@embedpdf/engine-runtime';
import type { PdfiumPage } from './document';

export const FPDF_PAGEOBJ_TEXT = 1;
export const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;

export interface PageObject {
  handle: Ptr;
  type: number;
  /** The form XObjects that contain the object, innermost first. */
  parentForms: Ptr[];
}

/** Yields every painted object, descending into form XObjects. */
export function* iteratePageObjects(
  page: PdfiumPage,
  parentForms: Ptr[] = [],
): Generator<PageObject> {
  const { fn, pageHandle } = page;
  const form = parentForms.at(0);
  const objectCount = form
    ? fn.FPDFFormObj_CountObjects(form)
    : fn.FPDFPage_CountObjects(pageHandle);
  for (let index = 0; index < objectCount; index++) {
    const handle = form
      ? fn.FPDFFormObj_GetObject(form, index)
      : fn.FPDFPage_GetObject(pageHandle, index);
    const type = fn.FPDFPageObj_GetType(handle);
    if (type === FPDF_PAGEOBJ_FORM) {
      yield* iteratePageObjects(page, [handle, ...parentForms]);
    } else {
      yield { handle, type, parentForms };
    }
  }
}
