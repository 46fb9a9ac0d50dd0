import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { APPLICATION_ID } from '../../../../core/storeListing';
import type { StoreVerifier } from '../storeVerifiers';
import { createAppleVerifier } from './createAppleVerifier';
import type { AppStoreClients } from './fetchAppleSubscription';
import { APPLE_ROOT_CERTIFICATE } from './rootCertificate';

const ENABLE_REVOCATION_CHECKS = true;

export interface AppStoreConfig {
  /** The app's numeric Apple ID in App Store Connect. */
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** Contents of the In-App Purchase key's .p8 file. */
  privateKey: string;
}

export function connectAppStore(config: AppStoreConfig): StoreVerifier {
  const createClients = (environment: Environment): AppStoreClients => ({
    dataVerifier: new SignedDataVerifier(
      [APPLE_ROOT_CERTIFICATE],
      ENABLE_REVOCATION_CHECKS,
      environment,
      APPLICATION_ID,
      config.appAppleId,
    ),
    apiClient: new AppStoreServerAPIClient(
      config.privateKey,
      config.keyId,
      config.issuerId,
      APPLICATION_ID,
      environment,
    ),
  });
  // App Review buys in the sandbox. The Xcode and LocalTesting environments
  // are excluded because the library skips their signatures.
  return createAppleVerifier([
    createClients(Environment.PRODUCTION),
    createClients(Environment.SANDBOX),
  ]);
}
