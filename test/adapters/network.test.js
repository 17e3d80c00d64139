import NetInfo from '@react-native-community/netinfo';

import { network } from '../../src/adapters/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns the reachability check off', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);

  // With the check off, NetInfo always reports the internet as unreachable on iOS.
  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenCalledWith(isOnline);
});
