import { degrees, PDFDocument, PDFName, PDFNumber } from '@cantoo/pdf-lib';
import { mapValues, pick } from 'es-toolkit';
import sharp from 'sharp';
import { getBoundingRect } from '../../../core/geometry/coordinates';
import type { Point } from '../../../core/geometry/types';
import type { MarkShape } from '../../../core/records/feedback';
import { createOfficeFile } from '../../../dev/fixtures/office/createOfficeFile';
import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { rasterizePage, readPageTexts } from '../../../dev/poppler';
import { expectValidPdf, runQpdf } from '../../support/qpdf';
import { setUpBackend } from '../../support/setUpBackend';
import { startReview } from '../../support/startReview';
import { addComment, fetchDownload } from './support';

const BOX = {
  kind: 'box',
  geometry: { x: 0.1, y: 0.2, w: 0.3, h: 0.4 },
} as const;
const BOX_BOUNDS = mapValues(BOX.geometry, value => expect.closeTo(value, 1.6));

const backend = setUpBackend();

async function startFeedback(bytes?: Uint8Array) {
  const { owner, proof, reviewer } = await startReview(backend, bytes);
  const versionId = proof.version.id;
  const addMark = (shape: MarkShape, pageIndex = 0, body = 'Fix this') =>
    addComment(reviewer, versionId, body, {
      type: 'mark',
      mark: { ...shape, pageIndex, color: '#ff0000' },
    });
  const exportPdf = async () =>
    fetchDownload(
      await owner.call('exportFeedback', { versionId, locale: 'en' }),
    );
  return { owner, reviewer, versionId, addMark, exportPdf };
}

/** In qpdf's JSON, `u:` precedes a text string. */
async function readAnnotations(pdf: Buffer) {
  const json = JSON.parse(
    String(await runQpdf(pdf, ['--json=2', '--json-key=qpdf'])),
  );
  return Object.entries<{ value?: Record<string, unknown> }>(json.qpdf[1])
    .filter(([, { value }]) => value?.['/Type'] === '/Annot')
    .map(([key, { value }]) => ({
      ...value,
      reference: key.replace('obj:', ''),
    }));
}

/** Normalized to the page as Poppler displays it. */
async function findRedBounds(pdf: Buffer, pageIndex = 0) {
  const { data, info } = await sharp(rasterizePage(pdf, pageIndex, 600))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const points: Point[] = [];
  for (let index = 0; index < info.width * info.height; index++) {
    if (data[index * 3] - data[index * 3 + 1] > 100) {
      points.push({
        x: (index % info.width) / info.width,
        y: index / info.width / info.height,
      });
    }
  }
  return getBoundingRect(points);
}

async function createRotatedAndCroppedPdf() {
  const document = await PDFDocument.create();
  for (const angle of [0, 90, 180, -90]) {
    const page = document.addPage([600, 800]);
    page.setCropBox(50, 300, 400, 250);
    page.setRotation(degrees(angle));
    page.node.set(PDFName.of('UserUnit'), PDFNumber.of(10));
  }
  return document.save();
}

test('writes each kind of mark as the matching PDF annotation', async () => {
  const document = await PDFDocument.create();
  document.addPage([200, 100]);
  const { addMark, exportPdf } = await startFeedback(await document.save());
  await addMark({ kind: 'point', geometry: { x: 0.5, y: 0.5 } });
  await addMark(BOX);
  await addMark({
    kind: 'arrow',
    geometry: { x1: 0, y1: 0, x2: 0.5, y2: 0.25 },
  });
  await addMark({
    kind: 'freehand',
    geometry: [
      { x: 0.25, y: 1 },
      { x: 1, y: 0.5 },
    ],
  });

  const pdf = await exportPdf();

  expect(await readAnnotations(pdf)).toMatchObject([
    { '/Subtype': '/Text' },
    { '/Subtype': '/Square' },
    { '/Subtype': '/Line', '/L': [0, 100, 100, 75] },
    { '/Subtype': '/Ink', '/InkList': [[50, 0, 200, 50]] },
  ]);
  await expectValidPdf(pdf);
});

test('links replies and the resolved state to their mark, with authors', async () => {
  const body = 'Łódź 👍 <b>(50%\\)</b>';
  const { owner, versionId, addMark, exportPdf } = await startFeedback();
  const { threadId } = await addMark(BOX, 0, body);
  await addComment(owner, versionId, 'Готово', { type: 'reply', threadId });
  await owner.call('setThreadResolved', { threadId, resolved: true });

  const [mark, reply, state] = await readAnnotations(await exportPdf());

  expect(mark).toMatchObject({
    '/T': 'u:Reviewer A',
    '/Contents': `u:${body}`,
  });
  expect(reply).toMatchObject({
    '/IRT': mark.reference,
    '/T': expect.stringMatching(/file owner/i),
    '/Contents': 'u:Готово',
  });
  expect(state).toMatchObject({
    '/IRT': mark.reference,
    '/State': 'u:Completed',
  });
});

test('writes a comment on the whole file as a note', async () => {
  const { reviewer, versionId, exportPdf } = await startFeedback();
  await addComment(reviewer, versionId, 'Use matte paper');

  expect(await readAnnotations(await exportPdf())).toMatchObject([
    { '/Subtype': '/Text', '/Contents': 'u:Use matte paper' },
  ]);
});

test.each([
  ['box', BOX, BOX_BOUNDS],
  [
    'point',
    { kind: 'point', geometry: { x: 0.1, y: 0.2 } },
    pick(BOX_BOUNDS, ['x', 'y']),
  ],
] as const)(
  'places a %s on rotated, cropped and scaled pages',
  async (_kind, shape, expectedBounds) => {
    const pageIndexes = [0, 1, 2, 3];
    const { addMark, exportPdf } = await startFeedback(
      await createRotatedAndCroppedPdf(),
    );
    for (const pageIndex of pageIndexes) {
      await addMark(shape, pageIndex);
    }

    const pdf = await exportPdf();

    for (const pageIndex of pageIndexes) {
      expect(await findRedBounds(pdf, pageIndex)).toMatchObject(expectedBounds);
    }
    expect((await PDFDocument.load(pdf)).getPage(1).getRotation()).toEqual(
      degrees(90),
    );
  },
);

test.each([
  [
    'an owner-password PDF',
    async () =>
      runQpdf(await createTextPdf(1, 'Menu'), [
        '--encrypt',
        '',
        'secret',
        '256',
        '--',
        '-',
      ]),
  ],
  ['a Word document', () => createOfficeFile('docx', 'Menu')],
])('keeps the selectable text of %s', async (_name, createFile) => {
  const { addMark, exportPdf } = await startFeedback(await createFile());
  await addMark(BOX);

  const pdf = await exportPdf();

  expect(readPageTexts(pdf)[0]).toContain('Menu');
  await expectValidPdf(pdf);
});

test.each([
  ['an opaque', 'white'],
  ['a transparent', 'transparent'],
])('places a mark on %s image', async (_name, background) => {
  const image = sharp({
    create: { width: 300, height: 200, channels: 4, background },
  });
  const { addMark, exportPdf } = await startFeedback(
    await image.png().toBuffer(),
  );
  await addMark(BOX);

  expect(await findRedBounds(await exportPdf())).toEqual(BOX_BOUNDS);
});
