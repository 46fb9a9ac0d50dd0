import { resetKeychain } from './support/resetKeychain';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { sessionPersistence } from '../../../src/device/sessionPersistence';

// Jest resolves the SDK's Node build, whereas Metro resolves this one.
jest.mock('firebase/auth', () => {
  const manifestPath = require.resolve('@firebase/auth/package.json');
  const entryPath = jest.requireActual(manifestPath)['react-native'];
  return jest.requireActual(manifestPath.replace('package.json', entryPath));
});

const USER_ID = 'owner-id';
const TOKEN_RESPONSE = {
  idToken: 'id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
};
const ACCOUNT_RESPONSE = { users: [{ localId: USER_ID }] };

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

function deleteApps() {
  return Promise.all(getApps().map(deleteApp));
}

async function restartAuth() {
  await deleteApps();
  const auth = initializeAuth(initializeApp({ apiKey: 'api-key' }), {
    persistence: sessionPersistence,
  });
  await auth.authStateReady();
  return auth;
}

async function signIn() {
  const auth = await restartAuth();
  fetchMock
    .mockResolvedValueOnce(Response.json(TOKEN_RESPONSE))
    .mockResolvedValueOnce(Response.json(ACCOUNT_RESPONSE));
  await signInWithCustomToken(auth, 'custom-token');
  return auth;
}

beforeEach(() => {
  // The SDK leaves its request timeout running after a network failure.
  jest.useFakeTimers();
  resetKeychain();
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
});
afterEach(() => jest.useRealTimers());

test('restores the session after a restart without a connection', async () => {
  await signIn();

  const auth = await restartAuth();

  expect(auth.currentUser?.uid).toBe(USER_ID);
});

test('restores no session after sign-out', async () => {
  const previousAuth = await signIn();
  await previousAuth.signOut();

  const auth = await restartAuth();

  expect(auth.currentUser).toBeNull();
});
