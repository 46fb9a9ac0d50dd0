import type { PackagePart } from '../officePackage';
import { isXmlTrue, scanXml, type XmlElement } from '../xml/scanXml';

/** A column's width is measured in digits of the default font, 11 pt Calibri. */
const DIGIT_WIDTH_MM = 2;
const DEFAULT_COLUMN_WIDTH = 9;
const MAX_COLUMN_COUNT = 16_384;

export interface Worksheet {
  /** The root element's children, in document order. */
  sections: XmlElement[];
  pageSetupProperties: XmlElement | undefined;
  hasManualBreaks: boolean;
  /** Estimated width of the visible columns, up to the last one with a value. */
  contentWidthMm: number;
  /** Visible rows that hold a value. */
  rowCount: number;
}

/** `C7` gives 3. */
function parseColumnNumber(cellReference: string): number {
  const letters = cellReference.toUpperCase().replace(/[^A-Z]/g, '');
  return [...letters].reduce(
    (total, letter) => total * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

function applyColumnWidth(widths: number[], { attributes }: XmlElement): void {
  const width = isXmlTrue(attributes.hidden)
    ? 0
    : Number(attributes.width ?? DEFAULT_COLUMN_WIDTH);
  widths.fill(width, Number(attributes.min) - 1, Number(attributes.max));
}

export async function readWorksheet(part: PackagePart): Promise<Worksheet> {
  const columnWidths = new Array<number>(MAX_COLUMN_COUNT).fill(
    DEFAULT_COLUMN_WIDTH,
  );
  const sections: XmlElement[] = [];
  let pageSetupProperties: XmlElement | undefined;
  let hasManualBreaks = false;
  let rowCount = 0;
  let columnCount = 0;
  let columnNumber = 0;
  let countedRow: XmlElement | undefined;

  function visitCell({ attributes, isSelfClosing, parent }: XmlElement): void {
    columnNumber = attributes.r
      ? parseColumnNumber(attributes.r)
      : columnNumber + 1;
    if (isSelfClosing || isXmlTrue(parent?.attributes.hidden)) {
      return;
    }
    columnCount = Math.max(columnCount, columnNumber);
    if (parent !== countedRow) {
      countedRow = parent;
      rowCount += 1;
    }
  }

  await scanXml(part, element => {
    const { localName, attributes, parent } = element;
    if (localName === 'c') {
      visitCell(element);
    } else if (localName === 'row') {
      columnNumber = 0;
    } else if (localName === 'sheetFormatPr' && attributes.defaultColWidth) {
      columnWidths.fill(Number(attributes.defaultColWidth));
    } else if (parent?.localName === 'cols') {
      applyColumnWidth(columnWidths, element);
    } else if (localName === 'pageSetUpPr') {
      pageSetupProperties = element;
    } else if (localName === 'brk' && isXmlTrue(attributes.man)) {
      hasManualBreaks = true;
    }
    if (parent?.localName === 'worksheet') {
      sections.push(element);
    }
  });

  const contentWidth = columnWidths
    .slice(0, columnCount)
    .reduce((sum, width) => sum + width, 0);
  return {
    sections,
    pageSetupProperties,
    hasManualBreaks,
    contentWidthMm: contentWidth * DIGIT_WIDTH_MM,
    rowCount,
  };
}

export function findSection(
  { sections }: Worksheet,
  localName: string,
): XmlElement | undefined {
  return sections.find(section => section.localName === localName);
}
