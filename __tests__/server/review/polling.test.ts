import { Timestamp } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../core/limits';
import {
  postComment,
  postDecision,
} from '../../../dev/clients/feedbackActions';
import { setUpBackend } from '../../support/setUpBackend';
import { BOX_TARGET, startReview } from '../../support/startReview';

const backend = setUpBackend();

async function startPolling(reviewer) {
  let { cursor } = await reviewer.call('getReviewSnapshot', {});
  return async () => {
    const changes = await reviewer.call('pollReviewChanges', { cursor });
    cursor = changes?.cursor ?? cursor;
    return changes;
  };
}

async function findChangeReference(commentId) {
  const snapshot = await backend.services.firestore
    .collection('changes')
    .where('commentIds', 'array-contains', commentId)
    .get();
  return snapshot.docs[0].ref;
}

test('returns only what changed since the previous poll', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  await postComment(owner, proof, 'Before');
  const pollChanges = await startPolling(reviewer);
  await postComment(owner, proof, 'After');
  expect(await pollChanges()).toMatchObject({
    comments: [{ body: 'After' }],
    versions: [],
    pages: [],
  });
  expect(await pollChanges()).toBeNull();
});

test('reports deletions', async () => {
  const { proof, reviewer } = await startReview(backend);
  const { id } = await postComment(reviewer, proof, 'Mistake', BOX_TARGET);
  const pollChanges = await startPolling(reviewer);
  await reviewer.call('deleteComment', { commentId: id });
  expect(await pollChanges()).toMatchObject({
    deletedCommentIds: [id],
    deletedAnnotationIds: [id],
  });
});

test('delivers a new version with its pages', async () => {
  const { reviewer, addVersion } = await startReview(backend);
  const pollChanges = await startPolling(reviewer);
  const { version } = await addVersion();
  expect(await pollChanges()).toMatchObject({
    file: { latestVersionId: version.id, isProcessing: false },
    versions: [{ number: 2 }],
    pages: [{ versionId: version.id }],
  });
});

test('delivers a decision without resending pages', async () => {
  const { proof, reviewer } = await startReview(backend);
  const pollChanges = await startPolling(reviewer);
  await postDecision(reviewer, proof, 'approved');
  expect(await pollChanges()).toMatchObject({
    versions: [{ decision: 'approved' }],
    decisions: [{ sequence: 1 }],
    pages: [],
  });
});

test('delivers a change whose request time precedes the cursor', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  const pollChanges = await startPolling(reviewer);
  const { id } = await postComment(owner, proof, 'Slow commit');
  await (
    await findChangeReference(id)
  ).update({ recordedAt: Timestamp.fromMillis(Date.now() - MINUTE_MS) });
  expect(await pollChanges()).toMatchObject({ comments: [{ id }] });
});

test('reports a stale cursor when a change has expired', async () => {
  const { owner, proof, reviewer } = await startReview(backend);
  const pollChanges = await startPolling(reviewer);
  const { id } = await postComment(owner, proof, 'Expired');
  await (await findChangeReference(id)).delete();
  expect(await pollChanges()).toBe('stale-cursor');
});
