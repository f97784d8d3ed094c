import { useServices } from './useServices.js';
import { useStore } from './useStore.js';

/** Returns the id of the chosen navigation app, or null before the first choice. */
export function useNavigationApp() {
  return useStore(useServices().links.navigationApp);
}
