import sharp from 'sharp';
import { TILE_SIZE_PX } from '../../../core/limits';
import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { RENDER_BUDGET } from '../../../functions/src/onDemand/consumeRenderBudget';
import { setUpBackend } from '../../support/setUpBackend';
import { startReview } from '../../support/startReview';

const backend = setUpBackend();

afterEach(() => jest.restoreAllMocks());

describe('signImageUrls', () => {
  test("signs a working URL for the link's own page", async () => {
    const { proof, reviewer } = await startReview(backend);
    const [{ url }] = await reviewer.call('signImageUrls', {
      keys: [proof.version.thumbnailKey],
    });
    expect((await fetch(url)).status).toBe(200);
  });

  test.each([
    ['the original', own => own.originalKey],
    ["another file's page", (_own, other) => other.thumbnailKey],
    [
      'a parent path',
      own => own.thumbnailKey.replace('/images/', '/images/../'),
    ],
  ])('rejects %s', async (_description, getKey) => {
    const { proof, reviewer } = await startReview(backend);
    const other = await startReview(backend);
    const keys = [getKey(proof.version, other.proof.version)];
    await expect(
      reviewer.call('signImageUrls', { keys }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('getTiles', () => {
  async function prepareTileRequests() {
    const { owner, proof, reviewer } = await startReview(
      backend,
      await createTextPdf(1),
    );
    const requestTile = (column, client = reviewer) =>
      client.call('getTiles', {
        versionId: proof.version.id,
        pageIndex: 0,
        tiles: [{ level: 1, column, row: 0 }],
      });
    return { owner, requestTile };
  }

  test('returns a full-size tile', async () => {
    const { requestTile } = await prepareTileRequests();
    const [{ url }] = await requestTile(0);
    const image = sharp(await (await fetch(url)).arrayBuffer());
    expect(await image.metadata()).toMatchObject({
      width: TILE_SIZE_PX,
      height: TILE_SIZE_PX,
    });
  });

  test('renders a tile once for concurrent requests', async () => {
    const { requestTile } = await prepareTileRequests();
    const openDocument = jest.spyOn(backend.services.renderer, 'openDocument');
    await Promise.all([requestTile(0), requestTile(0), requestTile(0)]);
    expect(openDocument).toHaveBeenCalledTimes(1);
  });

  test('rejects a tile outside the page', async () => {
    const { requestTile } = await prepareTileRequests();
    await expect(requestTile(99)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test("an exhausted link budget blocks only that link's new tiles", async () => {
    const { owner, requestTile } = await prepareTileRequests();
    jest.replaceProperty(RENDER_BUDGET, 'maxCount', 1);
    jest.spyOn(backend.services, 'getCurrentTime').mockReturnValue(Date.now());
    await requestTile(0);
    await expect(requestTile(1)).rejects.toMatchObject({
      code: 'rate-limited',
    });
    await expect(requestTile(0)).resolves.toHaveLength(1);
    await expect(requestTile(1, owner)).resolves.toHaveLength(1);
  });
});
