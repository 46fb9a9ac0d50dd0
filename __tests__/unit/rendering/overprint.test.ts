import { PDFDocument } from '@cantoo/pdf-lib';
import {
  addFlatImage,
  createContentPdf,
  describeForm,
  describeSpotInk,
  FILL_PAGE,
} from '../../../dev/fixtures/contentPdf';
import { BATCH_CONTENT_BYTES } from '../../../functions/src/rendering/preflight/preflightPages';
import {
  CYAN_INK,
  decodeImage,
  getColor,
  expectColor,
  MAGENTA_INK,
  setUpRenderer,
  WHITE,
} from './setUpRenderer';

const { renderColor, renderPages } = setUpRenderer();

const BOX = '20 20 60 60 re';
const WHITE_BOX = `0 0 0 0 k ${BOX} f`;
// The stem of this letter covers the center of the page.
const LETTER = 'BT /Sans 100 Tf 36 15 Td (I) Tj ET';
const PAGE_IMAGE = '100 0 0 100 0 0 cm /Paper Do';
const CYAN_AND_MAGENTA = [46, 49, 146, 255];
// Blending in RGB only approximates the color of two inks.
const MIXED_INK_TOLERANCE = 50;

/** Draws `content` over a page of solid cyan. */
function createCyanPdf(content: string) {
  const ExtGState = {
    On: { OP: true, OPM: 1 },
    StrokeOnly: { OP: true, op: false, OPM: 1 },
    ModeZero: { OP: true, OPM: 0 },
  };
  return createContentPdf(`1 0 0 0 k ${FILL_PAGE} ${content}`, addStream => ({
    resources: {
      ExtGState,
      ColorSpace: { Pink: describeSpotInk('Pink', [0, 1, 0, 0]) },
      Font: { Sans: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } },
      XObject: {
        WhiteBox: addStream(WHITE_BOX, describeForm({})),
        OverprintingBox: addStream(
          `/On gs ${WHITE_BOX}`,
          describeForm({ ExtGState }),
        ),
        Group: addStream(`/On gs 0 1 0 0 k ${BOX} f`, {
          ...describeForm({ ExtGState }),
          Group: { S: 'Transparency' },
        }),
        Paper: addFlatImage(addStream, 8, 'DeviceCMYK', [0, 0, 0, 0]),
      },
    },
  }));
}

test.each([
  ['a white box', `/On gs ${WHITE_BOX}`],
  ['white text', `/On gs 0 0 0 0 k ${LETTER}`],
  ['a white stroke', '/StrokeOnly gs 0 0 0 0 K 20 w 0 50 m 100 50 l S'],
  ['a white box that a form sets to overprint', '/OverprintingBox Do'],
  ['a white box in a form that inherits overprint', '/On gs /WhiteBox Do'],
  ['a spot ink at 0%', `/On gs /Pink cs 0 scn ${BOX} f`],
  ['the same ink', `/On gs 1 0 0 0 k ${BOX} f`],
  [
    'a white box after a string that holds operators',
    `q /On gs BT /Sans 1 Tf (a\\) (Q) Q) Tj ET ${WHITE_BOX}`,
  ],
  [
    'a white box after an inline image',
    `q /On gs BI /W 3 /H 1 /BPC 8 /CS /G ID Q ( EI ${WHITE_BOX}`,
  ],
])('%s overprinting cyan is invisible', async (_, content) => {
  expectColor(await renderColor(await createCyanPdf(content)), CYAN_INK);
});

test.each([
  ['a magenta box', `/On gs 0 1 0 0 k ${BOX} f`],
  ['magenta text', `/On gs 0 1 0 0 k ${LETTER}`],
  ['a spot ink', `/ModeZero gs /Pink cs 1 scn ${BOX} f`],
  ['a box in a transparency group', '/Group Do'],
  [
    'the stroke of a filled path',
    '/StrokeOnly gs 0 0 1 0 k 0 1 0 0 K 20 w 55 20 30 60 re B',
  ],
])('%s overprinting cyan mixes with it', async (_, content) => {
  expectColor(
    await renderColor(await createCyanPdf(content)),
    CYAN_AND_MAGENTA,
    MIXED_INK_TOLERANCE,
  );
});

test.each([
  ['without overprint', WHITE_BOX],
  [
    'after overprint is restored to off',
    `q /On gs 0 1 0 0 k ${BOX} f Q ${WHITE_BOX}`,
  ],
  [
    'when only strokes overprint',
    `/StrokeOnly gs 0 0 0 0 k 0 0 0 1 K ${BOX} B`,
  ],
  ['in overprint mode 0', `/ModeZero gs ${WHITE_BOX}`],
  ['as an RGB color', `/On gs 0 1 0 0 k ${BOX} f 1 1 1 rg ${BOX} f`],
  ['as a CMYK image', `/On gs ${PAGE_IMAGE}`],
  [
    'in a form that overprinted earlier',
    'q /On gs /WhiteBox Do Q /WhiteBox Do',
  ],
])('white knocks cyan out %s', async (_, content) => {
  expectColor(await renderColor(await createCyanPdf(content)), WHITE);
});

test('a flattened CMYK image leaves the spot ink beneath it', async () => {
  const pdf = await createCyanPdf(
    `/Pink cs 1 scn ${FILL_PAGE} /On gs ${PAGE_IMAGE}`,
  );

  expectColor(await renderColor(pdf), MAGENTA_INK);
});

test.each([
  [true, `/On gs ${WHITE_BOX}`],
  [false, WHITE_BOX],
])(
  'reports hasOverprint %s by what the page paints',
  async (expected, content) => {
    const [page] = await renderPages(await createCyanPdf(content));

    expect(page.printFacts.hasOverprint).toBe(expected);
  },
);

test('previews overprint on every page of a PDF that is prepared in batches', async () => {
  const padding = ' '.repeat(BATCH_CONTENT_BYTES / 2);
  const document = await PDFDocument.load(
    await createCyanPdf(`${padding} /On gs ${WHITE_BOX}`),
  );
  for (const copy of await document.copyPages(document, [0, 0, 0, 0])) {
    document.addPage(copy);
  }

  const pages = await renderPages(await document.save());

  expect(pages).toHaveLength(5);
  for (const { thumbnail } of pages) {
    expectColor(getColor(await decodeImage(thumbnail)), CYAN_INK);
  }
});

async function encryptPdf(pdf: Buffer) {
  const document = await PDFDocument.load(pdf);
  document.encrypt({ ownerPassword: 'owner' });
  return document.save();
}

test.each([
  ['only an owner password', encryptPdf],
  [
    'bytes before its header',
    (pdf: Buffer) => Buffer.concat([Buffer.from('\ufeff\n'), pdf]),
  ],
  [
    'padding after its trailer',
    (pdf: Buffer) => Buffer.concat([pdf, Buffer.alloc(8000)]),
  ],
  [
    'a wrong cross-reference offset',
    (pdf: Buffer) =>
      Buffer.from(
        pdf.toString('latin1').replace(/startxref\n\d+/, 'startxref\n7'),
        'latin1',
      ),
  ],
])('previews overprint in a PDF with %s', async (_, alterPdf) => {
  const pdf = await alterPdf(await createCyanPdf(`/On gs ${WHITE_BOX}`));

  expectColor(await renderColor(pdf), CYAN_INK);
});
