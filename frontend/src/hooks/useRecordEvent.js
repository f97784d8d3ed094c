import { useAction } from './useAction.js';
import { useCooldown } from './useCooldown.js';
import { useServices } from './useServices.js';

/**
 * Records events of `trip` with haptic feedback. `isCoolingDown` is true for a moment after each one: the
 * control then stands for the next event, which the second half of a double tap must not record.
 */
export function useRecordEvent(trip) {
  const { trips, haptics } = useServices();
  const { isCoolingDown, startCooldown } = useCooldown();

  const { runAction, errorCode } = useAction(async (eventType) => {
    await trips.recordEvent(trip, eventType);
    startCooldown();
    haptics.playSuccess();
  });

  return { recordEvent: runAction, isCoolingDown, errorCode };
}
