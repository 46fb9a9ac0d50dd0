import type { Worksheet } from './readWorksheet';

const A4_SHORT_EDGE_MM = 210;
const A4_LONG_EDGE_MM = 297;
const MARGINS_MM = 36;
const ROW_HEIGHT_MM = 4.5;

const MIN_PORTRAIT_SCALE = 0.6;
/** Cell text stays legible at the highest zoom, and LibreOffice stops scaling at 10%. */
const MIN_SCALE = 0.35;
/** A PDF page is at most 200 inches wide. */
const MAX_PAPER_WIDTH_MM = 5000;

export interface Paper {
  widthMm: number;
  heightMm: number;
}

/** Portrait A4, landscape A4 or a larger landscape page, as the sheet gets wider. */
export function choosePaper({ contentWidthMm }: Worksheet): Paper {
  if (contentWidthMm * MIN_PORTRAIT_SCALE + MARGINS_MM <= A4_SHORT_EDGE_MM) {
    return { widthMm: A4_SHORT_EDGE_MM, heightMm: A4_LONG_EDGE_MM };
  }
  const requiredWidthMm = Math.ceil(contentWidthMm * MIN_SCALE + MARGINS_MM);
  const widthMm = Math.min(
    Math.max(A4_LONG_EDGE_MM, requiredWidthMm),
    MAX_PAPER_WIDTH_MM,
  );
  return { widthMm, heightMm: Math.max(A4_SHORT_EDGE_MM, widthMm / 4) };
}

export function estimateFittedPageCount(worksheet: Worksheet): number {
  const { widthMm, heightMm } = choosePaper(worksheet);
  const scale = Math.min(1, (widthMm - MARGINS_MM) / worksheet.contentWidthMm);
  return (worksheet.rowCount * ROW_HEIGHT_MM * scale) / (heightMm - MARGINS_MM);
}
