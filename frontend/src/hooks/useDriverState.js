import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns the shift, availability, offer and trips, with queued writes applied. */
export function useDriverState() {
  return useStore(useServices().driverState);
}
