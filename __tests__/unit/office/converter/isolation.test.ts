import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { createSolidImage } from '../../../../dev/fixtures/images';
import { createOfficeFile } from '../../../../dev/fixtures/office/createOfficeFile';
import {
  createDocx,
  formatParagraph,
  formatPicture,
} from '../../../../dev/fixtures/office/documents';
import { formatRelationships } from '../../../../dev/fixtures/office/officePackage';
import { createPptx } from '../../../../dev/fixtures/office/presentations';
import {
  createXlsx,
  SPREADSHEET_NAMESPACES,
} from '../../../../dev/fixtures/office/workbooks';
import { rasterizePage, readPageTexts } from '../../../../dev/poppler';
import { convertToPdf } from './convertToPdf';

const onRequest = jest.fn();
const server = createServer((_request, response) => {
  onRequest();
  response.end();
});
let serverUrl: string;
let directory: string;
let redPng: Buffer;

function getFileUrl(name: string) {
  return pathToFileURL(join(directory, name)).href;
}

function createLink(id: string, target: string, type = 'image') {
  return { id, type, target, isExternal: true };
}

async function hasRedPicture(pdf: Buffer) {
  const pageStatistics = await Promise.all(
    readPageTexts(pdf).map((_text, index) =>
      sharp(rasterizePage(pdf, index)).stats(),
    ),
  );
  return pageStatistics.some(
    ({ channels: [red, green] }) => red.mean - green.mean > 2,
  );
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/file`;
  directory = await mkdtemp(join(tmpdir(), 'inkpass-test-'));
  redPng = await createSolidImage('red', { width: 60, height: 40 })
    .png()
    .toBuffer();
  await writeFile(join(directory, 'private.png'), redPng);
  await writeFile(join(directory, 'private.txt'), 'Private');
  await writeFile(
    join(directory, 'private.xlsx'),
    await createOfficeFile('xlsx', 'Private'),
  );
});

afterEach(() => onRequest.mockClear());

afterAll(async () => {
  server.close();
  await rm(directory, { recursive: true });
});

test('draws no picture that a document links to on disk', async () => {
  const url = getFileUrl('private.png');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="60" height="40">
    <image width="60" height="40" xlink:href="${url}"/></svg>`;
  const sources = ['r:link="picture"', 'r:link="hyperlink"', 'r:embed="svg"'];
  const docx = await createDocx(sources.map(formatPicture).join(''), {
    parts: { 'word/logo.svg': svg },
    relationships: [
      createLink('picture', url),
      createLink('hyperlink', url, 'hyperlink'),
      { id: 'svg', type: 'image', target: 'logo.svg' },
    ],
  });

  expect(await hasRedPicture(await convertToPdf(docx))).toBe(false);
});

test('draws no picture that a slide links to on disk', async () => {
  const picture = createLink('picture', getFileUrl('private.png'));
  const pptx = await createPptx([{ text: 'Slide', picture }]);

  expect(await hasRedPicture(await convertToPdf(pptx))).toBe(false);
});

test('requests no picture from the network', async () => {
  const docx = await createDocx(formatPicture('r:link="picture"'), {
    relationships: [createLink('picture', serverUrl)],
  });

  await convertToPdf(docx);

  expect(onRequest).not.toHaveBeenCalled();
});

test('shows the saved result of a field that includes another file', async () => {
  const fields = [
    `INCLUDETEXT "${getFileUrl('private.txt')}"`,
    `INCLUDEPICTURE "${getFileUrl('private.png')}" \\d`,
    `INCLUDEPICTURE "${serverUrl}" \\d`,
    `DDEAUTO soffice "${getFileUrl('private.xlsx')}" A1`,
  ].map(
    instruction =>
      `<w:p><w:fldSimple w:instr='${instruction}'><w:r><w:t>Saved</w:t></w:r></w:fldSimple></w:p>`,
  );

  const pdf = await convertToPdf(await createDocx(fields.join('')));

  expect(readPageTexts(pdf)).toEqual(['Saved Saved Saved Saved']);
  expect(await hasRedPicture(pdf)).toBe(false);
  expect(onRequest).not.toHaveBeenCalled();
});

