import { PDFString } from '@cantoo/pdf-lib';
import {
  createContentPdf,
  type AddStream,
  type PdfLiteral,
} from '../../../dev/fixtures/contentPdf';
import { countDarkPixels, setUpRenderer } from './setUpRenderer';

const { renderPixels } = setUpRenderer();

function toHex(letter: string) {
  return letter.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
}

async function renderGlyph(
  code: string,
  describeFont: (addStream: AddStream) => PdfLiteral,
) {
  const pdf = await createContentPdf(
    `BT /Font 70 Tf 15 30 Td <${code}> Tj ET`,
    addStream => ({
      resources: {
        Font: { Font: { Type: 'Font', ...describeFont(addStream) } },
      },
    }),
  );
  return renderPixels(pdf);
}

function addUnicodeMap(addStream: AddStream, code: string, letter: string) {
  return addStream(
    `begincmap 1 beginbfchar <${code}> <${toHex(letter)}> endbfchar endcmap`,
  );
}

function renderSimpleFont(subtype: string, fontName: string, letter: string) {
  return renderGlyph('41', addStream => ({
    Subtype: subtype,
    BaseFont: fontName,
    Encoding: { Differences: [0x41, `uni${toHex(letter)}`] },
    ToUnicode: addUnicodeMap(addStream, '41', letter),
  }));
}

function describeCompositeFont(
  fontName: string,
  encoding: string,
  ordering: string,
) {
  const descendant = {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: fontName,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of(ordering),
      Supplement: 0,
    },
    FontDescriptor: { FontName: fontName, Flags: 4 },
  };
  return {
    Subtype: 'Type0',
    BaseFont: fontName,
    Encoding: encoding,
    DescendantFonts: [descendant],
  };
}

/** A missing glyph is blank, or the same box for every letter. */
async function expectDistinctGlyphs(
  letters: string,
  renderLetter: (letter: string) => ReturnType<typeof renderGlyph>,
) {
  const images = await Promise.all([...letters].map(renderLetter));
  const darkPixelCounts = images.map(countDarkPixels);
  expect(Math.min(...darkPixelCounts)).toBeGreaterThan(50);
  expect(new Set(darkPixelCounts).size).toBe(letters.length);
}

describe.each([
  ['Polish', 'łżę'],
  ['Cyrillic', 'Жїґ'],
  ['Greek', 'ξψλ'],
  ['Hebrew', 'אשל'],
  ['Arabic', 'عشك'],
])('%s letters in a font that is not embedded', (_, letters) => {
  test.each([
    ['Type1', 'Helvetica'],
    ['TrueType', 'Cambria'],
  ])('appear for the %s font %s', (subtype, fontName) =>
    expectDistinctGlyphs(letters, letter =>
      renderSimpleFont(subtype, fontName, letter),
    ),
  );

  test('appear for a composite font', () =>
    expectDistinctGlyphs(letters, letter =>
      renderGlyph('0123', addStream => ({
        ...describeCompositeFont('ArialMT', 'Identity-H', 'Identity'),
        ToUnicode: addUnicodeMap(addStream, '0123', letter),
      })),
    ));
});

test.each([
  ['Japanese', 'あカ込', 'MS-Gothic', 'UniJIS-UCS2-H', 'Japan1'],
  ['simplified Chinese', '汉语样', 'STSong-Light', 'UniGB-UCS2-H', 'GB1'],
  ['traditional Chinese', '漢體樣', 'MingLiU', 'UniCNS-UCS2-H', 'CNS1'],
  ['Korean', '한글인', 'HYGoThic-Medium', 'UniKS-UCS2-H', 'Korea1'],
])(
  '%s characters appear without an embedded font',
  (_, letters, fontName, encoding, ordering) =>
    expectDistinctGlyphs(letters, letter =>
      renderGlyph(toHex(letter), () =>
        describeCompositeFont(fontName, encoding, ordering),
      ),
    ),
);

test('the euro sign and accented letters appear in a standard font', () =>
  expectDistinctGlyphs('\x80\x8e\x9c', letter =>
    renderGlyph(toHex(letter).slice(2), () => ({
      Subtype: 'Type1',
      BaseFont: 'Helvetica',
      Encoding: 'WinAnsiEncoding',
    })),
  ));

test('a bold font gets a bold substitute', async () => {
  const regular = await renderSimpleFont('TrueType', 'Calibri', 'Ж');
  const bold = await renderSimpleFont('TrueType', 'Calibri-Bold', 'Ж');

  expect(countDarkPixels(bold)).toBeGreaterThan(1.2 * countDarkPixels(regular));
});
