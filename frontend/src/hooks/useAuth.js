import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns `{ status, signOutReason }`. */
export function useAuth() {
  return useStore(useServices().auth.store);
}
