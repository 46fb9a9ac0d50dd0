import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  functionsRegion: string;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function initializeFirebase(
  { apiKey, projectId, functionsRegion }: FirebaseConfig,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp({ apiKey, projectId });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
