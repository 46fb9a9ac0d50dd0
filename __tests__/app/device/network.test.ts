import { nativeNetInfo } from './support/nativeModules';
import { createNetwork } from '../../../src/device/network';

const REACHABILITY_URL = 'https://backend.example.com/';
const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset().mockResolvedValue({ status: 404 });
});
afterEach(() => jest.useRealTimers());

async function collectOnlineStates(isConnected: boolean) {
  const states: boolean[] = [];
  nativeNetInfo.getCurrentState.mockResolvedValue({
    type: isConnected ? 'wifi' : 'none',
    isConnected,
  });
  createNetwork(REACHABILITY_URL).subscribe(isOnline => states.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  // The library repeats unchanged states.
  return states.filter((state, index) => state !== states[index - 1]);
}

test('is online when reachabilityUrl answers with any status', async () => {
  const states = await collectOnlineStates(true);

  expect(states).toEqual([true]);
  expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(
    new Set([REACHABILITY_URL]),
  );
});

test('is online while reachability is unknown', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));

  expect(await collectOnlineStates(true)).toEqual([true]);
});

test('is offline on a network that cannot reach reachabilityUrl', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  expect((await collectOnlineStates(true)).at(-1)).toBe(false);
});

test('is offline in airplane mode', async () => {
  expect(await collectOnlineStates(false)).toEqual([false]);
});
