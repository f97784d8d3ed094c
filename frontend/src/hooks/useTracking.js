import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns `{ isTracking, isLocationOff, wasResumed }`. */
export function useTracking() {
  return useStore(useServices().tracking.store);
}
