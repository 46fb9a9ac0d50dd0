import type { PDFFont } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';
import type { FontStack, Glyph } from './fontStack';

export interface TextRun {
  text: string;
  font: PDFFont;
  isRightToLeft: boolean;
}

/** Skin tone modifiers mean nothing in a monochrome emoji font. */
const INVISIBLE_PATTERN =
  /[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** Breaks after a space, or inside a word that is wider than the line. */
function wrapGlyphs(glyphs: Glyph[], maxWidth: number): Glyph[][] {
  const lines: Glyph[][] = [];
  let line: Glyph[] = [];
  let lineWidth = 0;
  for (const glyph of glyphs) {
    if (glyph.character !== ' ' && lineWidth + glyph.width > maxWidth) {
      const spaceIndex = line.findLastIndex(
        ({ character }) => character === ' ',
      );
      const nextLine = spaceIndex === -1 ? [] : line.splice(spaceIndex + 1);
      lines.push(line);
      line = nextLine;
      lineWidth = sumBy(line, ({ width }) => width);
    }
    line.push(glyph);
    lineWidth += glyph.width;
  }
  return [...lines, line];
}

/** fontkit reverses a right-to-left run, so the spaces between its words stay inside it. */
function groupIntoRuns(glyphs: Glyph[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const [index, { character, font }] of glyphs.entries()) {
    const run = runs.at(-1);
    const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(character);
    const isInnerSpace =
      character === ' ' &&
      run?.isRightToLeft &&
      RIGHT_TO_LEFT_PATTERN.test(glyphs.at(index + 1)?.character ?? '');
    if (
      isInnerSpace ||
      (run?.font === font && run.isRightToLeft === isRightToLeft)
    ) {
      run.text += character;
    } else {
      runs.push({ text: character, font, isRightToLeft });
    }
  }
  return runs;
}

/** Returns the runs of each line. `maxWidth` is in multiples of the font size. */
export async function layOutText(
  text: string,
  findGlyph: FontStack,
  maxWidth: number,
): Promise<TextRun[][]> {
  const printable = text.replace(INVISIBLE_PATTERN, '').replaceAll('\t', ' ');
  const lines: Glyph[][] = [];
  for (const paragraph of printable.split(/[\n\v\f\u2028\u2029]+/)) {
    const glyphs = await Promise.all(
      Array.from(paragraph, character => findGlyph(character)),
    );
    lines.push(...wrapGlyphs(glyphs, maxWidth));
  }
  return lines.map(groupIntoRuns);
}
