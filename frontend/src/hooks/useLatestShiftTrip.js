import { useDriverState } from './useDriverState.js';

/** Returns the active trip, or else the trip that ended last in the open shift, or else null. */
export function useLatestShiftTrip() {
  const { shift, activeTrip, lastEndedTrip } = useDriverState();

  return activeTrip ?? (shift && lastEndedTrip?.shiftId === shift.id ? lastEndedTrip : null);
}
