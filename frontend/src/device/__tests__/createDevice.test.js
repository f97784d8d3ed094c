import * as NetInfo from '@react-native-community/netinfo';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice.js';
import { createDevice } from '../createDevice.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./expoMocks.js').createNotificationsMock());

function buildInterface(...methodNames) {
  return expect.objectContaining(Object.fromEntries(methodNames.map((name) => [name, expect.any(Function)])));
}

const DEVICE_INTERFACE = {
  platform: expect.stringMatching(/^(android|ios)$/),
  createUuid: expect.any(Function),
  clock: buildInterface('getNowMs'),
  storage: buildInterface('getItem', 'setItem', 'removeItem', 'getAllKeys', 'multiGet', 'multiRemove'),
  secureStore: buildInterface('getItem', 'setItem', 'removeItem'),
  location: buildInterface(
    'getPermissionState',
    'requestForegroundPermission',
    'requestBackgroundPermission',
    'startUpdates',
    'stopUpdates',
    'hasStartedUpdates',
  ),
  notifications: buildInterface(
    'getPermissionStatus',
    'requestPermission',
    'showShiftNotification',
    'hideShiftNotification',
    'showNotification',
    'scheduleNotification',
    'cancelNotification',
    'addOpenListener',
  ),
  pushChannel: buildInterface('register', 'onOffer'),
  network: buildInterface('addListener'),
  appState: buildInterface('getState', 'addListener'),
  haptics: buildInterface('playSuccess', 'playWarning'),
  linking: buildInterface('openUrl', 'openSettings'),
  files: buildInterface('saveFile', 'hasFile', 'getFormDataPart', 'deleteFile'),
};

test.each([
  ['real', createDevice],
  ['fake', createFakeDevice],
])('the %s device implements the interface that the services use', (_, createImplementation) => {
  expect(createImplementation()).toMatchObject(DEVICE_INTERFACE);
});

test("turns off NetInfo's polling of a third-party URL", () => {
  createDevice();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