test('keeps the text of a subdocument but not its links', async () => {
  const subdocument = await createDocx(
    formatParagraph('Appendix') + formatPicture('r:link="picture"'),
    { relationships: [createLink('picture', getFileUrl('private.png'))] },
  );
  const docx = await createDocx(
    `${formatParagraph('Report')}<w:altChunk r:id="appendix"/>`,
    {
      parts: { 'word/appendix.docx': subdocument },
      contentTypes: { 'word/appendix.docx': 'wordprocessingml.document' },
      relationships: [
        { id: 'appendix', type: 'aFChunk', target: 'appendix.docx' },
      ],
    },
  );

  const pdf = await convertToPdf(docx);

  expect(readPageTexts(pdf).join(' ')).toContain('Appendix');
  expect(await hasRedPicture(pdf)).toBe(false);
});

test('draws an embedded object from its preview picture', async () => {
  const objectXml = `<w:p><w:r><w:object>
    <v:shape id="shape" style="width:300pt;height:200pt" o:ole=""><v:imagedata r:id="preview"/></v:shape>
    <o:OLEObject Type="Embed" ProgID="Excel.Sheet.12" ShapeID="shape" DrawAspect="Content" r:id="object"/>
  </w:object></w:r></w:p>`;
  const docx = await createDocx(objectXml, {
    parts: {
      'word/preview.png': redPng,
      'word/object.xlsx': await createOfficeFile('xlsx'),
    },
    contentTypes: { 'word/object.xlsx': 'spreadsheetml.sheet' },
    relationships: [
      { id: 'preview', type: 'image', target: 'preview.png' },
      { id: 'object', type: 'package', target: 'object.xlsx' },
    ],
  });

  expect(await hasRedPicture(await convertToPdf(docx))).toBe(true);
});

test('shows the saved value of a formula that reads outside the workbook', async () => {
  const cells = [
    '[1]Tab_0!A1',
    `_xlfn.WEBSERVICE("${serverUrl}")`,
    `DDE("soffice","${getFileUrl('private.xlsx')}","A1")`,
    'CELL("filename")',
  ].map(formula => `<c t="str"><f>${formula}</f><v>Saved</v></c>`);
  const xlsx = await createXlsx(
    [{ xml: `<sheetData><row>${cells.join('')}</row></sheetData>` }],
    {
      relationships: [{ id: 'link', type: 'externalLink', target: 'link.xml' }],
      parts: {
        'xl/link.xml': `<externalLink ${SPREADSHEET_NAMESPACES}><externalBook r:id="book">
        <sheetNames><sheetName val="Tab_0"/></sheetNames></externalBook></externalLink>`,
        'xl/_rels/link.xml.rels': formatRelationships([
          createLink('book', getFileUrl('private.xlsx'), 'externalLinkPath'),
        ]),
      },
    },
  );

  const pdf = await convertToPdf(xlsx);

  expect(readPageTexts(pdf)).toEqual(['Saved Saved Saved Saved']);
  expect(onRequest).not.toHaveBeenCalled();
});

test('reads no workbook whose address a formula computes', async () => {
  const cells = [getFileUrl('private.xlsx'), serverUrl].map(
    url =>
      `<c><f>INDIRECT("'${url}'"&amp;"#$Tab_0.A1")</f></c><c><f>INDIRECT("'["&amp;"${url}]Tab_0'!A1")</f></c>`,
  );
  const xlsx = await createXlsx([
    { xml: `<sheetData><row>${cells.join('')}</row></sheetData>` },
  ]);

  const pdf = await convertToPdf(xlsx);

  expect(readPageTexts(pdf).join(' ')).not.toContain('Private');
  expect(onRequest).not.toHaveBeenCalled();
});

test('shows the saved value in every cell that shares a removed formula', async () => {
  const xml = `<sheetData><row>
    <c><f t="shared" ref="A1:B1" si="0">_xlfn.WEBSERVICE("${serverUrl}")</f><v>11</v></c>
    <c><f t="shared" si="0"/><v>22</v></c>
  </row></sheetData>`;

  const pdf = await convertToPdf(await createXlsx([{ xml }]));

  expect(readPageTexts(pdf)).toEqual(['11 22']);
});
