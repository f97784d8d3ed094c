import { createListenerSet } from './listenerSet.js';

/** Fakes the PushChannel. Listeners receive the data of an offer notification, as on a phone. */
export function createFakePushChannel() {
  const { addListener, notifyListeners } = createListenerSet();

  return {
    async register() {},
    onOffer: addListener,

    // Controls
    pushOffer: ({ tripId, offerId } = {}) => notifyListeners({ type: 'offer', tripId, offerId }),
  };
}
