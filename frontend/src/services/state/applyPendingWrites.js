import { buildHandBackEvent, getNextStatus, getWaitMinutes, isTripActive } from '../../utils/tripRules.js';
import { isWaiting } from '../queue/queueItems.js';

function applyShiftStart(state, { id, startedAt }) {
  if (state.shift) return state;
  return { ...state, shift: { id, startedAt, endedAt: null, availability: 'available', tripCount: 0 } };
}

function applyShiftEnd(state, { shiftId }) {
  return state.shift?.id === shiftId ? { ...state, shift: null, offer: null } : state;
}

function applyDecline(state, decline) {
  if (state.offer?.offerId === decline.offerId) return { ...state, offer: null };
  return applyTripEvent(state, buildHandBackEvent(decline));
}

function endActiveTrip(state, trip, { at, reason = null, signatureStatus = null }) {
  const completedCount = trip.status === 'completed' ? 1 : 0;
  return {
    ...state,
    shift: state.shift && {
      ...state.shift,
      availability: 'available',
      tripCount: state.shift.tripCount + completedCount,
    },
    activeTrip: null,
    lastEndedTrip: { ...trip, endedAt: at, endedBy: 'driver', cancelReason: reason, signatureStatus },
  };
}

function applyTripEvent(state, payload) {
  const { id, tripId, offerId, type, at, lat, lng } = payload;
  const { activeTrip } = state;
  if (activeTrip?.offerId !== offerId || activeTrip.events.some((event) => event.id === id)) return state;
  const status = getNextStatus(activeTrip.status, type);
  if (status === null) return state;
  const events = [...activeTrip.events, { id, tripId, type, at, lat, lng }];
  const trip = { ...activeTrip, status, events, waitMinutes: getWaitMinutes(events) };
  return isTripActive(trip) ? { ...state, activeTrip: trip } : endActiveTrip(state, trip, payload);
}

const REDUCERS_BY_TYPE = {
  shift_start: applyShiftStart,
  shift_end: applyShiftEnd,
  decline: applyDecline,
  trip_event: applyTripEvent,
};

/** Returns `serverState` as it will be once the server has the waiting `queuedWrites`. */
export function applyPendingWrites(serverState, queuedWrites) {
  let state = serverState;
  for (const write of queuedWrites) {
    const applyWrite = REDUCERS_BY_TYPE[write.type];
    if (applyWrite && isWaiting(write)) state = applyWrite(state, write.payload);
  }
  return state;
}
