import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  OwnerCollectionName,
  OwnerCollections,
} from '../../core/records/collections';
import { OFFLINE_QUERY_OPTIONS } from '../cache/persistence';
import { getRecordsKey } from '../cache/recordListeners';
import { useCache } from '../context/CacheContext';
import type { RecordQuery } from '../services/backend';

export interface RecordOptions {
  /** Whether the result is stored for offline use. Defaults to true. */
  isPersisted?: boolean;
}

export function useListenerOptions<Name extends OwnerCollectionName>(
  query: RecordQuery<Name> | null,
  { isPersisted = true }: RecordOptions = {},
): Omit<UseQueryOptions<OwnerCollections[Name][]>, 'select'> {
  const { recordListeners } = useCache();
  return {
    ...(isPersisted ? OFFLINE_QUERY_OPTIONS : { gcTime: 0 }),
    queryKey: getRecordsKey(query),
    queryFn: query
      ? ({ signal }) => recordListeners.startListener(query, signal)
      : skipToken,
    staleTime: ({ queryKey }) =>
      recordListeners.isListening(queryKey) ? Infinity : 0,
    retry: false,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  };
}

export function getFirstRecord<Item>(records: Item[]): Item | null {
  return records.at(0) ?? null;
}

/** Live records. Equal queries share one listener, and a null query is idle. */
export function useRecords<Name extends OwnerCollectionName>(
  query: RecordQuery<Name> | null,
  options?: RecordOptions,
): UseQueryResult<OwnerCollections[Name][]> {
  return useQuery(useListenerOptions(query, options));
}

/** The first matching record. `data` is null once the server confirms that none exists. */
export function useRecord<Name extends OwnerCollectionName>(
  query: RecordQuery<Name> | null,
  options?: RecordOptions,
): UseQueryResult<OwnerCollections[Name] | null> {
  return useQuery({
    ...useListenerOptions(query, options),
    select: getFirstRecord,
  });
}
