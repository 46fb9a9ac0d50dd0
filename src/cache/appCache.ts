import type { QueryClient } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import type { AppServices } from '../services';
import { logError } from '../utils/logError';
import { removeQueriesOfFile } from './cachedFiles';
import { createDraftStore, type DraftStore } from './draftStore';
import { createImageCache, type ImageCache } from './imageCache';
import { createPersistOptions, type PersistOptions } from './persistence';
import { createQueryClient } from './queryClient';
import { createRecordListeners, type RecordListeners } from './recordListeners';

export interface AppCache {
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  recordListeners: RecordListeners;
  imageCache: ImageCache;
  draftStore: DraftStore;
  removeFile(fileId: string): Promise<void>;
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
  const draftStore = createDraftStore(keyValueStorage);

  return {
    queryClient,
    persistOptions,
    imageCache,
    draftStore,
    recordListeners: createRecordListeners(backend, queryClient),
    async removeFile(fileId) {
      await imageCache.deleteImagesOfFile(fileId);
      removeQueriesOfFile(queryClient, fileId);
      draftStore.setState(({ draftsByFileId }) => ({
        draftsByFileId: omit(draftsByFileId, [fileId]),
      }));
    },
    async clear() {
      queryClient.clear();
      draftStore.setState(draftStore.getInitialState());
      await Promise.all([
        persistOptions.persister.removeClient(),
        imageCache.clear(),
      ]);
    },
  };
}
