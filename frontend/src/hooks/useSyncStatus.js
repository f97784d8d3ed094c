import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns `{ isOffline, waitingCount, failedCount, hasStorageError }`. */
export function useSyncStatus() {
  return useStore(useServices().sync.status);
}
