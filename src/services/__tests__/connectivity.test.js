import { DeviceEventEmitter } from 'react-native';
import { createConnectivity } from '../connectivity';

// NetInfo's own JavaScript runs, on a stand-in for its native module.
jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => ({
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  }),
);

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

async function subscribeToConnectivity() {
  const reportedValues = [];
  createConnectivity('https://api.example.com').subscribe(isOnline =>
    reportedValues.push(isOnline),
  );
  await jest.advanceTimersByTimeAsync(0);
  return reportedValues;
}

async function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 204 }));
});

test("probes the API's health route and no other host", async () => {
  await subscribeToConnectivity();

  const requests = fetch.mock.calls.map(
    ([url, { method }]) => `${method} ${url}`,
  );
  expect(new Set(requests)).toEqual(
    new Set(['GET https://api.example.com/healthz']),
  );
});

test('does not report offline while the first probe is in progress', async () => {
  fetch.mockReturnValue(new Promise(() => {}));

  expect(await subscribeToConnectivity()).toEqual([]);
});

test('reports offline behind a captive portal', async () => {
  fetch.mockResolvedValue({ status: 200 });

  expect(await subscribeToConnectivity()).toEqual([false]);
});

test('comes back online when the first probe after a gap fails', async () => {
  const reportedValues = await subscribeToConnectivity();
  await emitNetworkState(NO_NETWORK);
  fetch.mockRejectedValueOnce(new Error('Network request failed'));

  await emitNetworkState(WIFI);
  await jest.advanceTimersByTimeAsync(5000);

  expect(reportedValues).toEqual([true, false, true]);
});

test('ends up online on a network that Android could not validate', async () => {
  const reportedValues = await subscribeToConnectivity();

  await emitNetworkState({ ...WIFI, isInternetReachable: false });

  expect(reportedValues.at(-1)).toBe(true);
});
