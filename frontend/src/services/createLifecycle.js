import { shareConcurrentCalls, waitWithTimeout } from './core/concurrency.js';
import { logUnexpectedError } from './core/errors.js';
import { createDerivedStore } from './core/store.js';

const SYNC_INTERVAL_MS = 1_000;
// Long enough for overdue timers, such as the socket's ping timeout, which Android fires during a delivery.
const DELIVERY_SYNC_TIMEOUT_MS = 250;

/** Loads the stored state and routes device and socket events to the services. */
export function createLifecycle({
  device,
  clock,
  connectivity,
  sessionClient,
  auth,
  account,
  queueRetention,
  permissions,
  tracking,
  serverState,
  realtime,
  messages,
  links,
  notifier,
  notificationTaps,
  syncCycle,
}) {
  const serverShiftId = createDerivedStore([serverState.document], ({ shift }) => shift?.id);
  const unrecordedSamples = [];
  let isLoaded = false;
  let hasLeftForeground = false;
  let cleanupFunctions = null;

  /** Waits for neither a request nor the location task. After a storage read error, the next call starts over. */
  const loadOnce = shareConcurrentCalls(async () => {
    if (isLoaded) return;
    await Promise.all([
      clock.loadOffset(),
      links.navigationApp.loadValue(),
      queueRetention.loadDeactivations(),
      permissions.refreshPermissions(),
    ]);
    await queueRetention.deleteExpiredQueues().catch(logUnexpectedError);
    await auth.restoreSession();
    isLoaded = true;
    if (auth.isSignedIn()) serverState.requestRefresh();
    notifier.watchState();
    tracking.reconcileTracking();
  });

  /** Returns an event handler that runs after the stored state is loaded, and never rejects. */
  function createHandler(handleEvent) {
    return (event) =>
      loadOnce()
        .then(() => handleEvent(event))
        .catch(logUnexpectedError);
  }

  function sendPresence() {
    realtime.emitIfConnected('presence', { appState: device.appState.getState() }, (ack) =>
      ack.error ? serverState.requestRefresh() : serverState.refreshIfOutdated(ack),
    );
  }

  async function handleAppStateChange(appState) {
    hasLeftForeground = appState === 'background';
    notifier.setAppState(appState);
    sendPresence();
    if (hasLeftForeground) return;
    // Home can stay mounted for days, so no mount refetches the vehicle or the dispatch phone number.
    if (auth.isSignedIn()) account.refreshDriverIfStale();
    await permissions.refreshPermissions();
    await Promise.all([tracking.reconcileTracking(), syncCycle.syncNow()]);
  }

  function handleNetworkChange(isConnected) {
    const { isOffline: wasOffline } = connectivity.store.getSnapshot();
    connectivity.setNetworkConnected(isConnected);
    if (isConnected && wasOffline) syncCycle.syncNow();
    // The socket notices a lost network only at its next ping, and a message sent until then would fail.
    if (!isConnected) realtime.closeSocket();
  }

  function handleAuthChange() {
    if (auth.isSignedIn()) syncCycle.sendNow();
    else realtime.closeSocket();
  }

  /**
   * Events emitted while no socket was connected are lost. The presence ack shows whether the state changed,
   * so a fleet that reconnects after a server restart does not all fetch it.
   */
  function handleSocketConnect() {
    sendPresence();
    messages.requestRefresh();
    syncCycle.sendNow();
  }

  /**
   * Android 16 limits the total run time of background deliveries, so they do not wait for a slow request.
   * A runtime that was never in the foreground does wait, because it is destroyed soon after the delivery.
   */
  function syncAfterDelivery() {
    const cycle = syncCycle.runSyncCycle();
    return hasLeftForeground ? waitWithTimeout(cycle, DELIVERY_SYNC_TIMEOUT_MS) : cycle;
  }

  const recordDelivery = createHandler(async (samples) => {
    // The task reports an error, such as a revoked permission, as a delivery without samples.
    if (samples.length === 0) await permissions.refreshPermissions();
    await tracking.recordSamples(unrecordedSamples.splice(0));
    await syncAfterDelivery();
  });

  /** When the stored state cannot be read, `samples` wait for the next delivery. */
  function handleLocationSamples(samples) {
    unrecordedSamples.push(...samples);
    return recordDelivery(samples);
  }

  function addListeners() {
    const intervalId = setInterval(createHandler(syncCycle.runSyncCycle), SYNC_INTERVAL_MS);
    return [
      () => clearInterval(intervalId),
      auth.store.subscribe(handleAuthChange),
      // The server keeps presence per shift.
      serverShiftId.subscribe(sendPresence),
      device.appState.addListener(createHandler(handleAppStateChange)),
      device.network.addListener(handleNetworkChange),
      device.notifications.addOpenListener(notificationTaps.handleTap),
      device.pushChannel.onOffer(createHandler(syncCycle.syncNow)),
    ];
  }

  async function startServices() {
    if (cleanupFunctions === null) {
      cleanupFunctions = addListeners();
      device.pushChannel.register().catch(logUnexpectedError);
    }
    await loadOnce().catch(logUnexpectedError);
  }

  /** Ends this instance's timers, listeners, requests and socket. Storage and the native task are untouched. */
  function stopServices() {
    cleanupFunctions?.forEach((runCleanup) => runCleanup());
    sessionClient.closeSession();
    realtime.closeSocket();
  }

  realtime.setListener('connect', handleSocketConnect);
  // With location switched off, the server's ping is all that runs code on Android in the background.
  realtime.setListener('ping', syncCycle.runSyncCycle);
  realtime.setListener('trip:offer', serverState.requestRefresh);
  realtime.setListener('trip:update', serverState.requestRefresh);
  realtime.setListener('message:new', messages.receiveMessage);
  realtime.setListener('account:inactive', () => auth.endSession('inactive'));

  return {
    startServices,
    stopServices,
    handleLocationSamples,
    runSyncCycle: createHandler(syncCycle.runSyncCycle),
  };
}
