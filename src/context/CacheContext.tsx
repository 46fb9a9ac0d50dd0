import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { createAppCache, type AppCache } from '../cache/appCache';
import { logError } from '../utils/logError';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const CacheContext = createContext<AppCache | null>(null);

export function CacheProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [cache] = useState(() => createAppCache(services));

  useEffect(
    () =>
      services.network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [services.network],
  );

  useEffect(() => {
    // iOS reports `inactive` under every system sheet, which needs no reload.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'inactive') {
        focusManager.setFocused(appState === 'active');
      }
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    function restartConnection(isResumed: boolean): void {
      if (isResumed) {
        services.backend.restartConnection().catch(logError);
      }
    }
    const unsubscribeFromNetwork = onlineManager.subscribe(restartConnection);
    const unsubscribeFromFocus = focusManager.subscribe(restartConnection);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, [services.backend]);

  return (
    <PersistQueryClientProvider
      client={cache.queryClient}
      persistOptions={cache.persistOptions}
    >
      <CacheContext value={cache}>{children}</CacheContext>
    </PersistQueryClientProvider>
  );
}

export function useCache(): AppCache {
  return useRequiredContext(CacheContext, 'CacheContext');
}
