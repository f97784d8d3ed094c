import { defineTask } from 'expo-task-manager';

// Phones store this name with the registration. A release that changes it cannot stop a running task.
export const LOCATION_TASK_NAME = 'curbline-shift-location';

function convertToSample({ timestamp, coords }) {
  return {
    timestampMs: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    headingDeg: coords.heading,
  };
}

/**
 * Passes each native delivery to `handleSamples`. Call it at module scope in the entry file: Android
 * can start the app for a delivery without mounting a screen.
 */
export function defineLocationTask(handleSamples) {
  defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
    // iOS reports a revoked permission as an error. The empty delivery lets the heartbeat tell dispatch.
    const locations = error ? [] : data.locations;
    await handleSamples(locations.map(convertToSample));
  });
}
