import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns `{ isOffline }`, signed in or not. */
export function useConnectivity() {
  return useStore(useServices().connectivity.store);
}
