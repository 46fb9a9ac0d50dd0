import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type {
  ReviewDecision,
  ReviewPage,
  ReviewRecords,
  ReviewVersion,
} from '../../../core/records/review';
import { buildThreads, type Thread } from '../../../core/threads/threads';
import { callOperation } from '../api/callOperation';
import { applyChanges, useReviewStore } from './reviewStore';

function useVersionRecords<Item extends { versionId: string }>(
  versionId: string,
  selectRecords: (review: ReviewRecords) => Item[],
): Item[] {
  return useReviewStore(
    useShallow(review =>
      selectRecords(review).filter(record => record.versionId === versionId),
    ),
  );
}

/** Newest first. */
export function useVersions(): ReviewVersion[] {
  return useReviewStore(
    useShallow(review =>
      [...review.versions].sort((a, b) => b.number - a.number),
    ),
  );
}

/** In page order. Empty until the version's content is loaded. */
export function useVersionPages(versionId: string): ReviewPage[] {
  const pages = useVersionRecords(versionId, review => review.pages);
  return useMemo(() => [...pages].sort((a, b) => a.index - b.index), [pages]);
}

export function useStoredThreads(versionId: string): Thread[] {
  const comments = useVersionRecords(versionId, review => review.comments);
  const marks = useVersionRecords(versionId, review => review.annotations);
  return useMemo(() => buildThreads(comments, marks), [comments, marks]);
}

export function useDecisionLog(versionId: string): ReviewDecision[] {
  return useVersionRecords(versionId, review => review.decisions);
}

/** Loads a version's pages and threads into the store, unless they are there already. */
export function useVersionContentQuery(versionId: string): UseQueryResult {
  const isLoaded = useVersionPages(versionId).length > 0;
  return useQuery({
    queryKey: ['versionContent', versionId],
    queryFn: async () => {
      applyChanges(await callOperation('getVersionContent', { versionId }));
      return null;
    },
    enabled: !isLoaded,
  });
}
