import {
  isFutureDated,
  isPositionAccurate,
  isPositionPlausible,
  normalizeSample,
  shouldRecordFix,
} from '../../utils/sampling.js';
import { wasTripActiveAt } from '../../utils/tripRules.js';
import { createStore } from '../core/store.js';
import { getRecentTrips } from '../state/createDriverState.js';
import { createPersistedStore } from '../storage/createPersistedStore.js';
import { STORAGE_KEYS } from '../storage/storageKeys.js';

const MAX_INACCURATE_FIX_COUNT = 200;

/** Turns location samples into queued fixes. */
export function createFixRecorder({ storage, clock, writeQueue, driverState, createUuid }) {
  // Stored, because Android can start a new JavaScript runtime for each background delivery.
  const lastFix = createPersistedStore({ storage, key: STORAGE_KEYS.lastFix, initialValue: null });
  const inaccurateFixes = createPersistedStore({
    storage,
    key: STORAGE_KEYS.inaccurateFixes,
    initialValue: [],
  });
  const latestPosition = createStore(null);

  /** Ignores a position of another shift, and one that a clock correction has left in the future. */
  function getBaseline(store, shiftId) {
    const position = store.getSnapshot();
    return position?.shiftId === shiftId && !isFutureDated(position, clock.getNowMs()) ? position : null;
  }

  function buildFix({ atMs, ...fields }, trip) {
    return { id: createUuid(), tripId: trip?.id ?? null, at: new Date(atMs).toISOString(), ...fields };
  }

  function storeInaccurateFix(fix) {
    return inaccurateFixes.updateValue((fixes) =>
      [...fixes, { ...fix, isInaccurate: true }].slice(-MAX_INACCURATE_FIX_COUNT),
    );
  }

  function advanceLatestPosition(position) {
    const previousPosition = getBaseline(latestPosition, position.shiftId);
    if (previousPosition === null || position.atMs > previousPosition.atMs)
      latestPosition.setSnapshot(position);
  }

  async function recordSample(sample, shift, clockOffsetMs) {
    const position = { ...normalizeSample(sample, clockOffsetMs), shiftId: shift.id };
    if (!isPositionPlausible(position, Date.parse(shift.startedAt), clock.getNowMs())) return;
    // Deliveries are deferred, so a sample can predate the acceptance or the end of a trip.
    const trip = getRecentTrips(driverState.getSnapshot()).find((recentTrip) =>
      wasTripActiveAt(recentTrip, position.atMs),
    );
    if (!isPositionAccurate(position)) {
      await storeInaccurateFix(buildFix(position, trip));
      return;
    }
    advanceLatestPosition(position);
    if (shouldRecordFix(position, getBaseline(lastFix, shift.id), trip ? 'on_trip' : 'available')) {
      await writeQueue.enqueueFix(buildFix(position, trip));
      await lastFix.updateValue(() => position);
    }
  }

  async function loadFixes() {
    await Promise.all([lastFix.loadValue(), inaccurateFixes.loadValue()]);
    latestPosition.setSnapshot(lastFix.getSnapshot());
  }

  async function clearFixes() {
    latestPosition.setSnapshot(null);
    await Promise.all([lastFix.clearValue(), inaccurateFixes.clearValue()]);
  }

  return { lastFix, latestPosition, recordSample, loadFixes, clearFixes };
}
