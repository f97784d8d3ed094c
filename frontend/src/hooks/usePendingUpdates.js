import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns the waiting and failed updates of all queues. Waiting fixes share one row. */
export function usePendingUpdates() {
  return useStore(useServices().sync.pendingUpdates);
}
