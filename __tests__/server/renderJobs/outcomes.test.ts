import {
  FAILED_VERSION_TTL_MS,
  HOUR_MS,
  MAX_FAILED_VERSIONS_PER_ACCOUNT,
  MAX_PAGE_COUNT,
} from '../../../core/limits';
import {
  runDeletionJobs,
  runSweepAfter,
} from '../../../dev/audit/backgroundJobs';
import {
  buildRejectionInput,
  DAMAGED_PDF,
} from '../../../dev/audit/populateAccount';
import { takeSnapshot } from '../../../dev/audit/takeSnapshot';
import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { getAccountPrefix } from '../../../functions/src/storage/objectKeys';
import { setUpAccount } from '../../support/setUpAccount';

const { backend, account } = setUpAccount();
const noUsage = { storageBytes: 0, activeFileCount: 0 };

test('a rendered version becomes the latest, with all its pages', async () => {
  const { versionId } = await account.renderUpload(await createTextPdf(3));
  expect(await account.listRecords('versions')).toMatchObject([
    {
      renderState: 'ready',
      number: 1,
      kind: 'pdf',
      mime: 'application/pdf',
      pageCount: 3,
    },
  ]);
  expect(await account.listRecords('files')).toMatchObject([
    {
      status: 'pending',
      latestVersionNo: 1,
      latestVersionId: versionId,
      unfinishedVersionId: null,
    },
  ]);
  expect(await account.listRecords('pages')).toHaveLength(3);
});

describe('a refusal', () => {
  let longPdf;
  beforeAll(async () => {
    longPdf = await createTextPdf(MAX_PAGE_COUNT + 1);
  });

  test('leaves no file, usage or object', async () => {
    await account.renderUpload(longPdf);
    await runDeletionJobs(backend);
    const { objects } = await takeSnapshot(backend.services);
    expect(await account.listRecords('files')).toEqual([]);
    expect(await account.getUser()).toMatchObject(noUsage);
    expect(
      objects.filter(({ key }) =>
        key.includes(getAccountPrefix(account.owner.userId)),
      ),
    ).toEqual([]);
  });

  test('leaves a notice of its cause that outlasts the reservation', async () => {
    await account.renderUpload(longPdf);
    await runSweepAfter(backend, 2 * HOUR_MS);
    expect(await account.listRecords('uploads')).toMatchObject([
      { state: 'refused', refusalCode: 'too-many-pages', fileName: 'Proof' },
    ]);
  });

  test('can be dismissed', async () => {
    await account.owner.call(
      'discardUpload',
      await account.renderUpload(longPdf),
    );
    expect(await account.listRecords('uploads')).toEqual([]);
  });

  test('of a later version restores the status of the file', async () => {
    const proof = await account.uploadProof();
    const reviewer = await backend.createReviewer(proof);
    await reviewer.call(
      'submitDecision',
      buildRejectionInput(proof.version.id),
    );
    await account.renderUpload(longPdf, proof.file.id);
    expect(await account.listRecords('files')).toMatchObject([
      { status: 'rejected', latestVersionNo: 1, unfinishedVersionId: null },
    ]);
  });
});

describe('a failed version', () => {
  test('is shown on its file and counts toward no quota', async () => {
    await account.renderUpload(DAMAGED_PDF);
    expect(await account.listRecords('files')).toMatchObject([
      { status: 'failed' },
    ]);
    expect(await account.getUser()).toMatchObject(noUsage);
  });

  test.each(['copyObject', 'downloadObject', 'putObject'])(
    'can be retried on the last day after %s failed',
    async methodName => {
      jest
        .spyOn(backend.services.objectStore, methodName)
        .mockRejectedValueOnce(new Error('Storage outage'));
      const { versionId } = await account.renderUpload(account.image);
      await runSweepAfter(backend, FAILED_VERSION_TTL_MS - HOUR_MS);
      expect(await account.listRecords('files')).toMatchObject([
        { status: 'failed' },
      ]);

      await account.owner.call('retryVersion', { versionId });
      await backend.runRenderJobs(versionId);
      expect(await account.listRecords('files')).toMatchObject([
        { status: 'pending' },
      ]);
    },
  );

  test('is counted once when retried twice', async () => {
    const { versionId } = await account.renderUpload(DAMAGED_PDF);
    await account.owner.call('retryVersion', { versionId });
    await account.owner.call('retryVersion', { versionId });
    expect(await account.getUser()).toMatchObject({
      storageBytes: DAMAGED_PDF.length,
      activeFileCount: 1,
    });
  });

  test('cannot be retried past the quota', async () => {
    const { versionId } = await account.renderUpload(DAMAGED_PDF);
    await account.uploadProof();
    await expect(
      account.owner.call('retryVersion', { versionId }),
    ).rejects.toMatchObject({
      code: 'quota-active-files',
    });
  });

  test('frees its number when deleted', async () => {
    const { file } = await account.uploadProof();
    await account.owner.call(
      'deleteFailedVersion',
      await account.renderUpload(DAMAGED_PDF, file.id),
    );
    const { version } = await backend.addVersion(
      account.owner,
      file.id,
      account.image,
    );
    expect(version.number).toBe(2);
  });

  test('is deleted together with a file that has no other version', async () => {
    await account.owner.call(
      'deleteFailedVersion',
      await account.renderUpload(DAMAGED_PDF),
    );
    expect(await account.listRecords('files')).toEqual([]);
  });

  test('is removed after seven days', async () => {
    await account.renderUpload(DAMAGED_PDF);
    await runSweepAfter(backend, FAILED_VERSION_TTL_MS);
    expect(await account.listRecords('versions')).toEqual([]);
  });

  test('is removed when five newer ones have failed', async () => {
    const oldest = await account.renderUpload(DAMAGED_PDF);
    for (let count = 0; count < MAX_FAILED_VERSIONS_PER_ACCOUNT; count++) {
      await account.renderUpload(DAMAGED_PDF);
    }
    const versionIds = (await account.listRecords('versions')).map(
      version => version.id,
    );
    expect(versionIds).toHaveLength(MAX_FAILED_VERSIONS_PER_ACCOUNT);
    expect(versionIds).not.toContain(oldest.versionId);
  });
});

test('a ready version cannot be deleted singly', async () => {
  const { version } = await account.uploadProof();
  await expect(
    account.owner.call('deleteFailedVersion', { versionId: version.id }),
  ).rejects.toMatchObject({
    code: 'not-found',
  });
});
