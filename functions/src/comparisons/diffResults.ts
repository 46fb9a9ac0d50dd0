import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { DiffResult } from '../../../core/records/comparisons';
import { getCollection } from '../database/collections';
import { deriveId } from '../database/ids';

export interface ComparisonRequest {
  versionAId: string;
  versionBId: string;
  pageIndexes: number[];
}

export function getDiffResultReference(
  firestore: Firestore,
  versionAId: string,
  versionBId: string,
  pageIndex: number,
): DocumentReference<DiffResult> {
  return getCollection(firestore, 'diffResults').doc(
    deriveId('diff', versionAId, versionBId, pageIndex),
  );
}

/** Omits the pages that have no stored result. */
export async function findDiffResults(
  firestore: Firestore,
  { versionAId, versionBId, pageIndexes }: ComparisonRequest,
): Promise<DiffResult[]> {
  const snapshots = await Promise.all(
    pageIndexes.map(pageIndex =>
      getDiffResultReference(
        firestore,
        versionAId,
        versionBId,
        pageIndex,
      ).get(),
    ),
  );
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}

export function getMissingPageIndexes(
  { pageIndexes }: ComparisonRequest,
  results: DiffResult[],
): number[] {
  return pageIndexes.filter(
    pageIndex => !results.some(result => result.pageIndex === pageIndex),
  );
}
