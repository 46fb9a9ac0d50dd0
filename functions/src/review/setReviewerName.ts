import { AppError } from '../../../core/errors';
import type { ParsedInput } from '../../../core/operations';
import type { ReviewerIdentity } from '../../../core/records/review';
import type { LinkCaller } from '../operations/callers';
import type { BaseServices } from '../services';
import { readAccessibleFile } from '../operations/readAccessibleFile';
import { consumeWriteLimit } from './consumeWriteLimit';
import { getReviewerReference } from './reviewers';

export async function setReviewerName(
  services: BaseServices,
  caller: LinkCaller,
  { displayName }: ParsedInput<'setReviewerName'>,
): Promise<ReviewerIdentity> {
  const { firestore, getCurrentTime } = services;
  const { ownerId, fileId, cookieId } = caller;
  if (!cookieId) {
    throw new AppError('reviewer-unknown', 'cookieId is null');
  }
  await consumeWriteLimit(services, caller, 'name');

  const reference = getReviewerReference(firestore, fileId, cookieId);
  await firestore.runTransaction(async transaction => {
    await readAccessibleFile(firestore, transaction, caller, fileId);
    const existingReviewer = (await transaction.get(reference)).data();
    transaction.set(reference, {
      id: reference.id,
      ownerId,
      fileId,
      cookieId,
      displayName,
      firstSeenAt: existingReviewer?.firstSeenAt ?? getCurrentTime(),
    });
  });
  return { id: reference.id, displayName };
}
