import { nativeKeychain } from './nativeModules';

export function resetKeychain() {
  const entries = new Map<string, object>();
  nativeKeychain.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) =>
      entries.set(service, { username, password }),
  );
  nativeKeychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  nativeKeychain.resetGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.delete(service),
  );
}
