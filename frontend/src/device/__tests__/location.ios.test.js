import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { startUpdates } from '../location.js';
import { LOCATION_TASK_NAME } from '../locationTask.js';

jest.mock('expo-location', () => jest.requireActual('./expoMocks.js').createLocationMock());

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('requests automotive updates with no distance filter and no automatic pause', async () => {
  await startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME, {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

test('starts updates in the background too', async () => {
  AppState.currentState = 'background';

  await startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});
