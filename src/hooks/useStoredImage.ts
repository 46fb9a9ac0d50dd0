import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MINUTE_MS } from '../../core/limits';
import { useCache } from '../context/CacheContext';

/** The system may purge a cached file, so its URI is checked again after this time. */
const URI_STALE_TIME_MS = MINUTE_MS;

/** `data` is a URI for `Image`. Pass `signedUrl` to skip the signing request. */
export function useStoredImage(
  imageKey: string | null | undefined,
  signedUrl?: string,
): UseQueryResult<string> {
  const { imageCache } = useCache();
  return useQuery({
    queryKey: ['image', imageKey],
    queryFn: imageKey
      ? () => imageCache.resolveUri(imageKey, signedUrl)
      : skipToken,
    networkMode: 'offlineFirst',
    staleTime: URI_STALE_TIME_MS,
    refetchOnReconnect: 'always',
  });
}
