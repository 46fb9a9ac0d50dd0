import { PDFDocument } from '@cantoo/pdf-lib';
import { isSupportedHeader } from '../../../core/fileKinds';
import { MAX_PAGE_COUNT } from '../../../core/limits';
import {
  createContentPdf,
  createIllustratorFile,
  FILL_PAGE,
} from '../../../dev/fixtures/contentPdf';
import { createImage } from '../../../dev/fixtures/images';
import { createTextPdf, createVectorPdf } from '../../../dev/fixtures/pdfs';
import { createFlatTiff } from '../../../dev/fixtures/tiff';
import { setUpRenderer } from './setUpRenderer';

const { withDocument, renderPages } = setUpRenderer();

const IMAGE_KINDS = ['jpeg', 'png', 'webp', 'tiff'] as const;
const SMALL = { width: 300, height: 200 };
const RED_PAGE = {
  colorSpace: 'rgb',
  pixel: Uint8Array.of(255, 0, 0),
} as const;
const NATIVE_AI_FORMAT = 'application/vnd.adobe.illustrator';
const EPS = Buffer.from(
  '%!PS-Adobe-3.1 EPSF-3.0\n%%Creator: Adobe Illustrator(R) 15.0',
);
const LEGACY_AI = Buffer.from(
  '%!PS-Adobe-3.0\n%%Creator: Adobe Illustrator(R) 8.0',
);

function readKind(bytes: Uint8Array, originalName?: string) {
  return withDocument(bytes, document => document.kind, originalName);
}

function expectRefusal(bytes: Uint8Array, code: string, originalName?: string) {
  return expect(
    renderPages(bytes, originalName).then(() => 'ready'),
  ).rejects.toMatchObject({ code });
}

describe('the kind of a file', () => {
  test.each(IMAGE_KINDS)(
    'is %s by its bytes, whatever its name',
    async kind => {
      expect(await readKind(await createImage(kind, SMALL), 'proof.PDF')).toBe(
        kind,
      );
    },
  );

  test('is ai for an Illustrator file without an extension', async () => {
    expect(await readKind(await createIllustratorFile(FILL_PAGE))).toBe('ai');
  });

  test('is pdf for an export that carries Illustrator editing data', async () => {
    const pdf = await createContentPdf(FILL_PAGE, addStream => ({
      page: {
        PieceInfo: {
          Illustrator: { Private: { AIPDFPrivateData1: addStream('%AI') } },
        },
      },
    }));

    expect(await readKind(pdf, 'export.pdf')).toBe('pdf');
  });

  test.each([
    ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    ['Photoshop', '8BPS\0\x01'],
    ['GIF', 'GIF89a'],
    ['WAVE', 'RIFF\0\0\0\0WAVE'],
  ])(
    'is unsupported for %s bytes, in the app and on the server',
    async (_, header) => {
      const bytes = Buffer.from(header, 'latin1');

      expect(isSupportedHeader(bytes)).toBe(false);
      await expectRefusal(bytes, 'unsupported', 'photo.jpg');
    },
  );
});

describe('Illustrator files', () => {
  const formatText = (text: string) => `BT /Sans 2 Tf 5 50 Td (${text}) Tj ET`;

  test.each([
    'This is an Adobe Illustrator File that was saved without PDF Content.',
    'Dies ist eine Adobe Illustrator-Datei, die ohne PDF-Inhalt gespeichert wurde.',
    'Este archivo de Adobe Illustrator se ha guardado sin contenido PDF.',
  ])('refuses the notice "%s"', async notice => {
    await expectRefusal(
      await createIllustratorFile(formatText(notice), NATIVE_AI_FORMAT),
      'no-pdf-content',
    );
  });

  test('accepts artwork whose own text mentions Illustrator and PDF', async () => {
    expect(
      await readKind(
        await createIllustratorFile(
          formatText('Course: from Illustrator to PDF'),
        ),
      ),
    ).toBe('ai');
  });

  test.each([
    ['logo.eps', 'unsupported', EPS],
    ['logo.AI', 'no-pdf-content', EPS],
    ['logo', 'no-pdf-content', LEGACY_AI],
  ])('refuses the PostScript file %s as %s', (name, code, bytes) =>
    expectRefusal(bytes, code, name),
  );
});

describe('encrypted PDFs', () => {
  async function createEncryptedPdf(userPassword?: string) {
    const document = await PDFDocument.load(await createTextPdf(1));
    document.encrypt({ ownerPassword: 'owner', userPassword });
    return document.save();
  }

  test('refuses one that needs a password to open', async () => {
    await expectRefusal(await createEncryptedPdf('secret'), 'password');
  });

  test('renders one that only restricts permissions', async () => {
    expect(await renderPages(await createEncryptedPdf())).toHaveLength(1);
  });
});

describe.each([
  ['PDF', createTextPdf],
  [
    'TIFF',
    (pageCount: number) => createFlatTiff(...Array(pageCount).fill(RED_PAGE)),
  ],
])('the page limit of a %s', (_, createFile) => {
  test('admits 50 pages', async () => {
    expect(
      await withDocument(
        await createFile(MAX_PAGE_COUNT),
        document => document.pageCount,
      ),
    ).toBe(50);
  });

  test('refuses 51 pages', async () => {
    await expectRefusal(await createFile(MAX_PAGE_COUNT + 1), 'too-many-pages');
  });
});

test('refuses an image over the pixel limit', () =>
  expectRefusal(
    createFlatTiff({ ...RED_PAGE, width: 25_000, height: 20_001 }),
    'too-many-pixels',
  ));

test('refuses an empty file', () =>
  expectRefusal(Buffer.alloc(0), 'empty-file'));

describe('damaged files', () => {
  const cutShort = (bytes: Buffer) =>
    bytes.subarray(0, Math.floor(bytes.length * 0.9));

  test.each(IMAGE_KINDS)('a truncated %s is unreadable', async kind => {
    await expectRefusal(cutShort(await createImage(kind, SMALL)), 'unreadable');
  });

  test('a truncated JPEG that was given an end marker is unreadable', async () => {
    const jpeg = cutShort(await createImage('jpeg', SMALL));

    await expectRefusal(
      Buffer.concat([jpeg, Buffer.of(0xff, 0xd9)]),
      'unreadable',
    );
  });

  test('a JPEG with stray bytes between its segments renders', async () => {
    const jpeg = await createImage('jpeg', SMALL);
    const offset = jpeg.indexOf(Buffer.of(0xff, 0xc4));

    const pages = await renderPages(
      Buffer.concat([
        jpeg.subarray(0, offset),
        Buffer.of(1, 2),
        jpeg.subarray(offset),
      ]),
    );

    expect(pages).toHaveLength(1);
  });

  test('a truncated PDF is unreadable', async () => {
    await expectRefusal(cutShort(await createTextPdf(3)), 'unreadable');
  });

  test('a PDF truncated within its latest revision is unreadable', async () => {
    const revision = Buffer.from(
      '\n90 0 obj\n<< /Length 900 >>\nstream\n0 0 m',
    );

    await expectRefusal(
      Buffer.concat([await createTextPdf(1), revision]),
      'unreadable',
    );
  });

  test('a PDF with a corrupt content stream is unreadable', async () => {
    const pdf = await createVectorPdf(500);
    const offset = Math.floor(pdf.length / 2);

    await expectRefusal(pdf.fill(0, offset, offset + 100), 'unreadable');
  });
});
