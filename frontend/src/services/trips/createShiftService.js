import { createSerialExecutor } from '../core/concurrency.js';
import { ServiceError } from '../core/errors.js';

/** GO ONLINE and GO OFFLINE. Both work without a network, and a repeated call changes nothing. */
export function createShiftService({
  clock,
  writeQueue,
  serverState,
  driverState,
  permissions,
  tracking,
  trips,
  createUuid,
}) {
  const runSerially = createSerialExecutor();

  async function goOnline() {
    const { blocker } = await permissions.refreshPermissions();
    if (blocker !== null) {
      throw new ServiceError('permission-required', `Cannot start a shift while blocker is '${blocker}'`);
    }
    const { shift } = driverState.getSnapshot();
    const shiftId = shift?.id ?? createUuid();
    // The id has no effect until its shift is stored, so a failure between the two writes tracks nothing.
    await tracking.setTrackingShiftId(shiftId);
    if (!shift) await writeQueue.enqueueItem('shift_start', { id: shiftId, startedAt: clock.getTimestamp() });
    await tracking.reconcileTracking();
  }

  function enqueueShiftEnd(shift) {
    return writeQueue.enqueueItem('shift_end', {
      id: createUuid(),
      shiftId: shift.id,
      endedAt: clock.getTimestamp(),
    });
  }

  async function goOffline() {
    const { shift, activeTrip } = driverState.getSnapshot();
    if (!shift) return;
    if (activeTrip) {
      throw new ServiceError(
        'trip-in-progress',
        `Cannot end a shift while trip status is '${activeTrip.status}'`,
      );
    }
    const offer = trips.getUnansweredOffer();
    await tracking.stopTrackingBefore(async () => {
      if (offer) await trips.enqueueDecline(offer, 'shift_ending');
      await enqueueShiftEnd(shift);
    });
  }

  /**
   * Runs when the auth session ends. The server cannot end a shift whose start it lacks, and that start
   * alone would open a shift that lasts until the next sign-in.
   */
  async function endUnconfirmedShift() {
    const { shift } = driverState.getSnapshot();
    if (shift && !serverState.hasOpenShift(shift.id)) await enqueueShiftEnd(shift);
  }

  return {
    goOnline: () => runSerially(goOnline),
    goOffline: () => runSerially(goOffline),
    endUnconfirmedShift,
  };
}
