import {
  hashKey,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { AppError } from '../../core/errors';
import { SECOND_MS } from '../../core/limits';
import type {
  OwnerCollectionName,
  OwnerCollections,
} from '../../core/records/collections';
import type { Backend, RecordQuery } from '../services/backend';
import type { Unsubscribe } from '../services/device';

export const FIRST_RESULT_TIMEOUT_MS = 20 * SECOND_MS;

/** Keeps one backend listener per observed query and writes its results to the query cache. */
export interface RecordListeners {
  /** Starts or restarts the listener, and resolves with its first result. */
  startListener<Name extends OwnerCollectionName>(
    query: RecordQuery<Name>,
    signal: AbortSignal,
  ): Promise<OwnerCollections[Name][]>;
  isListening(queryKey: QueryKey): boolean;
  /** Doubles the limit for the next restart. Returns false when no more records exist. */
  extendLimit<Name extends OwnerCollectionName>(
    query: RecordQuery<Name>,
  ): boolean;
}

export function getRecordsKey<Name extends OwnerCollectionName>(
  query: RecordQuery<Name> | null,
): QueryKey {
  return ['records', query?.collection, query];
}

export function createRecordListeners(
  backend: Pick<Backend, 'watchRecords'>,
  queryClient: QueryClient,
): RecordListeners {
  const unsubscribeByHash = new Map<string, Unsubscribe>();
  const extendedLimitByHash = new Map<string, number>();

  function stopListener(queryHash: string): void {
    unsubscribeByHash.get(queryHash)?.();
    unsubscribeByHash.delete(queryHash);
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isUnobserved =
      type === 'observerRemoved' && query.getObserversCount() === 0;
    if (isUnobserved || type === 'removed') {
      stopListener(query.queryHash);
      extendedLimitByHash.delete(query.queryHash);
    }
  });

  return {
    startListener(query, signal) {
      const queryKey = getRecordsKey(query);
      const queryHash = hashKey(queryKey);
      const limit = extendedLimitByHash.get(queryHash) ?? query.limit;
      stopListener(queryHash);
      signal.addEventListener('abort', () => stopListener(queryHash));

      return new Promise((resolve, reject) => {
        let isSettled = false;
        const unsubscribe = backend.watchRecords(
          { ...query, limit },
          records => {
            if (isSettled) {
              queryClient.setQueryData(queryKey, records);
            } else {
              isSettled = true;
              resolve(records);
            }
          },
          error => {
            stopListener(queryHash);
            if (isSettled) {
              void queryClient.invalidateQueries({ queryKey, exact: true });
            } else {
              reject(error);
            }
          },
        );
        // Firestore retries silently forever. The listener outlives the timeout,
        // so a late result still replaces the error.
        const timeoutId = setTimeout(() => {
          isSettled = true;
          reject(
            new AppError(
              'unavailable',
              `No ${query.collection} result within ${FIRST_RESULT_TIMEOUT_MS} ms`,
            ),
          );
        }, FIRST_RESULT_TIMEOUT_MS);
        unsubscribeByHash.set(queryHash, () => {
          clearTimeout(timeoutId);
          unsubscribe();
        });
      });
    },

    isListening: queryKey => unsubscribeByHash.has(hashKey(queryKey)),

    // One growing listener stays consistent when records move between pages.
    // Doubling keeps the total reads linear in the number of records shown.
    extendLimit(query) {
      const queryKey = getRecordsKey(query);
      const queryHash = hashKey(queryKey);
      const limit =
        extendedLimitByHash.get(queryHash) ?? query.limit ?? Infinity;
      const recordCount =
        queryClient.getQueryData<unknown[]>(queryKey)?.length ?? 0;
      if (recordCount < limit) {
        return false;
      }
      extendedLimitByHash.set(queryHash, recordCount * 2);
      return true;
    },
  };
}
