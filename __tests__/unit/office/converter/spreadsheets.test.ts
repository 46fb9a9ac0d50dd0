import { PDFDocument } from '@cantoo/pdf-lib';
import {
  createXlsx,
  formatGrid,
  formatSheetData,
  type SheetFixture,
} from '../../../../dev/fixtures/office/workbooks';
import { readPageTexts } from '../../../../dev/poppler';
import { convertToPdf } from './convertToPdf';

async function convertSheets(sheets: SheetFixture[]) {
  return convertToPdf(await createXlsx(sheets));
}

function countCellsPerPage(pdf: Buffer) {
  return readPageTexts(pdf).map(text => text.match(/R\d+C\d+/g)?.length);
}

test('fits a wide sheet to one page width, however it was saved', async () => {
  const grid = formatGrid(2, 30);

  const pdf = await convertSheets([
    { xml: grid },
    { xml: `<sheetPr codeName="Prices"/>${grid}` },
    { xml: `<sheetPr><tabColor rgb="FFFF0000"/></sheetPr>${grid}` },
    { xml: `<sheetPr><pageSetUpPr fitToPage="false"/></sheetPr>${grid}` },
    {
      xml: `${grid}<pageSetup paperSize="9" scale="100" orientation="portrait"/>`,
    },
  ]);

  expect(countCellsPerPage(pdf)).toEqual([60, 60, 60, 60, 60]);
});

test('widens the paper for a sheet of hundreds of columns', async () => {
  const pdf = await convertSheets([{ xml: formatGrid(3, 400) }]);

  expect(countCellsPerPage(pdf)).toEqual([1200]);
});

test('continues a fitted sheet over pages without losing a row', async () => {
  const scrolledView =
    '<sheetViews><sheetView topLeftCell="A150" workbookViewId="0"/></sheetViews>';

  const pdf = await convertSheets([
    { xml: scrolledView + formatGrid(200, 12) },
  ]);

  const pageTexts = readPageTexts(pdf);
  expect(pageTexts.length).toBeGreaterThan(1);
  expect(new Set(pageTexts.join(' ').match(/R\d+C\d+/g)).size).toBe(2400);
});

test('leaves out hidden sheets, even one with a print area', async () => {
  const hiddenXml = formatSheetData([['Margin']]);

  const pdf = await convertSheets([
    { xml: hiddenXml, state: 'hidden' },
    { xml: formatSheetData([['Quote']]) },
    { xml: hiddenXml, state: 'veryHidden' },
    { xml: hiddenXml, state: 'hidden', printArea: '$A$1:$B$2' },
  ]);

  expect(readPageTexts(pdf)).toEqual(['Quote']);
});

test('leaves out hidden rows and columns', async () => {
  const columns = '<cols><col min="2" max="2" width="9" hidden="1"/></cols>';
  const grid = formatGrid(2, 3).replace('<row r="2"', '<row r="2" hidden="1"');

  const pdf = await convertSheets([{ xml: columns + grid }]);

  expect(readPageTexts(pdf)).toEqual(['R1C1 R1C3']);
});

test("keeps an author's print area, and still prints the other sheets", async () => {
  const pdf = await convertSheets([
    { xml: formatGrid(5, 30), printArea: '$A$1:$B$1' },
    { xml: formatSheetData([['Terms']]) },
  ]);

  expect(readPageTexts(pdf)).toEqual(['R1C1 R1C2', 'Terms']);
});

test("keeps an author's page breaks", async () => {
  const breaks =
    '<colBreaks count="1" manualBreakCount="1"><brk id="2" man="1"/></colBreaks>';

  const pdf = await convertSheets([{ xml: formatGrid(1, 3) + breaks }]);

  expect(readPageTexts(pdf)).toEqual(['R1C1 R1C2', 'R1C3']);
});

test("keeps an author's paper", async () => {
  const landscapeA3 = '<pageSetup paperSize="8" orientation="landscape"/>';

  const pdf = await convertSheets([{ xml: formatGrid(1, 3) + landscapeA3 }]);

  const { width, height } = (await PDFDocument.load(pdf)).getPage(0).getSize();
  expect([Math.round(width), Math.round(height)]).toEqual([1191, 842]);
});

test('calculates a formula that was saved without a value', async () => {
  const xml =
    '<sheetData><row><c><v>6</v></c><c><f>INDIRECT("A1")*7</f></c></row></sheetData>';

  expect(readPageTexts(await convertSheets([{ xml }]))).toEqual(['6 42']);
});
