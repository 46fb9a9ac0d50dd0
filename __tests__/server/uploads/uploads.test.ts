import { hash, randomBytes } from 'node:crypto';
import { createClientId } from '../../../core/clientId';
import {
  MAX_UPLOAD_BYTES,
  UPLOAD_RESERVATION_TTL_MS,
} from '../../../core/limits';
import { submitUpload, upgradeToPro } from '../../../dev/clients/ownerActions';
import {
  NEW_FILE,
  putUpload,
  reserveUpload,
  stageUpload,
} from '../../../dev/clients/uploadSteps';
import { interruptNextCall, setUpAccount } from '../../support/setUpAccount';

const { backend, account } = setUpAccount();

function completeUpload({ uploadId }, owner = account.owner) {
  return owner.call('completeUpload', { uploadId });
}

function stageImage(overrides?) {
  return stageUpload(account.owner, account.image, overrides);
}

test('a completed upload is a processing file that counts toward the quota', async () => {
  const { fileId, versionId } = await completeUpload(await stageImage());
  expect(await account.listRecords('files')).toMatchObject([
    {
      id: fileId,
      status: 'processing',
      latestVersionNo: 0,
      unfinishedVersionId: versionId,
    },
  ]);
  expect(await account.getUser()).toMatchObject({
    storageBytes: account.image.length,
    activeFileCount: 1,
  });
});

test('an upload that is never completed counts toward nothing', async () => {
  await stageImage();
  expect(await account.getUser()).toMatchObject({
    storageBytes: 0,
    activeFileCount: 0,
  });
});

test.each([
  [0, 'empty-file'],
  [MAX_UPLOAD_BYTES + 1, 'too-large'],
])(
  'a declared size of %i bytes is refused with %s',
  async (sizeBytes, code) => {
    await expect(reserveUpload(account.owner, sizeBytes)).rejects.toMatchObject(
      { code },
    );
  },
);

test('completion fails when nothing was sent', async () => {
  const reservation = await reserveUpload(account.owner, 100);
  await expect(completeUpload(reservation)).rejects.toMatchObject({
    code: 'upload-failed',
  });
});

test('repeating every step with the same clientId creates one version', async () => {
  await upgradeToPro(account.owner);
  const clientId = createClientId();
  const first = await completeUpload(await stageImage({ clientId }));
  expect(await completeUpload(await stageImage({ clientId }))).toEqual(first);
  expect(await account.listRecords('versions')).toHaveLength(1);
});

test('a file takes no version while one is unfinished', async () => {
  const { fileId } = await submitUpload(account.owner, account.image, NEW_FILE);
  await expect(
    account.renderUpload(account.image, fileId),
  ).rejects.toMatchObject({ code: 'version-unfinished' });
});

describe('a reservation', () => {
  const expired = { code: 'upload-expired' };

  test('expires', async () => {
    const reservation = await stageImage();
    backend.advanceClock(UPLOAD_RESERVATION_TTL_MS);
    await expect(completeUpload(reservation)).rejects.toMatchObject(expired);
  });

  test('can be discarded', async () => {
    const reservation = await stageImage();
    await account.owner.call('discardUpload', reservation);
    await expect(completeUpload(reservation)).rejects.toMatchObject(expired);
  });

  test('cannot be completed by another owner', async () => {
    const reservation = await stageImage();
    await expect(
      completeUpload(reservation, await backend.createOwner()),
    ).rejects.toMatchObject(expired);
  });

  test('is canceled by a later upload that it would block', async () => {
    const abandoned = await stageImage();
    await completeUpload(await stageImage());
    await expect(completeUpload(abandoned)).rejects.toMatchObject(expired);
  });

  test('is kept when a later upload also fits', async () => {
    await upgradeToPro(account.owner);
    const earlier = await stageImage();
    await completeUpload(await stageImage());
    await completeUpload(earlier);
    expect(await account.listRecords('files')).toHaveLength(2);
  });
});

describe('a replayed PUT', () => {
  async function reserveTwoSizes() {
    const clientId = createClientId();
    const large = await reserveUpload(account.owner, account.image.length, {
      clientId,
    });
    const small = await stageUpload(account.owner, randomBytes(10), {
      clientId,
    });
    return { large, small };
  }

  test('cannot complete an upload under a false size', async () => {
    const { large, small } = await reserveTwoSizes();
    await putUpload(large, account.image);
    await expect(completeUpload(small)).rejects.toMatchObject({
      code: 'upload-failed',
    });
  });

  test('fails the version when it changes the size after completion', async () => {
    const { large, small } = await reserveTwoSizes();
    const { versionId } = await completeUpload(small);
    await putUpload(large, account.image);
    await backend.runRenderJobs(versionId);
    expect(await account.listRecords('versions')).toMatchObject([
      { renderState: 'failed' },
    ]);
  });

  test('cannot change the bytes that are hashed, rendered and kept', async () => {
    const { objectStore } = backend.services;
    const reservation = await stageImage();
    const { versionId } = await completeUpload(reservation);
    interruptNextCall(objectStore, 'downloadObject', () =>
      putUpload(reservation, randomBytes(account.image.length)),
    );
    await backend.runRenderJobs(versionId);

    const [version] = await account.listRecords('versions');
    expect(version).toMatchObject({
      renderState: 'ready',
      sha256: hash('sha256', account.image),
    });
    expect(
      hash('sha256', await objectStore.getObject(version.originalKey)),
    ).toBe(version.sha256);
  });
});
