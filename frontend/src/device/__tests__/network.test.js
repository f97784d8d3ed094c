import * as NetInfo from '@react-native-community/netinfo';

import { addListener } from '../network.js';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
])('reports the state %j as isConnected %s', (state, isConnected) => {
  const listener = jest.fn();
  addListener(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(isConnected);
});
