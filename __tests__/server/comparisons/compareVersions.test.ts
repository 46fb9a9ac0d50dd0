import sharp from 'sharp';
import { createFlyerPdf, FLYER_EDITS } from '../../../dev/fixtures/flyer';
import { createSolidImage } from '../../../dev/fixtures/images';
import { upgradeToPro } from '../../../dev/clients/ownerActions';
import { consumeRateLimit } from '../../../functions/src/rateLimits/consumeRateLimit';
import { RENDER_BUDGET } from '../../../functions/src/onDemand/consumeRenderBudget';
import { setUpBackend } from '../../support/setUpBackend';

const backend = setUpBackend();

afterEach(() => jest.restoreAllMocks());

function createSwatch(color: string) {
  return createSolidImage(color, { width: 80, height: 60 }).png().toBuffer();
}

async function uploadPair(bytesA?: Uint8Array, bytesB?: Uint8Array) {
  const owner = await backend.createOwner();
  const proofA = await backend.uploadProof(
    owner,
    bytesA ?? (await createSwatch('navy')),
  );
  const proof = await backend.addVersion(
    owner,
    proofA.file.id,
    bytesB ?? (await createSwatch('teal')),
  );
  const request = {
    versionAId: proofA.version.id,
    versionBId: proof.version.id,
    pageIndexes: [0],
  };
  return { owner, proof, request };
}

describe('results', () => {
  test('reports changed, same and added pages', async () => {
    const { owner, request } = await uploadPair(
      await createFlyerPdf({}, {}),
      await createFlyerPdf(FLYER_EDITS.price.design, {}, {}),
    );
    const pages = await owner.call('compareVersions', {
      ...request,
      pageIndexes: [0, 1, 2],
    });
    expect(pages.map(page => page.status)).toEqual([
      'changed',
      'same',
      'added',
    ]);
  });

  test('reports a page that only A has as removed', async () => {
    const { owner, request } = await uploadPair(await createFlyerPdf({}, {}));
    const [page] = await owner.call('compareVersions', {
      ...request,
      pageIndexes: [1],
    });
    expect(page).toMatchObject({ status: 'removed', maskKey: null });
  });

  test('lets a reviewer download the mask', async () => {
    const { proof, request } = await uploadPair();
    const reviewer = await backend.createReviewer(proof);
    const [{ maskKey }] = await reviewer.call('compareVersions', request);
    const [{ url }] = await reviewer.call('signImageUrls', {
      keys: [maskKey!],
    });
    const mask = Buffer.from(await (await fetch(url)).arrayBuffer());
    expect(await sharp(mask).metadata()).toMatchObject({
      width: 80,
      height: 60,
      hasAlpha: true,
    });
  });

  test("hides the owner's id from a reviewer", async () => {
    const { owner, proof, request } = await uploadPair();
    const reviewer = await backend.createReviewer(proof);
    expect(
      JSON.stringify(await reviewer.call('compareVersions', request)),
    ).not.toContain(owner.userId);
  });
});

describe('storage', () => {
  test('reuses a stored result', async () => {
    const { owner, request } = await uploadPair();
    const firstResult = await owner.call('compareVersions', request);
    const runTask = jest.spyOn(backend.services, 'runTask');
    expect(await owner.call('compareVersions', request)).toEqual(firstResult);
    expect(runTask).not.toHaveBeenCalled();
  });

  test('opens each version once for concurrent requests', async () => {
    const { owner, proof, request } = await uploadPair();
    const reviewer = await backend.createReviewer(proof);
    const openDocument = jest.spyOn(backend.services.renderer, 'openDocument');
    await Promise.all([
      owner.call('compareVersions', request),
      reviewer.call('compareVersions', request),
    ]);
    expect(openDocument).toHaveBeenCalledTimes(2);
  });

  test('stores nothing for a file that is deleted during the comparison', async () => {
    const { owner, proof, request } = await uploadPair();
    const { objectStore } = backend.services;
    const putObject = objectStore.putObject.bind(objectStore);
    const putObjectSpy = jest
      .spyOn(objectStore, 'putObject')
      .mockImplementation(async (...parameters) => {
        await owner.call('deleteFile', { fileId: proof.file.id });
        await putObject(...parameters);
      });

    await expect(owner.call('compareVersions', request)).rejects.toMatchObject({
      code: 'not-found',
    });

    const [[maskKey]] = putObjectSpy.mock.calls;
    expect(await objectStore.findObject(maskKey)).toBeNull();
    expect(await backend.listRecords('diffResults', owner)).toEqual([]);
  });
});

describe('refusals', () => {
  test.each(['versionAId', 'versionBId'] as const)(
    "refuses another owner's version as %s",
    async field => {
      const { owner, request } = await uploadPair();
      const foreignId = (await uploadPair()).request[field];
      await expect(
        owner.call('compareVersions', { ...request, [field]: foreignId }),
      ).rejects.toMatchObject({ code: 'not-found' });
    },
  );

  test("refuses a version of the owner's other file", async () => {
    const { owner, proof, request } = await uploadPair();
    await upgradeToPro(owner);
    const otherProof = await backend.uploadProof(
      owner,
      await createSwatch('red'),
    );
    const reviewer = await backend.createReviewer(proof);
    const mixedRequest = { ...request, versionAId: otherProof.version.id };
    await expect(
      reviewer.call('compareVersions', mixedRequest),
    ).rejects.toMatchObject({ code: 'not-found' });
    await expect(
      owner.call('compareVersions', mixedRequest),
    ).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test('refuses a page that neither version has', async () => {
    const { owner, request } = await uploadPair();
    await expect(
      owner.call('compareVersions', { ...request, pageIndexes: [1] }),
    ).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test('refuses new work once the render budget is spent', async () => {
    const { owner, request } = await uploadPair();
    await consumeRateLimit(
      backend.services,
      RENDER_BUDGET,
      { key: owner.userId, ownerId: owner.userId },
      RENDER_BUDGET.maxCount,
    );
    await expect(owner.call('compareVersions', request)).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });
});
