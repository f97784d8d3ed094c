import { isFutureDated } from '../../../utils/sampling.js';

const isAfterShift = (fix, shift) => shift.endedAt !== null && fix.at > shift.endedAt;

/** Returns the code with which the server rejects `fix`, or null. */
export function getFixRejectionCode(fix, { shifts, trips }, nowMs) {
  const shift = shifts.find(({ id }) => id === fix.shiftId);
  const isTripAccepted = trips.some(({ id, events }) => id === fix.tripId && events.length > 0);
  if (isFutureDated({ atMs: Date.parse(fix.at) }, nowMs)) return 'future-dated';
  if (!shift) return 'unknown-shift';
  if (fix.at < shift.startedAt || isAfterShift(fix, shift)) return 'outside-shift';
  if (fix.tripId !== null && !isTripAccepted) return 'unknown-trip';
  return null;
}

export function deleteFixesAfterShift(fixes, shift) {
  const lateFixes = fixes.filter(
    (fix) => fix.shiftId === shift.id && fix.tripId === null && isAfterShift(fix, shift),
  );
  lateFixes.forEach((fix) => fixes.splice(fixes.indexOf(fix), 1));
}
