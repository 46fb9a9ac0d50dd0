import { deflateSync } from 'node:zlib';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import {
  addFlatImage,
  createContentPdf,
  type AddStream,
  type PdfLiteral,
} from '../../../dev/fixtures/contentPdf';
import { createPhoto, createSolidImage } from '../../../dev/fixtures/images';
import * as conversion from '../../../functions/src/rendering/embeddedImages/convertToRgb';
import { keepCmyk } from '../../../functions/src/rendering/images/decodeImage';
import { expectColor, RED, setUpRenderer, WHITE } from './setUpRenderer';

// A failed conversion falls back to PDFium, so only a spy can tell that one succeeded.
jest.mock(
  '../../../functions/src/rendering/embeddedImages/convertToRgb',
  () => {
    const actual = jest.requireActual<typeof conversion>(
      '../../../functions/src/rendering/embeddedImages/convertToRgb',
    );
    return { ...actual, convertToRgb: jest.fn(actual.convertToRgb) };
  },
);

const { renderColor, renderPages } = setUpRenderer();

const EDGE_PX = 512;
const SIZE = { width: EDGE_PX, height: EDGE_PX };
const INVERTED = { Decode: [1, 0, 1, 0, 1, 0, 1, 0] };

function createImagePdf(
  data: Uint8Array,
  describeImage: (addStream: AddStream) => PdfLiteral,
  outputProfile?: Uint8Array,
) {
  return createContentPdf('100 0 0 100 0 0 cm /Image Do', addStream => ({
    catalog: outputProfile && {
      OutputIntents: [
        { DestOutputProfile: addStream(outputProfile, { N: 4 }) },
      ],
    },
    resources: {
      XObject: {
        Image: addStream(data, {
          Subtype: 'Image',
          Width: EDGE_PX,
          Height: EDGE_PX,
          BitsPerComponent: 8,
          ColorSpace: 'DeviceCMYK',
          ...describeImage(addStream),
        }),
      },
    },
  }));
}

