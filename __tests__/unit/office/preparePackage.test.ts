import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { createDocx } from '../../../dev/fixtures/office/documents';
import {
  createOleFile,
  formatRelationships,
} from '../../../dev/fixtures/office/officePackage';
import { withOfficePackage } from '../../../functions/src/office/officePackage';
import { preparePackage } from '../../../functions/src/office/preparePackage';
import { restrictIndirectCalls } from '../../../functions/src/office/sanitizing/sanitizeFormula';
import {
  editXml,
  replaceElement,
} from '../../../functions/src/office/xml/editXml';
import { findElements } from '../../../functions/src/office/xml/scanXml';
import { withInputFile } from '../../support/withInputFile';

async function preparePart(name: string, content: Buffer) {
  const docx = await createDocx('', { parts: { [name]: content } });
  return withInputFile(docx, async inputPath =>
    withOfficePackage(
      await preparePackage('docx', inputPath, dirname(inputPath)),
      parts => text(parts.get(name.toLowerCase())!.readChunks()),
    ),
  );
}

test('empties a macro project', async () => {
  const project = createOleFile('VBA');

  expect(await preparePart('word/vbaProject.bin', project)).toBe('');
});

test('empties a compressed SVG, whose links cannot be edited', async () => {
  const svgz = gzipSync('<svg><image href="logo.png"/></svg>');

  expect(await preparePart('word/logo.svgz', svgz)).toBe('');
});

test.each([
  [
    'an entity',
    `<!DOCTYPE svg [<!ENTITY logo "<image href='logo.png'/>">]><svg>&logo;</svg>`,
  ],
  ['an encoding', '<?xml version="1.0" encoding="UTF-7"?><svg/>'],
])('rejects XML that can hide markup in %s', async (_name, xml) => {
  await expect(
    preparePart('word/logo.svg', Buffer.from(xml)),
  ).rejects.toMatchObject({ code: 'unreadable' });
});

test('redirects an external relationship that is encoded as UTF-16', async () => {
  const link = {
    id: 'link',
    type: 'image',
    target: 'file:///logo.png',
    isExternal: true,
  };
  const xml = `\ufeff<?xml version="1.0" encoding="UTF-16"?>${formatRelationships([link])}`;

  const prepared = await preparePart(
    'word/_rels/document.xml.rels',
    Buffer.from(xml, 'utf16le'),
  );

  expect(prepared).toContain('Target="about:blank');
  expect(prepared).not.toContain('UTF-16');
});

test.each([
  ['SUM(A1,B1)', 'SUM(A1,B1)'],
  ['"INDIRECT("&A1', '"INDIRECT("&A1'],
  [
    'SUM(indirect(IF(A1,"),",B1),FALSE),1)',
    'SUM(indirect(SUBSTITUTE(SUBSTITUTE(IF(A1,"),",B1),"/",""),"\\",""),FALSE),1)',
  ],
])('wraps only the first argument of INDIRECT in %s', (formula, expected) => {
  expect(restrictIndirectCalls(formula)).toBe(expected);
});

test('edits XML identically wherever its chunks are split', async () => {
  const removed = ['<old a="1 > 0"/>', '<old\r\n>ї<b/></old>'];
  const kept = ['<b>😀</b>', '\r\n', '<!-- <old/> -->', '&amp;'];
  const fragmentLists = fc.array(fc.constantFrom(...removed, ...kept));

  await fc.assert(
    fc.asyncProperty(
      fragmentLists,
      fc.integer({ min: 1, max: 40 }),
      async (fragments, chunkSize) => {
        const bytes = Buffer.from(`<root>${fragments.join('')}</root>`);
        const chunks = chunk([...bytes], chunkSize).map(values =>
          Buffer.from(values),
        );
        const part = {
          name: 'part.xml',
          sizeBytes: bytes.length,
          isCompressible: true,
          readChunks: () => Readable.from(chunks),
        };
        const elements = await findElements(part, 'old');

        const edited = await text(
          editXml(
            part,
            elements.map(element => replaceElement(element, '<new/>')),
          ),
        );

        const expected = fragments.map(fragment =>
          removed.includes(fragment) ? '<new/>' : fragment,
        );
        expect(edited).toBe(`<root>${expected.join('')}</root>`);
      },
    ),
    { seed: 1 },
  );
});
