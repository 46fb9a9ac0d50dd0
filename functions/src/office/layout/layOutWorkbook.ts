import type { PackagePart, PackageParts } from '../officePackage';
import { findRelationship, readRelationships } from '../relationships';
import {
  formatTag,
  insertXml,
  replaceElement,
  type XmlEdit,
} from '../xml/editXml';
import { findElements, type XmlElement } from '../xml/scanXml';
import { fitWorksheet, hasPrintSetup } from './fitWorksheet';
import { assertEstimatedPageCount } from './pageCount';
import { estimateFittedPageCount } from './paper';
import { readWorksheet } from './readWorksheet';

function isSheetVisible({ attributes }: XmlElement): boolean {
  return (attributes.state ?? 'visible') === 'visible';
}

/** LibreOffice unhides the active sheet, which is the first one by default. */
async function activateVisibleSheet(
  workbookPart: PackagePart,
  sheets: XmlElement[],
): Promise<XmlEdit> {
  const [{ prefix, startOffset }] = await findElements(workbookPart, 'sheets');
  const activeTab = String(sheets.findIndex(isSheetVisible));
  const view = formatTag(`${prefix}workbookView`, { activeTab });
  const xml = `<${prefix}bookViews>${view}</${prefix}bookViews>`;
  const [views] = await findElements(workbookPart, 'bookViews');
  return views ? replaceElement(views, xml) : insertXml(startOffset, xml);
}

function findPrintArea(
  definedNames: XmlElement[],
  sheetIndex: number,
): XmlElement | undefined {
  return definedNames.find(
    ({ attributes }) =>
      attributes.name === '_xlnm.Print_Area' &&
      attributes.localSheetId === String(sheetIndex),
  );
}

/** The edits that keep hidden sheets hidden and fit each sheet without a print setup. */
export async function layOutWorkbook(
  parts: PackageParts,
  workbookPart: PackagePart,
): Promise<Map<PackagePart, XmlEdit[]>> {
  const relationships = await readRelationships(parts, workbookPart.name);
  const sheets = await findElements(workbookPart, 'sheet');
  const definedNames = await findElements(workbookPart, 'definedName');
  const workbookEdits = [await activateVisibleSheet(workbookPart, sheets)];
  const edits = new Map([[workbookPart, workbookEdits]]);
  let estimatedPageCount = 0;

  for (const [sheetIndex, sheet] of sheets.entries()) {
    const printArea = findPrintArea(definedNames, sheetIndex);
    const isHidden = !isSheetVisible(sheet);
    if (isHidden && printArea) {
      // LibreOffice exports a print area even when its sheet is hidden.
      workbookEdits.push(replaceElement(printArea, ''));
    }
    const { type, targetPart } = findRelationship(relationships, sheet) ?? {};
    if (isHidden || printArea || type !== 'worksheet' || !targetPart) {
      continue;
    }
    const worksheet = await readWorksheet(targetPart);
    estimatedPageCount += estimateFittedPageCount(worksheet);
    assertEstimatedPageCount(estimatedPageCount);
    if (!hasPrintSetup(worksheet)) {
      edits.set(targetPart, fitWorksheet(worksheet));
    }
  }
  return edits;
}
