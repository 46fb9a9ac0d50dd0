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
import type { Version } from '../../../core/records/proofs';
import { OFFLINE_QUERY_OPTIONS } from '../../cache/persistence';
import { useServices } from '../../context/ServicesContext';

export type ComparisonQuery = UseInfiniteQueryResult<Comparisons>;

/** Compares every page, starting from the visible one. `data` grows as results arrive. */
export function useComparisons(
  pair: VersionPair<Version>,
  visiblePageIndex: number = 0,
): ComparisonQuery {
  const { backend } = useServices();
  const options = createComparisonQueryOptions(
    input => backend.callOperation('compareVersions', input),
    pair,
    visiblePageIndex,
  );
  const query = useInfiniteQuery({
    ...options,
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [...options.queryKey, pair.versionB.fileId],
  });
  useEffect(() => fetchNextBatch(query), [query]);
  return query;
}
