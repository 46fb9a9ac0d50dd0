import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { MEGABYTE } from '../../core/limits';
import type { KeyValueStorage } from '../services/device';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;
type StoredQuery = DehydratedState['queries'][number];

export const RECORD_CACHE_STORAGE_KEY = 'inkpass.records';

/** Increment when a record or a query key changes shape; older caches are then discarded. */
const CACHE_FORMAT_VERSION = '1';

/** Android cannot read back an AsyncStorage entry above 2 MB. */
export const MAX_RECORD_CACHE_BYTES = 1.75 * MEGABYTE;

/** Spread into `useQuery` options to make a JSON result available offline. */
export const OFFLINE_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

// Hermes implements TextEncoder, but React Native's typings omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

// React Query replaces a query's state object on every change.
const sizeByState = new WeakMap<StoredQuery['state'], number>();

function measureBytes(query: StoredQuery): number {
  const sizeBytes =
    sizeByState.get(query.state) ??
    new TextEncoder().encode(JSON.stringify(query)).length;
  sizeByState.set(query.state, sizeBytes);
  return sizeBytes;
}

/** No screen can be reached offline without the user and the Files list. */
function isRequiredAtLaunch({ queryKey }: StoredQuery): boolean {
  return queryKey.includes('users') || queryKey.includes('files');
}

function compareByPriority(a: StoredQuery, b: StoredQuery): number {
  return (
    Number(isRequiredAtLaunch(b)) - Number(isRequiredAtLaunch(a)) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}

function serializeWithinLimit(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_RECORD_CACHE_BYTES;
  for (const query of [...client.clientState.queries].sort(compareByPriority)) {
    const sizeBytes = measureBytes(query);
    if (sizeBytes <= remainingBytes) {
      remainingBytes -= sizeBytes;
      // The last good data outlives a failed reload; the error does not.
      queries.push({
        ...query,
        state: { ...query.state, status: 'success', error: null },
      });
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(storage: KeyValueStorage): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: RECORD_CACHE_STORAGE_KEY,
      serialize: serializeWithinLimit,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: OFFLINE_QUERY_OPTIONS } },
  };
}
