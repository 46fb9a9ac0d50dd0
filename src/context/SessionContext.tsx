import {
  createContext,
  use,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { getUserQuery } from '../api/account';
import LaunchState from '../components/LaunchState';
import type { User } from '../../core/records/accounts';
import { useUserId } from '../hooks/session/useUserId';
import { useRecord } from '../hooks/useRecords';
import { logError } from '../utils/logError';
import { useCache } from './CacheContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<User | null>(null);

/** Renders `children` once the session is known to be absent or its user is loaded. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const { backend } = useServices();
  const cache = useCache();
  const userId = useUserId();
  const userQuery = useRecord(userId ? getUserQuery(userId) : null);
  const isSignedOut = userId === null;
  const isAccountDeleted = userQuery.data === null;

  useEffect(() => {
    if (isSignedOut) {
      cache.clear().catch(logError);
    }
  }, [cache, isSignedOut]);

  useEffect(() => {
    if (isAccountDeleted) {
      backend.signOut().catch(logError);
    }
  }, [backend, isAccountDeleted]);

  if (!isSignedOut && !userQuery.data) {
    return <LaunchState userQuery={userQuery} />;
  }
  return (
    <SessionContext key={userId} value={userQuery.data ?? null}>
      {children}
    </SessionContext>
  );
}

export function useIsSignedIn(): boolean {
  return use(SessionContext) !== null;
}

/** The signed-in owner's live record. Available on every screen except Sign in. */
export function useUser(): User {
  return useRequiredContext(SessionContext, 'SessionContext');
}
