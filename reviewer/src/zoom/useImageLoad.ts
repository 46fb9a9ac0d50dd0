import { useEffect, useState } from 'react';

export interface ImageLoad {
  url: string | undefined;
  status: 'loading' | 'loaded' | 'failed';
  handleLoad: () => void;
  handleError: () => void;
  retryLoad: () => void;
}

/**
 * A loaded image keeps its URL, so a renewal downloads nothing. A failed image
 * is retried on a renewal and on reconnection.
 */
export function useImageLoad(signedUrl: string | undefined): ImageLoad {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();

  useEffect(() => {
    const clearFailure = (): void => setFailedUrl(undefined);
    window.addEventListener('online', clearFailure);
    return () => window.removeEventListener('online', clearFailure);
  }, []);

  const url = loadedUrl ?? signedUrl;
  const unloadedStatus = url && url === failedUrl ? 'failed' : 'loading';
  return {
    url,
    status: loadedUrl ? 'loaded' : unloadedStatus,
    handleLoad: () => setLoadedUrl(url),
    handleError: () => setFailedUrl(url),
    retryLoad: () => setFailedUrl(undefined),
  };
}
