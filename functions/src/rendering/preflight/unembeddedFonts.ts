import { PDFDict, PDFName, PDFNumber } from '@cantoo/pdf-lib';
import { selectSubstituteAlias } from '../../fonts/fontSubstitution';
import { editContainers, type EditablePdf } from './editablePdf';
import {
  getEntry,
  toElements,
  toName,
  toNumber,
  type OptionalObject,
} from './pdfObjects';

const OUTLINE_FONT_SUBTYPES = ['Type0', 'Type1', 'MMType1', 'TrueType'];
const FONT_FILE_KEYS = ['FontFile', 'FontFile2', 'FontFile3'];
const SUBSET_PREFIX = /^[A-Z]{6}\+/;
const SYMBOLIC_FLAG = 1 << 2;
const NONSYMBOLIC_FLAG = 1 << 5;
// PDFium infers the encoding of symbol fonts and legacy CJK fonts from their names.
const SIGNIFICANT_NAME = /^symbol|dingbats|wingdings|webdings|[^ -~]/i;
// PDFium has these built in, for the standard encodings.
const STANDARD_NAME =
  /^(Helvetica|Times|Courier)([-,](Roman|Bold|Italic|Oblique)+)?$/;

/** The name of a font whose glyphs the file omits; null for any other object. */
export function getUnembeddedFontName(font: OptionalObject): string | null {
  if (
    !OUTLINE_FONT_SUBTYPES.includes(toName(getEntry(font, 'Subtype')) ?? '')
  ) {
    return null;
  }
  const isEmbedded = FONT_FILE_KEYS.some(key =>
    getEntry(getDescriptor(font), key),
  );
  const fontName = toName(getEntry(font, 'BaseFont'));
  return isEmbedded || !fontName ? null : fontName.replace(SUBSET_PREFIX, '');
}

/**
 * Renames each unembedded font to its bundled substitute, because PDFium's own
 * substitutes cover only Western European letters. Returns whether any of them
 * may need glyphs from the fallback fonts.
 */
export function substituteFonts(pdf: EditablePdf): boolean {
  const fontNames = new Map<PDFDict, string>();
  editContainers(pdf, font => {
    const fontName = getUnembeddedFontName(font);
    if (fontName !== null && font instanceof PDFDict) {
      fontNames.set(font, fontName);
    }
    return fontName !== null;
  });
  return [...fontNames]
    .map(([font, fontName]) => substituteFont(font, fontName))
    .includes(true);
}

function substituteFont(font: PDFDict, fontName: string): boolean {
  if (SIGNIFICANT_NAME.test(fontName)) {
    return true;
  }
  const descendant = getDescendantFont(font);
  const hasGlyphNames = getEntry(font, 'Encoding', 'Differences') !== undefined;
  if (STANDARD_NAME.test(fontName) && !descendant && !hasGlyphNames) {
    return false;
  }

  const flags = toNumber(getEntry(getDescriptor(font), 'Flags')) ?? 0;
  const alias = PDFName.of(selectSubstituteAlias(fontName, flags));
  font.set(PDFName.of('BaseFont'), alias);
  if (descendant instanceof PDFDict) {
    const renamed = descendant.clone();
    renamed.set(PDFName.of('BaseFont'), alias);
    // The map holds glyph indexes of the missing font.
    renamed.delete(PDFName.of('CIDToGIDMap'));
    font.set(PDFName.of('DescendantFonts'), font.context.obj([renamed]));
    return true;
  }
  if (hasGlyphNames) {
    enableGlyphFallback(font, flags);
  }
  return hasGlyphNames;
}

/** Among simple fonts, PDFium falls back only for nonsymbolic TrueType without ToUnicode. */
function enableGlyphFallback(font: PDFDict, flags: number): void {
  font.set(PDFName.of('Subtype'), PDFName.of('TrueType'));
  font.delete(PDFName.of('ToUnicode'));
  const descriptor = getDescriptor(font);
  if (descriptor instanceof PDFDict) {
    const nonsymbolic = descriptor.clone();
    nonsymbolic.set(
      PDFName.of('Flags'),
      PDFNumber.of((flags & ~SYMBOLIC_FLAG) | NONSYMBOLIC_FLAG),
    );
    font.set(PDFName.of('FontDescriptor'), nonsymbolic);
  }
}

function getDescendantFont(font: OptionalObject): OptionalObject {
  return toElements(getEntry(font, 'DescendantFonts'))[0];
}

function getDescriptor(font: OptionalObject): OptionalObject {
  return getEntry(getDescendantFont(font) ?? font, 'FontDescriptor');
}
