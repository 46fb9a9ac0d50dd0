import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStorage } from '../services/device';
import { keychainStorage } from './keychainStorage';

// The React Native build exports this function, but the package's typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: KeyValueStorage,
  ): Persistence;
}

export const sessionPersistence: Persistence =
  getReactNativePersistence(keychainStorage);
