import sharp from 'sharp';
import {
  addFlatImage,
  createContentPdf,
  describeForm,
  describeSpotInk,
  FILL_PAGE,
} from '../../../dev/fixtures/contentPdf';
import { createSolidImage } from '../../../dev/fixtures/images';
import { createFlatTiff } from '../../../dev/fixtures/tiff';
import {
  BLACK_INK,
  CYAN_INK,
  expectColor,
  setUpRenderer,
  WHITE,
} from './setUpRenderer';

const { renderColor } = setUpRenderer();

const ADOBE_SEGMENT_BYTES = 16;

function createInkTiff(ink: number[]) {
  return createFlatTiff({
    colorSpace: 'cmyk',
    pixel: Uint8Array.from(ink, tint => tint * 255),
  });
}

function loadAsCmyk(image: Buffer) {
  return sharp(image).pipelineColourspace('cmyk').toColourspace('cmyk');
}

function createInkJpeg(ink: number[]) {
  return loadAsCmyk(createInkTiff(ink)).jpeg({ quality: 100 }).toBuffer();
}

async function createJpegWithoutAdobeMarker(ink: number[]) {
  const jpeg = await createInkJpeg(ink);
  const start = jpeg.indexOf('\xff\xee\x00\x0eAdobe', 0, 'latin1');
  expect(start).toBeGreaterThan(0);
  return Buffer.concat([
    jpeg.subarray(0, start),
    jpeg.subarray(start + ADOBE_SEGMENT_BYTES),
  ]);
}

describe.each([
  [
    'PDF',
    (ink: number[]) => createContentPdf(`${ink.join(' ')} k ${FILL_PAGE}`),
  ],
  ['TIFF', createInkTiff],
  ['JPEG', createInkJpeg],
  ['JPEG without the Adobe marker', createJpegWithoutAdobeMarker],
])('untagged CMYK in a %s', (_, createFile) => {
  test.each([
    ['cyan', [1, 0, 0, 0], CYAN_INK],
    ['black', [0, 0, 0, 1], BLACK_INK],
    ['paper', [0, 0, 0, 0], WHITE],
  ])('shows %s in its press color', async (_name, ink, expected) => {
    expectColor(await renderColor(await createFile(ink)), expected);
  });
});

describe('a PDF with an output intent', () => {
  test.each([
    ['a fill', (ink: string) => `${ink} k ${FILL_PAGE}`],
    [
      'a named color space',
      (ink: string) => `/DeviceCMYK cs ${ink} sc ${FILL_PAGE}`,
    ],
    ['a spot ink', () => `/Spot cs 1 scn ${FILL_PAGE}`],
    ['an image', () => '100 0 0 100 0 0 cm /Image Do'],
    ['a form', () => '/Form Do'],
  ])(
    'shows %s as a TIFF with the same profile does',
    async (_, formatContent) => {
      const tiff = await createSolidImage('#2a3990', { width: 8, height: 8 })
        .withIccProfile('cmyk')
        .tiff({ compression: 'none' })
        .toBuffer();
      const { icc = '' } = await sharp(tiff).metadata();
      const samples = [
        ...(await loadAsCmyk(tiff).raw().toBuffer()).subarray(0, 4),
      ];
      const ink = samples.map(sample => Number((sample / 255).toFixed(4)));
      const pdf = await createContentPdf(
        formatContent(ink.join(' ')),
        addStream => ({
          catalog: {
            OutputIntents: [
              { S: 'GTS_PDFX', DestOutputProfile: addStream(icc, { N: 4 }) },
            ],
          },
          resources: {
            ColorSpace: { Spot: describeSpotInk('Navy', ink) },
            XObject: {
              Image: addFlatImage(addStream, 8, 'DeviceCMYK', samples),
              Form: addStream(
                `${ink.join(' ')} k ${FILL_PAGE}`,
                describeForm({}),
              ),
            },
          },
        }),
      );

      expectColor(await renderColor(pdf), await renderColor(tiff), 2);
    },
  );
});
