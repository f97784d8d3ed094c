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

  const getStatus = () => (tracking.store.getSnapshot().isLocationOff ? 'degraded' : 'ok');

  function isDue() {
    const { shift } = driverState.getSnapshot();
    const isShiftOnServer = shift !== null && shift.id === serverState.document.getSnapshot().shift?.id;
    const deadline = realtime.isConnected() ? regularDeadline : fallbackDeadline;
    return isShiftOnServer && (deadline.isDue() || getStatus() !== lastStatus);
  }

  async function sendIfDue() {
    if (!isDue()) return;
    regularDeadline.schedule(HEARTBEAT_INTERVAL_MS);
    fallbackDeadline.schedule(FALLBACK_INTERVAL_MS);
    // The platforms emit no event when a permission changes or the task stops.
    await permissions.refreshPermissions();
    await tracking.reconcileTracking();
    lastStatus = getStatus();
    try {
      const response = await postHeartbeat(sessionClient, { id: createUuid(), status: lastStatus });
      await serverState.refreshIfOutdated(response);
    } catch (error) {
      regularDeadline.schedule(FALLBACK_INTERVAL_MS);
      throw error;
    }
  }

  return { sendIfDue: shareConcurrentCalls(sendIfDue) };
}
