import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { AppError } from '../../../core/errors';
import type { Authorship } from '../../../core/records/base';
import type { Reviewer, VersionView } from '../../../core/records/feedback';
import { getCollection } from '../database/collections';
import { deriveId } from '../database/ids';
import type { Caller, LinkCaller } from '../operations/callers';

export function getReviewerReference(
  firestore: Firestore,
  fileId: string,
  cookieId: string,
): DocumentReference<Reviewer, Reviewer> {
  return getCollection(firestore, 'reviewers').doc(
    deriveId('reviewer', fileId, cookieId),
  );
}

export function getViewReference(
  firestore: Firestore,
  versionId: string,
  reviewerId: string,
): DocumentReference<VersionView, VersionView> {
  return getCollection(firestore, 'versionViews').doc(
    deriveId('view', versionId, reviewerId),
  );
}

export async function findReviewer(
  firestore: Firestore,
  { fileId, cookieId }: LinkCaller,
): Promise<Reviewer | null> {
  if (!cookieId) {
    return null;
  }
  const snapshot = await getReviewerReference(
    firestore,
    fileId,
    cookieId,
  ).get();
  return snapshot.data() ?? null;
}

/** The role comes from the credentials, never from the request's input. */
export async function resolveAuthor(
  firestore: Firestore,
  caller: Caller,
): Promise<Authorship> {
  if (caller.type === 'owner') {
    return {
      authorType: 'owner',
      authorId: caller.ownerId,
      authorName: caller.user.displayName,
    };
  }
  const reviewer = await findReviewer(firestore, caller);
  if (!reviewer) {
    throw new AppError(
      'reviewer-unknown',
      `cookieId matches no reviewer of file ${caller.fileId}`,
    );
  }
  return {
    authorType: 'reviewer',
    authorId: reviewer.id,
    authorName: reviewer.displayName,
  };
}
