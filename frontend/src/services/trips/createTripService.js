import { getEventErrorCode } from '../../utils/tripRules.js';
import { postAcceptance } from '../api/tripsApi.js';
import { createSerialExecutor } from '../core/concurrency.js';
import { ServiceError } from '../core/errors.js';
import { applyPendingWrites } from '../state/applyPendingWrites.js';
import { getRecentTrips } from '../state/createDriverState.js';

const MAX_POSITION_AGE_MS = 2 * 60_000;
const SHIFT_WRITE_TYPES = ['shift_start', 'shift_end'];

/** The driver's answers to offers, and the milestones of the active trip. */
export function createTripService({
  device,
  clock,
  sessionClient,
  writeQueue,
  uploadQueue,
  serverState,
  driverState,
  offerExpiry,
  tracking,
}) {
  const { createUuid, files } = device;
  // Each action validates against the state that the previous one stored.
  const runSerially = createSerialExecutor();
  let lastAcceptance = null;

  function buildTripWrite(trip) {
    return { id: createUuid(), tripId: trip.id, offerId: trip.offerId, at: clock.getTimestamp() };
  }

  function getRecentCoordinates() {
    const position = tracking.lastPosition.getSnapshot();
    const isRecent = position !== null && clock.getNowMs() - position.atMs <= MAX_POSITION_AGE_MS;
    return isRecent ? { lat: position.lat, lng: position.lng } : { lat: null, lng: null };
  }

  /** Never queued: without the server's answer, two drivers could drive to one passenger. */
  async function acceptOffer(offer) {
    await writeQueue.flushRequiredItems(({ type }) => SHIFT_WRITE_TYPES.includes(type));
    if (lastAcceptance?.offerId !== offer.offerId) {
      lastAcceptance = { ...buildTripWrite(offer), ...getRecentCoordinates() };
    }
    try {
      await serverState.saveDocument(await postAcceptance(sessionClient, lastAcceptance));
    } catch (error) {
      // The offer may be expired, withdrawn, or accepted with only the response lost.
      serverState.requestRefresh();
      throw error;
    }
  }

  function enqueueDecline(offer, reason) {
    return writeQueue.enqueueItem('decline', { ...buildTripWrite(offer), reason });
  }

  /** Includes an offer whose countdown has ended: the server may hold it as accepted, with the response lost. */
  function getUnansweredOffer() {
    return applyPendingWrites(serverState.document.getSnapshot(), writeQueue.items.getSnapshot()).offer;
  }

  async function declineOffer({ offerId }, reason) {
    const { offer } = driverState.getSnapshot();
    if (offer?.offerId !== offerId) return;
    if (offer.status === 'expired') offerExpiry.dismissOffer(offer);
    else await enqueueDecline(offer, reason);
  }

  async function enqueueSignature(trip, signatureUri) {
    const id = createUuid();
    const fileName = `signature-${id}.png`;
    await files.saveFile(signatureUri, fileName).catch((cause) => {
      throw new ServiceError('storage-failed', `Saving file '${fileName}' failed`, { cause });
    });
    try {
      await uploadQueue.enqueueItem('signature', { id, tripId: trip.id, offerId: trip.offerId, fileName });
    } catch (error) {
      await files.deleteFile(fileName);
      throw error;
    }
  }

  async function recordEvent({ offerId }, type, { reason, signatureStatus, signatureUri } = {}) {
    const trip = getRecentTrips(driverState.getSnapshot()).find(
      (recentTrip) => recentTrip.offerId === offerId,
    );
    const isRepeatedTap = trip?.events.at(-1).type === type;
    if (isRepeatedTap) return;
    const errorCode = trip ? getEventErrorCode(trip, type, clock.getNowMs()) : 'invalid-transition';
    if (errorCode !== null) {
      throw new ServiceError(
        errorCode,
        `Event type '${type}' is not allowed while trip status is '${trip?.status}'`,
      );
    }
    const event = { ...buildTripWrite(trip), ...getRecentCoordinates(), type, reason, signatureStatus };
    // The image is stored first, so that a restart cannot leave a signed trip without one.
    if (signatureUri) await enqueueSignature(trip, signatureUri);
    await writeQueue.enqueueItem('trip_event', event);
  }

  return {
    alerts: serverState.alerts,
    acceptOffer,
    declineOffer: (offer, reason) => runSerially(() => declineOffer(offer, reason)),
    getUnansweredOffer,
    enqueueDecline,
    dismissOffer: offerExpiry.dismissOffer,
    recordEvent: (trip, type, details) => runSerially(() => recordEvent(trip, type, details)),
    dismissAlert: serverState.dismissAlert,
  };
}
