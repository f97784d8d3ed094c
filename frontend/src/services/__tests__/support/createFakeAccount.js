import { getEventErrorCode, getNextStatus, getWaitMinutes, isTripActive } from '../../../utils/tripRules.js';
import { buildShift, formatTimestamp } from './builders.js';
import { deleteFixesAfterShift } from './fakeFixRules.js';

/** An error that the fake server answers as `{ code, message }` with `status`. */
export class FakeApiError extends Error {
  constructor(status, code) {
    super(`Request refused with code '${code}'`);
    this.status = status;
    this.code = code;
  }
}

/** One driver's records on the fake server. Every write is idempotent on its id. */
export function createFakeAccount({ driver, getNowMs }) {
  const records = {
    driver,
    shifts: [],
    trips: [],
    scheduledTrips: [],
    fixes: [],
    heartbeats: [],
    messages: [],
    signatures: [],
    appliedWrites: [],
  };
  const writeIds = new Set();
  let stateVersion = 0;

  const findTrip = (offerId) => records.trips.find((trip) => trip.offerId === offerId);
  const findOpenShift = () => records.shifts.find((shift) => shift.endedAt === null);
  const isOfferOpen = (trip) => trip.status === 'offered' && getNowMs() < Date.parse(trip.offerExpiresAt);

  function describeShift(shift) {
    const trips = records.trips.filter((trip) => trip.shiftId === shift.id);
    const openAvailability = trips.some(isTripActive) ? 'on_trip' : 'available';
    return {
      ...shift,
      availability: shift.endedAt ? 'offline' : openAvailability,
      tripCount: trips.filter((trip) => trip.status === 'completed').length,
    };
  }

  function getState() {
    const shift = findOpenShift();
    return {
      stateVersion,
      serverTime: formatTimestamp(getNowMs()),
      shift: shift ? describeShift(shift) : null,
      offer: records.trips.find(isOfferOpen) ?? null,
      activeTrip: records.trips.find(isTripActive) ?? null,
      lastEndedTrip: records.trips.findLast((trip) => trip.events.length > 0 && trip.endedAt) ?? null,
      scheduledTrips: records.scheduledTrips,
    };
  }

  function applyChange(change) {
    change();
    stateVersion += 1;
  }

  /** Returns a route handler that applies `write` once per id and answers with the state. */
  function createWriteHandler(write) {
    return (body, resourceId) => {
      if (!writeIds.has(body.id)) applyChange(() => write(body, resourceId));
      addRecord(records.appliedWrites, body);
      return getState();
    };
  }

  function startShift({ id, startedAt }) {
    if (findOpenShift()) throw new FakeApiError(409, 'shift-already-open');
    records.shifts.push(buildShift({ id, driverId: driver.id, startedAt }));
  }

  function endShift({ endedAt }, shiftId) {
    const shift = records.shifts.find(({ id }) => id === shiftId);
    if (!shift) throw new FakeApiError(404, 'not-found');
    if (shift.endedAt !== null) return;
    if (records.trips.some(isTripActive)) throw new FakeApiError(409, 'trip-in-progress');
    const offer = records.trips.find(isOfferOpen);
    if (offer) declineOffer({ offerId: offer.offerId, reason: 'shift_ending' });
    shift.endedAt = endedAt;
    deleteFixesAfterShift(records.fixes, shift);
  }

  function recordEvent({ id, offerId, type, at, lat, lng, reason = null, signatureStatus = null }) {
    const trip = findTrip(offerId);
    // An event follows the driver's own events, whatever dispatch did meanwhile.
    const recordedStatus = trip.events.reduce(
      (status, event) => getNextStatus(status, event.type),
      'offered',
    );
    const errorCode = getEventErrorCode({ ...trip, status: recordedStatus }, type, Date.parse(at));
    if (errorCode) throw new FakeApiError(409, errorCode);
    trip.events = [...trip.events, { id, tripId: trip.id, type, at, lat, lng }];
    if (trip.endedBy === 'dispatch') return;
    Object.assign(trip, {
      status: getNextStatus(trip.status, type),
      waitMinutes: getWaitMinutes(trip.events),
    });
    if (!isTripActive(trip))
      Object.assign(trip, { endedAt: at, endedBy: 'driver', cancelReason: reason, signatureStatus });
  }

  function acceptOffer(body) {
    const trip = findTrip(body.offerId);
    if (isTripActive(trip)) return;
    if (!isOfferOpen(trip))
      throw new FakeApiError(409, trip.endedBy === 'dispatch' ? 'offer-withdrawn' : 'offer-expired');
    recordEvent({ ...body, type: 'accepted' });
  }

  function declineOffer({ offerId, reason }) {
    const trip = findTrip(offerId);
    if (trip.events.length > 0) throw new FakeApiError(409, 'invalid-transition');
    if (isOfferOpen(trip)) Object.assign(trip, { status: 'declined', declineReason: reason });
  }

  function addRecord(list, record) {
    if (!writeIds.has(record.id)) list.push(record);
    writeIds.add(record.id);
  }

  return {
    ...records,
    getState,
    findTrip,
    describeShift,
    applyChange,
    addRecord,
    startShift: createWriteHandler(startShift),
    endShift: createWriteHandler(endShift),
    acceptOffer: createWriteHandler(acceptOffer),
    declineOffer: createWriteHandler(declineOffer),
    recordEvent: createWriteHandler(recordEvent),
  };
}
