import { createListenerSet } from './listenerSet.js';

/** Fakes the connectivity that the system reports. It does not block requests. */
export function createFakeNetwork(initialIsConnected = true) {
  const { addListener, notifyListeners } = createListenerSet();
  let isConnected = initialIsConnected;

  return {
    addListener(listener) {
      listener(isConnected);
      return addListener(listener);
    },

    // Controls
    isConnected: () => isConnected,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      notifyListeners(isConnected);
    },
  };
}
