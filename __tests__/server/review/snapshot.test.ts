import { createClientId } from '../../../core/clientId';
import { postComment } from '../../../dev/clients/feedbackActions';
import { getLinkClient } from '../../../dev/clients/inProcessClients';
import { setUpBackend } from '../../support/setUpBackend';
import { BOX_TARGET, startReview } from '../../support/startReview';

const backend = setUpBackend();

test("contains neither the owner's id and email nor a cookie id", async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await postComment(owner, proof, 'From the owner', BOX_TARGET);
  await owner.call('recordExternalDecision', {
    clientId: createClientId(),
    versionId: proof.version.id,
    locale: 'en',
    verdict: 'approved',
    note: '',
    deciderName: 'Print buyer',
  });
  const [{ cookieId }] = await backend.listRecords('reviewers', owner);
  const snapshot = JSON.stringify(await reviewer.call('getReviewSnapshot', {}));
  expect(snapshot).toContain('From the owner');
  for (const secret of [
    owner.userId,
    owner.email,
    cookieId,
    proof.version.originalKey,
  ]) {
    expect(snapshot).not.toContain(secret);
  }
});

test('suggests the name that the same browser gave on another link', async () => {
  const { reviewer } = await startReview(backend);
  const { proof } = await startReview(backend);
  const call = getLinkClient(
    backend.services,
    proof.file.shareToken,
    reviewer.sessionCookie,
  );
  expect(await call('getReviewSnapshot', {})).toMatchObject({
    reviewer: null,
    suggestedName: 'Reviewer A',
  });
});

test('a regenerated link keeps the history and the reviewer', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await postComment(reviewer, proof, 'Before regenerating');
  const { shareToken } = await owner.call('regenerateLink', {
    fileId: proof.file.id,
  });
  const call = getLinkClient(
    backend.services,
    shareToken,
    reviewer.sessionCookie,
  );
  expect(await call('getReviewSnapshot', {})).toMatchObject({
    reviewer: { id: reviewer.reviewerId },
    comments: [{ body: 'Before regenerating' }],
  });
});

test('a new name leaves earlier comments under the old one', async () => {
  const { proof, reviewer } = await startReview(backend);
  await postComment(reviewer, proof, 'Signed');
  await reviewer.call('setReviewerName', { displayName: 'Reviewer B' });
  expect(await reviewer.call('getReviewSnapshot', {})).toMatchObject({
    reviewer: { displayName: 'Reviewer B' },
    comments: [{ authorName: 'Reviewer A' }],
  });
});
