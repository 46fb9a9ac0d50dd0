import {
  formatTag,
  insertXml,
  replaceAttributes,
  replaceElement,
  type XmlEdit,
} from '../xml/editXml';
import { isXmlTrue } from '../xml/scanXml';
import { choosePaper } from './paper';
import { findSection, type Worksheet } from './readWorksheet';

/** Unspecified, Letter and A4. */
const DEFAULT_PAPER_SIZES = ['0', '1', '9'];

/** Spreadsheet programs write a `pageSetup` of default values unprompted; that does not count. */
export function hasPrintSetup(worksheet: Worksheet): boolean {
  const {
    scale = '100',
    paperSize = '1',
    paperWidth,
    orientation,
  } = findSection(worksheet, 'pageSetup')?.attributes ?? {};
  return (
    isXmlTrue(worksheet.pageSetupProperties?.attributes.fitToPage) ||
    worksheet.hasManualBreaks ||
    scale !== '100' ||
    orientation === 'landscape' ||
    paperWidth !== undefined ||
    !DEFAULT_PAPER_SIZES.includes(paperSize)
  );
}

function enableFitToPage(worksheet: Worksheet): XmlEdit {
  const attributes = { fitToPage: '1' };
  if (worksheet.pageSetupProperties) {
    return replaceAttributes(worksheet.pageSetupProperties, attributes);
  }
  const [{ prefix, startOffset }] = worksheet.sections;
  const child = formatTag(`${prefix}pageSetUpPr`, attributes);
  const parent = findSection(worksheet, 'sheetPr');
  if (parent && !parent.isSelfClosing) {
    return insertXml(parent.contentOffset, child);
  }
  const startTag = formatTag(
    `${prefix}sheetPr`,
    parent?.attributes ?? {},
    false,
  );
  const xml = `${startTag}${child}</${prefix}sheetPr>`;
  return parent ? replaceElement(parent, xml) : insertXml(startOffset, xml);
}

function setPageSetup(worksheet: Worksheet): XmlEdit {
  const { widthMm, heightMm } = choosePaper(worksheet);
  const attributes = {
    fitToWidth: '1',
    fitToHeight: '0',
    orientation: widthMm > heightMm ? 'landscape' : 'portrait',
    // Both dimensions describe the paper before `orientation` turns it.
    paperWidth: `${Math.min(widthMm, heightMm)}mm`,
    paperHeight: `${Math.max(widthMm, heightMm)}mm`,
  };
  const pageSetup = findSection(worksheet, 'pageSetup');
  if (pageSetup) {
    return replaceAttributes(pageSetup, attributes);
  }
  // LibreOffice accepts the worksheet's sections in any order.
  const { prefix, endOffset } =
    worksheet.sections[worksheet.sections.length - 1];
  return insertXml(endOffset, formatTag(`${prefix}pageSetup`, attributes));
}

/** The edits that print every column on one page width, over as many pages as the rows need. */
export function fitWorksheet(worksheet: Worksheet): XmlEdit[] {
  return [enableFitToPage(worksheet), setPageSetup(worksheet)];
}
