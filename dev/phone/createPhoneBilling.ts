import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DevSettings } from 'react-native';
import type { Billing } from '../../src/services/billing';
import {
  createLocalBilling,
  LOCAL_OUTCOME_KEY,
  LOCAL_PURCHASE_OUTCOMES,
} from '../billing/localBilling';

/** The local store, with one Dev Menu item for each purchase outcome. */
export function createPhoneBilling(): Billing {
  const storage = createAsyncStorage('local-store');
  for (const outcome of LOCAL_PURCHASE_OUTCOMES) {
    DevSettings.addMenuItem(`Store outcome: ${outcome}`, () =>
      storage.setItem(LOCAL_OUTCOME_KEY, outcome),
    );
  }
  return createLocalBilling(storage);
}
