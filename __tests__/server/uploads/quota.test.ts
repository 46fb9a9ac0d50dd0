import { retry } from 'es-toolkit';
import { isTransientError } from '../../../core/errors';
import {
  FREE_MAX_STORAGE_BYTES,
  FREE_MAX_VERSIONS,
  MINUTE_MS,
} from '../../../core/limits';
import { submitUpload, upgradeToPro } from '../../../dev/clients/ownerActions';
import {
  NEW_FILE,
  reserveUpload,
  stageUpload,
} from '../../../dev/clients/uploadSteps';
import { setUpAccount } from '../../support/setUpAccount';

const PLAN_DURATION_MS = 10 * MINUTE_MS;

const { backend, account } = setUpAccount();

async function uploadVersions(versionCount) {
  const { file } = await account.uploadProof();
  for (let versionNo = 2; versionNo <= versionCount; versionNo++) {
    await account.renderUpload(account.image, file.id);
  }
  return file;
}

describe('the free plan', () => {
  test('refuses a second active file', async () => {
    await account.uploadProof();
    await expect(account.uploadProof()).rejects.toMatchObject({
      code: 'quota-active-files',
    });
  });

  test('allows a new file after archiving, and keeps counting the archived bytes', async () => {
    const { file } = await account.uploadProof();
    await account.owner.call('archiveFile', { fileId: file.id });
    await account.uploadProof();
    expect(await account.getUser()).toMatchObject({
      activeFileCount: 1,
      storageBytes: 2 * account.image.length,
    });
  });

  test('refuses to restore a file beside an active one', async () => {
    const { file } = await account.uploadProof();
    await account.owner.call('archiveFile', { fileId: file.id });
    await account.uploadProof();
    await expect(
      account.owner.call('restoreFile', { fileId: file.id }),
    ).rejects.toMatchObject({
      code: 'quota-active-files',
    });
  });

  test('refuses to complete an upload whose slot a restored file has taken', async () => {
    const { file } = await account.uploadProof();
    await account.owner.call('archiveFile', { fileId: file.id });
    const reservation = await stageUpload(account.owner, account.image);
    await account.owner.call('restoreFile', { fileId: file.id });
    await expect(
      account.owner.call('completeUpload', reservation),
    ).rejects.toMatchObject({
      code: 'quota-active-files',
    });
  });

  test('refuses a fourth version', async () => {
    const file = await uploadVersions(FREE_MAX_VERSIONS);
    await expect(
      account.renderUpload(account.image, file.id),
    ).rejects.toMatchObject({ code: 'quota-versions' });
  });

  test('refuses the first byte over 100 MB', async () => {
    const { file } = await account.uploadProof();
    const target = { type: 'new-version', fileId: file.id };
    const remainingBytes = FREE_MAX_STORAGE_BYTES - account.image.length;
    await reserveUpload(account.owner, remainingBytes, { target });
    await expect(
      reserveUpload(account.owner, remainingBytes + 1, { target }),
    ).rejects.toMatchObject({
      code: 'quota-storage',
    });
  });

  test('ten simultaneous uploads leave exactly one file', async () => {
    // The emulator can abort a contended transaction with an error that the SDK does not retry.
    const uploadWithRetry = () =>
      retry(() => submitUpload(account.owner, account.image, NEW_FILE), {
        retries: 2,
        shouldRetry: isTransientError,
      });
    await Promise.allSettled(Array.from({ length: 10 }, uploadWithRetry));
    expect(await account.listRecords('files')).toHaveLength(1);
    expect(await account.getUser()).toMatchObject({
      activeFileCount: 1,
      storageBytes: account.image.length,
    });
  });
});

describe('the pro plan', () => {
  beforeEach(() =>
    upgradeToPro(
      account.owner,
      backend.services.getCurrentTime() + PLAN_DURATION_MS,
    ),
  );

  test('allows a second file and a fourth version', async () => {
    await account.uploadProof();
    await uploadVersions(FREE_MAX_VERSIONS + 1);
    expect(await account.listRecords('versions')).toHaveLength(
      FREE_MAX_VERSIONS + 2,
    );
  });

  test('refuses the first byte over the fair-use limit', async () => {
    jest.replaceProperty(backend.services.config, 'fairUseBytes', 1000);
    await reserveUpload(account.owner, 1000);
    await expect(reserveUpload(account.owner, 1001)).rejects.toMatchObject({
      code: 'quota-fair-use',
    });
  });

  test('blocks new files at its expiry time, before any sweep', async () => {
    await account.uploadProof();
    backend.advanceClock(PLAN_DURATION_MS);
    await expect(account.uploadProof()).rejects.toMatchObject({
      code: 'quota-active-files',
    });
  });

  test('leaves over-limit files reviewable after it expires', async () => {
    await account.uploadProof();
    const proof = await account.uploadProof();
    backend.advanceClock(PLAN_DURATION_MS);
    const reviewer = await backend.createReviewer(proof);
    expect((await reviewer.call('getReviewSnapshot', {})).pages).toHaveLength(
      1,
    );
  });
});
