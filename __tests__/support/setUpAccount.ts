import { auditAfterSweeps } from '../../dev/audit/backgroundJobs';
import { submitUpload } from '../../dev/clients/ownerActions';
import { NEW_FILE } from '../../dev/clients/uploadSteps';
import { createImage } from '../../dev/fixtures/images';
import { setUpBackend } from './setUpBackend';

/**
 * A new free account for each test. After the last test, everything that the
 * file stored is audited for wrong usage, stuck versions and orphans.
 */
export function setUpAccount() {
  afterAll(async () => expect(await auditAfterSweeps(backend)).toEqual([]));
  const backend = setUpBackend();
  const account = {
    owner: undefined,
    image: undefined,
    listRecords: name => backend.listRecords(name, account.owner),
    getUser: async () => (await account.listRecords('users'))[0],
    uploadProof: () => backend.uploadProof(account.owner, account.image),
    /** Uploads a new file, or a version of `fileId`, and runs its job, whatever the outcome. */
    async renderUpload(bytes, fileId?) {
      const target = fileId ? { type: 'new-version', fileId } : NEW_FILE;
      const upload = await submitUpload(account.owner, bytes, target);
      await backend.runRenderJobs(upload.versionId);
      return upload;
    },
  };
  beforeAll(async () => {
    account.image = await createImage('png', { width: 64, height: 48 });
  });
  beforeEach(async () => {
    account.owner = await backend.createOwner();
  });
  afterEach(() => jest.restoreAllMocks());
  return { backend, account };
}

/** Runs `interrupt` just before the next call of `target[methodName]`. */
export function interruptNextCall(target, methodName, interrupt) {
  const original = target[methodName].bind(target);
  const spy = jest
    .spyOn(target, methodName)
    .mockImplementation(async (...parameters) => {
      spy.mockRestore();
      await interrupt();
      return original(...parameters);
    });
}
