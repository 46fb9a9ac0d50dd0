import {
  FONT_PATHS,
  listFontFiles,
  type FontFamily,
  type FontStyle,
} from './fontFiles';

// Bits of a PDF font descriptor's Flags entry.
const FIXED_PITCH_FLAG = 1 << 0;
const SERIF_FLAG = 1 << 1;
const ITALIC_FLAG = 1 << 6;
const FORCE_BOLD_FLAG = 1 << 18;

const FAMILY_PATTERNS: [RegExp, FontFamily][] = [
  [/calibri|aptos|carlito/i, 'Carlito'],
  [/cambria|caladea/i, 'Caladea'],
  [/courier|consolas|mono(?!type)/i, 'Cousine'],
  [/arial|helvetica|sans|gothic|verdana|tahoma/i, 'Arimo'],
  [/times|georgia|garamond|minion|serif/i, 'Tinos'],
];

const FALLBACK_FAMILIES: FontFamily[] = [
  'Arimo',
  'Noto Naskh Arabic',
  'Noto Sans S Chinese',
  'NanumGothic',
];

/** Font files in the order in which they are searched for a missing glyph. */
export const FALLBACK_FONT_TIERS: string[][] = FALLBACK_FAMILIES.map(family => [
  FONT_PATHS[family].regular,
  FONT_PATHS[family].bold,
]);

const fontFiles = listFontFiles();

// PDFium parses family and style out of a font's name, so an alias names neither.
function getAlias(fontPath: string): string {
  return `Substitute${fontFiles.indexOf(fontPath)}`;
}

/** The alias of the bundled font closest to a font that a PDF names but omits. */
export function selectSubstituteAlias(fontName: string, flags: number): string {
  return getAlias(
    FONT_PATHS[selectFamily(fontName, flags)][selectStyle(fontName, flags)],
  );
}

export function getSubstituteFontPath(alias: string): string | undefined {
  return fontFiles.find(fontPath => getAlias(fontPath) === alias);
}

function selectFamily(fontName: string, flags: number): FontFamily {
  const match = FAMILY_PATTERNS.find(([pattern]) => pattern.test(fontName));
  if (match) {
    return match[1];
  }
  if (flags & FIXED_PITCH_FLAG) {
    return 'Cousine';
  }
  return flags & SERIF_FLAG ? 'Tinos' : 'Arimo';
}

function selectStyle(fontName: string, flags: number): FontStyle {
  const isBold =
    /bold|black|heavy|demi/i.test(fontName) || flags & FORCE_BOLD_FLAG;
  const isItalic = /italic|oblique/i.test(fontName) || flags & ITALIC_FLAG;
  if (isBold) {
    return isItalic ? 'boldItalic' : 'bold';
  }
  return isItalic ? 'italic' : 'regular';
}
