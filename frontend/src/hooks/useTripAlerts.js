import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns the undismissed alerts about trips that dispatch changed, cancelled or took back. */
export function useTripAlerts() {
  return useStore(useServices().trips.alerts);
}
