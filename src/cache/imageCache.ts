import { onlineManager } from '@tanstack/react-query';
import { AppError } from '../../core/errors';
import { MEGABYTE } from '../../core/limits';
import type { CachedFile, ImageDirectory } from '../services/device';
import type { MediaStore } from '../services/mediaStore';
import { logError } from '../utils/logError';

export const MAX_IMAGE_CACHE_BYTES = 300 * MEGABYTE;

/** Eviction frees this much extra, so the directory is not listed after every download. */
const EVICTION_HEADROOM_BYTES = 20 * MEGABYTE;

export interface ImageCache {
  /** Returns the cached file's URI, downloading the object first if necessary. */
  resolveUri(imageKey: string, signedUrl?: string): Promise<string>;
  deleteImagesOfFile(fileId: string): Promise<void>;
  clear(): Promise<void>;
}

export function createImageCache(
  directory: ImageDirectory,
  mediaStore: Pick<MediaStore, 'getPageUrl'>,
): ImageCache {
  const requestsByKey = new Map<string, Promise<string>>();
  let headroomBytes = 0;

  async function evictOldestFiles(): Promise<void> {
    const files = await directory.listFiles();
    let totalBytes = 0;
    for (const file of files.sort((a, b) => b.modifiedAt - a.modifiedAt)) {
      totalBytes += file.sizeBytes;
      if (totalBytes > MAX_IMAGE_CACHE_BYTES - EVICTION_HEADROOM_BYTES) {
        await directory.deleteFile(file.name);
      }
    }
  }

  async function downloadImage(name: string, url: string): Promise<string> {
    const file = await directory.downloadFile(name, url);
    headroomBytes -= file.sizeBytes;
    if (headroomBytes < 0) {
      headroomBytes = EVICTION_HEADROOM_BYTES;
      evictOldestFiles().catch(logError);
    }
    return file.uri;
  }

  async function findOrDownloadImage(
    imageKey: string,
    signedUrl?: string,
  ): Promise<string> {
    const name = imageKey.replaceAll('/', '_');
    const cachedFile = await directory.findFile(name);
    if (cachedFile) {
      return cachedFile.uri;
    }
    if (!onlineManager.isOnline()) {
      throw new AppError('offline', `Image ${imageKey} is not cached`);
    }
    const url = signedUrl ?? (await mediaStore.getPageUrl(imageKey));
    try {
      return await downloadImage(name, url);
    } catch (error) {
      // With a full disk, the image can still be displayed from the network.
      logError(error);
      return url;
    }
  }

  async function deleteFiles(
    predicate: (file: CachedFile) => boolean,
  ): Promise<void> {
    // A download that finished afterwards would leave its file behind.
    await Promise.allSettled([...requestsByKey.values()]);
    const files = (await directory.listFiles()).filter(predicate);
    await Promise.all(files.map(file => directory.deleteFile(file.name)));
  }

  return {
    resolveUri(imageKey, signedUrl) {
      const request =
        requestsByKey.get(imageKey) ??
        findOrDownloadImage(imageKey, signedUrl).finally(() =>
          requestsByKey.delete(imageKey),
        );
      requestsByKey.set(imageKey, request);
      return request;
    },
    deleteImagesOfFile: fileId =>
      deleteFiles(file => file.name.includes(`_${fileId}_`)),
    clear: () => deleteFiles(() => true),
  };
}
