import { onlineManager, QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../../../core/errors';

const MAX_RETRY_COUNT = 2;

onlineManager.setOnline(navigator.onLine);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // An offline write fails immediately instead of being queued.
    mutations: { networkMode: 'always' },
  },
});
