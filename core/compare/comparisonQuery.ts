import { difference, range } from 'es-toolkit';
import { getErrorCode, type ErrorCode } from '../errors';
import type { OperationInput } from '../operations';
import type { PageComparison } from '../records/comparisons';
import { MAX_PAGES_PER_COMPARISON } from './limits';
import { getPairPageCount, type VersionPair } from './versionPair';

/** By page index. A page is absent until it has been compared. */
export type Comparisons = ReadonlyMap<number, PageComparison>;

type Batch = PageComparison[];

interface ComparisonQueryOptions {
  queryKey: string[];
  queryFn: (context: { pageParam: number[] }) => Promise<Batch>;
  initialPageParam: number[];
  getNextPageParam: (lastBatch: Batch, batches: Batch[]) => number[] | null;
  select: (data: { pages: Batch[] }) => Comparisons;
  staleTime: number;
}

export interface ComparisonQueryState {
  data: Comparisons | undefined;
  error: Error | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  hasNextPage: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

export interface ComparisonProgress {
  done: number;
  total: number;
  /** Why the comparison has stopped; null while it is running. */
  errorCode: ErrorCode | null;
}

export const NO_COMPARISONS: Comparisons = new Map();

function indexComparisons({ pages }: { pages: Batch[] }): Comparisons {
  return new Map(pages.flat().map(page => [page.pageIndex, page]));
}

/** Options for an infinite query that compares the visible page first, then the others in batches. */
export function createComparisonQueryOptions(
  compareVersions: (input: OperationInput<'compareVersions'>) => Promise<Batch>,
  pair: VersionPair,
  visiblePageIndex: number,
): ComparisonQueryOptions {
  const versionAId = pair.versionA.id;
  const versionBId = pair.versionB.id;
  const pageOrder = [
    ...range(visiblePageIndex, getPairPageCount(pair)),
    ...range(visiblePageIndex),
  ];
  return {
    queryKey: ['comparison', versionAId, versionBId],
    queryFn: ({ pageParam }) =>
      compareVersions({ versionAId, versionBId, pageIndexes: pageParam }),
    initialPageParam: [visiblePageIndex],
    getNextPageParam: (_lastBatch, batches) => {
      const comparedIndexes = batches.flat().map(page => page.pageIndex);
      const missingIndexes = difference(pageOrder, comparedIndexes);
      return missingIndexes.length > 0
        ? missingIndexes.slice(0, MAX_PAGES_PER_COMPARISON)
        : null;
    },
    select: indexComparisons,
    // Ready versions are immutable.
    staleTime: Infinity,
  };
}

/** Does nothing while a request is running, after an error, or once all pages are compared. */
export function fetchNextBatch({
  hasNextPage,
  fetchStatus,
  error,
  fetchNextPage,
}: ComparisonQueryState): void {
  if (hasNextPage && fetchStatus === 'idle' && !error) {
    void fetchNextPage({ cancelRefetch: false });
  }
}

/** Null once every page has a result. */
export function getComparisonProgress(
  { data, error, fetchStatus }: ComparisonQueryState,
  pair: VersionPair,
): ComparisonProgress | null {
  const done = data?.size ?? 0;
  const total = getPairPageCount(pair);
  if (done === total) {
    return null;
  }
  const errorCodes = {
    fetching: null,
    paused: 'offline',
    idle: error && getErrorCode(error),
  } as const;
  return { done, total, errorCode: errorCodes[fetchStatus] };
}
