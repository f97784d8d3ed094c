import { useSyncExternalStore } from 'react';

/** Returns the snapshot of a service's store, and renders again when it changes. */
export function useStore(store) {
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
