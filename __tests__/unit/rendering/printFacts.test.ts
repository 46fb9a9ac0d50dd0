import { EMPTY_PRINT_FACTS } from '../../../core/records/printFacts';
import {
  addFlatImage,
  createContentPdf,
  describeForm,
  describeSpotInk,
  FILL_PAGE,
  type PdfLiteral,
} from '../../../dev/fixtures/contentPdf';
import { createSolidImage } from '../../../dev/fixtures/images';
import { setUpRenderer } from './setUpRenderer';

const { renderPages } = setUpRenderer();

async function readFacts(...pdfArguments: Parameters<typeof createContentPdf>) {
  const [page] = await renderPages(await createContentPdf(...pdfArguments));
  return page.printFacts;
}

test('a plain RGB page has no facts to report', async () => {
  expect(await readFacts(`1 0 0 rg ${FILL_PAGE}`)).toEqual(EMPTY_PRINT_FACTS);
});

describe('trim and bleed', () => {
  const TrimBox = [10, 20, 90, 80];

  test.each([
    ['the narrowest margin of the BleedBox', { BleedBox: [1, 11, 93, 89] }, 3],
    ['the CropBox when there is no BleedBox', { CropBox: [4, 4, 96, 96] }, 6],
    ['no more than the MediaBox', { BleedBox: [-50, -50, 150, 150] }, 10],
  ])('bleed is %s', async (_, boxes, bleedPt) => {
    expect(await readFacts('', { page: { TrimBox, ...boxes } })).toMatchObject({
      bleedPt,
    });
  });

  test('trim size follows rotation and UserUnit', async () => {
    const facts = await readFacts('', {
      page: { TrimBox, Rotate: 90, UserUnit: 2 },
    });

    expect(facts.trimSize).toEqual({ widthPt: 120, heightPt: 160 });
  });
});

describe('pictures', () => {
  async function findImages(content: string, page?: PdfLiteral) {
    const facts = await readFacts(content, addStream => {
      const Image = addFlatImage(addStream, 50, 'DeviceGray', [128]);
      const form = {
        ...describeForm({ XObject: { Image } }),
        Matrix: [2, 0, 0, 2, 0, 0],
      };
      return {
        page,
        resources: {
          XObject: {
            Image,
            Form: addStream('10 0 0 10 0 0 cm /Image Do', form),
          },
        },
      };
    });
    return facts.lowResolutionImages;
  }

  test('reports where a 72 dpi picture is on the rotated page', async () => {
    expect(
      await findImages('50 0 0 25 0 0 cm /Image Do', { Rotate: 90 }),
    ).toEqual([{ dpi: 72, bounds: { x: 0, y: 0, w: 0.25, h: 0.5 } }]);
  });

  test('measures a picture through the form that scales it', async () => {
    expect(await findImages('2 0 0 2 0 0 cm /Form Do')).toMatchObject([
      { dpi: 90 },
    ]);
  });

  test.each([
    ['at exactly 150 dpi', '24 0 0 24 0 0 cm /Image Do'],
    ['outside the page', '50 0 0 50 200 0 cm /Image Do'],
  ])('ignores a picture %s', async (_, content) => {
    expect(await findImages(content)).toEqual([]);
  });
});

test('lists only the unembedded fonts that the page uses', async () => {
  const describeFont = (name: string) => ({
    Type: 'Font',
    Subtype: 'TrueType',
    BaseFont: name,
  });
  const facts = await readFacts(
    'BT /Used 9 Tf (a) Tj /Embedded 9 Tf (a) Tj ET',
    addStream => ({
      resources: {
        Font: {
          Used: describeFont('Gill Sans'),
          Unused: describeFont('Futura'),
          Embedded: {
            ...describeFont('Optima'),
            FontDescriptor: { FontFile2: addStream('') },
          },
        },
      },
    }),
  );

  expect(facts.unembeddedFonts).toEqual(['Gill Sans']);
});

test('lists painted spot inks, but not process or registration colors', async () => {
  const inkNames = ['PANTONE 186 C', 'All', 'Black', 'Unused'];
  const ColorSpace = Object.fromEntries(
    inkNames.map((name, index) => [
      `Ink${index}`,
      describeSpotInk(name, [0, 1, 1, 0]),
    ]),
  );
  const content = [0, 1, 2]
    .map(index => `/Ink${index} cs 1 scn ${FILL_PAGE}`)
    .join(' ');

  expect(await readFacts(content, { resources: { ColorSpace } })).toMatchObject(
    { spotInks: ['PANTONE 186 C'], usesCmyk: true },
  );
});

describe('an image file', () => {
  async function renderAtDensity(density: number) {
    const image = createSolidImage('red', {
      width: 600,
      height: 300,
    }).withMetadata({ density });
    const [page] = await renderPages(await image.png().toBuffer());
    return page;
  }

  test('has a physical size at a print resolution', async () => {
    expect((await renderAtDensity(300)).physicalSize).toEqual({
      widthPt: 144,
      heightPt: 72,
    });
  });

  test.each([72, 96, 144])(
    'has no physical size or warning at the screen default of %i dpi',
    async density => {
      expect(await renderAtDensity(density)).toMatchObject({
        physicalSize: null,
        printFacts: EMPTY_PRINT_FACTS,
      });
    },
  );

  test('is itself a low-resolution picture at 100 dpi', async () => {
    expect(
      (await renderAtDensity(100)).printFacts.lowResolutionImages,
    ).toMatchObject([{ dpi: 100 }]);
  });
});
