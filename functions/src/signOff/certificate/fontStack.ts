import { readFile } from 'node:fs/promises';
import fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import { memoize } from 'es-toolkit';
import { EMOJI_FONT_PATH } from '../../fonts/emojiFont';
import { FONT_PATHS } from '../../fonts/fontFiles';

const FALLBACK_FONT_PATHS = [
  FONT_PATHS['Noto Naskh Arabic'].regular,
  EMOJI_FONT_PATH,
  FONT_PATHS['Noto Sans S Chinese'].regular,
  FONT_PATHS.NanumGothic.regular,
];

const MISSING_CHARACTER = '□';
/** Without ligatures, text that is copied from the PDF matches what was typed. */
const FONT_FEATURES = { liga: false };

export interface Glyph {
  character: string;
  font: PDFFont;
  /** At a font size of 1. */
  width: number;
}

/** Finds a font for one code point. */
export type FontStack = (character: string) => Promise<Glyph>;

const loadFont = memoize(async (path: string) => {
  const bytes = await readFile(path);
  const font = fontkit.create(bytes);
  return {
    bytes,
    codePoints: new Set('characterSet' in font ? font.characterSet : []),
  };
});

async function findFontPath(
  paths: string[],
  character: string,
): Promise<string | undefined> {
  for (const path of paths) {
    const { codePoints } = await loadFont(path);
    if (codePoints.has(character.codePointAt(0)!)) {
      return path;
    }
  }
  return undefined;
}

/** A font is read and embedded only once a character needs it. */
export function createFontStacks(
  document: PDFDocument,
): Record<'regular' | 'bold' | 'monospace', FontStack> {
  document.registerFontkit(fontkit);
  const embedFont = memoize(async (path: string) => {
    const { bytes } = await loadFont(path);
    return document.embedFont(bytes, { subset: true, features: FONT_FEATURES });
  });

  function createStack(primaryPath: string): FontStack {
    return memoize(async (requested: string) => {
      const path = await findFontPath(
        [primaryPath, ...FALLBACK_FONT_PATHS],
        requested,
      );
      const character = path ? requested : MISSING_CHARACTER;
      const font = await embedFont(path ?? primaryPath);
      return { character, font, width: font.widthOfTextAtSize(character, 1) };
    });
  }

  return {
    regular: createStack(FONT_PATHS.Arimo.regular),
    bold: createStack(FONT_PATHS.Arimo.bold),
    monospace: createStack(FONT_PATHS.Cousine.regular),
  };
}
