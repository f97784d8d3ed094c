import { useDriver } from './useDriver.js';
import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** @returns {'none' | 'queued' | 'sent'} */
export function useDeletionRequest() {
  const { data: driver } = useDriver();
  const isQueued = useStore(useServices().account.isDeletionQueued);
  if (driver?.deletionRequestedAt) return 'sent';
  return isQueued ? 'queued' : 'none';
}
