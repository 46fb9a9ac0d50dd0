import { PDFDict, PDFName } from '@cantoo/pdf-lib';
import { editContainers, type EditablePdf } from './editablePdf';
import {
  getEntry,
  getInheritedEntry,
  toBoolean,
  toElements,
  toName,
} from './pdfObjects';

const TEXT_FIELD_TYPES = ['Tx', 'Ch'];

export function hasFormFields({ catalog }: EditablePdf): boolean {
  return toElements(getEntry(catalog, 'AcroForm', 'Fields')).length > 0;
}

/**
 * NeedAppearances marks a form that was filled without redrawing its fields.
 * PDFium draws a field from its value only when it has no stored appearance.
 */
export function removeStaleAppearances(pdf: EditablePdf): void {
  if (!toBoolean(getEntry(pdf.catalog, 'AcroForm', 'NeedAppearances'))) {
    return;
  }
  editContainers(
    pdf,
    widget =>
      widget instanceof PDFDict &&
      toName(getEntry(widget, 'Subtype')) === 'Widget' &&
      TEXT_FIELD_TYPES.includes(
        toName(getInheritedEntry(widget, 'FT')) ?? '',
      ) &&
      widget.delete(PDFName.of('AP')),
  );
}
