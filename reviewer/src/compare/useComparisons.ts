import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  createComparisonQueryOptions,
  fetchNextBatch,
  type Comparisons,
} from '../../../core/compare/comparisonQuery';
import type { VersionPair } from '../../../core/compare/versionPair';
import { callOperation, RENDER_TIMEOUT_MS } from '../api/callOperation';

export type ComparisonQuery = UseInfiniteQueryResult<Comparisons>;

export function useComparisons(
  pair: VersionPair,
  visiblePageIndex: number = 0,
): ComparisonQuery {
  const query = useInfiniteQuery(
    createComparisonQueryOptions(
      input => callOperation('compareVersions', input, RENDER_TIMEOUT_MS),
      pair,
      visiblePageIndex,
    ),
  );
  useEffect(() => fetchNextBatch(query), [query]);
  return query;
}
