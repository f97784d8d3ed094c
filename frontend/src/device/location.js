import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { SHIFT_NOTIFICATION_TEXT } from '../constants/notifications.js';
import { getState as getAppState } from './appState.js';
import { LOCATION_TASK_NAME } from './locationTask.js';

const SERVICE_NOTIFICATION_MAX_DELAY_MS = 15_000;

// Neither platform can sample by "time or distance", so both report often and the services filter.
const UPDATE_OPTIONS = Platform.select({
  android: {
    accuracy: Location.Accuracy.High,
    timeInterval: 2_000,
    // Android requires both intervals to pass, so any distance would silence a parked vehicle.
    distanceInterval: 0,
    deferredUpdatesInterval: 10_000,
    foregroundService: {
      notificationTitle: 'Curbline',
      notificationBody: SHIFT_NOTIFICATION_TEXT,
      // With true, swiping the app away removes the notification while tracking continues.
      killServiceOnDestroy: false,
    },
  },
  ios: {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  },
});

let lastStartAtMs = -Infinity;

export async function getPermissionState() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    // An approximate permission also has the status 'granted'.
    isPrecise: foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full',
    areServicesEnabled,
  };
}

export async function requestForegroundPermission() {
  await Location.requestForegroundPermissionsAsync();
}

export async function requestBackgroundPermission() {
  await Location.requestBackgroundPermissionsAsync();
}

/**
 * Android cannot start or restart a foreground service in the background. There a running task is left
 * alone, and a stopped one starts without the service, so call this again once the app is in front.
 */
export async function startUpdates() {
  const { foregroundService, ...optionsWithoutService } = UPDATE_OPTIONS;

  if (!foregroundService || getAppState() === 'active') {
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, UPDATE_OPTIONS);
    lastStartAtMs = Date.now();
  } else if (!(await hasStartedUpdates())) {
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, optionsWithoutService);
  }
}

export async function stopUpdates() {
  // The native call rejects when the task is not registered.
  if (await hasStartedUpdates()) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

/** Resolves to whether the task is registered, which does not prove that it delivers. */
export function hasStartedUpdates() {
  return Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
}

/** Android holds back the notification of a newly started foreground service for about 10 s. */
export function isServiceNotificationPending() {
  return Platform.OS === 'android' && Date.now() - lastStartAtMs < SERVICE_NOTIFICATION_MAX_DELAY_MS;
}
