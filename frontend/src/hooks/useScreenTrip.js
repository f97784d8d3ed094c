import { useCloseScreenWhen } from './useCloseScreenWhen.js';
import { useDriverState } from './useDriverState.js';
import { useLastDefinedValue } from './useLastDefinedValue.js';

/**
 * Returns the active trip for a screen that exists only during it, and closes that screen when the trip
 * ends. The result is null only if no trip was active when the screen opened.
 */
export function useScreenTrip() {
  const { activeTrip } = useDriverState();

  useCloseScreenWhen(!activeTrip);
  return useLastDefinedValue(activeTrip);
}
