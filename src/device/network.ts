import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/device';

/** Online means that `reachabilityUrl` answers, which also detects captive portals. */
export function createNetwork(reachabilityUrl: string): Network {
  NetInfo.configure({
    reachabilityUrl,
    // Any HTTP status proves that the host is reachable.
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null until the first check completes.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
