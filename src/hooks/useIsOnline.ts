import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../services/device';

function subscribeToNetwork(listener: () => void): Unsubscribe {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () =>
    onlineManager.isOnline(),
  );
}
