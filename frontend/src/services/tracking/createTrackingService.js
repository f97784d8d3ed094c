import { createSerialExecutor } from '../core/concurrency.js';
import { logUnexpectedError } from '../core/errors.js';
import { createDerivedStore, createStore } from '../core/store.js';
import { createPersistedStore } from '../storage/createPersistedStore.js';
import { STORAGE_KEYS } from '../storage/storageKeys.js';
import { createLocationUpdates } from './createLocationUpdates.js';

function buildLastPosition(shiftId, position, lastFix) {
  if (position === null || position.shiftId !== shiftId) return null;
  const { lat, lng, headingDeg, accuracyM, atMs } = position;
  return {
    lat,
    lng,
    headingDeg,
    accuracyM,
    atMs,
    lastFixAtMs: lastFix?.shiftId === shiftId ? lastFix.atMs : null,
  };
}

/**
 * Location is recorded only while the open shift equals the stored `trackingShiftId`. Only GO ONLINE
 * sets that id, so no server response can start tracking.
 */
export function createTrackingService({ device, storage, clock, driverState, permissions, fixRecorder }) {
  const { lastFix, latestPosition } = fixRecorder;
  const storedShiftId = createPersistedStore({
    storage,
    key: STORAGE_KEYS.trackingShiftId,
    initialValue: null,
  });
  const trackedShiftId = createDerivedStore([driverState, storedShiftId], ({ shift }, shiftId) =>
    shift?.id === shiftId ? shiftId : null,
  );
  const updates = createLocationUpdates({ device, clock, permissions, trackedShiftId, lastFix });
  const flags = createStore({ isStopping: false, wasResumed: false });
  const runSerially = createSerialExecutor();

  const store = createDerivedStore(
    [driverState, trackedShiftId, updates.isAvailable, updates.status, flags],
    ({ shift }, shiftId, isAvailable, { isRunning, hasStartFailed }, { isStopping, wasResumed }) => ({
      isTracking: shiftId !== null && isRunning,
      isLocationOff: shift !== null && !isStopping && (shiftId === null || !isAvailable || hasStartFailed),
      wasResumed: wasResumed && isRunning && isAvailable,
    }),
  );

  async function stopTracking() {
    flags.mergeSnapshot({ wasResumed: false });
    await storedShiftId.clearValue().catch(logUnexpectedError);
    // Nothing is recorded from here on, so a slow native call need not delay a shift end or a sign-out.
    updates.reconcileTracking();
  }

  /** Stops tracking, then runs `action`. The shift is still open meanwhile, which is not a fault to report. */
  async function stopTrackingBefore(action) {
    flags.mergeSnapshot({ isStopping: true });
    try {
      await stopTracking();
      await action();
    } finally {
      flags.mergeSnapshot({ isStopping: false });
    }
  }

  async function recordSamples(samples) {
    // The system restores the task after a reboot or an update, whether or not a shift is open.
    if (trackedShiftId.getSnapshot() === null) await updates.reconcileTracking();
    if (samples.length === 0) return;
    const sortedSamples = [...samples].sort((first, second) => first.timestampMs - second.timestampMs);
    const clockOffsetMs = clock.getSampleOffsetMs(sortedSamples.at(-1).timestampMs);
    for (const sample of sortedSamples) {
      if (trackedShiftId.getSnapshot() === null) return;
      const { shift } = driverState.getSnapshot();
      await fixRecorder.recordSample(sample, shift, clockOffsetMs).catch(logUnexpectedError);
    }
  }

  async function loadTrackingShiftId() {
    await storedShiftId.loadValue();
    flags.mergeSnapshot({ wasResumed: trackedShiftId.getSnapshot() !== null });
  }

  trackedShiftId.subscribe(() => {
    if (trackedShiftId.getSnapshot() === null) stopTracking();
    else updates.reconcileTracking();
  });

  return {
    store,
    lastPosition: createDerivedStore([trackedShiftId, latestPosition, lastFix], buildLastPosition),
    loadTrackingShiftId,
    setTrackingShiftId: (shiftId) => storedShiftId.updateValue(() => shiftId),
    stopTrackingBefore,
    reconcileTracking: updates.reconcileTracking,
    // Deliveries can overlap, and each sample is compared with the fix before it.
    recordSamples: (samples) => runSerially(() => recordSamples(samples)),
    dismissResumeNotice: () => flags.mergeSnapshot({ wasResumed: false }),
  };
}
