import { readFileSync, statSync } from 'node:fs';
import type { PdfRuntimeModule } from '@embedpdf/engine-runtime';
import {
  FALLBACK_FONT_TIERS,
  getSubstituteFontPath,
} from '../../fonts/fontSubstitution';
import { registerCallback } from './callbacks';
import { allocateStruct, copyToHeap, toPointer } from './memory';

const WHOLE_FILE_TABLE = 0;
const INFER_WEIGHT = 0;
const INFER_ITALIC = -1;

const fallbackFontIds = new WeakMap<PdfRuntimeModule, number[][]>();

/** Serves the bundled fonts as system fonts, under the aliases that preflight assigns. */
export function installSubstituteFonts({
  fn,
  mem,
  cb,
}: PdfRuntimeModule): void {
  // A font handle is a pointer to the path of the font's file.
  const mapFont = registerCallback(
    cb,
    7,
    (_self, _weight, _italic, _charset, _pitch, name) => {
      const fontPath = getSubstituteFontPath(mem.readU8String(toPointer(name)));
      return fontPath ? Number(mem.writeU8String(fontPath)) : 0;
    },
  );
  const getFontData = registerCallback(
    cb,
    5,
    (_self, handle, table, buffer) => {
      if (table !== WHOLE_FILE_TABLE) {
        return 0;
      }
      const fontPath = mem.readU8String(toPointer(handle));
      if (buffer !== 0) {
        mem.writeBytes(toPointer(buffer), readFileSync(fontPath));
      }
      return statSync(fontPath).size;
    },
  );
  const deleteFont = cb.register('vii', (_self, handle) =>
    mem.free(toPointer(Number(handle))),
  );
  // FPDF_SYSFONTINFO, in field order.
  const fontInfo = {
    version: 1,
    release: 0,
    enumFonts: 0,
    mapFont,
    getFont: 0,
    getFontData,
    getFaceName: 0,
    getFontCharset: 0,
    deleteFont,
  };
  fn.FPDF_SetSystemFontInfo(allocateStruct(mem, Object.values(fontInfo)));
}

/** Fallback fonts draw the glyphs that a substitute lacks. They are large, so they load on first need. */
export function setFallbackFontsEnabled(
  pdfium: PdfRuntimeModule,
  isEnabled: boolean,
): void {
  pdfium.fn.EPDFFont_ClearFallbackFonts();
  if (!isEnabled) {
    return;
  }
  const tiers =
    fallbackFontIds.get(pdfium) ??
    FALLBACK_FONT_TIERS.map(paths =>
      paths.map(path => registerFont(pdfium, path)),
    );
  fallbackFontIds.set(pdfium, tiers);
  tiers.forEach((fontIds, tier) =>
    fontIds.forEach(fontId => pdfium.fn.EPDFFont_AddFallbackFont(fontId, tier)),
  );
}

function registerFont({ fn, mem }: PdfRuntimeModule, fontPath: string): number {
  const bytes = readFileSync(fontPath);
  const pointer = copyToHeap(mem, bytes);
  const fontId = fn.EPDFFont_RegisterMemFont(
    '',
    INFER_WEIGHT,
    INFER_ITALIC,
    pointer,
    bytes.length,
  );
  mem.free(pointer);
  if (fontId === 0) {
    throw new Error(`EPDFFont_RegisterMemFont rejected ${fontPath}`);
  }
  return fontId;
}
