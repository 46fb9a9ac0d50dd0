import {
  postComment,
  postDecision,
} from '../../../dev/clients/feedbackActions';
import { getLinkClient } from '../../../dev/clients/inProcessClients';
import { WRITE_LIMITS } from '../../../functions/src/review/consumeWriteLimit';
import { setUpBackend } from '../../support/setUpBackend';
import { BOX_TARGET, startReview } from '../../support/startReview';

const backend = setUpBackend();

function buildInput(proof) {
  return {
    clientId: 'client-id-1',
    versionId: proof.version.id,
    target: BOX_TARGET,
    body: 'Logo too small',
  };
}

afterEach(() => jest.restoreAllMocks());

test('stores the mark with its comment', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  const comment = await postComment(
    reviewer,
    proof,
    '  Logo too small\r\n',
    BOX_TARGET,
  );
  expect(comment.body).toBe('Logo too small');
  expect(await backend.listRecords('annotations', owner)).toMatchObject([
    { id: comment.annotationId, ...BOX_TARGET.mark },
  ]);
});

test('ignores an authorType in the input', async () => {
  const { proof, reviewer } = await startReview(backend);
  const { comment } = await reviewer.call('addComment', {
    ...buildInput(proof),
    authorType: 'owner',
  });
  expect(comment).toMatchObject({
    authorType: 'reviewer',
    authorName: 'Reviewer A',
  });
});

test('stores a retried comment once', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  const first = await reviewer.call('addComment', buildInput(proof));
  expect(await reviewer.call('addComment', buildInput(proof))).toEqual(first);
  expect(await backend.listRecords('comments', owner)).toHaveLength(1);
});

test('scopes a clientId to its author', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  const namesake = await backend.createReviewer(proof, 'Reviewer A');
  await reviewer.call('addComment', buildInput(proof));
  await namesake.call('addComment', buildInput(proof));
  expect(await backend.listRecords('comments', owner)).toHaveLength(2);
});

test('requires a reviewer name', async () => {
  const { proof } = await startReview(backend);
  const call = getLinkClient(backend.services, proof.file.shareToken);
  await expect(call('addComment', buildInput(proof))).rejects.toMatchObject({
    code: 'reviewer-unknown',
  });
});

test('rejects a comment on an earlier version', async () => {
  const { proof, reviewer, addVersion } = await startReview(backend);
  await addVersion();
  await expect(postComment(reviewer, proof, 'Late')).rejects.toMatchObject({
    code: 'version-superseded',
  });
});

test('rejects a mark past the last page', async () => {
  const { proof, reviewer } = await startReview(backend);
  const target = { type: 'mark', mark: { ...BOX_TARGET.mark, pageIndex: 1 } };
  await expect(
    postComment(reviewer, proof, 'Here', target),
  ).rejects.toMatchObject({ code: 'invalid-input' });
});

test("rejects a reply to another file's thread", async () => {
  const { proof, reviewer } = await startReview(backend);
  const other = await startReview(backend);
  const { threadId } = await postComment(
    other.reviewer,
    other.proof,
    'Private',
  );
  await expect(
    postComment(reviewer, proof, 'Reply', { type: 'reply', threadId }),
  ).rejects.toMatchObject({ code: 'thread-deleted' });
});

test('accepts a decision after the comment rate limit is reached', async () => {
  const { proof, reviewer } = await startReview(backend);
  jest.spyOn(backend.services, 'getCurrentTime').mockReturnValue(Date.now());
  for (let index = 0; index < WRITE_LIMITS.comment.perAuthor; index++) {
    await reviewer.call('addComment', buildInput(proof));
  }
  await expect(postComment(reviewer, proof, 'Excess')).rejects.toMatchObject({
    code: 'rate-limited',
  });
  await expect(
    postDecision(reviewer, proof, 'approved'),
  ).resolves.toMatchObject({ action: 'approved' });
});
