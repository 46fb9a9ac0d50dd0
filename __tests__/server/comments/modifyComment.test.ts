import {
  postComment,
  postDecision,
} from '../../../dev/clients/feedbackActions';
import { setUpBackend } from '../../support/setUpBackend';
import { BOX_TARGET, startReview } from '../../support/startReview';

const backend = setUpBackend();

async function startThread() {
  const review = await startReview(backend);
  const { id } = await postComment(
    review.reviewer,
    review.proof,
    'Original',
    BOX_TARGET,
  );
  const postReply = author =>
    postComment(author, review.proof, 'Reply', { type: 'reply', threadId: id });
  return { ...review, commentId: id, postReply };
}

test('an edit updates the comment and its activity item', async () => {
  const { owner, reviewer, commentId } = await startThread();
  await reviewer.call('editComment', { commentId, body: 'Edited' });
  expect(await backend.listRecords('comments', owner)).toMatchObject([
    { body: 'Edited', editedAt: expect.any(Number) },
  ]);
  expect(await backend.listRecords('activity', owner)).toMatchObject([
    { text: 'Edited' },
  ]);
});

describe.each(['editComment', 'deleteComment'])('%s', operation => {
  test("rejects the owner on a reviewer's comment", async () => {
    const { owner, commentId } = await startThread();
    await expect(
      owner.call(operation, { commentId, body: 'Edited' }),
    ).rejects.toMatchObject({ code: 'not-author' });
  });

  test('rejects the author once the version has a decision', async () => {
    const { proof, reviewer, commentId } = await startThread();
    await postDecision(reviewer, proof, 'approved');
    await expect(
      reviewer.call(operation, { commentId, body: 'Edited' }),
    ).rejects.toMatchObject({ code: 'version-decided' });
  });
});

test("deleting a thread's only comment deletes its mark", async () => {
  const { owner, reviewer, commentId } = await startThread();
  await reviewer.call('deleteComment', { commentId });
  expect(await backend.listRecords('annotations', owner)).toEqual([]);
});

test('deleting the first comment leaves a thread that accepts replies', async () => {
  const { owner, reviewer, commentId, postReply } = await startThread();
  await postReply(owner);
  await reviewer.call('deleteComment', { commentId });
  expect(await postReply(reviewer)).toMatchObject({
    threadId: commentId,
    annotationId: commentId,
  });
  expect(await backend.listRecords('annotations', owner)).toHaveLength(1);
});

test('the owner resolves a thread of an earlier version', async () => {
  const { owner, commentId, postReply, addVersion } = await startThread();
  await postReply(owner);
  await addVersion();
  await owner.call('setThreadResolved', {
    threadId: commentId,
    resolved: true,
  });
  expect(await backend.listRecords('comments', owner)).toMatchObject([
    { resolved: true },
    { resolved: true },
  ]);
});
