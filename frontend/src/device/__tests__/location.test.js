import * as Location from 'expo-location';

import { getPermissionState, stopUpdates } from '../location.js';
import { LOCATION_TASK_NAME } from '../locationTask.js';

jest.mock('expo-location', () => jest.requireActual('./expoMocks.js').createLocationMock());

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('reports a permission granted with %j as isPrecise %s', async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'granted', ...details });

  expect(await getPermissionState()).toMatchObject({ isPrecise });
});

test('reports the background permission separately from the foreground one', async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });

  expect(await getPermissionState()).toMatchObject({ foreground: 'granted', background: 'denied' });
});

test('reports that location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await getPermissionState()).toMatchObject({ areServicesEnabled: false });
});

test('stops a registered task', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true);

  await stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
});

test('skips the native stop when no task is registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(false);

  await stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
