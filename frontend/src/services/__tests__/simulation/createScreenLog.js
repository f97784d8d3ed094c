import { isTripActive } from '../../../utils/tripRules.js';
import { getCachedDriver } from '../support/createHarness.js';

/** An offer has no events, each stage and wait adds one, and an ended trip is past them all. */
const getProgress = (trip) =>
  trip.events.length === 0 || isTripActive(trip) ? trip.events.length : Infinity;

function isFirstDriverSignedIn(services) {
  return (
    services.auth.store.getSnapshot().status === 'signedIn' && getCachedDriver(services).username === 'maria'
  );
}

/** Records what the driver sees, across restarts and sign-ins. */
export function createScreenLog({ device, getTimestamp }) {
  const progressByOfferId = new Map();
  const stageRegressions = [];
  const periodsByShiftId = new Map();
  const idleStates = [];
  let shownShiftId;

  function recordStages(services) {
    if (!isFirstDriverSignedIn(services)) return;
    const { offer, activeTrip, lastEndedTrip } = services.driverState.getSnapshot();
    for (const trip of [offer, activeTrip, lastEndedTrip].filter(Boolean)) {
      if (getProgress(trip) < progressByOfferId.get(trip.offerId)) {
        stageRegressions.push({ at: getTimestamp(), offerId: trip.offerId, status: trip.status });
      }
      progressByOfferId.set(trip.offerId, getProgress(trip));
    }
  }

  function recordShift(services) {
    const previousShiftId = shownShiftId;
    shownShiftId = services.driverState.getSnapshot().shift?.id;
    for (const shiftId of [previousShiftId, shownShiftId].filter(Boolean)) {
      const shownFrom = periodsByShiftId.get(shiftId)?.shownFrom ?? getTimestamp();
      periodsByShiftId.set(shiftId, { shownFrom, shownUntil: getTimestamp() });
    }
  }

  /** Sees every snapshot, including one that is replaced within the same step. */
  function watchServices(services) {
    services.driverState.subscribe(() => recordStages(services));
    services.driverState.subscribe(() => recordShift(services));
    services.auth.store.subscribe(() => recordStages(services));
  }

  function recordIdleState(services) {
    recordShift(services);
    idleStates.push({
      at: getTimestamp(),
      isShownAsTracking: services.tracking.store.getSnapshot().isTracking,
      isTaskRunning: device.location.isStarted(),
      isNotificationShown: device.notifications.isShiftNotificationShown(),
    });
  }

  function isDuringShift({ shiftId, at }) {
    const period = periodsByShiftId.get(shiftId);
    return period !== undefined && at >= period.shownFrom && at <= period.shownUntil;
  }

  function getNotificationMismatches() {
    return idleStates.filter(
      (state) =>
        state.isNotificationShown !== state.isTaskRunning || state.isTaskRunning !== state.isShownAsTracking,
    );
  }

  return { stageRegressions, watchServices, recordIdleState, isDuringShift, getNotificationMismatches };
}