describe('a large CMYK image with a profile', () => {
  const convertToRgb = jest.mocked(conversion.convertToRgb);
  let tiff: Buffer;
  let profile: Buffer;
  let samples: Buffer;

  beforeAll(async () => {
    tiff = await createSolidImage('#2a3990', SIZE)
      .withIccProfile('cmyk')
      .tiff({ compression: 'none' })
      .toBuffer();
    profile = (await sharp(tiff).metadata()).icc ?? Buffer.alloc(0);
    samples = await keepCmyk(sharp(tiff)).raw().toBuffer();
  });
  beforeEach(() => convertToRgb.mockClear());

  async function expectConversion(pdf: Uint8Array) {
    expectColor(await renderColor(pdf), await renderColor(tiff), 2);
    await expect(convertToRgb.mock.results[0].value).resolves.toBeDefined();
  }

  test.each([
    ['plain', {}, (sample: number) => sample],
    ['inverted', INVERTED, (sample: number) => 255 - sample],
  ])('is converted from %s samples', async (_, entries, encodeSample) => {
    await expectConversion(
      await createImagePdf(samples.map(encodeSample), () => entries, profile),
    );
  });

  test.each([
    ['a plain', {}, true],
    ['an inverted', INVERTED, false],
  ])('is converted from %s JPEG', async (_, entries, shouldNegate) => {
    const jpeg = await keepCmyk(sharp(tiff))
      .negate(shouldNegate)
      .jpeg({ quality: 100 })
      .toBuffer();

    await expectConversion(
      await createImagePdf(
        jpeg,
        () => ({ Filter: 'DCTDecode', ...entries }),
        profile,
      ),
    );
  });

  test('is converted with its own profile', async () => {
    await expectConversion(
      await createImagePdf(samples, addStream => ({
        ColorSpace: ['ICCBased', addStream(profile, { N: 4 })],
      })),
    );
  });

  test('is converted in an encrypted file', async () => {
    const document = await PDFDocument.load(
      await createImagePdf(samples, () => ({}), profile),
    );
    document.encrypt({ ownerPassword: 'owner' });

    await expectConversion(await document.save());
  });

  test.each([
    ['an output intent', true],
    ['no other update', false],
  ])(
    'is drawn from its RGB copy in a file with %s',
    async (_, hasOutputIntent) => {
      convertToRgb.mockImplementationOnce(image =>
        Promise.resolve({
          ...image,
          entries:
            '/Subtype /Image /Width 1 /Height 1 /ColorSpace /DeviceRGB /BitsPerComponent 8',
          data: Uint8Array.of(255, 0, 0),
        }),
      );
      const pdf = await createImagePdf(
        samples,
        addStream => ({
          ColorSpace: ['ICCBased', addStream(profile, { N: 4 })],
        }),
        hasOutputIntent ? profile : undefined,
      );

      expectColor(await renderColor(pdf), RED);
    },
  );

  test.each([
    [
      'soft mask',
      (addStream: AddStream) => ({
        SMask: addFlatImage(addStream, 8, 'DeviceGray', [0]),
      }),
    ],
    [
      'optional content group',
      () => ({ OC: { Type: 'OCG', Usage: { View: { ViewState: 'OFF' } } } }),
    ],
  ])('stays hidden by its %s', async (_, describeImage) => {
    const pdf = await createImagePdf(samples, describeImage, profile);

    expectColor(await renderColor(pdf), WHITE);
  });

  test('is unreadable when truncated', async () => {
    const jpeg = await keepCmyk(sharp(tiff)).jpeg().toBuffer();
    const pdf = await createImagePdf(
      jpeg.subarray(0, jpeg.length * 0.9),
      () => ({ Filter: 'DCTDecode' }),
      profile,
    );

    await expect(renderPages(pdf)).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  test('keeps its color when surplus data prevents the conversion', async () => {
    const pdf = await createImagePdf(
      Buffer.concat([samples, Buffer.alloc(10)]),
      () => ({}),
      profile,
    );

    expectColor(await renderColor(pdf), await renderColor(tiff), 2);
  });
});

describe.each(['DCTDecode', 'FlateDecode'])('a %s image', filter => {
  async function renderEdited(editData: (data: Buffer) => Buffer) {
    const photo = await createPhoto(SIZE);
    const data =
      filter === 'DCTDecode'
        ? await photo.jpeg().toBuffer()
        : deflateSync(await photo.raw().toBuffer());
    const pdf = await createImagePdf(editData(data), () => ({
      ColorSpace: 'DeviceRGB',
      Filter: filter,
    }));
    return (await renderPages(pdf)).length;
  }

  test('is unreadable when truncated', async () => {
    await expect(
      renderEdited(data => data.subarray(0, data.length * 0.9)),
    ).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('is unreadable when its middle is missing', async () => {
    await expect(
      renderEdited(data =>
        Buffer.concat([
          data.subarray(0, data.length * 0.4),
          data.subarray(data.length * 0.6),
        ]),
      ),
    ).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('renders without its end marker or checksum', async () => {
    expect(await renderEdited(data => data.subarray(0, -2))).toBe(1);
  });

  test('renders with padding after its data', async () => {
    expect(
      await renderEdited(data => Buffer.concat([data, Buffer.alloc(9)])),
    ).toBe(1);
  });
});

test('a JPEG image whose header overstates its height renders', async () => {
  const jpeg = await createSolidImage('red', SIZE).jpeg().toBuffer();
  const heightOffset = jpeg.indexOf(Buffer.of(0xff, 0xc0)) + 5;
  jpeg.writeUInt16BE(2 * EDGE_PX, heightOffset);
  const pdf = await createImagePdf(jpeg, () => ({
    ColorSpace: 'DeviceRGB',
    Filter: 'DCTDecode',
  }));

  expect(await renderPages(pdf)).toHaveLength(1);
});

describe('a FlateDecode image with a wrong checksum', () => {
  async function renderZeroed(start: number, end?: number) {
    const data = deflateSync(await (await createPhoto(SIZE)).raw().toBuffer());
    data.subarray(start, end).fill(0);
    const pdf = await createImagePdf(data, () => ({
      ColorSpace: 'DeviceRGB',
      Filter: 'FlateDecode',
    }));
    return (await renderPages(pdf)).length;
  }

  test('is unreadable when part of its data is overwritten', async () => {
    await expect(renderZeroed(5000, 5100)).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  test('renders when its data is whole', async () => {
    expect(await renderZeroed(-4)).toBe(1);
  });
});
