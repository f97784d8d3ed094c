import { createListenerSet } from './listenerSet.js';

/** Fakes the PushChannel. Listeners receive the data of an offer notification, as on a phone. */
export function createFakePushChannel() {
  const { addListener, notifyListeners } = createListenerSet();
  let isRegistered = false;

  return {
    async register() {
      isRegistered = true;
    },
    onOffer: addListener,

    // Controls
    isRegistered: () => isRegistered,
    pushOffer: ({ tripId, offerId } = {}) => notifyListeners({ type: 'offer', tripId, offerId }),
  };
}
