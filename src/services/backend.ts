import type {
  OperationClient,
  OwnerOperationName,
  SignInOperationName,
} from '../../core/operations';
import type { UserPreferences } from '../../core/records/accounts';
import type {
  OwnerCollectionName,
  OwnerCollections,
} from '../../core/records/collections';
import type { Unsubscribe } from './device';

type FieldOf<Name extends OwnerCollectionName> = keyof OwnerCollections[Name] &
  string;

/** Always restricted to the signed-in owner's records. */
export interface RecordQuery<Name extends OwnerCollectionName> {
  collection: Name;
  filters?: [FieldOf<Name>, '==' | '>' | 'in' | 'array-contains', unknown][];
  orderBy?: [FieldOf<Name>, 'asc' | 'desc'][];
  limit?: number;
}

export interface Backend {
  /**
   * Calls `listener` once the stored session is loaded, then on every change.
   * Loading includes a network request, and the other methods wait for it.
   */
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  callOperation: OperationClient<SignInOperationName | OwnerOperationName>;
  /** Reports only results that the server confirmed, never Firestore's offline ones. */
  watchRecords<Name extends OwnerCollectionName>(
    query: RecordQuery<Name>,
    onRecords: (records: OwnerCollections[Name][]) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Reopens the connection of every `watchRecords` listener without delay. */
  restartConnection(): Promise<void>;
  updatePreferences(preferences: Partial<UserPreferences>): Promise<void>;
}
