import { runDeletionJobs } from '../../../dev/audit/backgroundJobs';
import {
  DAMAGED_PDF,
  populateAccount,
} from '../../../dev/audit/populateAccount';
import { takeSnapshot } from '../../../dev/audit/takeSnapshot';
import { submitUpload } from '../../../dev/clients/ownerActions';
import { NEW_FILE, stageUpload } from '../../../dev/clients/uploadSteps';
import { interruptNextCall, setUpAccount } from '../../support/setUpAccount';

const { backend, account } = setUpAccount();

/** Every record or object that mentions `fileId`, apart from its deletion job. */
async function findReferences(fileId) {
  const { documents, objects } = await takeSnapshot(backend.services);
  return [...documents, ...objects].filter(
    entry =>
      entry.collection !== 'deletionJobs' &&
      JSON.stringify(entry).includes(fileId),
  );
}

test('ends the link before the job runs', async () => {
  const proof = await account.uploadProof();
  await account.owner.call('deleteFile', { fileId: proof.file.id });
  await expect(backend.createReviewer(proof)).rejects.toMatchObject({
    code: 'link-gone',
  });
});

test('frees the bytes of the versions that counted', async () => {
  const { file } = await account.uploadProof();
  await account.renderUpload(DAMAGED_PDF, file.id);
  await account.owner.call('deleteFile', { fileId: file.id });
  expect(await account.getUser()).toMatchObject({
    storageBytes: 0,
    activeFileCount: 0,
  });
});

test('removes everything of the file and nothing of another', async () => {
  const { owner, file } = await populateAccount(backend);
  const other = await backend.uploadProof(owner, account.image);
  const otherReferences = await findReferences(other.file.id);

  await owner.call('deleteFile', { fileId: file.id });
  await runDeletionJobs(backend);
  expect(await findReferences(file.id)).toEqual([]);
  expect(await findReferences(other.file.id)).toEqual(otherReferences);
});

test('leaves nothing of a render that was running', async () => {
  const { fileId, versionId } = await submitUpload(
    account.owner,
    account.image,
    NEW_FILE,
  );
  interruptNextCall(backend.services.renderer, 'openDocument', async () => {
    await account.owner.call('deleteFile', { fileId });
    await runDeletionJobs(backend);
  });
  await backend.runRenderJobs(versionId);
  expect(await findReferences(fileId)).toEqual([]);
});

test('cannot be undone by completing the upload again', async () => {
  const reservation = await stageUpload(account.owner, account.image);
  await account.owner.call(
    'deleteFile',
    await account.owner.call('completeUpload', reservation),
  );
  await expect(
    account.owner.call('completeUpload', reservation),
  ).rejects.toMatchObject({ code: 'upload-expired' });
});
