import { createStore } from '../core/store.js';

/** Returns the offer to show: the open one, or one that ended unanswered and is not dismissed yet. */
export function getVisibleOffer(
  { shift, offer, activeTrip, lastEndedTrip },
  { expiredOffer, dismissedOfferId },
) {
  const hasOpenOffer = offer !== null && offer.offerId !== expiredOffer?.offerId;
  const visibleOffer = hasOpenOffer ? offer : expiredOffer;
  // After a lost response to Accept, an offer that expired on the phone can turn out to be an ended trip.
  const isClosed = [dismissedOfferId, lastEndedTrip?.offerId].includes(visibleOffer?.offerId);
  return shift && !activeTrip && !isClosed ? visibleOffer : null;
}

/** Remembers an offer that expired or was withdrawn, which the server's document simply omits. */
export function createOfferExpiry({ clock, serverState, writeQueue }) {
  const store = createStore({ expiredOffer: null, dismissedOfferId: null });
  let previousOffer = null;

  function markExpired(offer, endedBy) {
    store.mergeSnapshot({ expiredOffer: { ...offer, status: 'expired', endedBy } });
  }

  function dismissOffer({ offerId }) {
    store.mergeSnapshot({ dismissedOfferId: offerId });
  }

  // A decline is still in the queue when its response is stored.
  function wasAnswered({ offerId }, { activeTrip, lastEndedTrip }) {
    const isDeclined = writeQueue.items
      .getSnapshot()
      .some(({ type, payload }) => type === 'decline' && payload.offerId === offerId);
    return isDeclined || activeTrip?.offerId === offerId || lastEndedTrip?.offerId === offerId;
  }

  function findOverdueOffer() {
    const document = serverState.document.getSnapshot();
    const { offer } = document;
    const isOverdue = offer !== null && clock.getNowMs() >= Date.parse(offer.offerExpiresAt);
    return isOverdue && !wasAnswered(offer, document) ? offer : null;
  }

  function isSuperseded(expiredOffer, { shift, offer, activeTrip }) {
    return (
      shift === null || activeTrip !== null || (offer !== null && offer.offerId !== expiredOffer?.offerId)
    );
  }

  serverState.document.subscribe(() => {
    const document = serverState.document.getSnapshot();
    if (isSuperseded(store.getSnapshot().expiredOffer, document)) {
      store.mergeSnapshot({ expiredOffer: null });
    } else if (previousOffer && !document.offer && !wasAnswered(previousOffer, document)) {
      const isWithdrawn = Date.parse(document.serverTime) < Date.parse(previousOffer.offerExpiresAt);
      markExpired(previousOffer, isWithdrawn ? 'dispatch' : null);
    }
    previousOffer = document.offer;
  });

  return {
    store,
    dismissOffer,
    expireOverdueOffer() {
      const offer = findOverdueOffer();
      if (offer) markExpired(offer, null);
    },
    dismissOverdueOffer() {
      const offer = findOverdueOffer();
      if (offer) dismissOffer(offer);
    },
  };
}
