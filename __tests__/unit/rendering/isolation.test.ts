import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { createSofficeConverter } from '../../../dev/office/sofficeConverter';
import { collectPages, withOpenDocument } from '../../../dev/renderBytes';
import { createRenderer } from '../../../functions/src/rendering/createRenderer';

const HANGING_PAGE_INDEX = 1;
const EXHAUSTING_PAGE_INDEX = 2;

const renderer = createRenderer({
  workerPath: require.resolve('./faultyWorker.js'),
  officeConverter: createSofficeConverter(),
});

afterEach(() => jest.restoreAllMocks());
afterAll(() => renderer.close());

async function expectHealthyFileToRender() {
  const pages = await withOpenDocument(
    renderer,
    await createTextPdf(1),
    collectPages,
  );
  expect(pages).toHaveLength(1);
}

test('a file that hangs its worker fails alone at the timeout', async () => {
  await withOpenDocument(renderer, await createTextPdf(3), async document => {
    const createTimeout = AbortSignal.timeout.bind(AbortSignal);
    jest
      .spyOn(AbortSignal, 'timeout')
      .mockImplementationOnce(() => createTimeout(100));

    await expect(
      document.renderPixels(HANGING_PAGE_INDEX, { width: 9, height: 9 }),
    ).rejects.toMatchObject({ code: 'unreadable' });
  });

  await expectHealthyFileToRender();
});

test('a file that exhausts the memory of its worker fails alone', async () => {
  const failure = withOpenDocument(renderer, await createTextPdf(3), document =>
    document.renderPixels(EXHAUSTING_PAGE_INDEX, { width: 9, height: 9 }),
  );

  await Promise.all([
    expect(failure).rejects.toMatchObject({ code: 'unreadable' }),
    expectHealthyFileToRender(),
  ]);
  await expectHealthyFileToRender();
});

test("a failure of the caller's onPage is passed on unchanged", async () => {
  const storageError = new Error('Storage is unavailable');

  const result = withOpenDocument(renderer, await createTextPdf(1), document =>
    document.renderPages(() => Promise.reject(storageError)),
  );

  await expect(result).rejects.toBe(storageError);
});
