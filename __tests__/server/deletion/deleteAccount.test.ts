import {
  runDeletionJobs,
  runSweepAfter,
} from '../../../dev/audit/backgroundJobs';
import { populateAccount } from '../../../dev/audit/populateAccount';
import { takeSnapshot } from '../../../dev/audit/takeSnapshot';
import { submitUpload } from '../../../dev/clients/ownerActions';
import {
  NEW_FILE,
  putUpload,
  reserveUpload,
} from '../../../dev/clients/uploadSteps';
import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { FINAL_PASS_DELAY_MS } from '../../../functions/src/deletion/deletionJob';
import { requestSignInCode } from '../../../functions/src/signIn/requestSignInCode';
import { getSignInCodeReference } from '../../../functions/src/signIn/signInCode';
import { getAccountPrefix } from '../../../functions/src/storage/objectKeys';
import { interruptNextCall, setUpAccount } from '../../support/setUpAccount';

const { backend, account } = setUpAccount();

async function deleteAccount(owner = account.owner) {
  await owner.call('deleteAccount', {});
  await runDeletionJobs(backend);
}

async function takeSnapshotWithoutJobs() {
  const snapshot = await takeSnapshot(backend.services);
  const documents = snapshot.documents.filter(
    ({ collection }) => collection !== 'deletionJobs',
  );
  return { ...snapshot, documents };
}

async function findReferencesAfterFinalPass() {
  await runSweepAfter(backend, FINAL_PASS_DELAY_MS);
  const { userId, email } = account.owner;
  const identifiers = [userId, email, getAccountPrefix(userId)];
  return Object.values(await takeSnapshot(backend.services))
    .flat()
    .filter(entry =>
      identifiers.some(identifier =>
        JSON.stringify(entry).includes(identifier),
      ),
    );
}

test('returns Firestore, Auth and storage to their state before the account existed', async () => {
  await populateAccount(backend);
  await runDeletionJobs(backend);
  const expected = await takeSnapshotWithoutJobs();

  const { owner } = await populateAccount(backend);
  await deleteAccount(owner);
  expect(await takeSnapshotWithoutJobs()).toEqual(expected);
});

describe('before the job runs', () => {
  test('links have ended', async () => {
    const proof = await account.uploadProof();
    await account.owner.call('deleteAccount', {});
    await expect(backend.createReviewer(proof)).rejects.toMatchObject({
      code: 'link-gone',
    });
  });

  test('an earlier ID token is refused', async () => {
    await account.owner.call('deleteAccount', {});
    await expect(reserveUpload(account.owner, 1)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('the Auth record is gone', async () => {
    await account.owner.call('deleteAccount', {});
    await expect(
      backend.services.auth.getUser(account.owner.userId),
    ).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('the sign-in code and its counters are gone', async () => {
    const { email } = account.owner;
    await requestSignInCode(
      backend.services,
      { ipAddress: '192.0.2.1' },
      { email, locale: 'en' },
    );
    await account.owner.call('deleteAccount', {});
    expect(
      (await getSignInCodeReference(backend.services, email).get()).exists,
    ).toBe(false);
  });

  test('a running render ends without an error', async () => {
    interruptNextCall(backend.services.renderer, 'openDocument', () =>
      account.owner.call('deleteAccount', {}),
    );
    await account.renderUpload(account.image);
    expect(await account.listRecords('pages')).toEqual([]);
  });
});

describe('the final pass leaves nothing', () => {
  test('after the first pass failed', async () => {
    await submitUpload(account.owner, account.image, NEW_FILE);
    jest
      .spyOn(backend.services.objectStore, 'deleteObject')
      .mockRejectedValueOnce(new Error('Storage outage'));
    await expect(deleteAccount()).rejects.toThrow('Storage outage');
    expect(await findReferencesAfterFinalPass()).toEqual([]);
  });

  test('of a tile task that was running', async () => {
    const { version } = await backend.uploadProof(
      account.owner,
      await createTextPdf(1),
    );
    interruptNextCall(backend.services.objectStore, 'putObject', deleteAccount);
    const tiles = [{ level: 1, column: 0, row: 0 }];
    await account.owner.call('getTiles', {
      versionId: version.id,
      pageIndex: 0,
      tiles,
    });
    expect(await findReferencesAfterFinalPass()).toEqual([]);
  });

  test('of a PUT to an earlier upload URL', async () => {
    const reservation = await reserveUpload(
      account.owner,
      account.image.length,
    );
    await deleteAccount();
    await putUpload(reservation, account.image);
    expect(await findReferencesAfterFinalPass()).toEqual([]);
  });

  test('of the Auth record that an earlier custom token recreates', async () => {
    await deleteAccount();
    await backend.services.auth.createUser({ uid: account.owner.userId });
    expect(await findReferencesAfterFinalPass()).toEqual([]);
  });
});
