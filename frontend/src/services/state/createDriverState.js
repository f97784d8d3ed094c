import { createDerivedStore } from '../core/store.js';
import { applyPendingWrites } from './applyPendingWrites.js';
import { getVisibleOffer } from './createOfferExpiry.js';

function getAvailability({ shift, activeTrip }) {
  if (!shift) return 'offline';
  return activeTrip ? 'on_trip' : 'available';
}

/** Returns the active and the last ended trip of a server document or a driver state, where they exist. */
export function getRecentTrips({ activeTrip, lastEndedTrip }) {
  return [activeTrip, lastEndedTrip].filter(Boolean);
}

/** The store that screens show: the server's document with the queued writes applied at read time. */
export function createDriverState({ serverState, writeQueue, offerExpiry }) {
  return createDerivedStore(
    [serverState.document, writeQueue.items, offerExpiry.store],
    (document, queuedWrites, expiry) => {
      const state = applyPendingWrites(document, queuedWrites);
      return {
        shift: state.shift,
        availability: getAvailability(state),
        offer: getVisibleOffer(state, expiry),
        activeTrip: state.activeTrip,
        lastEndedTrip: state.lastEndedTrip,
        scheduledTrips: state.scheduledTrips,
      };
    },
  );
}
