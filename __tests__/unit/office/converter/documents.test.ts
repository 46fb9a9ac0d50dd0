import { PDFDocument } from '@cantoo/pdf-lib';
import { createOfficeFile } from '../../../../dev/fixtures/office/createOfficeFile';
import {
  createDocx,
  formatParagraph,
  PAGE_BREAK,
} from '../../../../dev/fixtures/office/documents';
import { SCHEMAS } from '../../../../dev/fixtures/office/officePackage';
import { createPptx } from '../../../../dev/fixtures/office/presentations';
import {
  createXlsx,
  formatGrid,
} from '../../../../dev/fixtures/office/workbooks';
import { readFontNames, readPageTexts } from '../../../../dev/poppler';
import { convertToPdf } from './convertToPdf';

function selectFont(family: string) {
  return `<w:rFonts w:ascii="${family}" w:hAnsi="${family}"/>`;
}

describe('text', () => {
  test('keeps the letters of every supported script', async () => {
    const words = ['Zażółć', 'Ґанок', 'Ωμέγα', '漢字', 'ひらがな', '한글', 'ب'];
    const paragraphs = words.map(word =>
      formatParagraph(word, selectFont('Cambria')),
    );

    const pdf = await convertToPdf(await createDocx(paragraphs.join('')));

    const [text] = readPageTexts(pdf);
    expect(words.filter(word => !text.includes(word))).toEqual([]);
  });

  test('substitutes Calibri with its bold and italic faces', async () => {
    const paragraphs = ['', '<w:b/>', '<w:i/>'].map(style =>
      formatParagraph('Proof', selectFont('Calibri') + style),
    );

    const pdf = await convertToPdf(await createDocx(paragraphs.join('')));

    expect(readFontNames(pdf).sort()).toEqual([
      'Carlito-Bold',
      'Carlito-Italic',
      'Carlito-Regular',
    ]);
  });

  test('substitutes a font that only the theme names', async () => {
    const docx = await createDocx(
      formatParagraph('Proof', '<w:rFonts w:asciiTheme="minorHAnsi"/>'),
      {
        relationships: [
          { id: 'theme', type: 'theme', target: 'theme/theme1.xml' },
        ],
        parts: {
          'word/theme/theme1.xml': `<theme xmlns="${SCHEMAS}/drawingml/2006/main"><themeElements><fontScheme>
            <minorFont><latin typeface="Aptos"/></minorFont>
          </fontScheme></themeElements></theme>`,
        },
      },
    );

    expect(readFontNames(await convertToPdf(docx))).toEqual([
      'Carlito-Regular',
    ]);
  });

  test('accepts a main part named as Word for the web names it', async () => {
    const docx = await createDocx(
      formatParagraph('Saved online'),
      {},
      'word/document2.xml',
    );

    expect(readPageTexts(await convertToPdf(docx))).toEqual(['Saved online']);
  });
});

describe('page count', () => {
  test('leaves out hidden slides', async () => {
    const pptx = await createPptx([
      { text: 'First' },
      { text: 'Internal costs', isHidden: true },
      { text: 'Last' },
    ]);

    expect(readPageTexts(await convertToPdf(pptx))).toEqual(['First', 'Last']);
  });

  test('does not count hidden slides toward the limit', async () => {
    const slides = Array.from({ length: 55 }, (_slide, index) => ({
      text: `Slide ${index}`,
      isHidden: index < 5,
    }));

    const pdf = await convertToPdf(await createPptx(slides));

    expect(readPageTexts(pdf)).toEqual(slides.slice(5).map(({ text }) => text));
  });

  test('never cuts a long document down to the limit', async () => {
    const docx = await createDocx(PAGE_BREAK.repeat(60));

    const pdf = await PDFDocument.load(await convertToPdf(docx));

    expect(pdf.getPageCount()).toBeGreaterThan(50);
  });

  test.each([
    ['51 slides', () => createPptx(new Array(51).fill({ text: 'Slide' }))],
    ['5,000 page breaks', () => createDocx(PAGE_BREAK.repeat(5000))],
    [
      'a book of text',
      () => createDocx(formatParagraph('word '.repeat(300_000))),
    ],
    ['20,000 rows', () => createXlsx([{ xml: formatGrid(20_000, 2) }])],
  ])('refuses %s without converting', async (_name, createFile) => {
    await expect(convertToPdf(await createFile())).rejects.toMatchObject({
      code: 'too-many-pages',
    });
  });
});

describe('failures', () => {
  test('reports malformed document XML as unreadable', async () => {
    const docx = await createDocx('<w:p><w:r></w:p>');

    await expect(convertToPdf(docx)).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  test('stops a conversion at its timeout', async () => {
    const docx = await createOfficeFile('docx');

    await expect(convertToPdf(docx, 1)).rejects.toMatchObject({
      code: 'unreadable',
      message: expect.stringContaining('timed out'),
    });
  });
});
