import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import type { LabeledValue } from '../../../../core/signOff/describeEvidence';
import { createFontStacks } from './fontStack';
import { layOutText, type TextRun } from './layOutText';
import {
  CONTENT_WIDTH,
  INKS,
  LINE_HEIGHT_RATIO,
  MARGIN,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  TEXT_STYLES,
  type TextStyle,
} from './styles';

const LABEL_COLUMN_WIDTH = 130;
const COLUMN_GAP = 10;
/** Keeps a heading on the same page as the first lines under it. */
const MIN_SECTION_HEIGHT = 110;

export interface TextCell {
  text: string;
  style: TextStyle;
  /** From the left margin. */
  indent: number;
  width: number;
}

/** Writes down the page and starts a new one as needed. */
export class PageFlow {
  page: PDFPage;
  /** Top of the next line, measured from the bottom of `page`. */
  y = PAGE_HEIGHT - MARGIN;
  private readonly fontStacks: ReturnType<typeof createFontStacks>;

  constructor(readonly document: PDFDocument) {
    this.fontStacks = createFontStacks(document);
    this.page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  }

  moveDown(distance: number): void {
    this.y -= distance;
  }

  reserveHeight(height: number): void {
    if (this.y - height < MARGIN) {
      this.page = this.document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
      this.y = PAGE_HEIGHT - MARGIN;
    }
  }

  /** Writes the cells side by side and moves below the tallest. */
  async writeRow(cells: TextCell[]): Promise<void> {
    const linesByCell = await Promise.all(
      cells.map(({ text, style, width }) =>
        layOutText(text, this.fontStacks[style.font], width / style.size),
      ),
    );
    const lineCount = Math.max(...linesByCell.map(lines => lines.length));
    const fontSize = Math.max(...cells.map(cell => cell.style.size));
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      this.reserveHeight(fontSize * LINE_HEIGHT_RATIO);
      for (const [cellIndex, { style, indent }] of cells.entries()) {
        const runs = linesByCell[cellIndex][lineIndex] ?? [];
        drawRuns(this.page, runs, style, MARGIN + indent, this.y - fontSize);
      }
      this.moveDown(fontSize * LINE_HEIGHT_RATIO);
    }
  }

  writeText(text: string, style: TextStyle, indent: number = 0): Promise<void> {
    return this.writeRow([
      { text, style, indent, width: CONTENT_WIDTH - indent },
    ]);
  }

  async writeField(
    { label, value }: LabeledValue,
    style: TextStyle = TEXT_STYLES.body,
  ): Promise<void> {
    const indent = LABEL_COLUMN_WIDTH;
    await this.writeRow([
      {
        text: label,
        style: TEXT_STYLES.label,
        indent: 0,
        width: indent - COLUMN_GAP,
      },
      { text: value, style, indent, width: CONTENT_WIDTH - indent },
    ]);
    this.moveDown(3);
  }

  async writeHeading(
    text: string,
    minHeight: number = MIN_SECTION_HEIGHT,
  ): Promise<void> {
    this.moveDown(16);
    this.reserveHeight(minHeight);
    await this.writeText(text, TEXT_STYLES.heading);
    this.moveDown(2);
    this.page.drawLine({
      start: { x: MARGIN, y: this.y },
      end: { x: PAGE_WIDTH - MARGIN, y: this.y },
      color: INKS.rule,
      thickness: 0.75,
    });
    this.moveDown(8);
  }

  async writeFooter(page: PDFPage, text: string): Promise<void> {
    const [runs] = await layOutText(text, this.fontStacks.regular, Infinity);
    drawRuns(page, runs, TEXT_STYLES.caption, MARGIN, MARGIN / 2);
  }
}

function drawRuns(
  page: PDFPage,
  runs: TextRun[],
  { size, color }: TextStyle,
  left: number,
  baseline: number,
): void {
  let x = left;
  for (const { text, font } of runs) {
    page.drawText(text, { font, size, color, x, y: baseline });
    x += font.widthOfTextAtSize(text, size);
  }
}
