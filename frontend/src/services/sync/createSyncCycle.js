import { fetchHealth } from '../api/healthApi.js';
import { shareConcurrentCalls } from '../core/concurrency.js';
import { logUnexpectedError } from '../core/errors.js';
import { QUERY_KEYS } from '../storage/queryKeys.js';

/**
 * All recurring network work. Each step compares its own deadline, so a cycle with nothing due is
 * cheap and anything may start one. No function rejects.
 */
export function createSyncCycle({
  appState,
  httpClient,
  connectivity,
  queryClient,
  auth,
  writeQueue,
  uploadQueue,
  serverState,
  offerExpiry,
  heartbeat,
  realtime,
  messages,
}) {
  const probeServer = shareConcurrentCalls(() => fetchHealth(httpClient));
  const isInForeground = () => appState.getState() === 'active';

  function startSignedInSteps() {
    offerExpiry.expireOverdueOffer();
    realtime.expireOverdueAck();
    // Not awaited: only a later cycle can time out the ack that this flush waits for.
    messages.queue.flushIfDue();
    if (isInForeground()) writeQueue.loadBacklog().catch(logUnexpectedError);
    return [
      writeQueue.flushIfDue(),
      uploadQueue.flushIfDue(),
      heartbeat.sendIfDue(),
      realtime.connectIfDue(),
      serverState.refreshIfDue(),
      messages.refreshIfDue(),
    ];
  }

  async function runSyncCycle() {
    const steps = auth.isSignedIn() ? startSignedInSteps() : [];
    // With nothing else to send, only a probe can clear "No connection" and the offline bar.
    if (isInForeground() && connectivity.isProbeDue()) steps.push(probeServer());
    await Promise.all(steps.map((step) => step.catch(logUnexpectedError)));
  }

  /** Runs a cycle that waits for no backoff, after an event that makes success likely. */
  async function sendNow() {
    realtime.skipBackoff();
    messages.queue.flushNow();
    await Promise.all([writeQueue.flushNow(), uploadQueue.flushNow(), runSyncCycle()]);
  }

  /** Also fetches the state, after a time in which a socket event could have been missed. */
  async function syncNow() {
    if (!auth.isSignedIn()) return runSyncCycle();
    await Promise.all([sendNow(), serverState.requestRefresh()]);
  }

  async function refreshServerData() {
    await Promise.all([
      syncNow(),
      messages.requestRefresh(),
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.driver }),
    ]);
  }

  connectivity.store.subscribe(() => {
    if (connectivity.store.getSnapshot().isOffline) return;
    const hasFailed = (query) => query.state.status === 'error';
    queryClient.refetchQueries({ type: 'active', fetchStatus: 'idle', predicate: hasFailed });
  });

  return { runSyncCycle, sendNow, syncNow, refreshServerData };
}
