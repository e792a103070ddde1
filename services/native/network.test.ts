import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function subscribeToNetwork() {
  jest.clearAllMocks();
  const appState = { isForeground: () => true, onChange: jest.fn(() => jest.fn()) };
  const listener = jest.fn();
  createNetworkService('https://api.example.com', appState).onChange(listener);
  return {
    listener,
    emitNetworkState: NetInfo.addEventListener.mock.lastCall[0],
    emitForeground: appState.onChange.mock.lastCall[0],
  };
}

test("the reachability probe requests the backend's health route", () => {
  subscribeToNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example.com/health');
});

test.each([
  ['no network', false, { isConnected: false, isInternetReachable: false }],
  ['a network with an unreachable backend', true, { isConnected: true, isInternetReachable: false }],
  ['an unknown state', true, { isConnected: null, isInternetReachable: null }],
])('%s is reported as isConnected %s', (_description, expectedIsConnected, state) => {
  const { listener, emitNetworkState } = subscribeToNetwork();

  emitNetworkState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});

test('returning to the foreground refreshes the state', () => {
  const { emitForeground } = subscribeToNetwork();

  emitForeground(false);
  emitForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
