import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { LOCATION_TASK_NAME } from '../locationTask.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'http://localhost' } } }));
jest.mock('expo-location', () => jest.requireActual('./expoMocks.js').createLocationMock());
jest.mock('expo-notifications', () => jest.requireActual('./expoMocks.js').createNotificationsMock());
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../../App.js', () => 'App');

function deliverLocation() {
  const [, executeTask] = defineTask.mock.lastCall;
  const coords = { latitude: 43.07, longitude: -89.38, accuracy: 5, speed: 0, heading: 0 };
  return executeTask({ data: { locations: [{ timestamp: Date.now(), coords }] }, error: null });
}

beforeAll(() => {
  jest.useFakeTimers();
  jest.requireActual('../../../index.js');
});

test('the entry file defines the location task without mounting a screen', () => {
  expect(defineTask).toHaveBeenCalledWith(LOCATION_TASK_NAME, expect.any(Function));
});

test('a task that the system restored without a shift is stopped', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await deliverLocation();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
});
