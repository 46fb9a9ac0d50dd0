import { readFile } from 'node:fs/promises';
import * as fontkit from '@cantoo/fontkit';
import { cmyk, PDFDocument, type Color, type PDFFont } from '@cantoo/pdf-lib';
import type { Rect, Size } from '../../../core/geometry/types';
import { FONT_PATHS } from '../../../functions/src/fonts/fontFiles';

/** 3 mm. */
const BLEED_PT = 8.504;

export interface TextStyle {
  font: 'display' | 'italic' | 'body' | 'bold';
  size: number;
  color: Color;
  isCentered?: boolean;
}

/** Coordinates are points from the top left corner of the trim box. */
export interface Artboard {
  fillRect(rect: Rect, color: Color): void;
  fillCircle(x: number, y: number, radius: number, color: Color): void;
  fillPath(svgPath: string, color: Color): void;
  drawText(text: string, x: number, baselineY: number, style: TextStyle): void;
}

/** Ink percentages. */
export function mixInks(
  cyan: number,
  magenta: number,
  yellow: number,
  black: number,
): Color {
  return cmyk(cyan / 100, magenta / 100, yellow / 100, black / 100);
}

/** A press-ready PDF with one page per drawing function. */
export async function createPrintPdf(
  { width, height }: Size,
  pages: { background: Color; draw: (artboard: Artboard) => void }[],
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  const embedFont = async (path: string): Promise<PDFFont> =>
    document.embedFont(await readFile(path), { subset: true });
  const fonts = {
    display: await embedFont(FONT_PATHS.Caladea.bold),
    italic: await embedFont(FONT_PATHS.Caladea.italic),
    body: await embedFont(FONT_PATHS.Arimo.regular),
    bold: await embedFont(FONT_PATHS.Arimo.bold),
  };
  const origin = { x: BLEED_PT, y: height + BLEED_PT };

  for (const { background, draw } of pages) {
    const page = document.addPage([
      width + 2 * BLEED_PT,
      height + 2 * BLEED_PT,
    ]);
    page.setTrimBox(BLEED_PT, BLEED_PT, width, height);
    page.setBleedBox(0, 0, page.getWidth(), page.getHeight());
    page.drawRectangle({ ...page.getSize(), color: background });
    draw({
      fillRect: ({ x, y, w, h }, color) =>
        page.drawSvgPath(`M${x} ${y}h${w}v${h}h${-w}z`, { ...origin, color }),
      fillCircle: (x, y, size, color) =>
        page.drawCircle({ x: origin.x + x, y: origin.y - y, size, color }),
      fillPath: (svgPath, color) =>
        page.drawSvgPath(svgPath, { ...origin, color }),
      drawText(text, x, baselineY, { font, size, color, isCentered }) {
        const offset = isCentered
          ? fonts[font].widthOfTextAtSize(text, size) / 2
          : 0;
        page.drawText(text, {
          x: origin.x + x - offset,
          y: origin.y - baselineY,
          font: fonts[font],
          size,
          lineHeight: size * 1.5,
          color,
        });
      },
    });
  }
  return document.save();
}
