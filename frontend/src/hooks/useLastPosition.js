import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns the latest position, or null off shift. It changes with each sample: use it in leaf components. */
export function useLastPosition() {
  return useStore(useServices().tracking.lastPosition);
}
