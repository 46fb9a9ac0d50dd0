import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { Comment } from '../../../core/records/feedback';
import type { ProofFile } from '../../../core/records/proofs';
import { getCollection } from '../database/collections';
import { requireRecord } from '../operations/access';
import type { Caller } from '../operations/callers';
import {
  readVersionContext,
  requireLatestVersion,
} from '../review/readVersionContext';
import { resolveAuthor } from '../review/reviewers';

/** An author may change a comment on the latest version, until that version has a decision. */
export async function readEditableComment(
  firestore: Firestore,
  transaction: Transaction,
  caller: Caller,
  commentId: string,
): Promise<{ comment: Comment; file: ProofFile }> {
  const { authorId } = await resolveAuthor(firestore, caller);
  const comment = requireRecord(
    caller,
    await transaction.get(getCollection(firestore, 'comments').doc(commentId)),
  );
  if (comment.authorId !== authorId) {
    throw new AppError(
      'not-author',
      `Comment ${commentId} has a different authorId`,
    );
  }
  const context = await readVersionContext(
    firestore,
    transaction,
    caller,
    comment.versionId,
  );
  requireLatestVersion(context);
  if (context.version.decisionCount > 0) {
    throw new AppError(
      'version-decided',
      `Version ${comment.versionId} has a decision log`,
    );
  }
  return { comment, file: context.file };
}
