import { PDFBool, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import {
  createContentPdf,
  createIllustratorFile,
  describeForm,
  FILL_PAGE,
} from '../../../dev/fixtures/contentPdf';
import {
  countDarkPixels,
  decodeImage,
  expectColor,
  getColor,
  RED,
  setUpRenderer,
  WHITE,
} from './setUpRenderer';

const { renderPages, renderPixels, renderColor } = setUpRenderer();

describe('geometry', () => {
  test.each([
    [0, 1024, { x: 0.1, y: 0.9 }],
    [90, 2048, { x: 0.1, y: 0.1 }],
    [180, 1024, { x: 0.9, y: 0.1 }],
    [270, 2048, { x: 0.9, y: 0.9 }],
  ])('applies a rotation of %i degrees', async (rotation, width, redCorner) => {
    const pdf = await createContentPdf('1 0 0 rg 0 0 40 40 re f', {
      page: { MediaBox: [0, 0, 100, 200], Rotate: rotation },
    });

    const [page] = await renderPages(pdf);

    expect(page.width).toBe(width);
    expectColor(getColor(await decodeImage(page.image), redCorner), RED);
  });

  test('shows only the CropBox', async () => {
    const pdf = await createContentPdf('1 0 0 rg 50 60 40 20 re f', {
      page: { CropBox: [50, 60, 90, 80] },
    });

    const [page] = await renderPages(pdf);

    expect(page).toMatchObject({
      width: 2048,
      height: 1024,
      physicalSize: { widthPt: 40, heightPt: 20 },
    });
    expectColor(
      getColor(await decodeImage(page.image), { x: 0.01, y: 0.01 }),
      RED,
    );
  });

  test('keeps the bleed outside the TrimBox', async () => {
    const pdf = await createContentPdf('1 0 0 rg 0 0 5 100 re f', {
      page: { TrimBox: [10, 10, 90, 90] },
    });

    expectColor(await renderColor(pdf, { x: 0.02, y: 0.5 }), RED);
  });

  test('scales the physical size by UserUnit', async () => {
    const [page] = await renderPages(
      await createContentPdf('', { page: { UserUnit: 10 } }),
    );

    expect(page.physicalSize).toEqual({ widthPt: 1000, heightPt: 1000 });
  });
});

describe('paper', () => {
  test.each(['image', 'thumbnail'] as const)(
    'is white in the %s of a PDF',
    async output => {
      const [page] = await renderPages(await createContentPdf(''));

      expect(getColor(await decodeImage(page[output]))).toEqual(WHITE);
    },
  );

  test('is transparent around white Illustrator artwork', async () => {
    const [page] = await renderPages(
      await createIllustratorFile('1 g 30 30 40 40 re f'),
    );

    const image = await decodeImage(page.image);
    expect(page.hasTransparency).toBe(true);
    expect(getColor(image)).toEqual(WHITE);
    expect(getColor(image, { x: 0.1, y: 0.1 })[3]).toBe(0);
  });
});

describe('annotations', () => {
  async function createFilledForm(
    value: string,
    hasCurrentAppearance: boolean,
  ) {
    const document = await PDFDocument.create();
    const form = document.getForm();
    const field = form.createTextField('order');
    field.addToPage(document.addPage([100, 100]), {
      x: 5,
      y: 30,
      width: 90,
      height: 40,
      borderWidth: 0,
    });
    field.setText(value);
    if (!hasCurrentAppearance) {
      form.acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
    }
    return document.save({ updateFieldAppearances: hasCurrentAppearance });
  }

  test.each([
    ['from its stored appearance', 'PO-12', true],
    ['whose stored appearance is stale', 'PO-12', false],
    ['in Cyrillic that has no appearance', 'Київ', false],
  ])('draws a form value %s', async (_, value, hasCurrentAppearance) => {
    const image = await renderPixels(
      await createFilledForm(value, hasCurrentAppearance),
    );

    expect(countDarkPixels(image)).toBeGreaterThan(100);
  });

  test('draws a stamp', async () => {
    const pdf = await createContentPdf('', addStream => ({
      page: {
        Annots: [
          {
            Subtype: 'Stamp',
            Rect: [30, 30, 70, 70],
            AP: { N: addStream(`1 0 0 rg ${FILL_PAGE}`, describeForm()) },
          },
        ],
      },
    }));

    expectColor(await renderColor(pdf), RED);
  });
});
