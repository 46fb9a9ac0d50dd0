import sharp from 'sharp';
import { compareBytes, exportPageImage } from '../../../dev/compareBytes';
import { createLocalRenderer } from '../../../dev/createLocalRenderer';
import {
  createFlyerPdf,
  FLYER_EDITS,
  getFlyerArea,
  type FlyerDesign,
} from '../../../dev/fixtures/flyer';
import { createImage } from '../../../dev/fixtures/images';
import { expectRegionsToMatch } from './expectRegions';

const UNCHANGED = {
  status: 'same',
  changedRatio: 0,
  regions: [],
  shift: null,
  resize: null,
};

const renderer = createLocalRenderer();
let flyer: Buffer;

beforeAll(async () => {
  flyer = await createFlyerPdf({});
});
afterAll(() => renderer.close());

async function compareFirstPages(bytesA: Uint8Array, bytesB: Uint8Array) {
  const [page] = await compareBytes(renderer, bytesA, bytesB);
  return page;
}

async function compareWithDesign(design: FlyerDesign) {
  return compareFirstPages(flyer, await createFlyerPdf(design));
}

async function exportJpeg(pdf: Uint8Array, dpi: number, quality: number) {
  return (await exportPageImage(renderer, pdf, dpi))
    .jpeg({ quality })
    .toBuffer();
}

function drawSvg(shapes: string) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">${shapes}</svg>`,
    ),
  );
}

describe('real changes', () => {
  test.each(Object.entries(FLYER_EDITS))(
    'finds only the %s edit',
    async (_name, { area, design }) => {
      const { regions } = await compareWithDesign(design);
      expectRegionsToMatch(regions, [getFlyerArea(area)]);
    },
  );

  test('finds a comma on a page that also moved', async () => {
    const { regions } = await compareWithDesign({
      ...FLYER_EDITS.comma.design,
      shiftPt: { x: 0.77, y: -0.41 },
    });
    expectRegionsToMatch(regions, [getFlyerArea('footnote')]);
  });

  test('finds a price in a JPEG export of the next version', async () => {
    const jpeg = await exportJpeg(
      await createFlyerPdf(FLYER_EDITS.price.design),
      200,
      75,
    );
    const { regions } = await compareFirstPages(flyer, jpeg);
    expectRegionsToMatch(regions, [getFlyerArea('price')]);
  });

  test('finds a changed digit in a screen-resolution image', async () => {
    const editedFlyer = await createFlyerPdf(FLYER_EDITS.price.design);
    const { regions } = await compareFirstPages(
      await exportJpeg(flyer, 72, 95),
      await exportJpeg(editedFlyer, 72, 85),
    );
    expectRegionsToMatch(regions, [getFlyerArea('price')]);
  });

  test('covers the whole of B with the mask when the page shapes differ', async () => {
    const portrait = await createImage('png', { width: 200, height: 300 }, 1);
    const landscape = await createImage('png', { width: 600, height: 300 }, 2);
    const { maskPng, changedRatio } = await compareFirstPages(
      portrait,
      landscape,
    );
    const { width, height } = await sharp(maskPng!).metadata();
    expect(width / height).toBe(2);
    expect(changedRatio).toBeGreaterThan(0.9);
  });
});

describe('noise', () => {
  test('ignores a photo that was compressed again inside the PDF', async () => {
    expect(await compareWithDesign({ photoQuality: 55 })).toMatchObject(
      UNCHANGED,
    );
  });

  test('treats a PDF and its PNG export as the same', async () => {
    const png = await (
      await exportPageImage(renderer, flyer, 150)
    )
      .png()
      .toBuffer();
    expect(await compareFirstPages(flyer, png)).toMatchObject(UNCHANGED);
  });

  test('treats a smaller, lower-quality JPEG as the same', async () => {
    const page = await compareFirstPages(
      await exportJpeg(flyer, 300, 95),
      await exportJpeg(flyer, 170, 60),
    );
    expect(page).toMatchObject(UNCHANGED);
  });
});

describe('whole-page changes', () => {
  test('measures a shift without tinting the page', async () => {
    expect(
      await compareWithDesign({ shiftPt: { x: 8.3, y: -2.1 } }),
    ).toMatchObject({
      ...UNCHANGED,
      shift: {
        x: expect.closeTo(8.3, 0),
        y: expect.closeTo(-2.1, 0),
        unit: 'pt',
      },
    });
  });

  test('measures a scaled page without tinting it', async () => {
    expect(await compareWithDesign({ scale: 1.1 })).toMatchObject({
      ...UNCHANGED,
      resize: {
        sizeB: { height: expect.closeTo(462) },
        artworkScale: expect.closeTo(1.1),
      },
    });
  });

  test('reports added bleed as a new page size with unscaled artwork', async () => {
    expect(await compareWithDesign({ marginPt: 9 })).toMatchObject({
      ...UNCHANGED,
      resize: { sizeB: { height: 438 }, artworkScale: expect.closeTo(1) },
    });
  });
});

describe('transparency', () => {
  const whiteLogo = '<circle cx="150" cy="150" r="80" fill="white"/>';

  test('finds an edit in white artwork', async () => {
    const { regions } = await compareFirstPages(
      await drawSvg(whiteLogo).png().toBuffer(),
      await drawSvg(
        `${whiteLogo}<rect x="320" y="320" width="8" height="8" fill="white"/>`,
      )
        .png()
        .toBuffer(),
    );
    expectRegionsToMatch(regions, [{ x: 0.8, y: 0.8, w: 0.02, h: 0.02 }]);
  });

  test.each([
    ['navy', 'same'],
    ['white', 'changed'],
  ])(
    'reports a %s logo flattened onto paper as %s',
    async (color, expectedStatus) => {
      const logo = whiteLogo.replace('white', color);
      const { status } = await compareFirstPages(
        await drawSvg(logo).png().toBuffer(),
        await drawSvg(logo).flatten({ background: 'white' }).png().toBuffer(),
      );
      expect(status).toBe(expectedStatus);
    },
  );
});
