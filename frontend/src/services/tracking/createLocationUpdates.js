import { createSerialExecutor } from '../core/concurrency.js';
import { logUnexpectedError } from '../core/errors.js';
import { createDerivedStore, createStore } from '../core/store.js';
import { isLocationAvailable } from './createPermissionService.js';

const MAX_FIX_AGE_MS = 2 * 60_000;

/** Makes the native location task and its notification match `trackedShiftId`. No function rejects. */
export function createLocationUpdates({ device, clock, permissions, trackedShiftId, lastFix }) {
  const { location, notifications, appState } = device;
  const status = createStore({ isRunning: false, hasStartFailed: false });
  const isAvailable = createDerivedStore([permissions.store], isLocationAvailable);
  const runSerially = createSerialExecutor();
  let foregroundStartAtMs = null;

  async function startUpdates() {
    // The state at the time of the call decides whether Android starts its foreground service.
    const isInForeground = appState.getState() === 'active';
    try {
      await location.startUpdates();
      foregroundStartAtMs = isInForeground ? clock.getNowMs() : null;
      status.mergeSnapshot({ hasStartFailed: false });
    } catch {
      // The driver sees the location-off banner, and the next heartbeat starts the task again.
      status.mergeSnapshot({ hasStartFailed: true });
    }
  }

  async function applyTrackingCondition(shouldRestart) {
    if (trackedShiftId.getSnapshot() === null) {
      await location.stopUpdates();
    } else if (isAvailable.getSnapshot()) {
      const isHealthy = !status.getSnapshot().hasStartFailed && (await location.hasStartedUpdates());
      if (!isHealthy || shouldRestart()) await startUpdates();
    }
    const isRunning = await location.hasStartedUpdates();
    status.mergeSnapshot({ isRunning });
    await (isRunning ? notifications.showShiftNotification() : notifications.hideShiftNotification());
  }

  function reconcileTracking(shouldRestart = needsForegroundRestart) {
    return runSerially(() => applyTrackingCondition(shouldRestart)).catch(logUnexpectedError);
  }

  /**
   * A registered task may deliver nothing. One that the system restored, or that started in the
   * background, also runs without Android's foreground service.
   */
  function needsForegroundRestart() {
    if (appState.getState() !== 'active') return false;
    if (foregroundStartAtMs === null) return true;
    const lastActivityAtMs = Math.max(foregroundStartAtMs, lastFix.getSnapshot()?.atMs ?? 0);
    return clock.getNowMs() - lastActivityAtMs > MAX_FIX_AGE_MS;
  }

  // Android never subscribes a task that was started while location was unavailable.
  isAvailable.subscribe(() => {
    if (trackedShiftId.getSnapshot() !== null) reconcileTracking(() => true);
  });

  return { status, isAvailable, reconcileTracking };
}
