import { queryOptions, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../../core/limits';
import { callOperation } from '../api/callOperation';
import { useUserActivity } from '../browser/userActivity';
import { applyChanges, useReviewStore } from './reviewStore';

const ACTIVE_INTERVAL_MS = 2 * SECOND_MS;
const IDLE_INTERVAL_MS = 15 * SECOND_MS;

async function pollChanges(): Promise<null> {
  const { cursor } = useReviewStore.getState();
  const changes = await callOperation('pollReviewChanges', { cursor });
  if (changes === 'stale-cursor') {
    useReviewStore.setState(await callOperation('getReviewSnapshot', {}));
  } else if (changes) {
    applyChanges(changes);
  }
  return null;
}

const pollQuery = queryOptions({
  queryKey: ['poll'],
  queryFn: pollChanges,
  // The embedded snapshot is current at load.
  initialData: null,
  refetchOnMount: false,
});

/** React Query pauses the interval while the page is hidden or offline, and polls on return. */
export function useReviewPolling(): void {
  const isIdle = useUserActivity(activity => activity.isIdle);
  const isLinkGone = useReviewStore(review => review.isLinkGone);
  useQuery({
    ...pollQuery,
    enabled: !isLinkGone,
    refetchInterval: isIdle ? IDLE_INTERVAL_MS : ACTIVE_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

export function useHasPollingFailed(): boolean {
  return useQuery({ ...pollQuery, enabled: false }).isError;
}
