import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  initializeFirebase,
  type FirebaseClients,
} from '../src/api/firebase/initializeFirebase';
import type { AppConfig } from '../src/services';
import {
  DEV_REGION,
  getFunctionUrl,
  getLoopbackUrl,
  LOOPBACK_HOST,
  type DevEndpoints,
} from './endpoints';

export function connectEmulators(
  { projectId, ports }: DevEndpoints,
  persistence: Persistence,
): FirebaseClients {
  const clients = initializeFirebase(
    { apiKey: projectId, projectId, functionsRegion: DEV_REGION },
    persistence,
  );
  connectAuthEmulator(clients.auth, getLoopbackUrl(ports.auth), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(clients.functions, LOOPBACK_HOST, ports.functions);
  return clients;
}

export function getDevAppConfig(endpoints: DevEndpoints): AppConfig {
  return {
    reviewBaseUrl: getFunctionUrl(endpoints, 'review'),
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  };
}
