import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../services';
import { logError } from '../utils/logError';
import { createImageCache, type ImageCache } from './imageCache';
import { createPersistOptions, type PersistOptions } from './persistence';
import { createQueryClient } from './queryClient';
import { createRecordListeners, type RecordListeners } from './recordListeners';

export interface AppCache {
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  recordListeners: RecordListeners;
  imageCache: ImageCache;
  /** Removes every record and image from memory and from disk. */
  clear(): Promise<void>;
}

type CacheServices = Pick<
  AppServices,
  'backend' | 'imageDirectory' | 'keyValueStorage' | 'mediaStore'
>;

export function createAppCache({
  backend,
  imageDirectory,
  keyValueStorage,
  mediaStore,
}: CacheServices): AppCache {
  const queryClient = createQueryClient({
    onUnauthenticated: () => void backend.signOut().catch(logError),
  });
  const persistOptions = createPersistOptions(keyValueStorage);
  const imageCache = createImageCache(imageDirectory, mediaStore);

  return {
    queryClient,
    persistOptions,
    imageCache,
    recordListeners: createRecordListeners(backend, queryClient),
    async clear() {
      queryClient.clear();
      await Promise.all([
        persistOptions.persister.removeClient(),
        imageCache.clear(),
      ]);
    },
  };
}
