import { useIsRestoring, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { User } from '../../../core/records/accounts';
import { useCache } from '../../context/CacheContext';
import { useServices } from '../../context/ServicesContext';

/** Sign-out clears the cache, so it holds no user but the session's own. */
function findCachedUserId(queryClient: QueryClient): string | undefined {
  return queryClient
    .getQueriesData<User[]>({ queryKey: ['records', 'users'] })
    .flatMap(([, users]) => users ?? [])
    .at(0)?.id;
}

/**
 * Null when signed out, and undefined while unknown. Loading the session takes
 * up to 60 s on a stalled network, so the cached user's id applies until then.
 */
export function useUserId(): string | null | undefined {
  const { backend } = useServices();
  const { queryClient } = useCache();
  const isRestoringCache = useIsRestoring();
  const [sessionUserId, setSessionUserId] = useState<string | null>();

  useEffect(() => backend.watchUserId(setSessionUserId), [backend]);

  if (isRestoringCache) {
    return undefined;
  }
  return sessionUserId === undefined
    ? findCachedUserId(queryClient)
    : sessionUserId;
}
