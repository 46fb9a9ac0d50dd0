import type { ParsedInput } from '../../../core/operations';
import type { Authorship } from '../../../core/records/base';
import type { VersionView } from '../../../core/records/feedback';
import type { LinkCaller } from '../operations/callers';
import type { BaseServices } from '../services';
import { readVersionContext } from './readVersionContext';
import { getViewReference } from './reviewers';

/** Adds `openedPageIndexes` to the pages from the reviewer's earlier visits. */
export function storeVersionView(
  { firestore, getCurrentTime }: BaseServices,
  caller: LinkCaller,
  reviewer: Authorship,
  { versionId, openedPageIndexes }: ParsedInput<'recordVersionView'>,
): Promise<VersionView> {
  const reference = getViewReference(firestore, versionId, reviewer.authorId);
  return firestore.runTransaction(async transaction => {
    const { version } = await readVersionContext(
      firestore,
      transaction,
      caller,
      versionId,
    );
    const storedView = (await transaction.get(reference)).data();
    const pageIndexes = new Set([
      ...(storedView?.openedPageIndexes ?? []),
      ...openedPageIndexes,
    ]);
    const now = getCurrentTime();
    const view: VersionView = {
      id: reference.id,
      ownerId: version.ownerId,
      fileId: version.fileId,
      versionId,
      reviewerId: reviewer.authorId,
      reviewerName: reviewer.authorName,
      openedPageIndexes: [...pageIndexes]
        .filter(pageIndex => pageIndex < version.pageCount)
        .sort((a, b) => a - b),
      firstOpenedAt: storedView?.firstOpenedAt ?? now,
      lastOpenedAt: now,
    };
    transaction.set(reference, view);
    return view;
  });
}
