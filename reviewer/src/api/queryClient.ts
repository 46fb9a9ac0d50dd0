import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { getErrorCode, isTransientError } from '../../../core/errors';
import { useReviewStore } from '../review/reviewStore';

const MAX_RETRY_COUNT = 2;

function handleAccessError(error: unknown): void {
  const code = getErrorCode(error);
  if (code === 'link-gone') {
    useReviewStore.setState({ isLinkGone: true });
  }
  if (code === 'reviewer-unknown') {
    useReviewStore.setState(({ reviewer, suggestedName }) => ({
      reviewer: null,
      suggestedName: reviewer?.displayName ?? suggestedName,
      isSessionLost: true,
    }));
  }
}

export function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < MAX_RETRY_COUNT && isTransientError(error);
}

onlineManager.setOnline(navigator.onLine);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleAccessError }),
  mutationCache: new MutationCache({ onError: handleAccessError }),
  defaultOptions: {
    queries: { retry: shouldRetry },
    // An offline write fails immediately instead of being queued.
    mutations: { networkMode: 'always' },
  },
});
