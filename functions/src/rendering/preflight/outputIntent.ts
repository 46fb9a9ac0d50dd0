import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFStream,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { PROCESS_INKS } from './colorSpaces';
import { parseNameOperand, replaceNameOperand } from './contentOperations';
import type { EditablePdf } from './editablePdf';
import { getEntry, toElements, toName, toNumber } from './pdfObjects';

// A PDF/X file names the press profile for its DeviceCMYK colors as its output
// intent. PDFium ignores that, so those colors are tagged with the profile.

/** The color space resource through which PDFium reads DeviceCMYK images. */
export const DEFAULT_CMYK = 'DefaultCMYK';

const DEVICE_CMYK_NAME = PDFName.of('DeviceCMYK');
// A profile's alternate space and a group's blending space must stay as they are.
const EXEMPT_KEYS = [PDFName.of('Alternate'), PDFName.of('CS')];

/** Returns the output intent's color space, or null when there is no CMYK one. */
export function applyOutputIntent({
  context,
  catalog,
  changedRefs,
}: EditablePdf): PDFRef | null {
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
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    // Modifying an image would copy its data into the update.
    const usesDefaultCmyk =
      toName(getEntry(object, 'Subtype')) === 'Image' &&
      getEntry(object, 'ColorSpace') === DEVICE_CMYK_NAME;
    if (!usesDefaultCmyk && replaceDeviceCmyk(object, colorSpace)) {
      changedRefs.add(ref);
    }
  }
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

/** Returns whether `object` or a direct descendant was modified. */
function replaceDeviceCmyk(object: PDFObject, colorSpace: PDFRef): boolean {
  let isModified = false;
  function replaceChild(child: PDFObject): PDFObject {
    if (child === DEVICE_CMYK_NAME || replaceDeviceCmyk(child, colorSpace)) {
      isModified = true;
    }
    return child === DEVICE_CMYK_NAME ? colorSpace : child;
  }

  const container = object instanceof PDFStream ? object.dict : object;
  if (container instanceof PDFArray) {
    container
      .asArray()
      .forEach((child, index) => container.set(index, replaceChild(child)));
  } else if (container instanceof PDFDict) {
    container
      .entries()
      .filter(([key]) => !EXEMPT_KEYS.includes(key))
      .forEach(([key, child]) => container.set(key, replaceChild(child)));
  }
  return isModified;
}
