import { createDeadline } from '../core/deadline.js';
import { createDerivedStore, createStore } from '../core/store.js';

const PROBE_INTERVAL_MS = 5_000;

/** The app is offline when the phone reports no network or the last request did not reach the API. */
export function createConnectivity({ clock }) {
  const signals = createStore({ isNetworkConnected: true, isServerReachable: true });
  const store = createDerivedStore([signals], ({ isNetworkConnected, isServerReachable }) => ({
    isOffline: !isNetworkConnected || !isServerReachable,
  }));
  const probeDeadline = createDeadline(clock);

  function setServerReachable(isServerReachable) {
    probeDeadline.setDelay(PROBE_INTERVAL_MS);
    // A response also proves the network, whose return NetInfo does not always report.
    signals.mergeSnapshot(
      isServerReachable ? { isServerReachable, isNetworkConnected: true } : { isServerReachable },
    );
  }

  function setNetworkConnected(isNetworkConnected) {
    if (isNetworkConnected) probeDeadline.setDelay(0);
    signals.mergeSnapshot({ isNetworkConnected });
  }

  return {
    store,
    setServerReachable,
    setNetworkConnected,
    isProbeDue: () => store.getSnapshot().isOffline && probeDeadline.isDue(),
  };
}
