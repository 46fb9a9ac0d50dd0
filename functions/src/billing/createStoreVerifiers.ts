import type { AppStoreConfig } from './apple/connectAppStore';
import type { GooglePlayConfig } from './google/connectGooglePlay';
import type { StoreVerifier, StoreVerifiers } from './storeVerifiers';

export interface StoreConfig {
  appStore: AppStoreConfig;
  googlePlay: GooglePlayConfig;
}

function createLazyVerifier(
  loadVerifier: () => Promise<StoreVerifier>,
): StoreVerifier {
  let verifier: Promise<StoreVerifier> | undefined;
  const getVerifier = (): Promise<StoreVerifier> =>
    (verifier ??= loadVerifier());
  return {
    verifyReceipt: async receipt =>
      (await getVerifier()).verifyReceipt(receipt),
    verifyNotice: async notice => (await getVerifier()).verifyNotice(notice),
  };
}

/** The stores' libraries load on first use, which keeps them out of every cold start. */
export function createStoreVerifiers(config: StoreConfig): StoreVerifiers {
  return {
    ios: createLazyVerifier(async () => {
      const { connectAppStore } = await import('./apple/connectAppStore');
      return connectAppStore(config.appStore);
    }),
    android: createLazyVerifier(async () => {
      const { connectGooglePlay } = await import('./google/connectGooglePlay');
      return connectGooglePlay(config.googlePlay);
    }),
  };
}
