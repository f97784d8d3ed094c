import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { startUpdates } from '../location.js';

jest.mock('expo-location', () => jest.requireActual('./expoMocks.js').createLocationMock());

const getStartOptions = () => Location.startLocationUpdatesAsync.mock.lastCall[1];

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('requests samples by time alone, so that a parked vehicle reports', async () => {
  await startUpdates();

  expect(getStartOptions()).toMatchObject({ timeInterval: 2000, distanceInterval: 0 });
});

test('runs a foreground service whose notification outlives the screen', async () => {
  await startUpdates();

  expect(getStartOptions().foregroundService).toMatchObject({
    notificationBody: 'On shift – location is being shared with dispatch',
    killServiceOnDestroy: false,
  });
});

test('leaves a running task alone in the background, where a restart would throw', async () => {
  AppState.currentState = 'background';
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await startUpdates();

  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('starts a stopped task without the service in the background', async () => {
  AppState.currentState = 'background';
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await startUpdates();

  expect(getStartOptions()).not.toHaveProperty('foregroundService');
});
