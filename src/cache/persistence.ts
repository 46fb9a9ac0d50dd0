import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../services/device';
import { serializeCache } from './serializeCache';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

export const RECORD_CACHE_STORAGE_KEY = 'inkpass.records';

/** Increment when a record or a query key changes shape; older caches are then discarded. */
const CACHE_FORMAT_VERSION = '1';

/** Spread into `useQuery` options to make a JSON result available offline. */
export const OFFLINE_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

/** React Query saves on every cache event, including each image and tile that loads. */
function skipUnchangedWrites(persister: Persister): Persister {
  let savedRevision = '';
  return {
    ...persister,
    persistClient(client) {
      const revision = client.clientState.queries
        .map(({ state }) => `${state.dataUpdatedAt}:${state.dataUpdateCount}`)
        .join();
      if (revision !== savedRevision) {
        savedRevision = revision;
        return persister.persistClient(client);
      }
    },
  };
}

export function createPersistOptions(storage: KeyValueStorage): PersistOptions {
  const persister = createAsyncStoragePersister({
    storage,
    key: RECORD_CACHE_STORAGE_KEY,
    serialize: serializeCache,
  });
  return {
    persister: skipUnchangedWrites(persister),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: OFFLINE_QUERY_OPTIONS } },
  };
}
