import {
  DAY_MS,
  HOUR_MS,
  UPLOAD_RESERVATION_TTL_MS,
} from '../../../core/limits';
import { stageUpload } from '../../../dev/clients/uploadSteps';
import { getCollection } from '../../../functions/src/database/collections';
import {
  EXPORTS_PREFIX,
  getExportKey,
  getStagingKey,
  STAGING_PREFIX,
} from '../../../functions/src/storage/objectKeys';
import { runSweep } from '../../../functions/src/sweep/runSweep';
import { setUpAccount } from '../../support/setUpAccount';

const { backend, account } = setUpAccount();

/** Leaves the backend's clock alone: object and server timestamps use the real one. */
function runSweepWithOffset(offsetMs) {
  return runSweep({
    ...backend.services,
    getCurrentTime: () => Date.now() + offsetMs,
  });
}

async function hasObject(key) {
  return (await backend.services.objectStore.findObject(key)) !== null;
}

test.each([
  [0, true],
  [UPLOAD_RESERVATION_TTL_MS, false],
])('a staged upload exists after %i ms: %s', async (offsetMs, expected) => {
  const { uploadId } = await stageUpload(account.owner, account.image);
  await runSweepWithOffset(offsetMs);
  expect(await hasObject(getStagingKey(account.owner.userId, uploadId))).toBe(
    expected,
  );
});

describe.each([
  [DAY_MS - HOUR_MS, true],
  [DAY_MS + HOUR_MS, false],
])('after %i ms', (offsetMs, expected) => {
  test(`an export exists: ${expected}`, async () => {
    const { version } = await account.uploadProof();
    const key = getExportKey(version, 'certificate.pdf');
    await backend.services.objectStore.putObject(
      key,
      Buffer.from('%PDF'),
      'application/pdf',
    );
    await runSweepWithOffset(offsetMs);
    expect(await hasObject(key)).toBe(expected);
  });

  test(`a change record exists: ${expected}`, async () => {
    await account.uploadProof();
    await runSweepWithOffset(offsetMs);
    expect((await account.listRecords('changes')).length > 0).toBe(expected);
  });

  test.each(['rateLimits', 'signInCodes', 'taskLeases'])(
    `a record in %s that expires in a day exists: ${expected}`,
    async name => {
      const reference = await getCollection(
        backend.services.firestore,
        name,
      ).add({ expiresAt: Date.now() + DAY_MS });
      await runSweepWithOffset(offsetMs);
      expect((await reference.get()).exists).toBe(expected);
    },
  );
});

test('lists only the short-lived prefixes', async () => {
  const listObjects = jest.spyOn(backend.services.objectStore, 'listObjects');
  await runSweepWithOffset(0);
  expect(listObjects.mock.calls).toEqual([[STAGING_PREFIX], [EXPORTS_PREFIX]]);
});

test('runs the later steps after one fails', async () => {
  const { uploadId } = await stageUpload(account.owner, account.image);
  jest
    .spyOn(backend.services.firestore, 'collection')
    .mockImplementationOnce(() => {
      throw new Error('Firestore outage');
    });
  await runSweepWithOffset(UPLOAD_RESERVATION_TTL_MS);
  expect(await hasObject(getStagingKey(account.owner.userId, uploadId))).toBe(
    false,
  );
});
