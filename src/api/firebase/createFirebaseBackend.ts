import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  where,
  type Firestore,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { AppError } from '../../../core/errors';
import type { OperationResult } from '../../../core/operations';
import { signInSchemas } from '../../../core/operations/signIn';
import type {
  OwnerCollectionName,
  OwnerCollections,
} from '../../../core/records/collections';
import type { Backend, RecordQuery } from '../../services/backend';
import { convertFirebaseError, throwAppError } from './convertFirebaseError';
import type { FirebaseClients } from './initializeFirebase';

function buildQuery<Name extends OwnerCollectionName>(
  firestore: Firestore,
  ownerId: string,
  recordQuery: RecordQuery<Name>,
): Query<OwnerCollections[Name]> {
  return query(
    collection(firestore, recordQuery.collection),
    where('ownerId', '==', ownerId),
    ...(recordQuery.filters ?? []).map(filter => where(...filter)),
    ...(recordQuery.orderBy ?? []).map(order => orderBy(...order)),
    ...(recordQuery.limit ? [limit(recordQuery.limit)] : []),
  ) as Query<OwnerCollections[Name]>;
}

export function createFirebaseBackend({
  auth,
  firestore,
  functions,
}: FirebaseClients): Backend {
  function requireUserId(): string {
    if (!auth.currentUser) {
      throw new AppError('unauthenticated', 'auth.currentUser is null');
    }
    return auth.currentUser.uid;
  }

  return {
    watchUserId(listener) {
      return onAuthStateChanged(auth, user => listener(user?.uid ?? null));
    },

    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwAppError);
    },

    signOut() {
      return signOut(auth);
    },

    async callOperation(name, input) {
      await auth.authStateReady();
      // When a token refresh fails, the SDK sends the call without a token. The
      // server would answer `unauthenticated`, and the app would sign out.
      await auth.currentUser?.getIdToken().catch(throwAppError);
      const callFunction = httpsCallable<unknown, OperationResult<typeof name>>(
        functions,
        name in signInSchemas ? 'signIn' : 'owner',
      );
      const response = await callFunction({ name, input }).catch(throwAppError);
      return response.data;
    },

    watchRecords(recordQuery, onRecords, onError) {
      let isStopped = false;
      let unsubscribe: Unsubscribe | undefined;

      function startListener(): void {
        if (isStopped) {
          return;
        }
        unsubscribe = onSnapshot(
          buildQuery(firestore, requireUserId(), recordQuery),
          { includeMetadataChanges: true },
          snapshot => {
            if (!snapshot.metadata.fromCache) {
              onRecords(snapshot.docs.map(document => document.data()));
            }
          },
          error => onError(convertFirebaseError(error)),
        );
      }

      auth.authStateReady().then(startListener).catch(onError);
      return () => {
        isStopped = true;
        unsubscribe?.();
      };
    },

    // Firestore detects a restored network only in browsers. On a phone it would
    // wait out its retry backoff, which grows to about a minute.
    async restartConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },

    async updatePreferences(preferences) {
      await auth.authStateReady();
      const reference = doc(firestore, 'users', requireUserId());
      // Offline, a plain write is queued indefinitely; a transaction fails.
      await runTransaction(firestore, transaction =>
        Promise.resolve(transaction.update(reference, preferences)),
      ).catch(throwAppError);
    },
  };
}
