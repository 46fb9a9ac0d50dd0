import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorCode, isTransientError } from '../../core/errors';

const MAX_RETRY_COUNT = 2;

interface QueryClientOptions {
  onUnauthenticated: () => void;
}

export function createQueryClient({
  onUnauthenticated,
}: QueryClientOptions): QueryClient {
  function handleError(error: Error): void {
    if (getErrorCode(error) === 'unauthenticated') {
      onUnauthenticated();
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // The default mode would queue an offline write and send it on reconnect.
      mutations: { networkMode: 'always' },
    },
  });
}
