import { useEffect } from 'react';
import { getPagesToPreload } from '../../../core/geometry/preloading';
import type { Page } from '../../../core/records/proofs';
import { useCache } from '../../context/CacheContext';
import { logError } from '../../utils/logError';
import { useIsOnline } from '../useIsOnline';
import { useStoredImage } from '../useStoredImage';

/** Downloads the neighboring pages once the current one has loaded. */
export function usePagePreloading(
  pages: readonly Page[],
  pageIndex: number,
): void {
  const { imageCache } = useCache();
  const isOnline = useIsOnline();
  const { isSuccess: isPageLoaded } = useStoredImage(pages[pageIndex].imageKey);

  useEffect(() => {
    if (isOnline && isPageLoaded) {
      for (const page of getPagesToPreload(pages, pageIndex)) {
        imageCache.resolveUri(page.imageKey).catch(logError);
      }
    }
  }, [imageCache, isOnline, isPageLoaded, pages, pageIndex]);
}
