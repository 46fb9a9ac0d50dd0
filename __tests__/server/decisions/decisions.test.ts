import { hash } from 'node:crypto';
import { createClientId } from '../../../core/clientId';
import {
  postComment,
  postDecision,
} from '../../../dev/clients/feedbackActions';
import { submitUpload } from '../../../dev/clients/ownerActions';
import { createTextPdf } from '../../../dev/fixtures/pdfs';
import { setUpBackend } from '../../support/setUpBackend';
import { createArtwork, startReview } from '../../support/startReview';

const backend = setUpBackend();

async function readVersion(owner, number = 1) {
  const versions = await backend.listRecords('versions', owner);
  return versions.find(version => version.number === number);
}

function buildInput(proof, fields = {}) {
  return {
    clientId: createClientId(),
    versionId: proof.version.id,
    locale: 'en',
    verdict: 'approved',
    note: '',
    openedPageIndexes: [],
    ...fields,
  };
}

test('a rejection requires a note', async () => {
  const { proof, reviewer } = await startReview(backend);
  await expect(
    postDecision(reviewer, proof, 'rejected', ' \n'),
  ).rejects.toMatchObject({ code: 'note-required' });
});

test('a standing rejection outweighs a later approval', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await postDecision(reviewer, proof, 'rejected', 'Wrong weight');
  await postDecision(
    await backend.createReviewer(proof, 'Reviewer B'),
    proof,
    'approved',
  );
  expect(await readVersion(owner)).toMatchObject({
    decision: 'rejected',
    decidedBy: 'Reviewer A',
    decisionNote: 'Wrong weight',
  });
  expect(await backend.listRecords('files', owner)).toMatchObject([
    { status: 'rejected' },
  ]);
});

test('a changed decision keeps both log entries', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await postDecision(reviewer, proof, 'rejected', 'Wrong weight');
  await postDecision(reviewer, proof, 'approved');
  expect(await readVersion(owner)).toMatchObject({
    decision: 'approved',
    decisionCount: 2,
  });
});

test('a delayed retry does not override a newer decision', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  const approval = buildInput(proof);
  await reviewer.call('submitDecision', approval);
  await postDecision(reviewer, proof, 'rejected', 'Found a typo');
  await reviewer.call('submitDecision', approval);
  expect(await readVersion(owner)).toMatchObject({
    decision: 'rejected',
    decisionCount: 2,
  });
});

test('a log entry records the evidence', async () => {
  const bytes = await createTextPdf(3);
  const { owner, proof, reviewer } = await startReview(backend, bytes);
  const openComment = await postComment(reviewer, proof, 'Open');
  const { threadId } = await postComment(reviewer, proof, 'Resolved');
  await owner.call('setThreadResolved', { threadId, resolved: true });
  await reviewer.call('recordVersionView', {
    versionId: proof.version.id,
    openedPageIndexes: [2],
  });
  await reviewer.call(
    'submitDecision',
    buildInput(proof, { locale: 'de', openedPageIndexes: [0, 9] }),
  );
  expect(await backend.listRecords('decisions', owner)).toMatchObject([
    {
      sha256: hash('sha256', bytes),
      statement: 'Ich gebe Version 1 von „Carton“ wie gezeigt frei.',
      openedPageIndexes: [0, 2],
      openThreadIds: [openComment.threadId],
    },
  ]);
});

describe('with a newer version', () => {
  const submitVersion = async (owner, proof) =>
    submitUpload(owner, await createArtwork(), {
      type: 'new-version',
      fileId: proof.file.id,
    });

  test('decisions pause while it is processing', async () => {
    const { owner, proof, reviewer } = await startReview(backend);
    await submitVersion(owner, proof);
    await expect(
      postDecision(reviewer, proof, 'approved'),
    ).rejects.toMatchObject({ code: 'version-processing' });
  });

  test('the earlier version accepts no decision', async () => {
    const { proof, reviewer, addVersion } = await startReview(backend);
    await addVersion();
    await expect(
      postDecision(reviewer, proof, 'approved'),
    ).rejects.toMatchObject({ code: 'version-superseded' });
  });

  test('a concurrent approval never applies to it', async () => {
    const { owner, proof, reviewer, addVersion } = await startReview(backend);
    const [approval] = await Promise.allSettled([
      postDecision(reviewer, proof, 'approved'),
      addVersion(),
    ]);
    expect((await readVersion(owner, 1)).decision).toBe(
      approval.status === 'fulfilled' ? 'approved' : 'pending',
    );
    expect((await readVersion(owner, 2)).decision).toBe('pending');
    expect(await backend.listRecords('files', owner)).toMatchObject([
      { status: 'pending' },
    ]);
  });
});

describe("the owner's actions", () => {
  test("an external decision is logged as the owner's entry", async () => {
    const { owner, proof } = await startReview(backend);
    await owner.call(
      'recordExternalDecision',
      buildInput(proof, { deciderName: 'Print buyer' }),
    );
    expect(await readVersion(owner)).toMatchObject({
      decision: 'approved',
      decidedBy: 'Print buyer',
      decidedByType: 'owner',
    });
  });

  test("an external approval under a reviewer's name leaves their rejection standing", async () => {
    const { owner, proof, reviewer } = await startReview(backend);
    await postDecision(reviewer, proof, 'rejected', 'Wrong weight');
    await owner.call(
      'recordExternalDecision',
      buildInput(proof, { deciderName: 'Reviewer A' }),
    );
    expect((await readVersion(owner)).decision).toBe('rejected');
  });

  test('setting the only rejection aside returns the version to pending', async () => {
    const { owner, proof, reviewer } = await startReview(backend);
    const { id } = await postDecision(
      reviewer,
      proof,
      'rejected',
      'Wrong weight',
    );
    await owner.call(
      'setRejectionAside',
      buildInput(proof, { decisionId: id, note: 'Withdrawn by phone' }),
    );
    expect(await readVersion(owner)).toMatchObject({
      decision: 'pending',
      decisionCount: 2,
    });
  });

  test('an approval cannot be set aside', async () => {
    const { owner, proof, reviewer } = await startReview(backend);
    const { id } = await postDecision(reviewer, proof, 'approved');
    await expect(
      owner.call(
        'setRejectionAside',
        buildInput(proof, { decisionId: id, note: 'Reason' }),
      ),
    ).rejects.toMatchObject({ code: 'rejection-not-standing' });
  });
});

test('a statement displayed before a rename is not logged as the new one', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  const displayedStatement = 'I approve version 1 of “Carton” as shown.';
  await owner.call('renameFile', {
    fileId: proof.file.id,
    name: 'Carton, 10,000 copies',
  });
  await expect(
    reviewer.call('submitDecision', buildInput(proof, { displayedStatement })),
  ).rejects.toMatchObject({ code: 'statement-changed' });
});
