import { PDFArray, PDFDict, PDFName, type PDFRef } from '@cantoo/pdf-lib';
import { PROCESS_INKS } from './colorSpaces';
import { parseNameOperand, replaceNameOperand } from './contentOperations';
import {
  editContainers,
  type Container,
  type EditablePdf,
} from './editablePdf';
import { getEntry, toElements, toNumber } from './pdfObjects';

// A PDF/X file names the press profile for its DeviceCMYK colors as its output
// intent. PDFium ignores that, so those colors are tagged with the profile.

/** The color space resource through which PDFium reads DeviceCMYK images. */
export const DEFAULT_CMYK = 'DefaultCMYK';

const DEVICE_CMYK_NAME = PDFName.of('DeviceCMYK');

/** Returns the output intent's color space, or null when there is no CMYK one. */
export function applyOutputIntent(pdf: EditablePdf): PDFRef | null {
  const { context, catalog } = pdf;
  const intent = toElements(getEntry(catalog, 'OutputIntents')).find(
    candidate =>
      toNumber(getEntry(candidate, 'DestOutputProfile', 'N')) ===
      PROCESS_INKS.length,
  );
  if (!(intent instanceof PDFDict)) {
    return null;
  }
  const profile = intent.get(PDFName.of('DestOutputProfile'));
  const colorSpace = context.register(context.obj(['ICCBased', profile]));
  editContainers(pdf, container => replaceDeviceCmyk(container, colorSpace));
  return colorSpace;
}

/** The equivalent of a DeviceCMYK color operation in the default space; null for any other operation. */
export function tagColorOperation(
  operator: string,
  source: string,
): string | null {
  switch (operator) {
    case 'k':
      return `/${DEFAULT_CMYK} cs ${source.slice(0, -1)} scn`;
    case 'K':
      return `/${DEFAULT_CMYK} CS ${source.slice(0, -1)} SCN`;
    case 'cs':
    case 'CS':
      return parseNameOperand(source) === 'DeviceCMYK'
        ? replaceNameOperand(source, DEFAULT_CMYK)
        : null;
    default:
      return null;
  }
}

function replaceDeviceCmyk(container: Container, colorSpace: PDFRef): boolean {
  if (container instanceof PDFArray) {
    const index = container.indexOf(DEVICE_CMYK_NAME);
    if (index !== undefined) {
      container.set(index, colorSpace);
    }
    return index !== undefined;
  }
  // Images use DEFAULT_CMYK instead, since modifying one would copy its data into the update.
  const isCmykShading =
    container.has(PDFName.of('ShadingType')) &&
    getEntry(container, 'ColorSpace') === DEVICE_CMYK_NAME;
  if (isCmykShading) {
    container.set(PDFName.of('ColorSpace'), colorSpace);
  }
  return isCmykShading;
}
