import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns the state of each permission, and the `blocker` that prevents going online. */
export function usePermissions() {
  return useStore(useServices().permissions.store);
}
