import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetInfoNetwork } from './netInfoNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const SERVER_URL = 'https://knotyard.example';

test('probes the app’s own server for reachability', () => {
  createNetInfoNetwork(SERVER_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    `${SERVER_URL}/api/v1/health`,
  );
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('maps the state %j to isOnline %j', (state, expected) => {
  const onChange = jest.fn();
  createNetInfoNetwork(SERVER_URL).watch(onChange);

  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  handleState(state);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('refreshes the state when the app returns from the background', () => {
  createNetInfoNetwork(SERVER_URL).watch(jest.fn());
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('background');
  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
