import { postHeartbeat } from '../api/trackingApi.js';
import { shareConcurrentCalls } from '../core/concurrency.js';
import { createDeadline } from '../core/deadline.js';

const HEARTBEAT_INTERVAL_MS = 60_000;
// Without the socket, the heartbeat's stateVersion is how a 60 s offer reaches the phone.
const FALLBACK_INTERVAL_MS = 15_000;

/** Tells dispatch whether this phone can report its location. A late heartbeat is useless, so none is queued. */
export function createHeartbeat({
  clock,
  sessionClient,
  serverState,
  driverState,
  permissions,
  tracking,
  realtime,
  createUuid,
}) {
  const regularDeadline = createDeadline(clock);
  const fallbackDeadline = createDeadline(clock);
  let lastStatus = null;
  let wasLastDelivered = false;

  const getStatus = () => (tracking.store.getSnapshot().isLocationOff ? 'degraded' : 'ok');

  function isDue() {
    const deadline = realtime.isConnected() && wasLastDelivered ? regularDeadline : fallbackDeadline;
    return deadline.isDue() || getStatus() !== lastStatus;
  }

  async function sendIfDue() {
    const { shift } = driverState.getSnapshot();
    if (shift === null || !isDue()) return;
    regularDeadline.setDelay(HEARTBEAT_INTERVAL_MS);
    fallbackDeadline.setDelay(FALLBACK_INTERVAL_MS);
    wasLastDelivered = false;
    // The platforms emit no event when a permission changes or the notification is dismissed.
    await permissions.refreshPermissions();
    await tracking.reconcileTracking();
    lastStatus = getStatus();
    if (!serverState.hasOpenShift(shift.id)) return;
    const response = await postHeartbeat(sessionClient, { id: createUuid(), status: lastStatus });
    wasLastDelivered = true;
    await serverState.refreshIfOutdated(response);
  }

  return { sendIfDue: shareConcurrentCalls(sendIfDue) };
}
