import { createClientId } from '../../core/clientId';
import type { OperationClient } from '../../core/operations';
import type { CommentTarget } from '../../core/operations/comments';
import type { Verdict } from '../../core/records/feedback';
import type { ReviewComment, ReviewDecision } from '../../core/records/review';
import type { Proof } from './proofs';
import type { ReviewerClient } from './types';

export async function postComment(
  author: { call: OperationClient<'addComment'> },
  proof: Proof,
  body: string,
  target: CommentTarget = { type: 'file' },
): Promise<ReviewComment> {
  const { comment } = await author.call('addComment', {
    clientId: createClientId(),
    versionId: proof.version.id,
    target,
    body,
  });
  return comment;
}

export function postDecision(
  reviewer: ReviewerClient,
  proof: Proof,
  verdict: Verdict,
  note: string = '',
): Promise<ReviewDecision> {
  return reviewer.call('submitDecision', {
    clientId: createClientId(),
    versionId: proof.version.id,
    locale: 'en',
    verdict,
    note,
    openedPageIndexes: [0],
  });
}
