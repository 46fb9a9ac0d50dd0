import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type { Network } from '../../../src/services/device';
import { isSimulated, OFFLINE_KEY } from '../simulation';

const subscribe: Network['subscribe'] = listener => {
  const controller = new AbortController();
  const { signal } = controller;
  const notifyListener = (): void =>
    listener(navigator.onLine && !isSimulated(OFFLINE_KEY));
  addEventListener('online', notifyListener, { signal });
  addEventListener('offline', notifyListener, { signal });
  addEventListener(
    'storage',
    event => event.key === OFFLINE_KEY && notifyListener(),
    { signal },
  );
  notifyListener();
  return () => controller.abort();
};

/** The frame's offline switch also disconnects Firestore, as airplane mode would. */
export function createNetwork(firestore: Firestore): Network {
  let isDisconnected = false;
  subscribe(() => {
    if (isDisconnected !== isSimulated(OFFLINE_KEY)) {
      isDisconnected = !isDisconnected;
      void (isDisconnected
        ? disableNetwork(firestore)
        : enableNetwork(firestore));
    }
  });
  return { subscribe };
}
