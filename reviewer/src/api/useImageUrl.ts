import { skipToken, useQuery } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { isTransientError } from '../../../core/errors';
import { MAX_KEYS_PER_SIGNING_REQUEST, MINUTE_MS } from '../../../core/limits';
import { bootstrap } from './bootstrap';
import { callOperation } from './callOperation';

/** A signed URL is valid for at least 10 minutes. */
const RENEWAL_INTERVAL_MS = 9 * MINUTE_MS;

export const signedUrlQueryOptions = {
  staleTime: RENEWAL_INTERVAL_MS,
  gcTime: RENEWAL_INTERVAL_MS,
  refetchInterval: RENEWAL_INTERVAL_MS,
};

const pageLoadTime = Date.now();
const embeddedUrls = new Map(
  bootstrap.signedImages.map(({ key, url }) => [key, url]),
);

const urlLoader = new DataLoader<string, string>(
  async keys => {
    const images = await callOperation('signImageUrls', { keys: [...keys] });
    return images.map(image => image.url);
  },
  { cache: false, maxBatchSize: MAX_KEYS_PER_SIGNING_REQUEST },
);

/** A signed URL for an image key, renewed before it expires. Undefined while loading. */
export function useImageUrl(key: string | null): string | undefined {
  const { data, isFetching, isFetchedAfterMount } = useQuery({
    ...signedUrlQueryOptions,
    queryKey: ['imageUrl', key],
    queryFn: key === null ? skipToken : () => urlLoader.load(key),
    initialData: key === null ? undefined : embeddedUrls.get(key),
    initialDataUpdatedAt: pageLoadTime,
    retry: (_failureCount, error) => isTransientError(error),
  });
  // A cached URL that was stale at mount may have expired.
  return isFetching && !isFetchedAfterMount ? undefined : data;
}
