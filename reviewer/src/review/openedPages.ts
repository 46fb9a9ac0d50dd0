import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OperationInput } from '../../../core/operations';
import type { ReviewPage } from '../../../core/records/review';
import { bootstrap } from '../api/bootstrap';
import { callOperation } from '../api/callOperation';
import { shouldRetry } from '../api/queryClient';
import { useIsOnline } from '../browser/useIsOnline';
import { useUserActivity } from '../browser/userActivity';
import { useReviewStore } from './reviewStore';

const DEBOUNCE_MS = 500;

/** The pages whose image has been displayed since this document loaded. */
const useLoadedPages = create<{ pages: ReviewPage[] }>(() => ({ pages: [] }));

export function markPageOpened(page: ReviewPage): void {
  const { pages } = useLoadedPages.getState();
  if (!pages.includes(page)) {
    useLoadedPages.setState({ pages: [...pages, page] });
  }
}

export function useHasLoadedPage(): boolean {
  return useLoadedPages(({ pages }) => pages.length > 0);
}

/** Includes the pages from this reviewer's earlier visits. */
export function useOpenedPageIndexes(versionId: string): number[] {
  const { file, openedPageIndexes } = bootstrap.snapshot;
  const storedIndexes =
    versionId === file.latestVersionId ? openedPageIndexes : [];
  return useLoadedPages(
    useShallow(({ pages }) => {
      const loadedIndexes = pages
        .filter(page => page.versionId === versionId)
        .map(page => page.index);
      return [...new Set([...storedIndexes, ...loadedIndexes])];
    }),
  );
}

/** Reports the opened pages once a named reviewer has made a trusted gesture. */
export function useRecordVersionView(versionId: string): void {
  const openedPageIndexes = useOpenedPageIndexes(versionId);
  const hasName = useReviewStore(review => review.reviewer !== null);
  const hasInteracted = useUserActivity(activity => activity.hasInteracted);
  const canRecord = useIsOnline() && hasName && hasInteracted;
  const { mutate } = useMutation({
    mutationFn: (input: OperationInput<'recordVersionView'>) =>
      callOperation('recordVersionView', input),
    retry: shouldRetry,
  });

  useEffect(() => {
    if (!canRecord) {
      return;
    }
    const timeoutId = setTimeout(
      () => mutate({ versionId, openedPageIndexes }),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [canRecord, mutate, versionId, openedPageIndexes]);
}
