import sharp from 'sharp';
import { createSolidImage } from '../../../dev/fixtures/images';
import { createFlatTiff } from '../../../dev/fixtures/tiff';
import {
  CYAN_INK,
  decodeImage,
  expectColor,
  getColor,
  RED,
  setUpRenderer,
  WHITE,
} from './setUpRenderer';

const { renderPages, renderColor } = setUpRenderer();

const SMALL = { width: 60, height: 40 };
const BRAND_RED = [200, 16, 46, 255];
const RED_PAGE = {
  colorSpace: 'rgb',
  pixel: Uint8Array.of(255, 0, 0),
} as const;
const createBrandImage = () => createSolidImage('rgb(200, 16, 46)', SMALL);

describe('color', () => {
  test.each(['jpeg', 'png', 'webp', 'tiff'] as const)(
    'converts a Display P3 %s through its profile',
    async kind => {
      const image = await createBrandImage()
        .withIccProfile('p3')
        .toFormat(kind)
        .toBuffer();

      expectColor(await renderColor(image), BRAND_RED);
    },
  );

  test('reads untagged 16-bit color as sRGB', async () => {
    const pixel = Uint16Array.of(200, 16, 46).map(value => value * 257);

    expectColor(
      await renderColor(createFlatTiff({ colorSpace: 'rgb', pixel })),
      BRAND_RED,
      1,
    );
  });

  test.each([
    [8, Uint8Array.of(0.425 * 255, 66, 36)],
    [16, Uint16Array.of(0.425 * 65_535, 66 * 256, 36 * 256)],
  ])('converts %i-bit Lab', async (_, pixel) => {
    expectColor(
      await renderColor(createFlatTiff({ colorSpace: 'lab', pixel })),
      BRAND_RED,
      8,
    );
  });

  test('shows a 16-bit CMYK tint as the same 8-bit tint', async () => {
    const tint = Uint8Array.of(128, 30, 0, 10);
    const renderTint = (pixel: Uint8Array | Uint16Array) =>
      renderColor(createFlatTiff({ colorSpace: 'cmyk', pixel }));

    expect(
      await renderTint(Uint16Array.from(tint, value => value * 257)),
    ).toEqual(await renderTint(tint));
  });

  test('expands grayscale with alpha to RGBA', async () => {
    const image = await createSolidImage('#808080', SMALL)
      .ensureAlpha(0.6)
      .toColourspace('b-w')
      .png()
      .toBuffer();

    expectColor(await renderColor(image), [128, 128, 128, 153]);
  });
});

describe('extra TIFF channels', () => {
  test.each([
    ['cmyk', [255, 0, 0, 0, 0], ['spot'], CYAN_INK],
    ['cmyk', [255, 0, 0, 0, 0, 90], ['spot', 'spot'], CYAN_INK],
    ['cmyk', [255, 0, 0, 0, 128], ['alpha'], [0, 174, 239, 128]],
    ['lab', [255, 0, 0, 255], ['alpha'], WHITE],
    ['lab', [255, 0, 0, 0], ['spot'], WHITE],
    ['rgb', [255, 0, 0, 0], ['spot'], RED],
    ['rgb', [255, 0, 0, 128, 0], ['alpha', 'spot'], [255, 0, 0, 128]],
  ] as const)(
    'reads %s samples %j with the extra channels %j',
    async (colorSpace, samples, channels, expected) => {
      const tiff = createFlatTiff({
        colorSpace,
        pixel: Uint8Array.from(samples),
        extraChannels: [...channels],
      });

      expectColor(await renderColor(tiff), [...expected]);
    },
  );
});

describe('transparency', () => {
  test.each(['image', 'thumbnail'] as const)(
    'keeps a white logo apart from its backdrop in the %s',
    async output => {
      const logo = await createSolidImage('white', SMALL)
        .extend({ left: 20, background: 'transparent' })
        .png()
        .toBuffer();

      const [page] = await renderPages(logo);

      const image = await decodeImage(page[output]);
      expect(page.hasTransparency).toBe(true);
      expect(getColor(image)).toEqual(WHITE);
      expect(getColor(image, { x: 0.1, y: 0.5 })[3]).toBe(0);
    },
  );

  test('encodes an image with an opaque alpha channel as JPEG', async () => {
    const [page] = await renderPages(
      await createSolidImage('red').ensureAlpha().png().toBuffer(),
    );

    expect(page).toMatchObject({
      hasTransparency: false,
      image: { contentType: 'image/jpeg' },
    });
  });
});

describe('geometry', () => {
  test.each([
    [5, { x: 0.1, y: 0.1 }],
    [6, { x: 0.9, y: 0.1 }],
    [8, { x: 0.1, y: 0.9 }],
  ])('applies EXIF orientation %i', async (orientation, redCorner) => {
    const photo = await createSolidImage('red', SMALL)
      .extend({ right: 60, bottom: 40, background: 'white' })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const [page] = await renderPages(photo);

    expect(page).toMatchObject({ width: 80, height: 120 });
    expectColor(getColor(await decodeImage(page.image), redCorner), RED);
  });

  test('stretches the non-square pixels of a fax', async () => {
    const fax = await createBrandImage().tiff({ xres: 8, yres: 4 }).toBuffer();

    expect(await renderPages(fax)).toMatchObject([{ width: 60, height: 80 }]);
  });
});

describe('pages', () => {
  test('renders each TIFF page in its own size and color space', async () => {
    const cyanPage = {
      colorSpace: 'cmyk',
      pixel: Uint8Array.of(255, 0, 0, 0),
      width: 40,
    } as const;

    const pages = await renderPages(
      createFlatTiff(RED_PAGE, cyanPage, RED_PAGE),
    );

    expect(pages.map(page => page.width)).toEqual([16, 40, 16]);
    expectColor(getColor(await decodeImage(pages[1].image)), CYAN_INK);
  });

  test('skips an embedded thumbnail', async () => {
    const tiff = createFlatTiff(
      { ...RED_PAGE, isThumbnail: true },
      { ...RED_PAGE, width: 40 },
    );

    expect(await renderPages(tiff)).toMatchObject([{ width: 40 }]);
  });

  test('reads a BigTIFF', async () => {
    const tiff = await createBrandImage()
      .tiff({ bigtiff: true, xres: 8, yres: 4 })
      .toBuffer();

    expect(await renderPages(tiff)).toMatchObject([{ width: 60, height: 80 }]);
  });

  test('shows only the first frame of an animation', async () => {
    const frames = await Promise.all(
      ['red', 'blue'].map(color =>
        createSolidImage(color, SMALL).png().toBuffer(),
      ),
    );
    const animation = await sharp(frames, { join: { animated: true } })
      .webp({ lossless: true })
      .toBuffer();

    const pages = await renderPages(animation);

    expect(pages).toMatchObject([SMALL]);
    expectColor(getColor(await decodeImage(pages[0].image)), RED);
  });
});
