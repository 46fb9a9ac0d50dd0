import type { Firestore } from 'firebase-admin/firestore';
import type { ReviewSnapshot } from '../../../core/records/review';
import { getCollection, getRecords } from '../database/collections';
import { formatCursor } from '../links/cursor';
import type { LinkCaller } from '../operations/callers';
import type { BaseServices } from '../services';
import { redactDecision, redactVersion } from './publicRecords';
import { readReviewFile } from './readReviewFile';
import { readVersionContent } from './readVersionContent';
import { findReviewer, getViewReference } from './reviewers';

type VisitorState = Pick<
  ReviewSnapshot,
  'reviewer' | 'suggestedName' | 'openedPageIndexes'
>;

async function findPreviousName(
  firestore: Firestore,
  cookieId: string,
): Promise<string | null> {
  const snapshot = await getCollection(firestore, 'reviewers')
    .where('cookieId', '==', cookieId)
    .orderBy('firstSeenAt', 'desc')
    .limit(1)
    .get();
  return getRecords(snapshot).at(0)?.displayName ?? null;
}

async function readVisitorState(
  firestore: Firestore,
  caller: LinkCaller,
  latestVersionId: string | null,
): Promise<VisitorState> {
  const reviewer = await findReviewer(firestore, caller);
  if (!reviewer) {
    const suggestedName =
      caller.cookieId && (await findPreviousName(firestore, caller.cookieId));
    return { reviewer: null, suggestedName, openedPageIndexes: [] };
  }
  const view = latestVersionId
    ? await getViewReference(firestore, latestVersionId, reviewer.id).get()
    : null;
  return {
    reviewer: { id: reviewer.id, displayName: reviewer.displayName },
    suggestedName: null,
    openedPageIndexes: view?.data()?.openedPageIndexes ?? [],
  };
}

export async function getReviewSnapshot(
  { firestore }: BaseServices,
  caller: LinkCaller,
): Promise<ReviewSnapshot> {
  // Read first, so that `versions` always contains `file.latestVersionId`.
  const file = await readReviewFile(firestore, caller);
  const [versions, decisions, content, visitorState] = await Promise.all([
    getCollection(firestore, 'versions')
      .where('fileId', '==', caller.fileId)
      .where('renderState', '==', 'ready')
      .get(),
    getCollection(firestore, 'decisions')
      .where('fileId', '==', caller.fileId)
      .get(),
    file.latestVersionId
      ? readVersionContent(firestore, file.latestVersionId)
      : { pages: [], annotations: [], comments: [] },
    readVisitorState(firestore, caller, file.latestVersionId),
  ]);
  return {
    cursor: formatCursor(caller.position),
    file,
    versions: getRecords(versions)
      .sort((a, b) => a.number - b.number)
      .map(redactVersion),
    decisions: getRecords(decisions).map(redactDecision),
    ...content,
    ...visitorState,
  };
}
