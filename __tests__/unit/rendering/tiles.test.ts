import { getMaxTileLevel } from '../../../core/geometry/tileGrid';
import { MAX_DETAIL_LONG_EDGE_PX, MEGABYTE } from '../../../core/limits';
import { createContentPdf, FILL_PAGE } from '../../../dev/fixtures/contentPdf';
import { createImage, createSolidImage } from '../../../dev/fixtures/images';
import { createBrochurePdf, createVectorPdf } from '../../../dev/fixtures/pdfs';
import { createFlatTiff } from '../../../dev/fixtures/tiff';
import { collectPages } from '../../../dev/renderBytes';
import {
  getImagePageDimensions,
  getPdfPageDimensions,
} from '../../../functions/src/rendering/pageDimensions';
import {
  countDarkPixels,
  decodeImage,
  expectColor,
  getColor,
  RED,
  setUpRenderer,
  WHITE,
} from './setUpRenderer';

const { withDocument } = setUpRenderer();

const A1 = { widthPt: 1684, heightPt: 2384 };
const FIRST_TILE = { level: 1, column: 0, row: 0 };

describe('detail size', () => {
  test('is 600 dpi for a PDF', () => {
    expect(getPdfPageDimensions({ widthPt: 720, heightPt: 360 })).toMatchObject(
      { detailWidth: 6000, detailHeight: 3000 },
    );
  });

  test('stops at the long edge limit', () => {
    expect(
      getPdfPageDimensions({ widthPt: 18_000, heightPt: 36_000 }).detailHeight,
    ).toBe(MAX_DETAIL_LONG_EDGE_PX);
  });

  test("is an image's own pixels", () => {
    expect(
      getImagePageDimensions({ width: 4096, height: 3000 }, null),
    ).toMatchObject({ width: 2048, detailWidth: 4096, detailHeight: 3000 });
  });
});

test.each([
  [
    'a CMYK PDF',
    () =>
      createContentPdf(`0.2 0.7 0.1 0.1 k ${FILL_PAGE}`, {
        page: { UserUnit: 5 },
      }),
  ],
  [
    'an untagged CMYK TIFF',
    () =>
      createFlatTiff({
        colorSpace: 'cmyk',
        pixel: Uint8Array.of(50, 180, 25, 25),
        width: 3000,
        height: 300,
      }),
  ],
  [
    'a Display P3 JPEG',
    () =>
      createSolidImage('#c8102e', { width: 3000, height: 300 })
        .withIccProfile('p3')
        .jpeg()
        .toBuffer(),
  ],
])('a tile of %s has the color of the base image', async (_, createFile) => {
  await withDocument(await createFile(), async document => {
    const [page] = await collectPages(document);
    const [tile] = await document.renderTiles(0, [FIRST_TILE]);

    expectColor(
      getColor(await decodeImage(tile)),
      getColor(await decodeImage(page.image)),
      2,
    );
  });
});

test('returns tiles in the requested order, cut at the page edge', async () => {
  const image = await createSolidImage('white', { width: 2048, height: 1100 })
    .extend({ right: 452, background: 'red' })
    .png()
    .toBuffer();

  const tiles = await withDocument(image, document =>
    document.renderTiles(0, [{ level: 1, column: 2, row: 1 }, FIRST_TILE]),
  );

  const [corner, first] = await Promise.all(tiles.map(decodeImage));
  expect([corner.width, corner.height, first.width, first.height]).toEqual([
    452, 76, 1024, 1024,
  ]);
  expectColor(getColor(corner), RED);
  expectColor(getColor(first), WHITE);
});

test('resolves the strokes of 5 pt text on an A1 poster', async () => {
  const poster = await createContentPdf(
    `BT /Sans 5 Tf 20 ${A1.heightPt - 20} Td (IIIIIIIIII) Tj ET`,
    {
      page: { MediaBox: [0, 0, A1.widthPt, A1.heightPt] },
      resources: {
        Font: {
          Sans: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' },
        },
      },
    },
  );
  const level = getMaxTileLevel(getPdfPageDimensions(A1));

  const [tile] = await withDocument(poster, document =>
    document.renderTiles(0, [{ ...FIRST_TILE, level }]),
  );

  const image = await decodeImage(tile);
  const textRowY = ((18 / 72) * 600) / image.height;
  const row = Array.from({ length: image.width }, (_, x) =>
    getColor(image, { x: x / image.width, y: textRowY })[0] < 64 ? '#' : ' ',
  );
  expect(row.join('').match(/#+/g)).toHaveLength(10);
});

test.each([
  ['a brochure', () => createBrochurePdf(1, MEGABYTE / 4)],
  ['vector artwork', () => createVectorPdf(2000)],
  ['a photo', () => createImage('png', { width: 1200, height: 1600 })],
])(
  'a region of %s matches the same rows of the whole page',
  async (_, createFile) => {
    const size = { width: 1000, height: 1414 };
    // These rows span the seam between two workers' bands.
    const region = { x: 0, y: 657, w: size.width, h: 100 };

    await withDocument(await createFile(), async document => {
      const whole = await document.renderPixels(0, size);
      const part = await document.renderPixels(0, size, region);

      const offset = region.y * size.width * 4;
      const differences = part.pixels.map((value, index) =>
        Math.abs(value - whole.pixels[offset + index]),
      );
      const differingShare =
        differences.filter(difference => difference > 4).length /
        differences.length;
      expect(countDarkPixels(part)).toBeGreaterThan(0);
      // Rounding in the page transform can move the anti-aliasing of a few edges.
      expect(differingShare).toBeLessThan(0.0001);
    });
  },
);
