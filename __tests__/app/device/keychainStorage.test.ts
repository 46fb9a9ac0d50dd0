import { nativeKeychain } from './support/nativeModules';
import { resetKeychain } from './support/resetKeychain';
import { keychainStorage } from '../../../src/device/keychainStorage';

const SESSION_KEY = 'firebase:authUser:api-key:[DEFAULT]';

beforeEach(resetKeychain);

test('keeps the session when Firebase Auth removes its probe key', async () => {
  await keychainStorage.setItem(SESSION_KEY, 'session');

  await keychainStorage.setItem('__sak', '1');
  await keychainStorage.removeItem('__sak');

  expect(await keychainStorage.getItem(SESSION_KEY)).toBe('session');
});

test('returns null for a removed entry', async () => {
  await keychainStorage.setItem(SESSION_KEY, 'session');

  await keychainStorage.removeItem(SESSION_KEY);

  expect(await keychainStorage.getItem(SESSION_KEY)).toBeNull();
});

test('returns null for an entry that cannot be decrypted', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('Decryption failed'),
  );

  expect(await keychainStorage.getItem(SESSION_KEY)).toBeNull();
});
