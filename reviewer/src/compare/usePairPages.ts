import type { UseQueryResult } from '@tanstack/react-query';
import type { VersionPair } from '../../../core/compare/versionPair';
import type { ReviewPage } from '../../../core/records/review';
import {
  useVersionContentQuery,
  useVersionPages,
} from '../review/useVersionContent';

interface PairPages {
  pagesA: ReviewPage[];
  pagesB: ReviewPage[];
  /** The query of a version whose pages are still missing. */
  unloadedQuery: UseQueryResult | null;
}

export function usePairPages({ versionA, versionB }: VersionPair): PairPages {
  const queryA = useVersionContentQuery(versionA.id);
  const queryB = useVersionContentQuery(versionB.id);
  const pagesA = useVersionPages(versionA.id);
  const pagesB = useVersionPages(versionB.id);
  if (pagesA.length === 0) {
    return { pagesA, pagesB, unloadedQuery: queryA };
  }
  return { pagesA, pagesB, unloadedQuery: pagesB.length === 0 ? queryB : null };
}
