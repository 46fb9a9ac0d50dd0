import { buildCommentInput } from '../../../dev/audit/populateAccount';
import { getLinkClient } from '../../../dev/clients/inProcessClients';
import { submitUpload } from '../../../dev/clients/ownerActions';
import { setUpAccount } from '../../support/setUpAccount';

const { backend, account } = setUpAccount();
let fileId, reviewer, cursor;

beforeEach(async () => {
  const proof = await account.uploadProof();
  fileId = proof.file.id;
  reviewer = await backend.createReviewer(proof);
  await reviewer.call('addComment', buildCommentInput(proof.version.id));
  ({ cursor } = await reviewer.call('getReviewSnapshot', {}));
});

function pollChanges() {
  return reviewer.call('pollReviewChanges', { cursor });
}

describe('renaming', () => {
  beforeEach(() =>
    account.owner.call('renameFile', { fileId, name: ' Tea  tin ' }),
  );

  test('replaces the name and its search terms', async () => {
    expect(await account.listRecords('files')).toMatchObject([
      { name: 'Tea tin', searchTerms: ['t', 'te', 'tea', 'ti', 'tin'] },
    ]);
  });

  test('updates earlier activity', async () => {
    expect(await account.listRecords('activity')).toMatchObject([
      { fileName: 'Tea tin' },
    ]);
  });

  test('reaches an open reviewer page', async () => {
    expect(await pollChanges()).toMatchObject({ file: { name: 'Tea tin' } });
  });
});

describe('an archived file', () => {
  beforeEach(() => account.owner.call('archiveFile', { fileId }));

  test('keeps its link', async () => {
    expect((await reviewer.call('getReviewSnapshot', {})).pages).toHaveLength(
      1,
    );
  });

  test('takes no new version', async () => {
    await expect(
      account.renderUpload(account.image, fileId),
    ).rejects.toMatchObject({ code: 'file-archived' });
  });

  test('frees one slot when archived twice', async () => {
    await account.owner.call('archiveFile', { fileId });
    expect(await account.getUser()).toMatchObject({ activeFileCount: 0 });
  });

  test('takes one slot when restored twice', async () => {
    await account.owner.call('restoreFile', { fileId });
    await account.owner.call('restoreFile', { fileId });
    expect(await account.getUser()).toMatchObject({ activeFileCount: 1 });
  });
});

describe('regenerating the link', () => {
  test('ends the old link', async () => {
    await account.owner.call('regenerateLink', { fileId });
    await expect(pollChanges()).rejects.toMatchObject({ code: 'link-gone' });
  });

  test('keeps the history under the new link', async () => {
    const { shareToken } = await account.owner.call('regenerateLink', {
      fileId,
    });
    const snapshot = await getLinkClient(backend.services, shareToken)(
      'getReviewSnapshot',
      {},
    );
    expect(snapshot.comments).toHaveLength(1);
  });
});

describe('a new version', () => {
  let versionId;
  beforeEach(async () => {
    ({ versionId } = await submitUpload(account.owner, account.image, {
      type: 'new-version',
      fileId,
    }));
  });

  test('is announced to an open reviewer page while it processes', async () => {
    expect(await pollChanges()).toMatchObject({
      file: { isProcessing: true },
      versions: [],
    });
  });

  test('reaches an open reviewer page with its pages', async () => {
    await backend.runRenderJobs(versionId);
    expect(await pollChanges()).toMatchObject({
      file: { isProcessing: false, latestVersionId: versionId },
      versions: [{ number: 2, decision: 'pending' }],
      pages: [{ versionId }],
    });
  });
});
